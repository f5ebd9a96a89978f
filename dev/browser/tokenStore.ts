import type { TokenStore } from "@duru/client/src/adapters/tokenStore";

const TOKEN_KEY = "preview.token";

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
