import { useQuery } from "@tanstack/react-query";
import { getDefaultStore, useAtomValue } from "jotai";
import { ApiError } from "../api/errors";
import { refreshAllTrips, refreshTrip, type Trip, tripsAtom, tripsByIdAtom } from "../sync";
import { accountDataAtom } from "../sync/atoms";

/** The shape that `QueryView` takes. `refetch` serves Retry and pull-to-refresh. */
export type SyncedQuery<Data> = {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

// The data lives in the sync cache. These queries only track a refresh that a screen waits for.
const REFRESH_OPTIONS = { staleTime: 0, refetchOnWindowFocus: false } as const;

/** The account whose trips are shown; empty for a guest. */
function useSyncedUserId(): string {
  return useAtomValue(accountDataAtom).userId;
}

/** The trip with its pending edits, live and offline. Its error is `trip_not_found` if it is gone. */
export function useTrip(tripId: string): SyncedQuery<Trip> {
  const userId = useSyncedUserId();
  const trip = useAtomValue(tripsByIdAtom)[tripId];
  const { error, isFetching, refetch } = useQuery({
    ...REFRESH_OPTIONS,
    queryKey: ["tripRefresh", userId, tripId],
    enabled: !trip,
    async queryFn() {
      if (userId) await refreshTrip(tripId);
      if (getDefaultStore().get(tripsByIdAtom)[tripId]) return null;
      throw new ApiError(404, { code: "trip_not_found", message: `No trip has id ${tripId}.` });
    },
  });
  return { data: trip, error, isFetching, refetch };
}

/** The account's trips by start date; none for a guest. */
export function useTrips(): SyncedQuery<Trip[]> {
  const userId = useSyncedUserId();
  const trips = useAtomValue(tripsAtom);
  const { data, error, isFetching, refetch } = useQuery({
    ...REFRESH_OPTIONS,
    queryKey: ["tripListRefresh", userId],
    enabled: Boolean(userId) && trips.length === 0,
    queryFn: () => refreshAllTrips().then(() => null),
  });
  // An empty cache means "no trips" only once the server has said so.
  const isKnown = !userId || trips.length > 0 || data !== undefined;
  return { data: isKnown ? trips : undefined, error, isFetching, refetch };
}
