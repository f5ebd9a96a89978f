import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { CameraFrame } from "./cameraPath";

/** How long the camera rests on a place after it arrives. */
export const DWELL_MS = 2500;

export type Playback = {
  index: number;
  isPlaying: boolean;
  togglePlaying: () => void;
  /** Also pauses. */
  showFrame: (index: number) => void;
};

/** It starts by itself unless motion is reduced, and stops on the last frame. */
export function usePlayback(frames: CameraFrame[]): Playback {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState({ index: 0, isPlaying: !isMotionReduced });
  const lastIndex = frames.length - 1;
  const index = Math.min(state.index, lastIndex);
  const isPlaying = state.isPlaying && index < lastIndex;
  const delayMs = (frames[index]?.camera.durationMs ?? 0) + DWELL_MS;

  useEffect(() => {
    if (!isPlaying) return;
    const timeout = setTimeout(() => setState({ index: index + 1, isPlaying: true }), delayMs);
    return () => clearTimeout(timeout);
  }, [isPlaying, index, delayMs]);

  return {
    index,
    isPlaying,
    togglePlaying: () =>
      setState({ index: index === lastIndex ? 0 : index, isPlaying: !isPlaying }),
    showFrame: (frameIndex) => setState({ index: frameIndex, isPlaying: false }),
  };
}
