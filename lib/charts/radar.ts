import type { LineChart } from "@/lib/study/report";
import { along, caption, SMALL, ticksOf } from "./axis";
import { keyBand, numberedEntries, numeral } from "./key";
import { seriesLine } from "./series";
import { around, path, type Band, type Canvas, type Point } from "./shapes";
import { boundsOf, collide, label, textWidth } from "./text";

/** In text sizes. */
const LABEL_GAP = 0.7;
const HEADROOM = 2;
const CAPTION = 1.5;
const SMALLEST_RADIUS = 5;
/** Names may shrink the plot to this fraction of its size with numerals, and no further. */
const LEAST_FRACTION = 0.62;

/** The largest plot that has room for a text at the end of each spoke. */
function plotWith(texts: string[], { width, height, size }: Canvas) {
  const gap = LABEL_GAP * size;
  const directions = texts.map((_, spoke) => around([0, 0], spoke / texts.length, 1));
  const isUpright = ([across]: Point) => Math.abs(across) < 0.01;
  const limits = directions.map((direction, spoke) => {
    const breadth = textWidth(texts[spoke], size);
    if (isUpright(direction)) return breadth <= width ? Infinity : 0;
    return (width / 2 - breadth) / Math.abs(direction[0]) - gap;
  });
  const depth = Math.max(...directions.map(([, down]) => down));
  const tallest = (height - (2 * HEADROOM + CAPTION) * size) / (1 + depth);
  const radius = Math.min(Math.max(tallest, SMALLEST_RADIUS * size), ...limits);
  const centre: Point = [width / 2, radius + HEADROOM * size];
  const labels = directions.map((direction, spoke) => {
    const [x, y] = around(centre, spoke / texts.length, radius + gap);
    const anchor = isUpright(direction) ? "middle" : direction[0] > 0 ? "start" : "end";
    // Those at the top and bottom stand a little further out, clear of their neighbours.
    return label(texts[spoke], [x, y + 0.7 * size * direction[1] ** 7], { size, anchor });
  });
  return { radius, centre, labels };
}

/** The QDA radar. Where names would squeeze it or each other, the spokes are numbered and a key follows. */
export function drawRadar({ axis, scales, series }: LineChart, canvas: Canvas): Band {
  const { width, size, words } = canvas;
  const names = scales.map(({ name }) => name);
  const byName = plotWith(names, canvas);
  const byNumeral = plotWith(
    names.map((_, spoke) => numeral(spoke)),
    canvas,
  );
  const named = byName.radius >= LEAST_FRACTION * byNumeral.radius && !collide(byName.labels);
  const { radius, centre, labels } = named ? byName : byNumeral;

  const at = (spoke: number, value: number) =>
    around(centre, spoke / scales.length, radius * along(axis, value));
  const ring = (value: number) => scales.map((_, spoke) => at(spoke, value));
  const ticks = ticksOf(axis, radius, () => 1.2 * size);
  const lowest = Math.max(...labels.map((each) => boundsOf(each).bottom));
  const foot = caption(words(axis.title), width / 2, lowest + 0.3 * size, canvas);
  const key = keyBand(numberedEntries(named ? [] : names, canvas), foot.bottom, canvas);
  return {
    shapes: [
      path(
        ticks.map(({ value }) => ring(value)),
        { stroke: "grid" },
        true,
      ),
      path(
        ring(axis.max).map((end) => [centre, end]),
        { stroke: "grid" },
      ),
      path([ring(axis.max)], { stroke: "outline" }, true),
      ...series.flatMap(({ values }, index) => {
        const points = values.map((value, spoke) => at(spoke, value));
        return seriesLine(index, points, size, { closed: true });
      }),
      ...ticks.map(({ value, text }) =>
        label(text, [centre[0] + 0.4 * size, at(0, value)[1] + 0.5 * size], {
          size: SMALL * size,
          ink: "softInk",
        }),
      ),
      ...labels,
      ...foot.shapes,
      ...key.shapes,
    ],
    bottom: key.bottom,
  };
}
