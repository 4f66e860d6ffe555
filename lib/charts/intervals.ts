import { percent } from "@/lib/study/figures";
import { say, type Wording } from "@/lib/study/message";
import type { IntervalChart, Share } from "@/lib/study/report";
import { axisBand, rulerOf } from "./axis";
import { keyBand, THRESHOLD, thresholdEntry, type KeyEntry } from "./key";
import { markAt } from "./series";
import { level, path, upright, type Band, type Canvas, type Paint, type Point } from "./shapes";
import { label, LINE_HEIGHT, paragraph, widest, wrap } from "./text";

const LARGEST_NAME_FRACTION = 0.42;
const SPAN: Paint = { stroke: "ink", weight: 1.5 };
const DOT: Paint = { fill: "accent", stroke: "ink" };

export function shareFigures({ value, interval }: Share): Wording {
  if (!interval) return percent(value);
  const [low, high] = interval.map((limit) => percent(limit));
  return say("overview.chart.figures", { value: percent(value), low, high });
}

/** A row for each share: a dot on its interval, and a dashed line at chance. */
export function drawIntervals({ axis, rows, key }: IntervalChart, canvas: Canvas): Band {
  const { width, size, words } = canvas;
  const names = rows.map((row) => wrap(words(row.label), LARGEST_NAME_FRACTION * width, size));
  const ruler = rulerOf(axis, [widest(names.flat(), size) + size, width - 4.5 * size], canvas);
  const x = (proportion: number) => ruler.x(100 * proportion);

  let bottom = 0;
  const placed = rows.map(({ share }, row) => {
    const top = bottom;
    bottom += (names[row].length * LINE_HEIGHT + 0.3) * size;
    const name = paragraph(names[row], [0, top + 0.15 * size], { size });
    return { ...share, name, top, bottom, y: (top + bottom) / 2 };
  });
  const estimate: KeyEntry = {
    text: words(key.estimate),
    symbol: ([at, y]: Point) => [
      path([level(at - 0.6 * size, at + 0.6 * size, y)], SPAN),
      path([markAt([at, y], size)], DOT, true),
    ],
  };
  const foot = axisBand(axis, ruler, bottom, canvas);
  const legend = keyBand([estimate, thresholdEntry(key.chance, canvas)], foot.bottom, canvas);
  return {
    shapes: [
      path(
        placed.map(({ top }) => level(0, width, top)),
        { stroke: "grid", weight: 0.5 },
      ),
      path(
        ruler.ticks.map(({ value }) => upright(ruler.x(value), 0, bottom)),
        { stroke: "grid", weight: 0.5 },
      ),
      path(
        placed.map((row) => upright(x(row.chance), row.top, row.bottom)),
        THRESHOLD,
      ),
      path(
        placed.flatMap(({ interval, y }) =>
          interval ? [level(x(interval[0]), x(interval[1]), y)] : [],
        ),
        SPAN,
      ),
      path(
        placed.map(({ value, y }) => markAt([x(value), y], size)),
        DOT,
        true,
      ),
      ...placed.flatMap(({ name, value, y }) => [
        ...name.shapes,
        label(percent(value), [width, y], { size, anchor: "end" }),
      ]),
      ...foot.shapes,
      ...legend.shapes,
    ],
    bottom: legend.bottom,
  };
}
