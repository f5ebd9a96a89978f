import { Spinner } from "@gluestack-ui/themed";
import { StyleSheet } from "react-native";
import { colors, type Foreground, foregrounds, tones } from "../tokens/colors";
import { getHitSlop, radii } from "../tokens/layout";
import { Icon, type LucideIcon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Appearance = { background: string; foreground: Foreground; border?: string };

const VARIANTS = {
  primary: { background: colors.primary, foreground: "onDark" },
  secondary: { background: colors.surface, foreground: "text", border: colors.outline },
  surface: { background: colors.surface, foreground: "text" },
  surfaceAccent: { background: colors.surface, foreground: "accent" },
  accent: { background: colors.accent, foreground: "onDark" },
  accentTint: { background: tones.accent.tint, foreground: "accent" },
  ai: { background: tones.ai.tint, foreground: "ai" },
  green: { background: tones.green.tint, foreground: "green" },
  danger: { background: tones.danger.tint, foreground: "danger" },
  disabled: { background: tones.disabled.tint, foreground: "disabled" },
} satisfies Record<string, Appearance>;

const SIZES = {
  large: { height: 52, padding: 16, icon: 18, text: "headline" },
  medium: { height: 44, padding: 16, icon: 18, text: "label" },
  small: { height: 36, padding: 12, icon: 15, text: "labelSmall" },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, "disabled">;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row. */
  flex?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
};

export function Button({ variant = "primary", size = "large", ...props }: ButtonProps) {
  const { label, icon, trailingIcon, isDisabled, isLoading } = props;
  const { background, foreground, border }: Appearance =
    VARIANTS[isDisabled ? "disabled" : variant];
  const metrics = SIZES[size];
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={getHitSlop(metrics.height)}
      onPress={() => props.onPress()}
      pressedScale={0.97}
      style={[
        styles.button,
        {
          minHeight: metrics.height,
          // A button that stretches gives the space to its label.
          paddingHorizontal: props.flex ? 8 : metrics.padding,
          backgroundColor: background,
        },
        border ? { borderWidth: 1, borderColor: border } : null,
        props.flex && { flex: 1 },
      ]}
    >
      {isLoading && <Spinner color={foregrounds[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={metrics.icon} color={foreground} />}
      <Text variant={metrics.text} color={foreground} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={metrics.icon} color={foreground} />}
    </Touchable>
  );
}

type LinkButtonProps = Pick<ButtonProps, "label" | "onPress" | "accessibilityLabel"> & {
  color?: Foreground;
};

export function LinkButton({
  label,
  onPress,
  accessibilityLabel,
  color = "accent",
}: LinkButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      hitSlop={getHitSlop(18)}
      onPress={() => onPress()}
    >
      <Text variant="labelSmall" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 4,
    borderRadius: radii.control,
  },
});
