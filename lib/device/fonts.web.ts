import { BIZUDPGothic_400Regular } from "@expo-google-fonts/biz-udpgothic/400Regular";
import { BIZUDPGothic_700Bold } from "@expo-google-fonts/biz-udpgothic/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { Asset } from "expo-asset";
import { FONTS } from "@/lib/theme";

const FONT_FILES = {
  [FONTS.regular]: BIZUDPGothic_400Regular,
  [FONTS.bold]: BIZUDPGothic_700Bold,
  MaterialDesignIcons,
};

/** Not expo-font's @font-face rules: Chromium decodes those 10 MB again whenever a screen adds a style rule. */
export function loadFonts(): Promise<unknown> {
  return Promise.all(
    Object.entries(FONT_FILES).map(([family, file]) => {
      const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
      document.fonts.add(face);
      return face.load();
    }),
  );
}
