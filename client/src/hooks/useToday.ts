import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import type { Trip } from "../sync";
import { getToday } from "../utils/dates";
import { useTripProgress } from "./useTripProgress";

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** The date in Seoul, read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToFocus, getToday);
}

/** Like `useToday`, but during `trip` it is the date at the current stop. */
export function useTripToday(trip: Trip): string {
  const getProgress = useTripProgress();
  return useSyncExternalStore(subscribeToFocus, () => getProgress(trip).today);
}
