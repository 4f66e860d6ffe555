import { withNames } from "@/lib/records/identity";
import { changedPeople, type Roster } from "@/lib/records/roster";
import { withArrivals } from "@/lib/tablets/arrivals";
import type { Studies } from "./backup";
import type { Progress } from "./repositories";
import { revived, type RestorePlan } from "./restore-plan";

export const rosterAfter = (before: Roster, { rosters }: RestorePlan) =>
  rosters.reduce(withArrivals, before);

/** Adds a plan's studies and people in one transaction, and gives the roster as it then is. */
export function restore(studies: Studies, before: Roster, plan: RestorePlan, onProgress: Progress) {
  const roster = rosterAfter(before, plan);
  const records = {
    *[Symbol.iterator]() {
      for (const text of plan.arriving) yield withNames(revived(text), roster);
    },
  };
  const onAdded = (added: number) => onProgress(added, plan.arriving.length);
  return studies.addAll(records, onAdded, changedPeople(before, roster));
}
