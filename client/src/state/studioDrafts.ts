import { z } from "zod";
import { createTripScopedAtom } from "./tripScopedAtom";

const stopsSchema = z.array(
  z.object({
    id: z.string(),
    cityId: z.string(),
    nights: z.number(),
    outboundConnectionId: z.string().nullish(),
  }),
);

const studioDraftSchema = z.object({
  /** The saved route before the first edit. */
  baseStops: stopsSchema,
  stops: stopsSchema,
  days: z.number().optional(),
});

export type StudioDraft = z.infer<typeof studioDraftSchema>;

/** The Studio's unsaved edits, from the first edit until Save or Discard. */
export const studioDraftAtom = createTripScopedAtom("studioDrafts", studioDraftSchema);
