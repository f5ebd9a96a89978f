import { createPressable } from "@gluestack-ui/pressable";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { playSelectionHaptic } from "../haptics";
import { useTransitionStyle } from "../motion";

const SELECTION_ROLES: PressableProps["role"][] = ["checkbox", "radio", "switch", "tab"];
const DIMMED_STYLE = { opacity: 0.65 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, "style" | "children" | "accessibilityLabel"> & {
  accessibilityLabel: string;
  /** Shrinks to this scale while pressed. Without it the control only dims, as suits a row. */
  pressedScale?: number;
  /** By default, true for the roles checkbox, radio, switch and tab. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

type RootProps = TouchableProps & { states?: { active: boolean } };

function TouchableRoot({ role = "button", states, pressedScale, hasHaptic, ...props }: RootProps) {
  const isPressed = states?.active ?? false;
  const transition = useTransitionStyle(["opacity", "transform"], "press");

  const onPress: PressableProps["onPress"] = (event) => {
    if (hasHaptic ?? SELECTION_ROLES.includes(role)) playSelectionHaptic();
    props.onPress?.(event);
  };

  if (!pressedScale) {
    const style = [props.style, isPressed && DIMMED_STYLE];
    return <Pressable {...props} role={role} onPress={onPress} style={style} />;
  }
  const pressedStyle = { opacity: 0.85, transform: [{ scale: pressedScale }] };
  const style = [transition, props.style, isPressed && pressedStyle];
  return <AnimatedPressable {...props} role={role} onPress={onPress} style={style} />;
}

/**
 * The base of every control: it requires a label and shows that it is pressed. It is gluestack's
 * headless pressable, because the themed one resolves its styles anew on every render.
 */
export const Touchable = createPressable<TouchableProps>({ Root: TouchableRoot });
