// Apart from the theme, which needs React Native, because printed charts use them too.

export const LIGHT = {
  page: "#eeeef2",
  surface: "#ffffff",
  hairline: "#d5d5dc",
  /** The lines behind a plot. */
  grid: "#c9c9d2",
  /** The edge of a control, at 3:1 against its ground. */
  outline: "#83838f",
  ink: "#17171c",
  softInk: "#565662",
  placeholder: "#70707c",
  accent: "#aa33ff",
  onAccent: "#ffffff",
  /** The accent, dark enough for text on the page. */
  accentInk: "#7d17cc",
  accentWash: "#f4e7ff",
  inactive: "#dadae1",
  danger: "#b3261e",
  dangerWash: "#fdecea",
  caution: "#6e4700",
  cautionWash: "#fff3d6",
  press: "rgba(0, 0, 0, 0.12)",
  scrim: "rgba(0, 0, 0, 0.5)",
  series: [
    "#9419f0",
    "#b45309",
    "#0369a1",
    "#15803d",
    "#be185d",
    "#3f3f46",
    "#0f766e",
    "#b91c1c",
    "#4338ca",
    "#6b7410",
  ],
};

export type Colours = typeof LIGHT;

export const DARK: Colours = {
  page: "#09090b",
  surface: "#1a1a1f",
  hairline: "#34343b",
  grid: "#575762",
  outline: "#7c7c88",
  ink: "#ececf1",
  softInk: "#b0b0bb",
  placeholder: "#8c8c98",
  accent: "#aa33ff",
  onAccent: "#ffffff",
  accentInk: "#d29bff",
  accentWash: "#2e1743",
  inactive: "#2b2b32",
  danger: "#ffa198",
  dangerWash: "#3d1714",
  caution: "#f5cd78",
  cautionWash: "#332708",
  press: "rgba(255, 255, 255, 0.14)",
  scrim: "rgba(0, 0, 0, 0.7)",
  series: [
    "#c77dff",
    "#fbbf24",
    "#38bdf8",
    "#4ade80",
    "#f9a8d4",
    "#d4d4d8",
    "#2dd4bf",
    "#f87171",
    "#a5b4fc",
    "#c5d84a",
  ],
};
