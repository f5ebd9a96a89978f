import AsyncStorage from "@react-native-async-storage/async-storage";
import { CHUNK_LENGTH, listJsonKeys, readJson, removeJson, writeJson } from "./chunkedStorage";

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
const LARGE_TEXT = "가".repeat(2 * CHUNK_LENGTH);

const readStoredValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

beforeEach(async () => {
  await AsyncStorage.clear();
  await writeJson("trip", LARGE_TEXT);
});

it("keeps each stored value within Android's limit", async () => {
  const sizes = (await readStoredValues()).map((value) => Buffer.byteLength(value));

  expect(Math.max(...sizes)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

it("reads a value of several chunks", async () => {
  expect(await readJson("trip")).toBe(LARGE_TEXT);
});

it("ignores the chunks of a longer, earlier value", async () => {
  await writeJson("trip", "short");

  expect(await readJson("trip")).toBe("short");
});

it("splits no emoji at a chunk boundary", async () => {
  await writeJson("trip", "😀".repeat(CHUNK_LENGTH / 2));

  expect((await readStoredValues()).every((value) => value.isWellFormed())).toBe(true);
});

it("lists a value of several chunks once", async () => {
  expect(await listJsonKeys("trip")).toEqual(["trip"]);
});

it("removes every chunk", async () => {
  await removeJson("trip");

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
