import { BIZUDPGothic_400Regular } from "@expo-google-fonts/biz-udpgothic/400Regular";
import { BIZUDPGothic_700Bold } from "@expo-google-fonts/biz-udpgothic/700Bold";
import { Asset } from "expo-asset";
import interfaceBold from "@/assets/web-fonts/bold.ttf";
import icons from "@/assets/web-fonts/icons.ttf";
import interfaceRegular from "@/assets/web-fonts/regular.ttf";
import { FONTS } from "@/lib/theme";

/** Not expo-font's @font-face rules: Chromium decodes those again whenever a screen adds a style rule. */
function addFace(family: string, file: number): FontFace {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: "swap" });
  document.fonts.add(face);
  return face;
}

/**
 * Waits only for the small fonts that scripts/web-fonts.ts cuts. A browser tries a family's last face
 * first, and loads the full one when users' text has a character that the small one lacks.
 */
export function loadFonts(): Promise<unknown> {
  addFace(FONTS.regular, BIZUDPGothic_400Regular);
  addFace(FONTS.bold, BIZUDPGothic_700Bold);
  return Promise.all([
    addFace(FONTS.regular, interfaceRegular).load(),
    addFace(FONTS.bold, interfaceBold).load(),
    addFace("MaterialDesignIcons", icons).load(),
  ]);
}
