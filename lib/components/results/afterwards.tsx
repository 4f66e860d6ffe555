import { useDeferredValue, type PropsWithChildren } from "react";

/** Draws its content once the screen has appeared, so that it does not hold up the conclusion. */
export function Afterwards({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}
