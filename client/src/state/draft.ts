import { atom } from "jotai";
import { z } from "zod";
import { tripFieldsSchema } from "../utils/tripFormSchema";
import { createPersistedAtom } from "./persistedAtom";

const draftSchema = tripFieldsSchema.extend({
  /** City and region ids, in the order picked. */
  pickedIds: z.array(z.string()),
  requiredCityIds: z.array(z.string()),
  firstCityId: z.string().nullable(),
  lastCityId: z.string().nullable(),
  prefersNightTrains: z.boolean().default(false),
  /** The month named in the taste quiz, where the calendar opens. */
  preferredMonth: z.number().nullable(),
});

/** The trip being planned, before it is saved to an account. */
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  companions: "couple",
  party: null,
  startDate: null,
  days: 10,
  pickedIds: [],
  requiredCityIds: [],
  firstCityId: null,
  lastCityId: null,
  prefersNightTrains: false,
  preferredMonth: null,
};

export const draftAtom = createPersistedAtom("draft", draftSchema, EMPTY_DRAFT);

export const updateDraftAtom = atom(null, (get, set, changes: Partial<Draft>) =>
  set(draftAtom, { ...get(draftAtom), ...changes }),
);

export const togglePickedAtom = atom(null, (get, set, id: string) => {
  const { pickedIds } = get(draftAtom);
  if (!pickedIds.includes(id)) return set(updateDraftAtom, { pickedIds: [...pickedIds, id] });
  return set(updateDraftAtom, {
    pickedIds: pickedIds.filter((pickedId) => pickedId !== id),
    // A must-see may come from the removed region, and it would stay in the route.
    requiredCityIds: [],
  });
});
