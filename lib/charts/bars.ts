import { decimal } from "@/lib/study/figures";
import type { BarChart } from "@/lib/study/report";
import { axisBand, rulerOf } from "./axis";
import { keyBand, THRESHOLD, thresholdEntry, type KeyEntry } from "./key";
import { box, path, upright, type Band, type Canvas, type Paint, type Shape } from "./shapes";
import { centredOn, label, paragraph, textWidth, widest, wrap } from "./text";

/** Longer names go above their bars, where they cost no width. */
const LARGEST_NAME_FRACTION = 0.32;
/** In text sizes. */
const THICKNESS = { least: 1.2, most: 2.6 };

const SOLID: Paint = { fill: "accent" };
const HOLLOW: Paint = { stroke: "softInk", weight: 1.5 };

export function barValue({ digits, unit = "" }: BarChart, value: number, series: number): string {
  return `${decimal(value, digits[series])}${unit}`;
}

function keyEntries({ series = [], marker }: BarChart, canvas: Canvas): KeyEntry[] {
  const { size, words } = canvas;
  const half = 0.45 * size;
  const entries = series.map((name, index): KeyEntry => ({
    text: words(name),
    symbol: ([x, y]) => [box(x - half, x + half, y - half, 2 * half, index ? HOLLOW : SOLID)],
  }));
  return marker ? [...entries, thresholdEntry(marker.label, canvas)] : entries;
}

/** Just past the bar's end, unless a threshold would strike it through there. */
function valueLabel(
  text: string,
  bar: { left: number; right: number; middle: number; hollow: boolean },
  threshold: number | undefined,
  size: number,
) {
  const gap = 0.4 * size;
  const room = textWidth(text, size) + 2 * gap;
  const style = { size, bold: true };
  if (threshold === undefined || threshold <= bar.right || threshold >= bar.right + room)
    return label(text, [bar.right + gap, bar.middle], style);
  if (bar.right - bar.left < room) return label(text, [threshold + gap, bar.middle], style);
  const ink = bar.hollow ? "ink" : "onAccent";
  return label(text, [bar.right - gap, bar.middle], { ...style, anchor: "end", ink });
}

/** Any series after the first is hollow, and so differs without colour. */
export function drawBars(chart: BarChart, canvas: Canvas): Band {
  const { axis, rows, marker } = chart;
  const { width, height, size, words } = canvas;
  const gap = 0.5 * size;
  const names = rows.map((row) => words(row.label));
  const figures = rows.map(({ values }) => values.map((value, at) => barValue(chart, value, at)));
  const nameWidth = widest(names, size);
  const beside = nameWidth <= LARGEST_NAME_FRACTION * width;
  const ruler = rulerOf(
    axis,
    [beside ? nameWidth + gap : 0, width - widest(figures.flat(), size) - gap],
    canvas,
  );
  const room = (0.4 * height) / figures.flat().length;
  const thickness = Math.min(Math.max(room, THICKNESS.least * size), THICKNESS.most * size);
  const pitch = thickness + gap / 3;

  const shapes: Shape[] = [];
  let y = 0;
  rows.forEach(({ values }, row) => {
    const above = paragraph(beside ? [] : wrap(names[row], width, size), [0, y], { size });
    const top = above.bottom + gap / 2;
    y = top + (values.length - 1) * pitch + thickness + gap / 2;
    const middle = (above.bottom + y) / 2;
    const threshold = marker && ruler.x(marker.value);

    shapes.push(
      ...above.shapes,
      ...centredOn(beside ? [names[row]] : [], [nameWidth, middle], { size, anchor: "end" }),
      path([upright(ruler.left, above.bottom, y)], { stroke: "outline" }),
    );
    values.forEach((value, series) => {
      const [left, right] = [ruler.left, ruler.x(value)];
      const hollow = series > 0;
      const barTop = top + series * pitch;
      const bar = { left, right, middle: barTop + thickness / 2, hollow };
      shapes.push(
        box(left, right, barTop, thickness, hollow ? HOLLOW : SOLID),
        valueLabel(figures[row][series], bar, threshold, size),
      );
    });
    if (threshold !== undefined)
      shapes.push(path([upright(threshold, above.bottom, y)], THRESHOLD));
  });

  const foot = axisBand(axis, ruler, y, canvas);
  const key = keyBand(keyEntries(chart, canvas), foot.bottom, canvas);
  return { shapes: [...shapes, ...foot.shapes, ...key.shapes], bottom: key.bottom };
}
