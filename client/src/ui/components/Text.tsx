import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { type Foreground, foregrounds } from "../tokens/colors";
import { fontFamilies, type TextVariant, textStyles } from "../tokens/typography";

export const MAX_FONT_SCALE = 1.5;
const HANGUL_PATTERN = /[가-힣]/;

type Props = TextProps & {
  variant?: TextVariant;
  color?: Foreground;
  align?: TextStyle["textAlign"];
  /** Takes the free width of a row. */
  flex?: boolean;
};

export function Text({ variant = "body", color = "text", align, flex, style, ...props }: Props) {
  const textStyle = textStyles[variant];
  const needsHangulFont =
    textStyle.fontFamily === fontFamilies.display &&
    typeof props.children === "string" &&
    HANGUL_PATTERN.test(props.children);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyle,
        { color: foregrounds[color], textAlign: align, flexShrink: 1 },
        needsHangulFont && { fontFamily: fontFamilies.semiBold, letterSpacing: 0 },
        flex && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
