import type { Ink, Label, Paint, Path } from "./shapes";

// The attributes of each shape, which react-native-svg and an SVG string take alike.

export type ChartColours = Record<Ink, string> & { series: string[] };

export const rounded = (length: number) => Math.round(10 * length) / 10;

function colourOf(ink: Paint["fill"], colours: ChartColours): string {
  if (ink === undefined) return "none";
  return typeof ink === "number" ? colours.series[ink] : colours[ink];
}

export function pathAttributes(shape: Path, colours: ChartColours) {
  const runs = shape.runs.map((run) => run.map(([x, y]) => `${rounded(x)} ${rounded(y)}`));
  return {
    d: runs.map((run) => `M${run.join("L")}${shape.closed ? "Z" : ""}`).join(""),
    fill: colourOf(shape.fill, colours),
    stroke: colourOf(shape.stroke, colours),
    strokeWidth: rounded(shape.weight ?? 1),
    strokeDasharray: shape.dash,
  };
}

export function labelAttributes({ x, y, anchor, size, ink }: Label, colours: ChartColours) {
  return {
    x: rounded(x),
    y: rounded(y),
    textAnchor: anchor,
    fontSize: rounded(size),
    fill: colours[ink],
  };
}
