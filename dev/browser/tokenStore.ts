import type { TokenStore } from "@duru/client/src/adapters/tokenStore";

const TOKEN_KEY = "preview.token";
const SIGNED_OUT_TOKENS_KEY = "preview.signedOutTokens";

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
  readSignedOut: async () => JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? "[]"),
  writeSignedOut: async (tokens) =>
    localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};
