import { G, Path } from "react-native-svg";
import { usePalette } from "@/lib/theme";

export type Point = [x: number, y: number];

// Five shapes, filled and then hollow, tell ten series apart without colour.
const SHAPES = [
  "m-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0z",
  "m-4.5-4.5h9v9h-9z",
  "m0-6l6 10.5h-12z",
  "m0-6.5l6 6.5l-6 6.5l-6-6.5z",
  "m0 6l6-10.5h-12z",
];
const DASHES = [undefined, "9 4", "2 4", "12 4 2 4", "5 5"];

export function pathThrough(points: readonly Point[], closed = false): string {
  return `M${points.map(String).join("L")}${closed ? "Z" : ""}`;
}

interface Props {
  index: number;
  points: Point[];
  /** Where the shapes go, if not on every point. */
  marks?: Point[];
  closed?: boolean;
  faded?: boolean;
}

export function SeriesLine({ index, points, marks = points, closed, faded }: Props) {
  const palette = usePalette();
  const colour = palette.series[index];
  const shape = SHAPES[index % SHAPES.length];
  return (
    <G opacity={faded ? 0.12 : 1} stroke={colour} strokeWidth={2}>
      <Path
        d={pathThrough(points, closed)}
        fill="none"
        strokeDasharray={DASHES[index % DASHES.length]}
      />
      <Path
        d={marks.map((point) => `M${String(point)}${shape}`).join("")}
        fill={index < SHAPES.length ? colour : palette.surface}
      />
    </G>
  );
}
