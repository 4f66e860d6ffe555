import type { Wording } from "@/lib/study/message";
import { SMALL } from "./axis";
import {
  path,
  upright,
  type Band,
  type Canvas,
  type Paint,
  type Point,
  type Shape,
} from "./shapes";
import { label, LINE_HEIGHT, paragraph, widest, wrap } from "./text";

export interface KeyEntry {
  text: string;
  /** Draws what the entry explains, one text size square, about a centre. */
  symbol: (centre: Point) => Shape[];
}

export const THRESHOLD: Paint = { stroke: "ink", weight: 2.5, dash: "5 3" };

export function thresholdEntry(name: Wording, { size, words }: Canvas): KeyEntry {
  return {
    text: words(name),
    symbol: ([x, y]) => [path([upright(x, y - size / 2, y + size / 2)], THRESHOLD)],
  };
}

/** ① to ⑳, which stand in a plot for names that would not fit, and cannot be taken for values. */
export const numeral = (index: number) => String.fromCharCode(0x2460 + index);

export function numberedEntries(texts: readonly string[], { size }: Canvas): KeyEntry[] {
  return texts.map((text, index) => ({
    text,
    symbol: (centre) => [label(numeral(index), centre, { size: SMALL * size, anchor: "middle" })],
  }));
}

/** Entries side by side in equal columns, as many as fit. */
export function keyBand(entries: readonly KeyEntry[], top: number, canvas: Canvas): Band {
  const { width, size } = canvas;
  const style = { size: SMALL * size };
  const indent = 1.4 * size;
  const gap = 1.2 * size;
  const texts = entries.map(({ text }) => wrap(text, width - indent, style.size));
  const pitch = indent + widest(texts.flat(), style.size) + gap;
  const columns = Math.max(1, Math.floor((width + gap) / pitch));

  const shapes: Shape[] = [];
  let [rowTop, bottom] = [top, top];
  entries.forEach(({ symbol }, index) => {
    const x = (index % columns) * pitch;
    if (x === 0) rowTop = bottom + (index === 0 ? 0.5 : 0.2) * size;
    const text = paragraph(texts[index], [x + indent, rowTop], style);
    shapes.push(
      ...symbol([x + 0.6 * size, rowTop + (LINE_HEIGHT * style.size) / 2]),
      ...text.shapes,
    );
    bottom = Math.max(bottom, text.bottom);
  });
  return { shapes, bottom };
}
