/** Keeps the session token between launches. */
export type TokenStore = {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
  /** The tokens of earlier sessions, which the server has yet to revoke. */
  readSignedOut: () => Promise<string[]>;
  writeSignedOut: (tokens: string[]) => Promise<void>;
};
