import AsyncStorage from "@react-native-async-storage/async-storage";

/** Android cannot read a value above 2 MB, and one UTF-16 code unit takes up to 3 bytes. */
export const CHUNK_LENGTH = 500_000;

const CHUNK_SEPARATOR = "#";

/** Writes all chunks in one call. The last is shorter than `CHUNK_LENGTH`, which marks the end. */
export function writeJson(key: string, value: unknown): Promise<void> {
  const json = escapeSurrogates(JSON.stringify(value));
  const chunkCount = Math.floor(json.length / CHUNK_LENGTH) + 1;
  return AsyncStorage.multiSet(
    Array.from({ length: chunkCount }, (_, index): [string, string] => [
      getChunkKey(key, index),
      json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    ]),
  );
}

/** Null if `key` holds nothing. */
export async function readJson(key: string): Promise<unknown> {
  let json = "";
  for (let index = 0; json.length === index * CHUNK_LENGTH; index++) {
    json += (await AsyncStorage.getItem(getChunkKey(key, index))) ?? "";
  }
  return JSON.parse(json || "null");
}

export async function removeJson(key: string): Promise<void> {
  await AsyncStorage.removeItem(key);
  await removeByPrefix(`${key}${CHUNK_SEPARATOR}`);
}

/** The key of each value under `prefix`. */
export async function listJsonKeys(prefix: string): Promise<string[]> {
  return (await listKeys(prefix)).filter((key) => !key.includes(CHUNK_SEPARATOR));
}

export async function removeByPrefix(prefix: string): Promise<void> {
  const keys = await listKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${CHUNK_SEPARATOR}${index}`;
}

/** A surrogate pair that a chunk boundary splits would not survive the encoding to UTF-8. */
function escapeSurrogates(json: string): string {
  return json.replace(/[\ud800-\udfff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);
}
