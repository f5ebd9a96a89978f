import { getDefaultStore } from "jotai";
import type { Schemas } from "../api/types";
import { tripsByIdAtom } from "./atoms";
import { type Edit, type EditKindName, type EditPayload, getEditKind } from "./edit";
import { INTERNAL_ERROR_CODE, runInBackground } from "./SyncEngine";
import { getSyncEngine } from "./session";
import {
  type DayItem,
  type DayItemContent,
  dayItemContentSchema,
  type Trip,
  type TripContent,
  tripContentSchema,
} from "./trip";

/** The trip as a screen shows it at this moment, for code that has awaited since its render. */
export function getCurrentTrip(tripId: string): Trip | undefined {
  return getDefaultStore().get(tripsByIdAtom)[tripId];
}

// An edit resolves once it is on the phone's storage and on screen; it rejects if storing fails.

export async function enqueueEdit<Name extends EditKindName>(
  tripId: string,
  kind: Name,
  payload: EditPayload<Name>,
): Promise<void> {
  const engine = await getSyncEngine();
  await engine.store.appendEdit({ tripId, kind, payload: getEditKind(kind).schema.parse(payload) });
  runInBackground(engine.sync());
}

/** Does nothing if the account already has `tripId`. `legs` show until the server's arrive. */
export async function createTrip(
  tripId: string,
  content: TripContent,
  legs: Schemas["Leg"][] = [],
): Promise<void> {
  const engine = await getSyncEngine();
  if (getCurrentTrip(tripId)) return;
  const payload = { content: tripContentSchema.parse(content), legs };
  // The trip's id is also the edit's id and key, so that simultaneous calls are one edit.
  await engine.store.appendEdit({ tripId, kind: "createTrip", payload }, tripId, tripId);
  runInBackground(engine.sync());
}

/** `snapshot` is the trip as the form opened with it, not the latest one. */
export function updateTrip(
  snapshot: TripContent & { id: string },
  changes: Partial<TripContent>,
  legs: Schemas["Leg"][] = [],
): Promise<void> {
  return enqueueEdit(snapshot.id, "updateTrip", {
    snapshot: tripContentSchema.parse(snapshot),
    content: tripContentSchema.parse({ ...snapshot, ...changes }),
    legs,
  });
}

export function deleteTrip({ id, title }: Trip): Promise<void> {
  return enqueueEdit(id, "deleteTrip", { title });
}

type DayItemInput = DayItemContent & { place?: DayItem["place"] };

/** Also undoes a deletion: pass the deleted item. `getNextOrder` gives the `order` of a new one. */
export function createDayItem(tripId: string, item: DayItemInput & { id: string }): Promise<void> {
  return enqueueEdit(tripId, "saveDayItem", {
    itemId: item.id,
    snapshot: null,
    content: dayItemContentSchema.parse(item),
    place: item.place ?? null,
  });
}

/** `snapshot` is the item as the form opened with it, not the latest one. */
export function updateDayItem(
  tripId: string,
  snapshot: DayItem,
  changes: Partial<DayItemInput>,
): Promise<void> {
  const item = { ...snapshot, ...changes };
  return enqueueEdit(tripId, "saveDayItem", {
    itemId: snapshot.id,
    snapshot: dayItemContentSchema.parse(snapshot),
    content: dayItemContentSchema.parse(item),
    place: item.place ?? null,
  });
}

export function deleteDayItem(tripId: string, snapshot: DayItem): Promise<void> {
  return enqueueEdit(tripId, "deleteDayItem", {
    itemId: snapshot.id,
    snapshot: dayItemContentSchema.parse(snapshot),
  });
}

/** Queues a refused edit again, with the same snapshot and a new key. `payload` corrects it. */
export async function redoEdit(editId: string, payload?: Edit["payload"]): Promise<void> {
  const engine = await getSyncEngine();
  const edit = engine.store.data.edits.find(({ id, refusalCode }) => id === editId && refusalCode);
  if (!edit) return;
  // After a 500 the edit may have been applied, and only its first key prevents a second write.
  const key = edit.refusalCode === INTERNAL_ERROR_CODE ? edit.idempotencyKey : undefined;
  await engine.store.appendEdit({ ...edit, payload: payload ?? edit.payload }, edit.id, key);
  runInBackground(engine.sync());
}

export async function discardEdit(editId: string): Promise<void> {
  await (await getSyncEngine()).store.removeEdit(editId);
}

/** Await it before a call that needs the server to hold the latest trip, such as a quote. */
export async function flushEdits(): Promise<void> {
  await (await getSyncEngine()).sync();
}

/** Await it after a call that changed the trip without the queue. */
export async function refreshTrip(tripId: string): Promise<void> {
  await (await getSyncEngine()).refreshTrip(tripId);
}

export async function refreshAllTrips(): Promise<void> {
  await (await getSyncEngine()).refreshAllTrips();
}
