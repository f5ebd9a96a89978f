import { colors, type Foreground, tones } from "../tokens/colors";
import { getHitSlop, radii, shadows } from "../tokens/layout";
import { Icon, type LucideIcon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  surface: { background: colors.surface, foreground: "text" },
  floating: { background: colors.surface, foreground: "text" },
  fill: { background: colors.fill, foreground: "text" },
  primary: { background: colors.primary, foreground: "onDark" },
  accentTint: { background: tones.accent.tint, foreground: "accent" },
  plain: { background: colors.transparent, foreground: "muted" },
} satisfies Record<string, { background: string; foreground: Foreground }>;

export type IconButtonVariant = keyof typeof VARIANTS;

type Props = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: 24 | 32 | 40;
  isSquare?: boolean;
  isDisabled?: boolean;
};

export function IconButton({ variant = "surface", size = 40, ...props }: Props) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel}
      disabled={props.isDisabled}
      hitSlop={getHitSlop(size)}
      onPress={() => props.onPress()}
      pressedScale={0.9}
      style={[
        {
          width: size,
          height: size,
          alignItems: "center",
          justifyContent: "center",
          borderRadius: props.isSquare ? radii.control : radii.full,
          backgroundColor: background,
        },
        variant === "floating" && shadows.floating,
        props.isDisabled && { opacity: 0.4 },
      ]}
    >
      <Icon icon={props.icon} size={size === 40 ? 20 : 16} color={foreground} />
    </Touchable>
  );
}
