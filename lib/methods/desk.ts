import { peopleIn, unusedLabel } from "@/lib/study/panelist-labels";
import { personKey } from "@/lib/study/people";
import { servesTray } from "@/lib/study/shares";
import { ownTrays, plannedTrays } from "@/lib/study/trays";
import { methodOf, type StudyRecord } from "./table";

/** The sheets that a person is expected to give. A method that plans no rounds goes by whoever has given the most. */
export function expectedRounds({ study, responses }: StudyRecord): number {
  if (methodOf(study.method).takesRounds) return study.rounds;
  return Math.max(1, ...peopleIn(responses).map(({ counted }) => counted));
}

/** Whether as many people have begun on this tablet as its trays were planned for. */
function everyoneHasBegun({ study, responses }: StudyRecord): boolean {
  const planned = ownTrays(study).filter(({ number }) => number <= plannedTrays(study));
  const here = responses.filter(({ tray, excluded }) => !excluded && servesTray(study, tray));
  return peopleIn(here).length >= planned.length / study.rounds;
}

/** Who the next sheet may be for. */
export function nextPeople(record: StudyRecord) {
  const { study, responses } = record;
  const rounds = expectedRounds(record);
  const returning =
    rounds > 1
      ? peopleIn(responses).filter(
          ({ label, counted }) => personKey(label) !== "" && counted < rounds,
        )
      : [];
  const newcomer = unusedLabel(responses, study.tablet);
  // A new label taken in a hurry would then turn somebody's later round into another person.
  const suggested = returning.length > 0 && everyoneHasBegun(record) ? "" : newcomer;
  return { rounds, returning, newcomer, suggested };
}
