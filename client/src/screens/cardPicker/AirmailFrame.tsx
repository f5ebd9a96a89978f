import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";
import { colors, radii } from "../../ui";

const BORDER_WIDTH = 6;
const STRIPE_WIDTH = 11;

export function AirmailFrame({ id, children }: { id: string; children: ReactNode }) {
  const patternId = `airmail-${id}`;
  const stripe = { width: STRIPE_WIDTH, height: 4 * STRIPE_WIDTH };
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={stripe.height}
            height={stripe.height}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect {...stripe} fill={colors.airmailRed} />
            <Rect {...stripe} x={2 * STRIPE_WIDTH} fill={colors.accent} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <View style={styles.paper}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.card, overflow: "hidden", backgroundColor: colors.surface },
  paper: {
    flex: 1,
    margin: BORDER_WIDTH,
    borderRadius: radii.card - BORDER_WIDTH,
    backgroundColor: colors.paper,
  },
});
