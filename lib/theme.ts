import { createContext, useContext } from "react";
import { StyleSheet, type TextStyle } from "react-native";
import { DARK, LIGHT, type Colours } from "./colours";

export type Colour = Exclude<keyof Colours, "series">;

/** Text styles are made once for each colour: a style written inline is parsed on every render. */
function withInks(colours: Colours) {
  const { series: _, ...plain } = colours;
  const inks = Object.fromEntries(Object.entries(plain).map(([name, color]) => [name, { color }]));
  return { ...colours, inks: StyleSheet.create(inks) as Record<Colour, TextStyle> };
}

export const PALETTES = { light: withInks(LIGHT), dark: withInks(DARK) };

/** PostScript names, by which iOS finds an embedded font. */
export const FONTS = { regular: "BIZUDPGothic-Regular", bold: "BIZUDPGothic-Bold" };
export const CORNER = 8;
export const TOUCH_SIZE = 48;
export const READABLE_WIDTH = 820;
export const WIDE_WIDTH = 1180;

export const PaletteContext = createContext(PALETTES.light);

export function usePalette() {
  return useContext(PaletteContext);
}
