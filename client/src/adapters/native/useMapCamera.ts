import { type RefObject, useEffect, useRef } from "react";
import type MapView from "react-native-maps";
import type { Camera } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import type { MapCamera, MapViewProps } from "../map";

const DEFAULT_MOVE_DURATION_MS = 400;

type Options = Pick<MapViewProps, "camera" | "insets"> & { isReady: boolean };

/** Moves `map` to `camera`. Returns the function to call when the user has moved the map. */
export function useMapCamera(
  map: RefObject<MapView | null>,
  { camera, insets, isReady }: Options,
): () => void {
  const isMotionReduced = useReducedMotion();
  const { durationMs = DEFAULT_MOVE_DURATION_MS } = camera;
  // As text, so that an equal camera does not move the map again.
  const targetJson = JSON.stringify(convertCamera(camera));
  const isMovedByUser = useRef(false);

  // A new target overrides the user's move.
  useEffect(() => {
    isMovedByUser.current = false;
  }, [targetJson]);

  // On Android, new padding cancels a running move. So the move starts a frame after the padding
  // is mounted, and starts again when the padding changes.
  useEffect(() => {
    if (!isReady || isMovedByUser.current) return;
    const frame = requestAnimationFrame(() => {
      const target: Camera = JSON.parse(targetJson);
      if (isMotionReduced) map.current?.setCamera(target);
      else map.current?.animateCamera(target, { duration: durationMs });
    });
    return () => cancelAnimationFrame(frame);
  }, [map, isReady, isMotionReduced, targetJson, durationMs, insets.top, insets.bottom]);

  return () => {
    isMovedByUser.current = true;
  };
}

export function convertCamera({ center, zoom, pitch = 0, heading = 0 }: MapCamera): Camera {
  return { center: { latitude: center.lat, longitude: center.lng }, zoom, pitch, heading };
}
