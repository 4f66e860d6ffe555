import { sum } from "@/lib/stats/arrays";
import type { Band, Label, Point, TextStyle } from "./shapes";

/** In text sizes. */
export const LINE_HEIGHT = 1.4;
const MIDDLE_TO_BASELINE = 0.37;

/** In text sizes, and never less than in BIZ UDPGothic Bold. Any other character is a square. */
const BREADTHS: [RegExp, number][] = [
  [/[\p{M}\p{Cf}]/u, 0],
  [/[ !',.:;il]/, 0.37],
  [/[()/Ifjrt-]/, 0.56],
  [/[0-9a-kn-vx-z]/, 0.76],
  [/[+A-LN-VX-Z−]/, 0.9],
  [/\p{Extended_Pictographic}/u, 1.3],
];

/** A word, a figure or one character, with the marks and punctuation that cannot begin a line. */
const UNBROKEN = /\p{Ps}*(?:[\w.%−]+|[^])(?:\u200D[^]|[\p{M}\p{Cf}\p{Sk}\p{Pe}\p{Po} ])*/gu;

const breadthOf = (character: string) => BREADTHS.find(([kind]) => kind.test(character))?.[1] ?? 1;

/** Worked out and not measured, so that screen and paper lay a chart out alike. */
export function textWidth(text: string, size: number): number {
  return size * sum([...text].map(breadthOf));
}

export function widest(texts: readonly string[], size: number): number {
  return Math.max(0, ...texts.map((text) => textWidth(text, size)));
}

export function wrap(text: string, width: number, size: number): string[] {
  const fits = (line: string) => textWidth(line.trimEnd(), size) <= width + 1e-6;
  if (fits(text)) return [text];
  const pieces = (text.match(UNBROKEN) ?? []).flatMap((word) => (fits(word) ? word : [...word]));
  const lines = [""];
  for (const piece of pieces) {
    const longer = lines[lines.length - 1] + piece;
    if (fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(piece);
  }
  return lines.map((line) => line.trimEnd()).filter((line) => line !== "");
}

/** A line of text whose middle is at the point's height. */
export function label(text: string, [x, middle]: Point, style: TextStyle): Label {
  const { size, anchor = "start", ink = "ink", bold = false } = style;
  return { kind: "label", text, x, y: middle + MIDDLE_TO_BASELINE * size, size, anchor, ink, bold };
}

/** Lines of text that hang from the point. */
export function paragraph(lines: readonly string[], [x, top]: Point, style: TextStyle): Band {
  const step = LINE_HEIGHT * style.size;
  return {
    shapes: lines.map((line, index) => label(line, [x, top + (index + 0.5) * step], style)),
    bottom: top + lines.length * step,
  };
}

/** Lines of text centred on the point's height. */
export function centredOn(lines: readonly string[], [x, middle]: Point, style: TextStyle) {
  return paragraph(lines, [x, middle - (lines.length * LINE_HEIGHT * style.size) / 2], style)
    .shapes;
}

export function boundsOf({ text, x, y, size, anchor }: Label) {
  const width = textWidth(text, size);
  const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
  const middle = y - MIDDLE_TO_BASELINE * size;
  return { left, right: left + width, top: middle - size / 2, bottom: middle + size / 2 };
}

export function collide(labels: readonly Label[]): boolean {
  const boxes = labels.map(boundsOf);
  return boxes.some((a, index) =>
    boxes
      .slice(index + 1)
      .some((b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom),
  );
}
