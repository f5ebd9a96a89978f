import { createPressable } from "@gluestack-ui/pressable";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

const PRESSED_STYLE = { opacity: 0.65 };

export type TouchableProps = Omit<PressableProps, "style" | "children" | "accessibilityLabel"> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

type RootProps = TouchableProps & { states?: { active: boolean } };

function TouchableRoot({ role = "button", states, style, ...props }: RootProps) {
  return <Pressable role={role} style={[style, states?.active && PRESSED_STYLE]} {...props} />;
}

/**
 * The base of every control: it requires a label and shows that it is pressed. It is gluestack's
 * headless pressable, because the themed one resolves its styles anew on every render.
 */
export const Touchable = createPressable<TouchableProps>({ Root: TouchableRoot });
