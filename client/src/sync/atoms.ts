import { atom } from "jotai";
import type { TripDetail } from "../api/trips";
import { compareStrings } from "../utils/compareStrings";
import { type Edit, getEditKind } from "./edit";
import type { Trip } from "./trip";

export type AccountData = {
  userId: string;
  cachedTrips: Record<string, TripDetail>;
  /** In queue order, the refused ones included. */
  edits: Edit[];
};

export const EMPTY_ACCOUNT_DATA: AccountData = { userId: "", cachedTrips: {}, edits: [] };

/** What is stored for the signed-in account. Only `AccountStore` writes it. */
export const accountDataAtom = atom(EMPTY_ACCOUNT_DATA);

/** Why the last attempt to sync stopped; null if it finished. */
export const syncErrorAtom = atom<unknown>(null);

export const pendingEditsAtom = atom((get) =>
  get(accountDataAtom).edits.filter((edit) => !edit.refusalCode),
);

export const refusedEditsAtom = atom((get) =>
  get(accountDataAtom).edits.filter((edit) => edit.refusalCode),
);

export const tripsByIdAtom = atom((get) => {
  const { userId, cachedTrips } = get(accountDataAtom);
  const trips: Record<string, Trip | undefined> = { ...cachedTrips };
  for (const { tripId, kind, payload } of get(pendingEditsAtom)) {
    trips[tripId] = getEditKind(kind).apply(trips[tripId], payload, { tripId, userId });
  }
  return trips;
});

/** The trips that the account travels on, by start date. A planner's assigned ones are left out. */
export const tripsAtom = atom((get) =>
  Object.values(get(tripsByIdAtom))
    .filter((trip) => trip !== undefined)
    .filter((trip) => trip.role !== "planner")
    .sort(
      (first, second) =>
        compareStrings(first.startDate, second.startDate) || compareStrings(first.id, second.id),
    ),
);
