import type { ChanceChart } from "@/lib/study/report";
import { along, axisBand, rulerOf, SMALL, ticksOf } from "./axis";
import { keyBand, THRESHOLD, thresholdEntry, type KeyEntry } from "./key";
import { markAt } from "./series";
import { box, level, path, upright, type Band, type Canvas, type Paint } from "./shapes";
import { label, paragraph, widest, wrap } from "./text";

/** In text sizes. */
const PLOT_HEIGHT = 6;
/** Of the room that a count has. */
const COLUMN_FRACTION = 0.8;

const BY_CHANCE: Paint = { fill: "outline" };
const OBSERVED: Paint = { stroke: "accent", weight: 3 };

/** Whole percentages up the left side, each with a line across the plot. */
function percentTicks(tallest: number, height: number, size: number) {
  return ticksOf({ min: 0, max: 100 * tallest }, height, () => 1.6 * size).map(
    ({ value, text }) => ({ chance: value / 100, text: `${text}%` }),
  );
}

/** A column for each count, a flag on the panel's own, and a dashed line where the verdict changes. */
export function drawChance(chart: ChanceChart, canvas: Canvas): Band {
  const { axis, chances, observed, needed } = chart;
  const { width, size, words } = canvas;
  const tallest = Math.max(...chances);
  const height = PLOT_HEIGHT * size;
  const ticks = percentTicks(tallest, height, size);
  const tickStyle = { size: SMALL * size, anchor: "end", ink: "softInk" } as const;
  const tickWidth = widest(
    ticks.map(({ text }) => text),
    tickStyle.size,
  );
  const left = tickWidth + 0.4 * size;
  const pitch = (width - left - size) / (axis.max - axis.min + 1);
  const ruler = rulerOf(axis, [left + pitch / 2, width - size - pitch / 2], canvas);

  const own = ruler.x(observed.count);
  const lines = wrap(words(observed.label), width, size);
  const half = widest(lines, size) / 2;
  const centre = Math.min(Math.max(own, half), width - half);
  const flag = paragraph(lines, [centre, 0], { size, bold: true, anchor: "middle" });
  const top = flag.bottom + size;
  const floor = top + height;
  const y = (chance: number) => floor - height * along({ min: 0, max: tallest }, chance);
  const reach = (COLUMN_FRACTION * pitch) / 2;
  const columns = chances.flatMap((chance, count) => {
    const x = ruler.x(count);
    return box(x - reach, x + reach, y(chance), floor - y(chance), BY_CHANCE).runs;
  });

  const upper = needed?.tail === "upper";
  const edges = needed ? [ruler.x(needed.count) + (upper ? -pitch : pitch) / 2] : [];
  const entries: KeyEntry[] = [
    {
      text: words(chart.key),
      symbol: ([x, middle]) => [
        box(x - size / 4, x + size / 4, middle - size / 2, size, BY_CHANCE),
      ],
    },
    ...(needed ? [thresholdEntry(needed.label, canvas)] : []),
  ];

  const foot = axisBand(axis, { ...ruler, left, right: width - size }, floor, canvas);
  const key = keyBand(entries, foot.bottom, canvas);
  return {
    shapes: [
      ...edges.map((edge) =>
        box(edge, upper ? width - size : left, top, height, { fill: "accentWash" }),
      ),
      path(
        ticks.map(({ chance }) => level(left, width - size, y(chance))),
        { stroke: "grid" },
      ),
      ...ticks.slice(1).map(({ chance, text }) => label(text, [tickWidth, y(chance)], tickStyle)),
      path(columns, BY_CHANCE, true),
      ...edges.map((edge) => path([upright(edge, top, floor)], THRESHOLD)),
      path([upright(own, flag.bottom + size / 2, floor)], OBSERVED),
      path([markAt([own, flag.bottom + 0.3 * size], size, 4)], { fill: "accent" }, true),
      ...flag.shapes,
      ...foot.shapes,
      ...key.shapes,
    ],
    bottom: key.bottom,
  };
}
