import { useFocusEffect } from "expo-router";

/** Runs whenever the screen comes into view. Used in a screen itself, the hook would draw all of it twice. */
export function WhenShown({ run }: { run: () => void }) {
  useFocusEffect(run);
  return null;
}
