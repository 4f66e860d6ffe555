import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

// A browser may refuse, as on battery saver; the session works all the same.
const ignore = () => undefined;

export function useStayAwake() {
  useEffect(() => {
    const stayAwake = () => void activateKeepAwakeAsync().catch(ignore);
    stayAwake();
    // A browser drops the wake lock whenever its tab is hidden.
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && stayAwake(),
    );
    return () => {
      subscription.remove();
      deactivateKeepAwake().catch(ignore);
    };
  }, []);
}
