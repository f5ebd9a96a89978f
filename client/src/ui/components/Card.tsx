import { Divider as GluestackDivider } from "@gluestack-ui/themed";
import { StyleSheet } from "react-native";
import { colors } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Column, type StackProps } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

export function Card({ padding = 16, style, ...props }: StackProps) {
  return <Column padding={padding} style={[styles.card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable pressedScale={0.98} style={[styles.card, style]} {...props} />;
}

/** The border is always there, so that content does not move when the card is selected. */
export function SelectableCard({
  isSelected,
  style,
  ...props
}: TouchableProps & { isSelected: boolean }) {
  const border = { borderWidth: 2, borderColor: isSelected ? colors.accent : colors.transparent };
  return (
    <TouchableCard role="radio" aria-checked={isSelected} style={[border, style]} {...props} />
  );
}

export function Divider({ inset = 0, color = colors.divider }: { inset?: number; color?: string }) {
  return <GluestackDivider style={{ height: 1, marginLeft: inset, backgroundColor: color }} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: "hidden" },
});
