import { Asset } from "expo-asset";
import { FONT_FILES } from "./font-files";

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
