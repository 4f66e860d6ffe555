import { peopleIn, unusedLabel } from "@/lib/study/panelist-labels";
import { personKey } from "@/lib/study/people";
import type { StudyRecord } from "./table";

/** Who the next sheet may be for. */
export function nextPeople({ study, responses }: StudyRecord) {
  const people = peopleIn(responses);
  const returning =
    study.rounds > 1
      ? people.filter(({ label, counted }) => personKey(label) !== "" && counted < study.rounds)
      : [];
  const newcomer = unusedLabel(responses, study.tablet);
  const allHere = people.filter(({ counted }) => counted > 0).length >= study.targetPanelists;
  // Once everyone has begun, a new label taken in a hurry would turn a later round into another person.
  return { returning, newcomer, suggested: allHere && returning.length > 0 ? "" : newcomer };
}
