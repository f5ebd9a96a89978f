import { z } from "zod";
import { sendRequest } from "../../api/client";
import { defineEditKind, getChangedFields } from "./editKind";

const contentSchema = z.object({ text: z.string(), isDone: z.boolean() });

export const saveChecklistItem = defineEditKind({
  schema: z.object({
    itemId: z.string(),
    /** Null creates the item. */
    snapshot: contentSchema.nullable(),
    content: contentSchema,
  }),
  send: ({ itemId, snapshot, content }, { tripId, options }) =>
    sendRequest("put", "/trips/{tripId}/checklist-items/{itemId}", {
      ...options,
      path: { tripId, itemId },
      body: { ...content, baseSnapshot: snapshot },
    }),
  apply(trip, { itemId, snapshot, content }) {
    if (!trip) return undefined;
    const changes = snapshot ? getChangedFields(snapshot, content) : content;
    const checklist = trip.checklist.map((item) =>
      item.id === itemId ? { ...item, ...changes } : item,
    );
    if (!snapshot && !checklist.some(({ id }) => id === itemId)) {
      checklist.push({ ...content, id: itemId, kind: "own", dueDate: null, codes: [], url: null });
    }
    return { ...trip, checklist };
  },
  getText: ({ content }) => content.text,
});

export const deleteChecklistItem = defineEditKind({
  schema: z.object({ itemId: z.string(), text: z.string() }),
  send: ({ itemId }, { tripId, options }) =>
    sendRequest("delete", "/trips/{tripId}/checklist-items/{itemId}", {
      ...options,
      path: { tripId, itemId },
    }),
  apply: (trip, { itemId }) =>
    trip && { ...trip, checklist: trip.checklist.filter(({ id }) => id !== itemId) },
  getText: ({ text }) => text,
});
