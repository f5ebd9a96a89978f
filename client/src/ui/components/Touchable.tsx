import { Pressable } from "@gluestack-ui/themed";
import type { ReactNode } from "react";
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

const PRESSED_STYLE = { ":active": { opacity: 0.65 } };

export type TouchableProps = Omit<PressableProps, "style" | "children" | "accessibilityLabel"> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({ role = "button", style, ...props }: TouchableProps) {
  return <Pressable role={role} sx={PRESSED_STYLE} style={StyleSheet.flatten(style)} {...props} />;
}
