import { z } from "zod";
import type { TripDetail } from "../api/trips";
import type { Schemas } from "../api/types";

export type DayItem = Schemas["DayItem"] & { isPending?: boolean };

export type Segment = Schemas["Segment"] & { isPending?: boolean };

export type ChecklistItem = Schemas["ChecklistItem"];

/** The server's copy of a trip with the pending edits applied. */
export type Trip = Omit<TripDetail, "legs" | "flights" | "dayItems" | "segments"> & {
  /** `legs[i]` leaves `stops[i]`. A leg and the flights are unknown until a new route syncs. */
  legs: (Schemas["Leg"] | null)[];
  flights: Schemas["RouteFlights"] | null;
  dayItems: DayItem[];
  /** Those that follow from the route change only once a new route syncs. */
  segments: Segment[];
};

const stopSchema = z.object({
  id: z.string(),
  cityId: z.string(),
  nights: z.number(),
  outboundConnectionId: z.string().nullable().default(null),
});

/** What an editor can change. Parsing a `Trip` strips the rest. */
export const tripContentSchema = z.object({
  title: z.string(),
  companions: z.enum(["solo", "couple", "family", "friends"]),
  party: z.object({ ages: z.array(z.number()), roomCount: z.number() }),
  startDate: z.iso.date(),
  days: z.number(),
  stops: z.array(stopSchema),
});

export type TripContent = z.input<typeof tripContentSchema>;

export const dayItemContentSchema = z.object({
  stopId: z.string(),
  dayOffset: z.number(),
  order: z.number(),
  note: z.string().default(""),
  placeId: z.string().nullable().default(null),
  ownPlace: z
    .object({
      name: z.string(),
      lat: z.number(),
      lng: z.number(),
      dayTripMinutes: z.number().nullable().default(null),
    })
    .nullable()
    .default(null),
  startTime: z.string().nullable().default(null),
});

export type DayItemContent = z.input<typeof dayItemContentSchema>;

/**
 * A trip in the phone's cache. tsc requires every field of the API here: give a new one a default,
 * so that trips cached by earlier releases still open.
 */
export const cachedTripSchema: z.ZodType<TripDetail> = z.object({
  ...tripContentSchema.shape,
  id: z.string(),
  ownerId: z.string(),
  visibility: z.custom<TripDetail["visibility"]>(),
  kind: z.custom<TripDetail["kind"]>(),
  status: z.custom<TripDetail["status"]>(),
  role: z.custom<TripDetail["role"]>(),
  version: z.number(),
  updatedAt: z.string(),
  members: z.array(z.custom<Schemas["TripMember"]>()),
  stops: z.array(stopSchema.extend({ arrivalDate: z.iso.date(), departureDate: z.iso.date() })),
  legs: z.array(z.custom<Schemas["Leg"]>()),
  flights: z.custom<Schemas["RouteFlights"]>(),
  dayItems: z.array(z.custom<Schemas["DayItem"]>()),
  segments: z.array(z.custom<Schemas["Segment"]>()).default([]),
  checklist: z.array(z.custom<ChecklistItem>()).default([]),
  itineraryDays: z.array(z.custom<Schemas["ItineraryDay"]>()).default([]),
});

export function canEditTrip({ role }: Trip): boolean {
  return role === "owner" || role === "editor";
}
