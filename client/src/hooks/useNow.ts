import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(interval);
    unsubscribeFromFocus();
  };
}

function getMinuteStart(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current minute, in milliseconds since the epoch. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getMinuteStart);
}
