import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";
import { onHardwareKey } from "@/lib/device/keyboard";

const IDLE_MS = 60_000;

/** Calls `onAbsent` after a minute without activity, or when the app leaves the screen. Gives the way to report activity. */
export function useAbsence(onAbsent: () => void): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const noteActivity = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(onAbsent, IDLE_MS);
  }, [onAbsent]);

  useEffect(() => {
    noteActivity();
    const stopListening = onHardwareKey(noteActivity);
    const subscription = AppState.addEventListener(
      "change",
      (state) => state !== "active" && onAbsent(),
    );
    return () => {
      clearTimeout(timer.current);
      stopListening();
      subscription.remove();
    };
  }, [noteActivity, onAbsent]);

  return noteActivity;
}
