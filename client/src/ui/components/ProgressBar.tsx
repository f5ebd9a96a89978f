import { View } from "react-native";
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
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.divider }]}>
      <View style={[bar, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color }]} />
    </View>
  );
}
