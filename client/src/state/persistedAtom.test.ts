import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDefaultStore } from "jotai";
import { z } from "zod";
import { createPersistedAtom, restorePersistedAtoms } from "./persistedAtom";

const countAtom = createPersistedAtom("count", z.number(), 1);

it.each([
  ["7", 7],
  ['"seven"', 1],
  ["{", 1],
])("restores the stored text %s as %i", async (json, expected) => {
  await AsyncStorage.setItem("count", json);

  await restorePersistedAtoms();

  expect(getDefaultStore().get(countAtom)).toBe(expected);
});
