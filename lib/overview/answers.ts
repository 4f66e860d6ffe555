import type { DiscriminationStudy } from "@/lib/methods/discrimination/config";
import type { Answer } from "@/lib/methods/discrimination/tally";
import { takesNoPreference, type Task } from "@/lib/methods/discrimination/tasks";
import { taskOf, type Study, type StudyRecord } from "@/lib/methods/table";
import { servedOf } from "@/lib/records/results";
import { peopleById, type Roster } from "@/lib/records/roster";
import { isCounted } from "@/lib/study/people";
import type { Person } from "@/lib/study/shapes";
import { familyOf } from "@/lib/study/shares";

/** The studies that were picked, in the order shown, and the roster that says who is named. */
export interface Chosen {
  records: readonly StudyRecord[];
  roster: Roster;
}

/** A discrimination test, with its first question alone. */
export interface Test {
  study: Study & DiscriminationStudy;
  task: Task;
}

export interface AnsweredTest extends Test {
  record: StudyRecord;
  /** `personId` is the same across studies for a named person, and never for an unnamed one. */
  answers: { served: Answer; personId: string; person?: Person }[];
}

export function testOf(whole: Study): Test | null {
  const task = taskOf(whole.method);
  const study = { ...whole, config: { ...whole.config, addedQuestions: [] } };
  return task && { task, study: study as Test["study"] };
}

/** Whether its CSV can hold an answer that chose neither sample. */
export function hasBlankChoices(study: Study): boolean {
  const test = testOf(study);
  return test !== null && takesNoPreference(test.task, test.study.config);
}

/** The day that a study was run goes by its first answer. */
export function heldAt({ study, responses }: StudyRecord): string {
  return (
    responses
      .map(({ submittedAt }) => submittedAt)
      .sort()
      .at(0) ?? study.createdAt
  );
}

/** The counted answers of each discrimination test. One that a restored copy repeats is the original's alone. */
export function answersOnce(records: readonly StudyRecord[], roster: Roster): AnsweredTest[] {
  const people = peopleById(roster);
  const holders = new Map<string, Map<string, string>>();
  for (const { study, responses } of [...records].sort((a, b) =>
    a.study.id < b.study.id ? 1 : -1,
  )) {
    const held = holders.get(familyOf(study.id)) ?? new Map<string, string>();
    for (const id of [...responses.map(({ id }) => id), ...study.deletedResponses])
      held.set(id, study.id);
    holders.set(familyOf(study.id), held);
  }
  return records.flatMap((record) => {
    const test = testOf(record.study);
    if (!test) return [];
    const family = familyOf(test.study.id);
    const answers = record.responses
      .filter((one) => isCounted(one) && holders.get(family)?.get(one.id) === test.study.id)
      .map((response) => {
        const person = people.get(response.personId);
        const personId = person?.id ?? `${family}/${response.personId}`;
        return { served: servedOf(test.study, response) as Answer, personId, person };
      });
    return { ...test, record, answers };
  });
}
