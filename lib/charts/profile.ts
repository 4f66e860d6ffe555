import type { LineChart } from "@/lib/study/report";
import { axisBand, rulerOf } from "./axis";
import { seriesLine } from "./series";
import { level, path, upright, type Band, type Canvas, type Point } from "./shapes";
import { centredOn, LINE_HEIGHT, widest, wrap } from "./text";

const LARGEST_WORD_FRACTION = 0.25;
/** In text sizes. */
const TALLEST_ROW = 3.2;
const FOOT = 3;

/** The SD profile: a row for each adjective pair, and a line down the rows for each sample. */
export function drawProfile({ axis, scales, series }: LineChart, canvas: Canvas): Band {
  const { width, height, size } = canvas;
  const roomFor = (words: string[]) => Math.min(LARGEST_WORD_FRACTION * width, widest(words, size));
  const lowRoom = roomFor(scales.map(({ low }) => low));
  const highRoom = roomFor(scales.map(({ high }) => high));
  const ruler = rulerOf(axis, [lowRoom + size, width - highRoom - size], canvas);
  const usualRow = Math.min(TALLEST_ROW * size, (height - FOOT * size) / scales.length);

  let bottom = 0;
  const rows = scales.map(({ low, high }) => {
    const [lows, highs] = [wrap(low, lowRoom, size), wrap(high, highRoom, size)];
    const needed = (LINE_HEIGHT * Math.max(lows.length, highs.length) + 0.4) * size;
    const top = bottom;
    bottom += Math.max(usualRow, needed);
    return { lows, highs, y: (top + bottom) / 2 };
  });
  const grid = [
    ...rows.map(({ y }) => level(ruler.left, ruler.right, y)),
    ...ruler.ticks.map(({ value }) => upright(ruler.x(value), 0, bottom)),
  ];
  const foot = axisBand(axis, ruler, bottom, canvas);
  return {
    shapes: [
      path(grid, { stroke: "grid" }),
      path([upright(ruler.x(0), 0, bottom)], { stroke: "ink", weight: 1.5 }),
      ...rows.flatMap(({ lows, highs, y }) => [
        ...centredOn(lows, [lowRoom, y], { size, anchor: "end" }),
        ...centredOn(highs, [width - highRoom, y], { size }),
      ]),
      ...foot.shapes,
      ...series.flatMap(({ values }, index) => {
        const points = values.map((value, row): Point => [ruler.x(value), rows[row].y]);
        return seriesLine(index, points, size);
      }),
    ],
    bottom: foot.bottom,
  };
}
