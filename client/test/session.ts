import { getDefaultStore } from "jotai";
import { tokenAtom, userAtom } from "../src/state/session";

export const testUser = {
  id: "0b0e5c3a-6f0e-4c55-9d53-0c5d8f1d7a01",
  authId: null,
  email: "mina@example.com",
  displayName: "Mina",
  language: "en",
  isPlanner: false,
  entitlements: [],
  freeQuoteUsed: false,
  prepAlertsOn: true,
  unreadMailOn: true,
};

export function buildEntitlement(fields = {}) {
  return {
    pack: "self",
    plan: "year",
    startsAt: "2027-01-01T03:00:00Z",
    endsAt: "2099-01-01T03:00:00Z",
    status: "active",
    store: "appStore",
    isInGracePeriod: false,
    ...fields,
  };
}

/** Starts a session without the sign-in screen. `fields` replace those of `testUser`. */
export async function signInTestUser(fields = {}) {
  const user = { ...testUser, ...fields };
  await getDefaultStore().set(userAtom, user);
  getDefaultStore().set(tokenAtom, "test-token");
  return user;
}
