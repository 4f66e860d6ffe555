import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { GestureRoot } from "@/lib/device/late-loading";
import type { Settings } from "@/lib/storage/repositories";
import { PaletteContext, PALETTES } from "@/lib/theme";

export function Themed({ choice, children }: PropsWithChildren<{ choice: Settings["theme"] }>) {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? system : choice;
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <GestureRoot style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}>
        {children}
      </GestureRoot>
    </PaletteContext>
  );
}
