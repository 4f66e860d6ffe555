import { loadAsync } from "expo-font";
import { FONT_FILES } from "./font-files";

export function loadFonts(): Promise<unknown> {
  return loadAsync(FONT_FILES);
}
