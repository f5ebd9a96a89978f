import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDefaultStore } from "jotai";
import { fakeApi, refusals } from "../../test/fakeApi";
import { buildDayItem, buildTrip, OWNER_ID } from "../../test/fixtures/trips";
import { serveTrips, startSyncWithTrips } from "../../test/sync";
import { addCalendarDays } from "../utils/dates";
import {
  createDayItem,
  createTrip,
  deleteTrip,
  discardEdit,
  flushEdits,
  redoEdit,
  refreshAllTrips,
  refreshTrip,
  refusedEditsAtom,
  tripsAtom,
  updateTrip,
} from ".";
import { pendingEditsAtom } from "./atoms";
import { startSync } from "./session";
import { dispatchSocketEvent } from "./socket";

const trip = buildTrip();
const SAVE_ROUTE = "PUT /trips/trip-1";
const { get } = getDefaultStore();

const getItemRoute = (itemId) => `PUT /trips/trip-1/day-items/${itemId}`;
const waitUntilIdle = () => flushEdits().catch(() => {});
const listSentKeys = (route) =>
  fakeApi.listRequests(route).map(({ headers }) => headers["Idempotency-Key"]);

async function restartOffline(userId = OWNER_ID) {
  fakeApi.refuse("GET /trips", refusals.offline);
  await startSync(userId, jest.fn());
}

describe("the cache", () => {
  it("opens every saved trip after an offline cold start", async () => {
    await startSyncWithTrips([trip, buildTrip({ id: "trip-2" })]);

    await restartOffline();

    expect(get(tripsAtom).map(({ id }) => id)).toEqual(["trip-1", "trip-2"]);
  });

  it("shows another account none of the first one's trips or edits", async () => {
    await startSyncWithTrips([trip]);
    fakeApi.refuse(SAVE_ROUTE, refusals.offline);
    await updateTrip(trip, { title: "Private" });

    await restartOffline("user-2");

    expect([get(tripsAtom), get(pendingEditsAtom)]).toEqual([[], []]);
  });

  it("fetches only the trips whose version changed", async () => {
    await startSyncWithTrips([trip]);

    await refreshAllTrips();

    expect(fakeApi.listRequests("GET /trips/trip-1")).toHaveLength(1);
  });

  it("fetches a trip once for several queued edits", async () => {
    await startSyncWithTrips([trip]);
    fakeApi.refuse(SAVE_ROUTE, refusals.offline);
    for (const title of ["First", "Second", "Third"]) await updateTrip(trip, { title });
    await waitUntilIdle();
    fakeApi.answer(SAVE_ROUTE, trip);

    await flushEdits();

    // The first fetch filled the cache.
    expect(fakeApi.listRequests("GET /trips/trip-1")).toHaveLength(2);
  });

  it("ignores a response older than the cached trip", async () => {
    await startSyncWithTrips([buildTrip({ version: 2, title: "Newer" })]);
    serveTrips([trip]);

    await refreshTrip(trip.id);

    expect(get(tripsAtom)[0].title).toBe("Newer");
  });

  it("reloads a trip that a companion changed", async () => {
    await startSyncWithTrips([trip]);
    serveTrips([buildTrip({ version: 2, title: "Renamed" })]);

    dispatchSocketEvent("tripChanged", { tripId: trip.id, version: 2 });
    await flushEdits();

    expect(get(tripsAtom)[0].title).toBe("Renamed");
  });

  it("drops a trip that the account no longer has", async () => {
    await startSyncWithTrips([trip]);
    serveTrips([]);

    await refreshAllTrips();
    await restartOffline();

    expect(get(tripsAtom)).toEqual([]);
  });

  it("opens the other trips when one stored value is damaged", async () => {
    await startSyncWithTrips([trip]);
    await AsyncStorage.setItem(`sync/${OWNER_ID}/v1/trips/trip-2`, "{");

    await restartOffline();

    expect(get(tripsAtom)).toHaveLength(1);
  });
});

describe("a trip that always gets a 500", () => {
  async function refreshWithFailingTrip() {
    await startSyncWithTrips([]);
    serveTrips([trip, buildTrip({ id: "trip-2" })]);
    fakeApi.refuse("GET /trips/trip-1", refusals.serverError);
    await expect(refreshAllTrips()).rejects.toMatchObject({ status: 500 });
  }

  afterEach(() => jest.useRealTimers());

  it("does not stop the refresh of the others", async () => {
    await refreshWithFailingTrip();

    expect(get(tripsAtom).map(({ id }) => id)).toEqual(["trip-2"]);
  });

  it("fails only its own refresh", async () => {
    await refreshWithFailingTrip();

    const results = await Promise.allSettled([refreshTrip("trip-1"), refreshTrip("trip-2")]);

    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  });

  it("is fetched again a minute later", async () => {
    jest.useFakeTimers();
    await refreshWithFailingTrip();
    fakeApi.answer("GET /trips/trip-1", trip);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(get(tripsAtom)).toHaveLength(2);
  });
});

