import { View, type ViewProps, type ViewStyle } from "react-native";
import type { Spacing } from "../tokens/layout";

export type StackProps = ViewProps & {
  gap?: Spacing;
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  flex?: boolean;
};

export function Column(props: StackProps) {
  const { gap, padding, paddingX, paddingY, align, justify, flex, style, ...viewProps } = props;
  const layout: ViewStyle = {
    gap,
    paddingHorizontal: paddingX ?? padding,
    paddingVertical: paddingY ?? padding,
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({ align = "center", wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  const direction: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Column align={align} style={[direction, style]} {...props} />;
}
