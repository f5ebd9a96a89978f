import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "../tokenStore";

const TOKEN_KEY = "sessionToken";
// Readable while the phone is locked, and left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
