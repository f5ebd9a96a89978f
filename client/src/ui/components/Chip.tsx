import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors } from "../tokens/colors";
import { getHitSlop, radii, SCREEN_MARGIN } from "../tokens/layout";
import { Icon, type LucideIcon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CHIP_HEIGHT = 36;

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Grey instead of white, for a chip on a white surface. */
  isOnSurface?: boolean;
  /** Shows that the chip opens a list. */
  hasOptions?: boolean;
};

export function Chip({ label, onPress, isSelected = false, icon, isOnSurface, hasOptions }: Props) {
  const idleBackground = isOnSurface ? colors.fill : colors.surface;
  const color = isSelected ? "onDark" : "text";
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      hasHaptic={!hasOptions}
      hitSlop={getHitSlop(CHIP_HEIGHT)}
      onPress={() => onPress()}
      pressedScale={0.95}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : idleBackground }]}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant="labelSmall" color={color}>
        {label}
      </Text>
      {hasOptions && <Icon icon={ChevronDown} size={14} color={color} />}
    </Touchable>
  );
}

/** A full-width row that scrolls; it brings its own screen margins. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
