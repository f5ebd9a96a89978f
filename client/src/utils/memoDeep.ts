import { replaceEqualDeep } from "@tanstack/react-query";
import { type ComponentType, type FunctionComponent, memo } from "react";

/** `memo` that compares plain objects and arrays by value. Functions must keep their identity. */
export function memoDeep<Props extends object>(
  component: FunctionComponent<Props>,
): ComponentType<Props> {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
