import { type CSSTransitionProperties, useReducedMotion } from "react-native-reanimated";

export const motionDurationsMs = { press: 100, toggle: 180, progress: 400 } as const;

/**
 * The style that makes an `Animated` view ease between values of `property`. Unlike reanimated's
 * other animations, a CSS transition does not follow the reduced motion setting by itself.
 */
export function useTransitionStyle(
  property: CSSTransitionProperties["transitionProperty"],
  speed: keyof typeof motionDurationsMs = "toggle",
): CSSTransitionProperties {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : motionDurationsMs[speed],
    transitionTimingFunction: "ease-out",
  };
}
