import { atom, getDefaultStore } from "jotai";
import type { TokenStore } from "../adapters/tokenStore";
import { tokenAtom, type User, userAtom, userIdAtom } from "../state/session";
import type { SignInResult } from "./account";
import { sendRequest } from "./client";
import { queryClient } from "./queryClient";
import { addSignedOutToken, revokeSignedOutTokens } from "./tokenRevocation";

type SignOutListener = (userId: string) => Promise<unknown>;

const store = getDefaultStore();
const signOutListeners = new Set<SignOutListener>();

/** Changes both at once, so that no subscriber pairs one account's edits with another's token. */
const setSessionAtom = atom(null, (_get, set, token: string | null, user: User | null) => {
  set(tokenAtom, token);
  return set(userAtom, user);
});

/** `listener` erases what the phone keeps for an account that signs out or is deleted. */
export function addSignOutListener(listener: SignOutListener): () => void {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

/** Runs at launch, after the persisted atoms are restored. */
export async function restoreSession(tokenStore: TokenStore): Promise<void> {
  // The iOS keychain outlives an uninstall, so a token counts only with its stored user.
  store.set(tokenAtom, store.get(userAtom) ? await tokenStore.read() : null);
}

export async function startSession(tokenStore: TokenStore, result: SignInResult): Promise<void> {
  const previousUserId = store.get(userIdAtom);
  // The token is stored last: an interruption leaves a user without a token, never a mismatch.
  await tokenStore.clear();
  await store.set(setSessionAtom, result.token, result.user);
  if (previousUserId && previousUserId !== result.user.id) resetAccountQueries();
  else void queryClient.invalidateQueries({ predicate: isAccountQuery });
  await tokenStore.write(result.token);
}

/** Drops a token that the server refused, and keeps the account's data. */
export async function suspendSession(tokenStore: TokenStore): Promise<void> {
  store.set(tokenAtom, null);
  await tokenStore.clear();
}

export async function signOut(tokenStore: TokenStore): Promise<void> {
  const token = store.get(tokenAtom);
  if (token) await addSignedOutToken(tokenStore, token);
  await endSession(tokenStore);
  await revokeSignedOutTokens(tokenStore);
}

export async function deleteAccount(tokenStore: TokenStore): Promise<void> {
  await sendRequest("delete", "/me", {});
  await endSession(tokenStore);
}

async function endSession(tokenStore: TokenStore): Promise<void> {
  const userId = store.get(userIdAtom);
  await Promise.all([store.set(setSessionAtom, null, null), tokenStore.clear()]);
  resetAccountQueries();
  if (userId) await Promise.all([...signOutListeners].map((listener) => listener(userId)));
}

function resetAccountQueries(): void {
  void queryClient.resetQueries({ predicate: isAccountQuery });
}

function isAccountQuery({ queryKey }: { queryKey: readonly unknown[] }): boolean {
  return queryKey[0] !== "catalog";
}
