import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { getDefaultStore } from "jotai";
import { fakeApi, refusals } from "../../test/fakeApi";
import { buildTrip, OWNER_ID } from "../../test/fixtures/trips";
import { startSyncWithTrips } from "../../test/sync";
import { flushEdits, refreshAllTrips, refusedEditsAtom, tripsAtom, updateTrip } from ".";
import { pendingEditsAtom } from "./atoms";
import { startSync, stopSync } from "./session";

const { get } = getDefaultStore();

const steps = fc.array(fc.constantFrom("edit", "invalidEdit", "sync", "restart", "yield"), {
  maxLength: 30,
  size: "max",
});
const faults = fc.array(fc.constantFrom("none", "lostRequest", "lostResponse"), {
  maxLength: 40,
  size: "max",
});

/** Serves one trip, applies each key once, and suffers `pendingFaults` one a request. */
function startFakeServer(pendingFaults) {
  const server = { trip: buildTrip(), appliedTitles: [], answersByKey: new Map() };

  function serveRoute(route, handleRequest) {
    fakeApi.handle(route, (request) => {
      const fault = pendingFaults.shift();
      if (fault === "lostRequest") return refusals.offline;
      const answer = handleRequest(request);
      return fault === "lostResponse" ? refusals.timeout : answer;
    });
  }

  function applyEdit({ title }) {
    if (title.startsWith("invalidEdit")) return refusals.conflict;
    server.appliedTitles.push(title);
    server.trip = { ...server.trip, title, version: server.trip.version + 1 };
    return { status: 200, body: server.trip };
  }

  serveRoute("GET /trips", () => ({ status: 200, body: { trips: [server.trip] } }));
  serveRoute("GET /trips/trip-1", () => ({ status: 200, body: server.trip }));
  serveRoute("PUT /trips/trip-1", ({ headers, body }) => {
    const key = headers["Idempotency-Key"];
    if (!server.answersByKey.has(key)) server.answersByKey.set(key, applyEdit(body));
    return server.answersByKey.get(key);
  });
  return server;
}

it("applies each edit once and in order, through lost messages and restarts", async () => {
  const property = fc.asyncProperty(steps, faults, async (stepNames, faultNames) => {
    stopSync();
    await AsyncStorage.clear();
    await startSyncWithTrips([buildTrip()]);
    const pendingFaults = [...faultNames];
    const server = startFakeServer(pendingFaults);
    const titles = { edit: [], invalidEdit: [] };

    for (const [index, step] of stepNames.entries()) {
      if (step in titles) {
        titles[step].push(`${step} ${index}`);
        await updateTrip(get(tripsAtom)[0], { title: `${step} ${index}` });
      }
      if (step === "sync") await flushEdits().catch(() => {});
      if (step === "restart") await startSync(OWNER_ID, () => {});
      if (step === "yield") await Promise.resolve();
    }
    pendingFaults.length = 0;
    await flushEdits().catch(() => {});
    await refreshAllTrips();

    expect(server.appliedTitles).toEqual(titles.edit);
    expect(get(refusedEditsAtom).map(({ payload }) => payload.content.title)).toEqual(
      titles.invalidEdit,
    );
    expect([get(tripsAtom), get(pendingEditsAtom)]).toEqual([[server.trip], []]);
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
