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

/** Undoes the blinding: the marks in the order of the study's samples. */
export function marksBySample({ cups }: Tray, marks: MarksByCode): number[] {
  const row = new Array<number>(cups.length);
  for (const { code, sample } of cups) row[sample] = marks[code];
  return row;
}
