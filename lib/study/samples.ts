import { unusedCodes } from "./codes";
import type { Sample } from "./shapes";

/** Samples go by A, B, C… wherever their labels would not fit. */
export function sampleLetter(position: number): string {
  return String.fromCharCode("A".charCodeAt(0) + position);
}

/** `A 現行品`: a label with the letter that stands for it elsewhere. */
export function letteredLabel(position: number, label: string): string {
  return `${sampleLetter(position)} ${label}`;
}

export function unusedId(prefix: string, items: readonly { id: string }[]): string {
  let number = items.length + 1;
  while (items.some((item) => item.id === `${prefix}${number}`)) number++;
  return `${prefix}${number}`;
}

export function blankSample(others: readonly Sample[], codeCount: number, seed: number): Sample {
  return { id: unusedId("s", others), label: "", codes: unusedCodes(others, codeCount, seed) };
}
