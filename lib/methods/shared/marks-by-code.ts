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

/** Undoes a tray's blinding: each set of its marks in the order of the study's samples, one set after another. */
export function unblinded({ cups }: Tray, sets: readonly MarksByCode[]): number[] {
  const k = cups.length;
  const row = new Array<number>(sets.length * k);
  for (let place = 0; place < k; place++) {
    const { code, sample } = cups[place];
    // Engines keep keys like "873" as numbers, and find them several times faster when asked that way.
    const key = +code;
    for (let set = 0; set < sets.length; set++) {
      const mark = sets[set][key];
      if (!Number.isInteger(mark)) throw new Error("A stored response lacks a mark");
      row[set * k + sample] = mark;
    }
  }
  return row;
}
