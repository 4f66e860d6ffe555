import { peopleIn, unusedLabel } from "@/lib/study/panelist-labels";
import { personKey } from "@/lib/study/people";
import { plannedTrays } from "@/lib/study/trays";
import { methodOf, type StudyRecord } from "@/lib/methods/table";

/** The sheets that a person is expected to give. A method that plans no rounds goes by whoever has given the most. */
export function expectedRounds({ study, responses }: StudyRecord): number {
  if (methodOf(study.method).takesRounds) return study.rounds;
  return Math.max(1, ...peopleIn(responses).map(({ counted }) => counted));
}

/** Whether as many people have begun as the trays were planned for. */
function everyoneHasBegun({ study, responses }: StudyRecord, rounds: number): boolean {
  return (
    peopleIn(responses).filter(({ counted }) => counted > 0).length >= plannedTrays(study) / rounds
  );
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
  // A new label taken in a hurry would turn somebody's later round into another person. With
  // several tablets that can be so from the first sheet, since none knows who has been at the others.
  const mayBeReturning =
    (returning.length > 0 && everyoneHasBegun(record, rounds)) ||
    (study.rounds > 1 && study.shares.length > 0);
  const suggested = mayBeReturning ? "" : newcomer;
  return { rounds, returning, newcomer, suggested };
}
