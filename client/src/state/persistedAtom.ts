import AsyncStorage from "@react-native-async-storage/async-storage";
import { atom, getDefaultStore, type SetStateAction, type WritableAtom } from "jotai";
import type { ZodType } from "zod";

type PersistedAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], Promise<void>>;

const restoreFunctions: (() => Promise<void>)[] = [];

/**
 * An atom that is written through to the phone's storage under `key`. A field added to `schema`
 * needs a default, so that values stored by earlier releases still parse.
 */
export function createPersistedAtom<Value>(
  key: string,
  schema: ZodType<Value>,
  initialValue: Value,
): PersistedAtom<Value> {
  const valueAtom = atom(initialValue);

  restoreFunctions.push(async () => {
    const json = await AsyncStorage.getItem(key);
    const value = json === null ? initialValue : parseStoredValue(json, schema, initialValue);
    getDefaultStore().set(valueAtom, value);
  });

  return atom(
    (get) => get(valueAtom),
    (get, set, update: SetStateAction<Value>) => {
      set(valueAtom, update);
      return AsyncStorage.setItem(key, JSON.stringify(get(valueAtom)));
    },
  );
}

/** Runs once before the first screen, so that reading a persisted atom never suspends. */
export async function restorePersistedAtoms(): Promise<void> {
  await Promise.all(restoreFunctions.map((restore) => restore()));
}

/** A damaged value gives `fallback`. Throwing would fail every launch. */
function parseStoredValue<Value>(json: string, schema: ZodType<Value>, fallback: Value): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return fallback;
  }
}
