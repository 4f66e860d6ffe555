import { range } from "@/lib/stats/arrays";
import { around, level, path, type Drawing, type Path, type Point } from "./shapes";

// Five marks, filled and then hollow, tell ten series apart without colour.
const MARKS = [
  { corners: 16, turn: 0, reach: 0.31 },
  { corners: 4, turn: 1 / 8, reach: 0.39 },
  { corners: 3, turn: 0, reach: 0.43 },
  { corners: 4, turn: 0, reach: 0.41 },
  { corners: 3, turn: 1 / 2, reach: 0.43 },
];
const DASHES = [undefined, "9 4", "2 4", "12 4 2 4", "5 5"];

/** The outline of a series's mark; the first is a dot. */
export function markAt(centre: Point, size: number, series = 0): Point[] {
  const { corners, turn, reach } = MARKS[series % MARKS.length];
  return range(corners).map((corner) => around(centre, turn + corner / corners, reach * size));
}

export function seriesLine(
  series: number,
  points: Point[],
  size: number,
  { closed = false, marked = points } = {},
): Path[] {
  const paint = { stroke: series, weight: size / 8 };
  const marks = marked.map((point) => markAt(point, size, series));
  return [
    path([points], { ...paint, dash: DASHES[series % DASHES.length] }, closed),
    path(marks, { ...paint, fill: series < MARKS.length ? series : "surface" }, true),
  ].map((shape) => ({ ...shape, series }));
}

/** A short stretch of a series's line, for a legend. */
export function swatchOf(series: number, size: number): Drawing {
  const [width, height] = [3 * size, 1.2 * size];
  const marked: Point[] = [[width / 2, height / 2]];
  return {
    width,
    height,
    shapes: seriesLine(series, level(0, width, height / 2), size, { marked }),
  };
}
