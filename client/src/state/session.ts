import { atom } from "jotai";
import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

const entitlementSchema = z.object({
  pack: z.enum(["self", "aiSelf"]),
  plan: z.enum(["year", "month"]),
  startsAt: z.string(),
  endsAt: z.string(),
  status: z.enum(["active", "cancelled", "expired"]),
  store: z.enum(["appStore", "googlePlay"]),
  isInGracePeriod: z.boolean(),
});

const userSchema = z.object({
  id: z.string(),
  authId: z.string().nullable(),
  email: z.string(),
  displayName: z.string(),
  language: z.enum(["en", "ko"]),
  isPlanner: z.boolean(),
  entitlements: z.array(entitlementSchema),
  freeQuoteUsed: z.boolean(),
  prepAlertsOn: z.boolean(),
  unreadMailOn: z.boolean().default(true),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Pack = Entitlement["pack"];
export type Plan = Entitlement["plan"];
export type User = z.infer<typeof userSchema>;

/** Null for a guest. It outlives a refused token, so cached trips and queued edits stay. */
export const userAtom = createPersistedAtom<User | null>("user", userSchema.nullable(), null);

/** The scope of everything that the phone stores for an account. */
export const userIdAtom = atom((get) => get(userAtom)?.id ?? null);

/** Null for a guest, and from a 401 until the next sign-in. */
export const tokenAtom = atom<string | null>(null);
