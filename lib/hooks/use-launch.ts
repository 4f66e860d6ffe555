import { BIZUDPGothic_400Regular } from "@expo-google-fonts/biz-udpgothic/400Regular";
import { BIZUDPGothic_700Bold } from "@expo-google-fonts/biz-udpgothic/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { restartHost } from "@/lib/device/host";
import { launch, type Obstacle } from "@/lib/state/launch";
import type { Store } from "@/lib/state/store";

/** `outcome` is null until the fonts are in and the storage has either opened or refused. */
export function useLaunch() {
  const [fontsLoaded, fontError] = useFonts({
    BIZUDPGothic_400Regular,
    BIZUDPGothic_700Bold,
    MaterialDesignIcons,
  });
  const [outcome, setOutcome] = useState<Store | Obstacle | null>(null);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    void launch(() => setOutcome("otherTab")).then(setOutcome);
  }, [tries]);

  return {
    outcome: fontsLoaded || fontError ? outcome : null,
    retry: () => {
      restartHost();
      setTries(tries + 1);
    },
  };
}
