import { z } from "zod";
import { getToday } from "./dates";
import { MAX_DAYS } from "./tripLimits";

export const tripFieldsSchema = z.object({
  companions: z.enum(["solo", "couple", "family", "friends"]),
  /** Null stands for the default party of `companions`. */
  party: z.object({ ages: z.array(z.number()), roomCount: z.number() }).nullable(),
  startDate: z.string().nullable(),
  days: z.number().int().min(1).max(MAX_DAYS),
});

export type TripFormValues = z.infer<typeof tripFieldsSchema>;

/** The start date must be today or later, unless it is `savedStartDate`. */
export function createTripFormSchema(savedStartDate?: string) {
  return tripFieldsSchema.refine(
    ({ startDate }) =>
      startDate !== null && (startDate === savedStartDate || startDate >= getToday()),
    { path: ["startDate"] },
  );
}
