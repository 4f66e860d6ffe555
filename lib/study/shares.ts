import { range } from "@/lib/stats/arrays";
import { groupsOf } from "./people";
import type { CommonStudy, Share } from "./shapes";

/** The tablet that split the study, and holds every tray that it has not handed on. */
export const HOME_TABLET = 1;

export type Sharing = Pick<CommonStudy, "tablet" | "shares">;

/** The id that a study has in common with its restored copies. */
export function familyOf(id: string): string {
  return id.split("~")[0];
}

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

/**
 * Cuts ascending tray numbers into a run for each tablet, as even as they can be. With rounds the
 * cuts fall between people, where there are enough of those to go round.
 */
export function splitTrays({ rounds }: CommonStudy, numbers: readonly number[], tablets: number) {
  const people = groupsOf(numbers, (number) => Math.ceil(number / rounds));
  const units = people.length >= tablets ? people : numbers.map((number) => [number]);
  const cut = (tablet: number) => Math.ceil((tablet * units.length) / tablets);
  return range(tablets).map((tablet) => units.slice(cut(tablet), cut(tablet + 1)).flat());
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
