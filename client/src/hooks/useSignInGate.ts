import { getDefaultStore } from "jotai";
import { type SignInParams, signInPrompt } from "../navigation/prompts";
import { tokenAtom } from "../state/session";

export function hasToken(): boolean {
  return getDefaultStore().get(tokenAtom) !== null;
}

/**
 * Runs `action` at once for a signed-in user. A guest signs in first, and `action` then runs
 * exactly once; it is dropped if they close the screen. `params.message` says why to sign in.
 */
export function runSignedIn(action: () => unknown, params: SignInParams = {}): void {
  if (hasToken()) action();
  else void signInPrompt.open("gate", params).then((isSignedIn) => isSignedIn && action());
}

export function useSignInGate(): typeof runSignedIn {
  return runSignedIn;
}
