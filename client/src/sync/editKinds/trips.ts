import { z } from "zod";
import { sendRequest } from "../../api/client";
import type { Schemas } from "../../api/types";
import { scheduleDayItems, scheduleStops } from "../schedule";
import { tripContentSchema } from "../trip";
import { defineEditKind, getChangedFields } from "./editKind";

/** Legs that the screen already knew. They are shown until the edit syncs, and never sent. */
const legsSchema = z.array(z.custom<Schemas["Leg"]>());

export const createTrip = defineEditKind({
  schema: z.object({ content: tripContentSchema, legs: legsSchema }),
  send: ({ content }, { tripId, options }) =>
    sendRequest("put", "/trips/{tripId}", {
      ...options,
      path: { tripId },
      body: { ...content, baseSnapshot: {} },
    }),
  apply: (trip, { content, legs }, { tripId, userId }) =>
    trip ?? {
      ...content,
      ...scheduleStops(content, legs),
      id: tripId,
      ownerId: userId,
      role: "owner",
      members: [],
      visibility: "private",
      kind: "self",
      status: "planned",
      version: 0,
      updatedAt: new Date().toISOString(),
      flights: null,
      dayItems: [],
      segments: [],
      checklist: [],
      itineraryDays: [],
    },
  getText: ({ content }) => content.title,
});

export const updateTrip = defineEditKind({
  schema: z.object({ snapshot: tripContentSchema, content: tripContentSchema, legs: legsSchema }),
  send: ({ snapshot, content }, { tripId, options }) =>
    sendRequest("put", "/trips/{tripId}", {
      ...options,
      path: { tripId },
      body: { ...content, baseSnapshot: snapshot },
    }),
  apply(trip, { snapshot, content, legs }) {
    if (!trip) return undefined;
    const changed = { ...trip, ...getChangedFields(snapshot, content) };
    const schedule = scheduleStops(changed, [...legs, ...trip.legs]);
    const hasSameEnds = [0, -1].every(
      (index) => trip.stops.at(index)?.cityId === schedule.stops.at(index)?.cityId,
    );
    return {
      ...changed,
      ...schedule,
      flights: hasSameEnds ? trip.flights : null,
      dayItems: scheduleDayItems(schedule.stops, trip.dayItems),
    };
  },
  getText: ({ content }) => content.title,
});

export const deleteTrip = defineEditKind({
  schema: z.object({ title: z.string() }),
  send: (_, { tripId, options }) =>
    sendRequest("delete", "/trips/{tripId}", { ...options, path: { tripId } }),
  apply: () => undefined,
  getText: ({ title }) => title,
});
