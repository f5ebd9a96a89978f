import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "../tokenStore";

const TOKEN_KEY = "sessionToken";
const SIGNED_OUT_TOKENS_KEY = "signedOutTokens";
// Readable while the phone is locked, and left out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => readItem(TOKEN_KEY),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  readSignedOut: async () => JSON.parse((await readItem(SIGNED_OUT_TOKENS_KEY)) ?? "[]"),
  writeSignedOut: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
};

/** Android rejects if its keystore cannot decrypt the value. The user then signs in again. */
function readItem(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, OPTIONS).catch(() => null);
}
