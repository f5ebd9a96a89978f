import { StyleSheet } from "react-native";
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
  return (
    <Row role="radiogroup" padding={4} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.label}
          hitSlop={4}
          onPress={() => onChange(option.value)}
          style={[styles.option, option.value === value && styles.selectedOption]}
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
  track: { borderRadius: radii.control, backgroundColor: colors.fill },
  option: {
    flex: 1,
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: radii.thumbnail,
  },
  selectedOption: { backgroundColor: colors.surface, ...shadows.floating },
});
