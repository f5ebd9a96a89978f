import { atom, getDefaultStore, type WritableAtom } from "jotai";
import { type ZodType, z } from "zod";
import { createPersistedAtom } from "./persistedAtom";
import { userIdAtom } from "./session";

/** Reads the signed-in account's value of a trip. Writing `undefined` deletes it. */
type TripScopedAtom<Value> = WritableAtom<
  (tripId: string) => Value | undefined,
  [tripId: string, value: Value | undefined],
  Promise<void>
>;

const deleteFunctions: ((userId: string) => Promise<void>)[] = [];

/** One persisted value for each account and trip, stored under `<user id>/<trip id>`. */
export function createTripScopedAtom<Value>(
  key: string,
  schema: ZodType<Value>,
): TripScopedAtom<Value> {
  const valuesAtom = createPersistedAtom<Record<string, Value>>(
    key,
    z.record(z.string(), schema),
    {},
  );

  deleteFunctions.push((userId) =>
    getDefaultStore().set(valuesAtom, (values) =>
      Object.fromEntries(Object.entries(values).filter(([id]) => !id.startsWith(`${userId}/`))),
    ),
  );

  return atom(
    (get) => {
      const [values, userId] = [get(valuesAtom), get(userIdAtom)];
      return (tripId: string) => values[`${userId}/${tripId}`];
    },
    (get, set, tripId: string, value: Value | undefined) => {
      const id = `${get(userIdAtom)}/${tripId}`;
      const { [id]: _replaced, ...others } = get(valuesAtom);
      return set(valuesAtom, value === undefined ? others : { ...others, [id]: value });
    },
  );
}

export async function deleteTripScopedValues(userId: string): Promise<void> {
  await Promise.all(deleteFunctions.map((deleteValues) => deleteValues(userId)));
}
