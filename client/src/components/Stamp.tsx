import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, tones } from "../ui";

const MARGIN = 5;
const HOLE_RADIUS = 2;
const HOLE_PITCH = 7;

/** One perforated edge of `length`, running in the direction (`dx`, `dy`). */
function traceEdge(length: number, dx: number, dy: number): string {
  const holeCount = Math.round(length / HOLE_PITCH);
  const halfGap = length / holeCount / 2 - HOLE_RADIUS;
  const gap = `l${dx * halfGap} ${dy * halfGap}`;
  const hole = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 0 0 ${dx * 2 * HOLE_RADIUS} ${dy * 2 * HOLE_RADIUS}`;
  return `${gap}${hole}${gap}`.repeat(holeCount);
}

type Props = { width: number; height: number; children: ReactNode };

export function Stamp({ width, height, children }: Props) {
  const edges = [
    traceEdge(width, 1, 0),
    traceEdge(height, 0, 1),
    traceEdge(width, -1, 0),
    traceEdge(height, 0, -1),
  ];
  return (
    <View aria-hidden style={[styles.stamp, { width, height }]}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0${edges.join("")}z`}
          fill={colors.surface}
          stroke={colors.outline}
          strokeWidth={0.7}
        />
      </Svg>
      <View style={styles.face}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { transform: [{ rotate: "4deg" }] },
  face: {
    position: "absolute",
    inset: MARGIN,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: tones.accent.tint,
  },
});
