import { LABEL_LENGTH } from "./limits";
import type { CommonResponse } from "./shapes";
import { HOME_TABLET } from "./shares";
import { withSuffix } from "./typed-text";

type IsTaken = (label: string) => boolean;

const twoDigits = (number: number) => String(number).padStart(2, "0");

function firstUnused(isTaken: IsTaken, from: number, labelOf: (number: number) => string) {
  let number = from;
  while (isTaken(labelOf(number))) number++;
  return labelOf(number);
}

/** `P07`, or `2-P07` on the second of several tablets. */
export function unusedLabel(isTaken: IsTaken, from: number, tablet: number): string {
  const prefix = tablet === HOME_TABLET ? "P" : `${tablet}-P`;
  return firstUnused(isTaken, from, (number) => prefix + twoDigits(number));
}

/** Tells apart the people who answer on paper, and is unlike the labels that a tablet suggests. */
export function unusedMark(isTaken: IsTaken, from: number): string {
  return firstUnused(isTaken, from, (number) => `紙${twoDigits(number)}`);
}

/** `佐藤(2)`, for somebody else of the same name. */
export function namesakeLabel(isTaken: IsTaken, label: string): string {
  return firstUnused(isTaken, 2, (number) => withSuffix(label.trim(), `(${number})`, LABEL_LENGTH));
}

/** The label is optional; the tray's number stands in, so that exported rows can still be told apart. */
export function shownLabel({
  panelistLabel,
  tray,
}: Pick<CommonResponse, "panelistLabel" | "tray">): string {
  return panelistLabel === "" ? `#${tray}` : panelistLabel;
}
