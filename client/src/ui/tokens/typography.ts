import type { TextStyle } from "react-native";

export const fontFamilies = {
  regular: "Pretendard-Regular",
  semiBold: "Pretendard-SemiBold",
  /** Has no Hangul. */
  display: "Montserrat-Bold",
} as const;

const { regular, semiBold, display } = fontFamilies;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const textStyles = {
  wordmark: createTextStyle(display, 28, 32, -1.2),
  numeralLarge: createTextStyle(display, 32, 40, -0.6),
  numeralMedium: createTextStyle(display, 20, 24, -0.3),
  numeralSmall: createTextStyle(display, 16, 20),
  postcardTitle: createTextStyle(display, 24, 28, 1.5),
  postcardTitleBack: createTextStyle(display, 20, 24, 0.6),
  postcardTitleMini: createTextStyle(display, 11, 14, 0.6),
  title1: createTextStyle(semiBold, 24, 32, -0.4),
  title2: createTextStyle(semiBold, 20, 28, -0.3),
  title3: createTextStyle(semiBold, 18, 24, -0.2),
  headline: createTextStyle(semiBold, 16, 22),
  input: createTextStyle(regular, 16, 22),
  label: createTextStyle(semiBold, 14, 20),
  body: createTextStyle(regular, 14, 20),
  labelSmall: createTextStyle(semiBold, 13, 18),
  bodySmall: createTextStyle(regular, 13, 18),
  captionStrong: createTextStyle(semiBold, 12, 16),
  caption: createTextStyle(regular, 12, 16),
  microStrong: createTextStyle(semiBold, 11, 14),
  micro: createTextStyle(regular, 11, 14),
};

export type TextVariant = keyof typeof textStyles;
