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

/** A tray whose answer is set aside on the first tablet is served again there, since its holder takes it as done. */
export function withTrayHome<Study extends Sharing>(study: Study, tray: number): Study {
  const shares = study.shares.flatMap((share) => {
    if (isPart(study) || share.takenBack || !share.trays.includes(tray)) return [share];
    const rest = share.trays.filter((number) => number !== tray);
    const back = { ...share, trays: [tray], takenBack: true };
    return rest.length > 0 ? [{ ...share, trays: rest }, back] : [back];
  });
  return { ...study, shares };
}

/** Trays after which the balanced orders begin again. */
function blockSize({ orderMode, trays }: CommonStudy): number {
  if (orderMode === "random") return 1;
  const orders = trays.map(({ references, cups }) =>
    String([...references, ...cups].map(({ sample }) => sample)),
  );
  return new Set(orders).size;
}

/** Runs as even as they can be with every cut between two units of `size` trays. */
function cutBetween(size: number, numbers: readonly number[], tablets: number): number[][] {
  const runs = range(tablets).map((): number[] => []);
  let dealt = 0;
  for (const unit of new Set(numbers.map((number) => Math.ceil(number / size)))) {
    const trays = numbers.filter((number) => Math.ceil(number / size) === unit);
    runs[Math.floor(((dealt + trays.length / 2) * tablets) / numbers.length)].push(...trays);
    dealt += trays.length;
  }
  return runs;
}

/**
 * Cuts ascending tray numbers into a run for each tablet: between blocks, or with rounds between
 * people, where there are enough of those to go round. Blocks never leave one booth with more people than it need have.
 */
export function splitTrays(
  study: CommonStudy,
  numbers: readonly number[],
  tablets: number,
): number[][] {
  const { rounds } = study;
  const block = blockSize(study);
  const both =
    range(block)
      .map((index) => (index + 1) * rounds)
      .find((size) => size % block === 0) ?? 1;
  const [byBlocks, byPeople, byTrays] = [both, rounds, 1].map((size) =>
    cutBetween(size, numbers, tablets),
  );
  const longest = (runs: number[][]) => Math.max(...runs.map((run) => run.length));
  const wanted =
    rounds === 1 || longest(byBlocks) <= longest(byPeople) ? [byBlocks, byPeople] : [byPeople];
  return wanted.find((runs) => runs.every((run) => run.length > 0)) ?? byTrays;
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
