import { z } from "zod";
import { createTripScopedAtom } from "./tripScopedAtom";

const faresSchema = z.record(z.string(), z.number()).default({});

const choicesSchema = z.object({
  travelClass: z.enum(["second", "first"]).default("second"),
  excludedSegmentIds: z.array(z.string()).default([]),
  /** By class, then segment id: a fare seen in one class says nothing about the other. */
  correctedFares: z.object({ second: faresSchema, first: faresSchema }).prefault({}),
  dayTrips: z.array(z.object({ travelDate: z.string(), cityId: z.string() })).default([]),
});

export type EurailChoices = z.infer<typeof choicesSchema>;

export const DEFAULT_EURAIL_CHOICES = choicesSchema.parse({});

export const eurailChoicesAtom = createTripScopedAtom("eurailChoices", choicesSchema);
