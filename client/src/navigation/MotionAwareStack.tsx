import type { StackNavigationOptions } from "@react-navigation/stack";
import type { JSXElementConstructor } from "react";
import { useReducedMotion } from "react-native-reanimated";

type Props = { Navigator: JSXElementConstructor<{ screenOptions?: StackNavigationOptions }> };

/** The stack's transitions do not follow the phone's reduced motion setting by themselves. */
export function MotionAwareStack({ Navigator }: Props) {
  return <Navigator screenOptions={useReducedMotion() ? { animation: "none" } : undefined} />;
}
