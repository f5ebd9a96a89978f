import type { Entitlement, Pack, User } from "./session";

export const PACK_BY_FEATURE = {
  eurail: "self",
  quotes: "self",
  alerts: "self",
  guidebook: "self",
  assistant: "aiSelf",
  aiItinerary: "aiSelf",
} as const satisfies Record<string, Pack>;

export type Feature = keyof typeof PACK_BY_FEATURE;

/** Checks the end date here too, so that a pack ends on time while the phone is offline. */
export function listActiveEntitlements(user: User | null): Entitlement[] {
  return (user?.entitlements ?? []).filter(
    ({ status, endsAt }) => status !== "expired" && Date.now() < Date.parse(endsAt),
  );
}

/** The AI Self Pack includes the Self Pack. */
export function hasPack(user: User | null, pack: Pack): boolean {
  return listActiveEntitlements(user).some((held) => held.pack === pack || held.pack === "aiSelf");
}

export function findRenewingEntitlement(user: User | null): Entitlement | undefined {
  return listActiveEntitlements(user).find(
    ({ plan, status }) => plan === "month" && status === "active",
  );
}
