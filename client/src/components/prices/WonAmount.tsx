import { useFormat } from "../../hooks/useFormat";
import { type Foreground, Text } from "../../ui";

/** A headline amount. The currency sign is set smaller, in the text font, which has its glyph. */
export function WonAmount({ amount, color }: { amount: number; color: Foreground }) {
  const format = useFormat();
  const digits = format.number(amount);
  const [prefix, suffix] = format.won(amount).split(digits);
  return (
    <Text variant="numeralLarge" color={color} adjustsFontSizeToFit numberOfLines={1}>
      <Text variant="title1" color={color} style={SIGN_STYLE}>
        {prefix}
      </Text>
      {digits}
      <Text variant="title1" color={color} style={SIGN_STYLE}>
        {suffix}
      </Text>
    </Text>
  );
}

const SIGN_STYLE = { lineHeight: 40 };
