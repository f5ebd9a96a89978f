import type { ZodType } from "zod";
import { listJsonKeys, readJson, removeByPrefix, removeJson, writeJson } from "./chunkedStorage";

/** Part of every key. A format that defaults cannot upgrade gets a new number and a migration. */
const FORMAT_VERSION = 1;

export type Collection<Value> = {
  /** Skips a value that does not parse, and leaves it in storage. */
  readAll: () => Promise<Value[]>;
  /** Null if there is no value, or it does not parse. */
  read: (id: string | number) => Promise<Value | null>;
  write: (id: string | number, value: Value) => Promise<void>;
  remove: (id: string | number) => Promise<void>;
};

export function createCollection<Value>(
  userId: string,
  name: string,
  schema: ZodType<Value>,
): Collection<Value> {
  const prefix = getCollectionPrefix(userId, name);
  return {
    async readAll() {
      const keys = await listJsonKeys(prefix);
      const results = await Promise.allSettled(
        keys.map(async (key) => schema.parse(await readJson(key))),
      );
      return results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
    },
    async read(id) {
      return schema.safeParse(await readJson(`${prefix}${id}`)).data ?? null;
    },
    write: (id, value) => writeJson(`${prefix}${id}`, value),
    remove: (id) => removeJson(`${prefix}${id}`),
  };
}

/** For what belongs to one trip. It is deleted when the trip leaves the phone. */
export function createTripCollection<Value>(
  userId: string,
  tripId: string,
  schema: ZodType<Value>,
): Collection<Value> {
  return createCollection(userId, getTripCollectionName(tripId), schema);
}

export async function deleteTripCollection(userId: string, tripId: string): Promise<void> {
  await removeByPrefix(getCollectionPrefix(userId, getTripCollectionName(tripId)));
}

/** Deletes the cached trips and the edits of `userId`. */
export async function deleteAccountStorage(userId: string): Promise<void> {
  await removeByPrefix(getAccountPrefix(userId));
}

function getAccountPrefix(userId: string): string {
  return `sync/${userId}/`;
}

function getCollectionPrefix(userId: string, name: string): string {
  return `${getAccountPrefix(userId)}v${FORMAT_VERSION}/${name}/`;
}

function getTripCollectionName(tripId: string): string {
  return `tripData/${tripId}`;
}
