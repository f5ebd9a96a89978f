import { z } from "zod";
import { sendRequest } from "../../api/client";
import type { Schemas } from "../../api/types";
import { dateDayItem, sortDayItems } from "../schedule";
import { type DayItem, dayItemContentSchema } from "../trip";
import { defineEditKind, getChangedFields } from "./editKind";

export const saveDayItem = defineEditKind({
  schema: z.object({
    itemId: z.string(),
    /** Null creates the item. */
    snapshot: dayItemContentSchema.nullable(),
    content: dayItemContentSchema,
    /** The guide place of `content.placeId`. It is shown until the edit syncs, and never sent. */
    place: z.custom<Schemas["Place"] | null>(),
  }),
  send: ({ itemId, snapshot, content }, { tripId, options }) =>
    sendRequest("put", "/trips/{tripId}/day-items/{itemId}", {
      ...options,
      path: { tripId, itemId },
      body: { ...content, baseSnapshot: snapshot ?? {} },
    }),
  apply(trip, { itemId, snapshot, content, place }) {
    if (!trip) return undefined;
    const current = trip.dayItems.find(({ id }) => id === itemId);
    if (snapshot && !current) return trip;
    const changes = snapshot ? getChangedFields(snapshot, content) : content;
    const item: DayItem = {
      ...(current ?? { ...content, id: itemId, date: null, place }),
      ...changes,
      ...("placeId" in changes && { place }),
      isPending: true,
    };
    const otherItems = trip.dayItems.filter((other) => other !== current);
    // Only this item is dated, because every change of the queue applies all pending edits again.
    const dayItems = sortDayItems(trip.stops, [...otherItems, dateDayItem(trip.stops, item)]);
    return { ...trip, dayItems };
  },
  getText: ({ content, place }) =>
    [(place ?? content.ownPlace)?.name, content.note].filter(Boolean).join("\n"),
});

export const deleteDayItem = defineEditKind({
  schema: z.object({ itemId: z.string(), snapshot: dayItemContentSchema }),
  send: ({ itemId, snapshot }, { tripId, options }) =>
    sendRequest("delete", "/trips/{tripId}/day-items/{itemId}", {
      ...options,
      path: { tripId, itemId },
      body: { baseSnapshot: snapshot },
    }),
  apply: (trip, { itemId }) =>
    trip && { ...trip, dayItems: trip.dayItems.filter(({ id }) => id !== itemId) },
  getText: ({ snapshot }) => snapshot.note,
});