describe("pending edits", () => {
  beforeEach(() => fakeApi.refuse(SAVE_ROUTE, refusals.offline));

  it("move a later stop's items with that stop", async () => {
    const item = buildDayItem({ stopId: "stop-rome" });
    await startSyncWithTrips([buildTrip({ dayItems: [item] })]);
    const [paris, ...otherStops] = trip.stops;

    await updateTrip(trip, { stops: [{ ...paris, nights: 4 }, ...otherStops] });

    expect(get(tripsAtom)[0].dayItems[0].date).toBe(addCalendarDays(trip.startDate, 6));
  });

  it("leave the items of a removed stop Unscheduled", async () => {
    await startSyncWithTrips([buildTrip({ dayItems: [buildDayItem({ date: trip.startDate })] })]);

    await updateTrip(trip, { stops: trip.stops.slice(1) });

    expect(get(tripsAtom)[0].dayItems[0].date).toBeNull();
  });

  it("do not hide a companion's change of another field", async () => {
    await startSyncWithTrips([buildTrip({ days: 12 })]);

    await updateTrip(trip, { title: "Mine" });

    expect(get(tripsAtom)[0]).toMatchObject({ title: "Mine", days: 12 });
  });

  it("create a trip once, however often it is saved", async () => {
    await startSyncWithTrips([]);

    await Promise.all([createTrip(trip.id, trip), createTrip(trip.id, trip)]);

    expect(get(pendingEditsAtom)).toHaveLength(1);
  });

  it("hide a deleted trip", async () => {
    await startSyncWithTrips([trip]);
    fakeApi.refuse("DELETE /trips/trip-1", refusals.offline);

    await deleteTrip(trip);

    expect(get(tripsAtom)).toEqual([]);
  });

  it("are not shown if the phone cannot store them", async () => {
    await startSyncWithTrips([trip]);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error("The disk is full."));

    await expect(updateTrip(trip, { title: "Lost" })).rejects.toThrow("The disk is full.");

    expect(get(tripsAtom)[0].title).toBe(trip.title);
  });
});

