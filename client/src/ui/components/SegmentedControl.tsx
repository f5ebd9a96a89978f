import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionStyle } from "../motion";
import { colors, type Foreground } from "../tokens/colors";
import { radii, shadows } from "../tokens/layout";
import { Icon, type LucideIcon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = {
  options: { value: Value; label: string; icon?: LucideIcon; color?: Foreground }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ options, value, onChange }: Props<Value>) {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const widthPercent = 100 / options.length;
  const position = { left: `${selectedIndex * widthPercent}%`, width: `${widthPercent}%` } as const;
  const transition = useTransitionStyle("left");
  return (
    <Row role="radiogroup" style={styles.track}>
      {selectedIndex >= 0 && <Animated.View style={[styles.thumb, position, transition]} />}
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.label}
          hitSlop={4}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          {option.icon && <Icon icon={option.icon} size={15} color={option.color} />}
          <Text variant="label" color={option.color}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A border instead of padding, because the thumb's percentages refer to the padding box.
  track: {
    borderWidth: 4,
    borderColor: colors.fill,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  option: {
    flex: 1,
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  thumb: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
