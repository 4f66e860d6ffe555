import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback } from "react";
import { Platform } from "react-native";

/** After the screen has been painted, and before anyone has chosen where to go next. */
const DELAY_MS = 150;

/**
 * While this screen is read, draws the likeliest next one out of sight. `prepare` must be stable.
 * Not on tablets, whose stacks can freeze when a screen drawn ahead is shown out of turn.
 */
export function useScreenAhead(prepare: () => Promise<Href | null> | Href | null) {
  useFocusEffect(
    useCallback(() => {
      let inView = true;
      async function drawAhead() {
        const address = await prepare();
        if (inView && address && Platform.OS === "web") router.prefetch(address);
      }
      const timer = setTimeout(() => void drawAhead(), DELAY_MS);
      return () => {
        inView = false;
        clearTimeout(timer);
      };
    }, [prepare]),
  );
}
