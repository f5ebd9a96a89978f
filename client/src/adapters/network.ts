export type Network = {
  /** Reports whether the server is reachable. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
  /** Checks again now. */
  refresh: () => void;
};
