import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";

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

/** One storage key per value, because Android limits the size of a value. */
export function createCollection<Value>(
  userId: string,
  name: string,
  schema: ZodType<Value>,
): Collection<Value> {
  const prefix = `${getAccountPrefix(userId)}v${FORMAT_VERSION}/${name}/`;
  return {
    async readAll() {
      const keys = await listKeys(prefix);
      const results = await Promise.allSettled(
        keys.map(async (key) => schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ""))),
      );
      return results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
    },
    async read(id) {
      const json = await AsyncStorage.getItem(`${prefix}${id}`);
      return schema.safeParse(JSON.parse(json ?? "null")).data ?? null;
    },
    write: (id, value) => AsyncStorage.setItem(`${prefix}${id}`, JSON.stringify(value)),
    remove: (id) => AsyncStorage.removeItem(`${prefix}${id}`),
  };
}

/** Deletes the cached trips and the edits of `userId`. */
export async function deleteAccountStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(getAccountPrefix(userId)));
}

function getAccountPrefix(userId: string): string {
  return `sync/${userId}/`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
