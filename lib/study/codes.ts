import { range } from "@/lib/stats/arrays";
import { seededDraw, shuffled } from "./random";
import type { Sample } from "./shapes";

/** All 900 codes, 100–999, in the order that a seed deals them. */
export function codeDeck(seed: number): string[] {
  return shuffled(range(900), seededDraw(seed, "codes")).map((index) => String(100 + index));
}

/** `count` codes that none of the samples has. */
export function unusedCodes(samples: readonly Sample[], count: number, seed: number): string[] {
  const taken = new Set(samples.flatMap((sample) => sample.codes));
  return codeDeck(seed)
    .filter((code) => !taken.has(code))
    .slice(0, count);
}

export function withDealtCodes(
  samples: readonly Sample[],
  perSample: number,
  seed: number,
): Sample[] {
  const deck = codeDeck(seed);
  return samples.map((sample) => ({ ...sample, codes: deck.splice(0, perSample) }));
}
