import { useLayoutEffect, useRef } from "react";

/** The value of the last render, for a handler that must stay the same function. */
export function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
