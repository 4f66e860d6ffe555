import { range } from "@/lib/stats/arrays";
import { decimal } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import type { Axis } from "@/lib/study/report";
import { level, path, upright, type Band, type Canvas } from "./shapes";
import { label, paragraph, widest, wrap } from "./text";

const MOST_STEPS = 6;
/** The size of an axis's figures and of a key, against the chart's other text. */
export const SMALL = 0.85;

export interface Tick {
  value: number;
  text: string;
}

/** An axis laid out between two positions. */
export interface Ruler {
  left: number;
  right: number;
  x: (value: number) => number;
  ticks: Tick[];
}

/** How far along the axis a value lies, from 0 to 1. */
export function along({ min, max }: Bounds, value: number): number {
  return max > min ? (value - min) / (max - min) : 0.5;
}

/**
 * Steps of 1, 2 or 5 times a power of ten, with no more than so many decimals: the finest for which
 * `length` has the room that `roomFor` asks between two ticks.
 */
export function ticksOf(
  { min, max }: Bounds,
  length: number,
  roomFor: (texts: string[]) => number,
  decimals = 0,
): Tick[] {
  for (let power = -decimals; ; power++) {
    for (const step of [1, 2, 5].map((digit) => digit * 10 ** power)) {
      if ((max - min) / step > MOST_STEPS) continue;
      const first = Math.ceil(min / step - 1e-9);
      const ticks = range(Math.floor(max / step + 1e-9) - first + 1)
        .map((index) => (first + index) * step)
        .map((value) => ({ value, text: decimal(value, Math.max(0, -power)) }));
      const room = roomFor(ticks.map(({ text }) => text));
      if (ticks.length < 2 || (length * step) / (max - min) >= room) return ticks;
    }
  }
}

/** Between two positions, or as near to them as leaves room for the figures at its ends. */
export function rulerOf(
  axis: Bounds,
  [from, to]: [number, number],
  { width, size }: Canvas,
  decimals = 0,
): Ruler {
  const ends = [axis.min, axis.max].map((end) => decimal(end, decimals));
  const overhang = widest(ends, SMALL * size) / 2;
  const left = Math.max(from, overhang);
  const right = Math.min(to, width - overhang);
  const roomFor = (texts: string[]) => widest(texts, SMALL * size) + size / 2;
  return {
    left,
    right,
    x: (value) => left + along(axis, value) * (right - left),
    ticks: ticksOf(axis, right - left, roomFor, decimals),
  };
}

/** Centred under a span, as far as the canvas allows. */
export function caption(text: string, centre: number, top: number, { width, size }: Canvas): Band {
  const lines = wrap(text, width, SMALL * size);
  const half = widest(lines, SMALL * size) / 2;
  const x = Math.min(Math.max(centre, half), width - half);
  return paragraph(lines, [x, top], { size: SMALL * size, anchor: "middle", ink: "softInk" });
}

/** A horizontal axis at height `y`, with its figures and title below. */
export function axisBand({ title }: Axis, ruler: Ruler, y: number, canvas: Canvas): Band {
  const { left, right, x, ticks } = ruler;
  const { size, words } = canvas;
  const notches = ticks.map(({ value }) => upright(x(value), y, y + 0.35 * size));
  const style = { size: SMALL * size, anchor: "middle", ink: "softInk" } as const;
  const { shapes, bottom } = caption(words(title), (left + right) / 2, y + 1.6 * size, canvas);
  return {
    shapes: [
      path([level(left, right, y), ...notches], { stroke: "outline" }),
      ...ticks.map(({ value, text }) => label(text, [x(value), y + size], style)),
      ...shapes,
    ],
    bottom,
  };
}
