import { useFormat } from "../../hooks/useFormat";
import { type Foreground, Text, textStyles } from "../../ui";

type Props = { amount: number; color: Foreground; isCompact?: boolean };

/** A headline amount. The currency sign is set smaller, in the text font, which has its glyph. */
export function WonAmount({ amount, color, isCompact }: Props) {
  const format = useFormat();
  const digits = format.number(amount);
  const [prefix, suffix] = format.won(amount).split(digits);
  const variant = isCompact ? "numeralMedium" : "numeralLarge";
  const signProps = {
    variant: isCompact ? "headline" : "title1",
    color,
    style: { lineHeight: textStyles[variant].lineHeight },
  } as const;
  return (
    <Text variant={variant} color={color} adjustsFontSizeToFit numberOfLines={1}>
      <Text {...signProps}>{prefix}</Text>
      {digits}
      <Text {...signProps}>{suffix}</Text>
    </Text>
  );
}
