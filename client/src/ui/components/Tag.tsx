import { colors, type Tone, tones } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Icon, type LucideIcon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

type Props = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  background?: "tint" | "solid" | "surface";
  /** Larger and fully rounded, as for the D-day. */
  isPill?: boolean;
};

export function Tag({ label, tone = "neutral", icon, background = "tint", isPill }: Props) {
  const backgrounds = {
    tint: tones[tone].tint,
    solid: tones[tone].foreground,
    surface: colors.surface,
  };
  const color = background === "solid" ? "onDark" : tone;
  return (
    <Row
      gap={4}
      paddingX={isPill ? 10 : 6}
      style={{
        minHeight: isPill ? 24 : 20,
        borderRadius: isPill ? radii.full : radii.tag,
        backgroundColor: backgrounds[background],
      }}
    >
      {icon && <Icon icon={icon} size={12} color={color} strokeWidth={2.5} />}
      <Text variant={isPill ? "captionStrong" : "microStrong"} color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}
