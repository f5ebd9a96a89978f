import { refreshAllTrips } from "../src/sync";
import { startSync } from "../src/sync/session";
import { fakeApi } from "./fakeApi";
import { OWNER_ID } from "./fixtures/trips";

export function serveTrips(trips) {
  fakeApi.answer("GET /trips", { trips: trips.map(({ id, version }) => ({ id, version })) });
  for (const trip of trips) fakeApi.answer(`GET /trips/${trip.id}`, trip);
}

/** Starts sync with `trips` on the fake API and in the cache. Returns the mock of `onNotice`. */
export async function startSyncWithTrips(trips, userId = OWNER_ID) {
  const onNotice = jest.fn();
  serveTrips(trips);
  await startSync(userId, onNotice);
  await refreshAllTrips();
  return onNotice;
}
