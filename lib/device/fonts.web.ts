import { BIZUDPGothic_400Regular } from "@expo-google-fonts/biz-udpgothic/400Regular";
import { BIZUDPGothic_700Bold } from "@expo-google-fonts/biz-udpgothic/700Bold";
import { Asset } from "expo-asset";
import commonBold from "@/assets/web-fonts/common-bold.ttf";
import commonRegular from "@/assets/web-fonts/common-regular.ttf";
import icons from "@/assets/web-fonts/icons.ttf";
import interfaceBold from "@/assets/web-fonts/interface-bold.ttf";
import interfaceRegular from "@/assets/web-fonts/interface-regular.ttf";
import { FONTS } from "@/lib/theme";

/** Not expo-font's @font-face rules: Chromium decodes those again whenever a screen adds a style rule. */
function addFace(family: string, file: number): FontFace {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { display: "swap" });
  document.fonts.add(face);
  return face;
}

const addWeights = (regular: number, bold: number) => [
  addFace(FONTS.regular, regular),
  addFace(FONTS.bold, bold),
];

/**
 * Waits only for the interface's own characters; see scripts/web-fonts.ts. A browser tries a family's
 * last face first, and loads an earlier one by itself when users' text has a character that needs it.
 */
export function loadFonts(): Promise<unknown> {
  addWeights(BIZUDPGothic_400Regular, BIZUDPGothic_700Bold);
  const [common] = addWeights(commonRegular, commonBold);
  const needed = [
    ...addWeights(interfaceRegular, interfaceBold),
    addFace("MaterialDesignIcons", icons),
  ];
  // After a first visit they come from the disk, in time for the names in the list, none of which is bold.
  if (window.isSecureContext && navigator.serviceWorker.controller) needed.push(common);
  return Promise.all(needed.map((face) => face.load()));
}
