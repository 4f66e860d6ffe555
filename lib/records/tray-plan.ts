import equal from "fast-deep-equal";
import { cupsInOrder } from "@/lib/study/trays";
import { sameTextKey } from "@/lib/study/typed-text";
import { methodOf, type Study } from "@/lib/methods/table";

/** The study with at least `count` trays. Trays that exist stay as they are. */
export function withTrays(study: Study, count: number): Study {
  if (study.trays.length >= count) return study;
  const added = methodOf(study.method).deal(study, count).slice(study.trays.length);
  return { ...study, trays: [...study.trays, ...added] };
}

/** A name that turns up at another position is the same product, now in other cups. Any other new name is a correction. */
function movesSamples(before: Study, after: Study): boolean {
  const formerNames = before.samples.map(({ label }) => sameTextKey(label));
  return after.samples.some(
    ({ label }, position) => ![-1, position].includes(formerNames.indexOf(sameTextKey(label))),
  );
}

/** Whether cups poured for `before` would be wrong for `after`. Adding or dropping trays at the end is harmless. */
export function changesTrays(before: Study, after: Study): boolean {
  if (before.trays.length === 0) return false;
  if (after.trays.length === 0) return true;
  const shared = Math.min(before.trays.length, after.trays.length);
  const poured = ({ trays }: Study) => trays.slice(0, shared).map(cupsInOrder);
  return movesSamples(before, after) || !equal(poured(before), poured(after));
}