describe("the queue", () => {
  const tooManyRequests = { status: 429, body: { code: "too_many_requests", message: "Wait." } };

  it.each([refusals.timeout, refusals.unauthorized, refusals.serverError, tooManyRequests])(
    "retries with the same key after %j",
    async (failure) => {
      await startSyncWithTrips([trip]);
      fakeApi.refuse(SAVE_ROUTE, failure);
      await updateTrip(trip, { title: "New" });
      await waitUntilIdle();

      fakeApi.answer(SAVE_ROUTE, {});
      await flushEdits();

      const [firstKey, ...laterKeys] = listSentKeys(SAVE_ROUTE);
      expect(new Set(laterKeys)).toEqual(new Set([firstKey]));
      expect(get(pendingEditsAtom)).toEqual([]);
    },
  );

  it("syncs the other edits when the second of five is refused", async () => {
    await startSyncWithTrips([trip]);
    const itemIds = ["a", "b", "c", "d", "e"];
    for (const id of itemIds) fakeApi.answer(getItemRoute(id), {});
    fakeApi.refuse(getItemRoute("b"), refusals.conflict);

    for (const id of itemIds)
      await createDayItem(trip.id, buildDayItem({ id, note: `Text ${id}` }));
    await flushEdits();

    expect(get(pendingEditsAtom)).toEqual([]);
    expect(get(refusedEditsAtom).map(({ payload }) => payload.content.note)).toEqual(["Text b"]);
  });

  async function queueFailingEdit(failure) {
    await startSyncWithTrips([trip]);
    fakeApi.refuse(SAVE_ROUTE, failure);
    fakeApi.answer(getItemRoute("later"), {});
    await updateTrip(trip, { title: "New" });
    await createDayItem(trip.id, buildDayItem({ id: "later" }));
    for (let attempt = 0; attempt < 6; attempt++) await waitUntilIdle();
  }

  it("continues past an edit that always gets a 500, and lists it as not synced", async () => {
    await queueFailingEdit(refusals.serverError);

    expect(get(pendingEditsAtom)).toEqual([]);
    expect(get(refusedEditsAtom).map(({ kind }) => kind)).toEqual(["updateTrip"]);
  });

  it("continues past an edit whose trip never parses", async () => {
    await startSyncWithTrips([trip]);
    fakeApi.answer(SAVE_ROUTE, {});
    fakeApi.answer("GET /trips/trip-1", { id: trip.id });

    await updateTrip(trip, { title: "New" });
    for (let attempt = 0; attempt < 6; attempt++) await waitUntilIdle();

    expect(get(refusedEditsAtom).map(({ kind }) => kind)).toEqual(["updateTrip"]);
  });

  it("refuses no earlier edit when the connection drops after the trip's deletion", async () => {
    const tripNotFound = { status: 404, body: { code: "trip_not_found", message: "Gone." } };
    await startSyncWithTrips([trip]);
    fakeApi.refuse(SAVE_ROUTE, refusals.offline);
    await updateTrip(trip, { title: "New" });
    await deleteTrip(trip);
    await waitUntilIdle();
    fakeApi.answer(SAVE_ROUTE, {});
    fakeApi.answer("DELETE /trips/trip-1", () => {
      fakeApi.refuse(SAVE_ROUTE, tripNotFound);
      fakeApi.refuse("GET /trips/trip-1", refusals.offline);
    });
    await waitUntilIdle();

    fakeApi.answer("DELETE /trips/trip-1", null);
    fakeApi.refuse("GET /trips/trip-1", tripNotFound);
    await flushEdits();

    expect([get(pendingEditsAtom), get(refusedEditsAtom)]).toEqual([[], []]);
  });

  it("redoes an edit that got a 500 with the same key", async () => {
    await queueFailingEdit(refusals.serverError);
    fakeApi.answer(SAVE_ROUTE, {});

    await redoEdit(get(refusedEditsAtom)[0].id);
    await flushEdits();

    expect(new Set(listSentKeys(SAVE_ROUTE)).size).toBe(1);
  });

  it("keeps every edit waiting during an outage", async () => {
    await queueFailingEdit({ status: 503, body: { code: "unavailable", message: "Down." } });

    expect(get(pendingEditsAtom)).toHaveLength(2);
  });

  it("redoes a refused edit with the same snapshot and a new key", async () => {
    await startSyncWithTrips([trip]);
    fakeApi.refuse(SAVE_ROUTE, refusals.conflict);
    await updateTrip(trip, { title: "New" });
    await flushEdits();

    await redoEdit(get(refusedEditsAtom)[0].id);
    await flushEdits();

    const [first, second] = fakeApi.listRequests(SAVE_ROUTE);
    expect(second.body).toEqual(first.body);
    expect(new Set(listSentKeys(SAVE_ROUTE)).size).toBe(2);
  });

  it("forgets a discarded edit for good", async () => {
    await startSyncWithTrips([trip]);
    fakeApi.refuse(SAVE_ROUTE, refusals.conflict);
    await updateTrip(trip, { title: "New" });
    await flushEdits();

    await discardEdit(get(refusedEditsAtom)[0].id);
    await restartOffline();

    expect(get(refusedEditsAtom)).toEqual([]);
  });

  it("reports an edit that overwrote a companion's", async () => {
    const onNotice = await startSyncWithTrips([trip]);
    fakeApi.answer(SAVE_ROUTE, { hasConflict: true });

    await updateTrip(trip, { title: "New" });
    await flushEdits();

    expect(onNotice.mock.calls).toEqual([[{ type: "conflict" }]]);
  });

  // This stored text is frozen: a later release must still send it.
  it("sends edits that the first release stored, in order", async () => {
    const buildStoredEdit = (sequence, itemId) => [
      `sync/${OWNER_ID}/v1/edits/${itemId}`,
      `{"id":"${itemId}","sequence":${sequence},"idempotencyKey":"key-${itemId}","tripId":"trip-1",
      "kind":"saveDayItem","refusalCode":null,"payload":{"itemId":"${itemId}","snapshot":null,
      "place":null,"content":{"stopId":"stop-paris","dayOffset":0,"order":1,"note":"Text",
      "placeId":null,"ownPlace":null,"startTime":null}}}`,
    ];
    await AsyncStorage.multiSet([
      buildStoredEdit(10, "c"),
      buildStoredEdit(2, "a"),
      buildStoredEdit(9, "b"),
    ]);
    for (const id of ["a", "b", "c"]) fakeApi.answer(getItemRoute(id), {});

    await startSyncWithTrips([trip]);

    const sentKeys = fakeApi.requests.flatMap(({ headers }) => headers["Idempotency-Key"] ?? []);
    expect(sentKeys).toEqual(["key-a", "key-b", "key-c"]);
  });
});
