import type { Coordinate } from "./map";

/** The phone's position, while the app is in the foreground. */
export type Locator = {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Resolves to the function that stops watching. It rejects if location services are off. */
  watchPosition: (onPosition: (position: Coordinate) => void) => Promise<() => void>;
};
