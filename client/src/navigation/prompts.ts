import type { Feature } from "../state/packs";
import type { Pack } from "../state/session";
import { navigationRef } from "./navigationRef";

/** A screen that interrupts actions, and tells each one on closing whether it may go on. */
export type Prompt<Params> = {
  /** A later call with the same `key` cancels the earlier one, so a double tap resumes once. */
  open: (key: string, params: Params) => Promise<boolean>;
  settle: (isGranted: boolean) => void;
};

export type SignInParams = { message?: string };

export const signInPrompt = createPrompt<SignInParams>((params) =>
  navigationRef.navigate("SignIn", params),
);

export type PaywallParams = { pack: Pack; feature?: Feature };

export const paywallPrompt = createPrompt<PaywallParams>((params) =>
  navigationRef.navigate("Paywall", params),
);

function createPrompt<Params>(showScreen: (params: Params) => void): Prompt<Params> {
  const resolvers = new Map<string, (isGranted: boolean) => void>();
  return {
    open(key, params) {
      resolvers.get(key)?.(false);
      runWhenNavigationIsReady(() => showScreen(params));
      return new Promise((resolve) => resolvers.set(key, resolve));
    },
    settle(isGranted) {
      for (const resolve of resolvers.values()) resolve(isGranted);
      resolvers.clear();
    },
  };
}

function runWhenNavigationIsReady(callback: () => void): void {
  if (navigationRef.isReady()) {
    callback();
    return;
  }
  const unsubscribe = navigationRef.addListener("ready", () => {
    unsubscribe();
    callback();
  });
}
