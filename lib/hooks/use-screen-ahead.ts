import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback } from "react";
import { Platform } from "react-native";

/** After the screen has been painted, and before anyone has chosen where to go next. */
const DELAY_MS = 150;

/**
 * While this screen is read, runs `prepare`, and in a browser draws the screen that it names out of
 * sight. Not on tablets, where expo-router warns that reordering such screens can freeze the stack.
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
