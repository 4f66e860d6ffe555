import { isWholeWithin, type Bounds } from "@/lib/study/limits";
import type { Tray } from "@/lib/study/shapes";

type MarksByCode = Record<string, number>;

export function marksByCode(tray: Tray, marks: readonly number[]): MarksByCode {
  return Object.fromEntries(tray.cups.map((cup, place) => [cup.code, marks[place]]));
}

/** Whether there is exactly one mark, within the bounds, for each of the tray's cups. */
export function marksFit(tray: Tray, marks: MarksByCode | undefined, bounds: Bounds): boolean {
  return (
    marks !== undefined &&
    Object.keys(marks).length === tray.cups.length &&
    tray.cups.every((cup) => isWholeWithin(marks[cup.code], bounds))
  );
}

/** Undoes a tray's blinding: gives a function from its marks to the same in the order of the study's samples. */
export function unblinder({ cups }: Tray): (marks: MarksByCode) => number[] {
  // Engines keep keys like "873" as numbers, and find them several times faster when asked that way.
  const codes = new Array<number>(cups.length);
  for (const { code, sample } of cups) codes[sample] = Number(code);
  return (marks) =>
    codes.map((code) => {
      const mark = marks[code];
      if (!Number.isInteger(mark)) throw new Error("A stored response lacks a mark");
      return mark;
    });
}
