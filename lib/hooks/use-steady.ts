import { useCallback } from "react";
import { useLatest } from "./use-latest";

/** The same function on every render, so that rows which are given it are not drawn again. */
export function useSteady<Value>(handler: (value: Value) => unknown) {
  const latest = useLatest(handler);
  return useCallback((value: Value) => latest.current(value), [latest]);
}
