import { range } from "@/lib/stats/arrays";
import type { CommonStudy, Share } from "./shapes";

/** The tablet that split the study, and holds every tray that it has not handed on. */
export const HOME_TABLET = 1;

export type Sharing = Pick<CommonStudy, "tablet" | "shares">;

export function isPart({ tablet }: Sharing): boolean {
  return tablet !== HOME_TABLET;
}

export function sharesInForce({ shares }: Sharing): Share[] {
  return shares.filter(({ takenBack }) => !takenBack);
}

export function holderOf(study: Sharing, tray: number): number {
  return sharesInForce(study).find(({ trays }) => trays.includes(tray))?.tablet ?? HOME_TABLET;
}

export function servesTray(study: Sharing, tray: number): boolean {
  return holderOf(study, tray) === study.tablet;
}

/** Trays after which the balanced orders begin again. */
function blockSize({ orderMode, trays }: CommonStudy): number {
  if (orderMode === "random") return 1;
  const orders = trays.map(({ references, cups }) =>
    String([...references, ...cups].map(({ sample }) => sample)),
  );
  return new Set(orders).size;
}

/**
 * Cuts ascending tray numbers into a run for each tablet: between blocks and between people's
 * rounds where there are enough of those to go round, and otherwise as evenly as can be.
 */
export function splitTrays(
  study: CommonStudy,
  numbers: readonly number[],
  tablets: number,
): number[][] {
  const block = blockSize(study);
  const both =
    range(block)
      .map((index) => (index + 1) * study.rounds)
      .find((size) => size % block === 0) ?? 1;
  const unitsOf = (size: number) => [...new Set(numbers.map((number) => Math.ceil(number / size)))];
  const size = [both, study.rounds].find((candidate) => unitsOf(candidate).length >= tablets) ?? 1;
  const units = unitsOf(size);
  return range(tablets).map((tablet) =>
    numbers.filter(
      (number) =>
        Math.floor((units.indexOf(Math.ceil(number / size)) * tablets) / units.length) === tablet,
    ),
  );
}

/** `1〜6, 9`: ascending numbers with their runs drawn together, as [first, last]. */
export function runsOf(numbers: readonly number[]): [first: number, last: number][] {
  const runs: [number, number][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs;
}
