import { z } from "zod";
import { sendRequest } from "../../api/client";
import { compareStrings } from "../../utils/compareStrings";
import { changeSegment, createPendingSegment, segmentContentSchema } from "../segment";
import { defineEditKind, getChangedFields } from "./editKind";

export const saveSegment = defineEditKind({
  schema: z.object({
    segmentId: z.string(),
    /** Null creates the segment. */
    snapshot: segmentContentSchema.nullable(),
    content: segmentContentSchema,
  }),
  send: ({ segmentId, snapshot, content }, { tripId, options }) =>
    sendRequest("put", "/trips/{tripId}/segments/{segmentId}", {
      ...options,
      path: { tripId, segmentId },
      body: { ...content, baseSnapshot: snapshot ?? {} },
    }),
  apply(trip, { segmentId, snapshot, content }) {
    if (!trip) return undefined;
    const segments = trip.segments.map((segment) =>
      segment.id === segmentId
        ? changeSegment(segment, snapshot ? getChangedFields(snapshot, content) : {})
        : segment,
    );
    if (!snapshot && !segments.some(({ id }) => id === segmentId)) {
      segments.push(createPendingSegment(segmentId, content));
    }
    segments.sort((first, second) => compareStrings(first.startDate, second.startDate));
    return { ...trip, segments };
  },
  getText: ({ content }) =>
    [content.title, content.carrier, content.reference, content.note].filter(Boolean).join("\n"),
});

export const deleteSegment = defineEditKind({
  schema: z.object({ segmentId: z.string(), title: z.string() }),
  send: ({ segmentId }, { tripId, options }) =>
    sendRequest("delete", "/trips/{tripId}/segments/{segmentId}", {
      ...options,
      path: { tripId, segmentId },
    }),
  apply: (trip, { segmentId }) =>
    trip && { ...trip, segments: trip.segments.filter(({ id }) => id !== segmentId) },
  getText: ({ title }) => title,
});
