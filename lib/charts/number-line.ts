import { sum } from "@/lib/stats/arrays";
import { decimal } from "@/lib/study/figures";
import type { NumberLineChart } from "@/lib/study/report";
import { axisBand, caption, rulerOf, type Ruler } from "./axis";
import { keyBand, numberedEntries, numeral } from "./key";
import { markAt } from "./series";
import { level, path, upright, type Band, type Canvas, type Point } from "./shapes";
import { LINE_HEIGHT, paragraph, textWidth, widest, wrap } from "./text";

const MOST_NAME_LINES = 2;

/** Highest first, each with its value in figures. */
export function rankedPoints({ points, digits }: NumberLineChart) {
  return points
    .map((point) => ({ ...point, figure: decimal(point.value, digits) }))
    .sort((a, b) => b.value - a.value);
}

/** The centres nearest to those wanted, which descend, at which boxes of these widths stand clear. */
function spread(wanted: number[], widths: number[], width: number): number[] {
  const clearance = (index: number) => (widths[index] + widths[index + 1]) / 2;
  const centres = [...wanted];
  const last = centres.length - 1;
  centres[0] = Math.min(centres[0], width - widths[0] / 2);
  for (let index = 0; index < last; index++)
    centres[index + 1] = Math.min(centres[index + 1], centres[index] - clearance(index));
  centres[last] = Math.max(centres[last], widths[last] / 2);
  for (let index = last - 1; index >= 0; index--)
    centres[index] = Math.max(centres[index], centres[index + 1] + clearance(index));
  return centres;
}

/** What stands above each point: its name and value where all fit in a row, and a numeral if not. */
function flagsOf(points: ReturnType<typeof rankedPoints>, { width, size }: Canvas) {
  const gap = 0.6 * size;
  const breadth = (lines: string[]) => widest(lines, size) + gap;
  const named = [width, width / points.length - gap]
    .map((room) => points.map(({ label, figure }) => [...wrap(label, room, size), figure]))
    .find(
      (flags) =>
        sum(flags.map(breadth)) <= width + 1e-6 &&
        flags.every((lines) => lines.length <= MOST_NAME_LINES + 1),
    );
  if (named) return { named: true, flags: named, widths: named.map(breadth) };
  const flags = points.map((_, index) => [numeral(index)]);
  return { named: false, flags, widths: flags.map(([text]) => textWidth(text, 1.2 * size)) };
}

/** Measured back from the highest point where it can be, so that what lies beyond it differs from that one. */
function yardstickBand(
  { length, label }: NonNullable<NumberLineChart["yardstick"]>,
  highest: number,
  { left, x }: Ruler,
  top: number,
  canvas: Canvas,
): Band {
  const { size, words } = canvas;
  const span = x(length) - x(0);
  const from = Math.max(left, x(highest) - span);
  const y = top + 0.9 * size;
  const ends = [from, from + span].map((end) => upright(end, y - 0.4 * size, y + 0.4 * size));
  const { shapes, bottom } = caption(words(label), from + span / 2, y + 0.5 * size, canvas);
  const stick = path([level(from, from + span, y), ...ends], { stroke: "ink", weight: 2 });
  return { shapes: [stick, ...shapes], bottom };
}

export function drawNumberLine(chart: NumberLineChart, canvas: Canvas): Band {
  const { axis, yardstick, digits } = chart;
  const { width, size } = canvas;
  const points = rankedPoints(chart);
  const lacking = Math.max(0, (yardstick?.length ?? 0) - (axis.max - axis.min));
  const bounds = { min: axis.min - lacking / 2, max: axis.max + lacking / 2 };
  const ruler = rulerOf(bounds, [size, width - size], canvas, digits);

  const { named, flags, widths } = flagsOf(points, canvas);
  const places = points.map(({ value }) => ruler.x(value));
  const centres = spread(places, widths, width);
  const step = LINE_HEIGHT * size;
  const flagFoot = step * Math.max(...flags.map((lines) => lines.length));
  const y = flagFoot + 2.4 * size;
  const leaders = places.map((x, index): Point[] => [
    [centres[index], flagFoot],
    ...upright(x, y - 0.8 * size, y),
  ]);
  const texts = flags.flatMap((lines, index) => {
    const top = flagFoot - step * lines.length;
    return paragraph(lines, [centres[index], top], { size, anchor: "middle" }).shapes.map(
      (shape, line) => ({ ...shape, bold: named && line === lines.length - 1 }),
    );
  });

  const foot = axisBand(axis, ruler, y, canvas);
  const stick = yardstick && yardstickBand(yardstick, points[0].value, ruler, foot.bottom, canvas);
  const unnamed = named ? [] : points.map(({ label, figure }) => `${figure}\u3000${label}`);
  const key = keyBand(numberedEntries(unnamed, canvas), (stick ?? foot).bottom, canvas);
  const dots = places.map((x) => markAt([x, y], 1.2 * size));
  return {
    shapes: [
      path(leaders, { stroke: "outline" }),
      ...texts,
      ...foot.shapes,
      path(dots, { fill: "accent", stroke: "ink" }, true),
      ...(stick?.shapes ?? []),
      ...key.shapes,
    ],
    bottom: key.bottom,
  };
}
