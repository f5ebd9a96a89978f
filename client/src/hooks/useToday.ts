import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { getToday } from "../utils/dates";

const subscribeToFocus = (listener: () => void) => focusManager.subscribe(listener);

/** The date in Seoul, read again when the app returns to the foreground. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToFocus, getToday);
}
