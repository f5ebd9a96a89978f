import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionStyle } from "../motion";
import { colors } from "../tokens/colors";
import { radii } from "../tokens/layout";

/** `fraction` runs from 0 to 1. Decorative: the text beside it carries the figure. */
export function ProgressBar({
  fraction,
  color = colors.accent,
}: {
  fraction: number;
  color?: string;
}) {
  const bar = { height: 6, borderRadius: radii.full };
  const width = `${Math.min(fraction, 1) * 100}%` as const;
  const transition = useTransitionStyle("width", "progress");
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.divider }]}>
      <Animated.View style={[bar, { width, backgroundColor: color }, transition]} />
    </View>
  );
}
