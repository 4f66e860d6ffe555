import { outcome } from "@/lib/methods/discrimination/tally";
import type { Roster } from "@/lib/records/roster";
import { chunksOf, range, sum } from "@/lib/stats/arrays";
import { guessing } from "@/lib/stats/guessing";
import { decimal, percent, percentBeside, pFigure, pStatement } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import { groupsOf, isCounted } from "@/lib/study/people";
import { EMPTY_BODY, type ReportBody, type Table } from "@/lib/study/report";
import type { Person } from "@/lib/study/shapes";
import { answersOnce, type AnsweredTest, type Chosen } from "./answers";
import { nameList } from "./lists";

/** In percent. */
export const PASS_MARKS = [60, 70, 75, 80, 100];

/** So many studies' columns fit a page, and so many fit beside the totals. */
const STUDIES_PER_TABLE = 12;
const STUDIES_BESIDE_TOTALS = 5;

interface Score {
  right: number;
  trials: number;
}

const hasRightAnswer = ({ task, study }: AnsweredTest) => task.tail(study.config) !== "both";
const scoreCell = (score?: Score) => (score ? `${score.right}/${score.trials}` : "");

/** Each named person's score in each test that they came to, in the roster's order. */
function recordsOf(tests: readonly AnsweredTest[], roster: Roster) {
  const scores = new Map<Person, Map<AnsweredTest, Score>>();
  for (const test of tests) {
    for (const { person, served } of test.answers) {
      if (!person) continue;
      const own = scores.get(person) ?? new Map<AnsweredTest, Score>();
      const { right, trials } = own.get(test) ?? { right: 0, trials: 0 };
      const { correct } = outcome(test.task, test.study.config, served);
      scores.set(person, own.set(test, { right: right + Number(correct), trials: trials + 1 }));
    }
  }
  return roster.flatMap((person) => {
    const byTest = scores.get(person);
    if (!byTest) return [];
    const chances = [...byTest].flatMap(([{ task }, { trials }]) =>
      range(trials).map(() => task.protocol.chance),
    );
    const right = sum([...byTest.values()].map((score) => score.right));
    return { person, byTest, right, trials: chances.length, ...guessing(chances) };
  });
}

type PersonalRecord = ReturnType<typeof recordsOf>[number];

const neededToPass = ({ trials }: Score, mark: number) => Math.ceil((mark * trials) / 100);
const passes = (score: Score, mark: number) => score.right >= neededToPass(score, mark);

function passLines(records: PersonalRecord[], mark: number): Message[] {
  const passed = records.filter((record) => passes(record, mark)).map(({ person }) => person.name);
  const byGuessing = (record: PersonalRecord) => record.atLeast(neededToPass(record, mark));
  const shown = (chance: number) => (chance < 0.01 ? say("overview.pass.rare") : percent(chance));
  // Absences give people different trials, so the line speaks of those that most people had.
  const [[usual], ...unusual] = groupsOf(
    records,
    ({ trials, expected }) => `${trials} ${expected}`,
  ).sort((a, b) => b.length - a.length || b[0].trials - a[0].trials);
  const highest = Math.max(0, ...unusual.map(([record]) => byGuessing(record)));
  const values = { mark, n: passed.length, people: records.length, names: nameList(passed) };
  return [
    say(passed.length > 0 ? "overview.pass.some" : "overview.pass.none", values),
    say("overview.pass.byGuessing", { trials: usual.trials, chance: shown(byGuessing(usual)) }),
    ...(unusual.length > 0 ? [say("overview.pass.others", { chance: shown(highest) })] : []),
  ];
}

type Column = [heading: Wording, cell: (record: PersonalRecord) => Wording];

function totalColumns(mark: number | null): Column[] {
  const columns: Column[] = [
    [say("overview.column.total"), scoreCell],
    [
      say("overview.column.rate"),
      ({ right, trials }) => percentBeside(right / trials, (mark ?? 0) / 100),
    ],
    [say("overview.column.expected"), ({ expected }) => decimal(expected, 1)],
    [say("overview.column.p"), ({ atLeast, right }) => pFigure(atLeast(right))],
  ];
  if (mark === null) return columns;
  const verdict = (record: Score) => (passes(record, mark) ? say("overview.pass.passed") : "—");
  return [...columns, [say("overview.column.verdict"), verdict]];
}

/** Named people against the tests that have a right answer, for any pass mark. Null where there is no such test. */
export function peopleReport(
  allTests: readonly AnsweredTest[],
  roster: Roster,
  numberOf: (test: AnsweredTest) => number,
): ((mark: number | null) => ReportBody) | null {
  const tests = allTests.filter(hasRightAnswer);
  const answers = sum(tests.map((test) => test.answers.length));
  if (answers === 0) return null;
  const records = recordsOf(tests, roster);
  if (records.length === 0)
    return () => ({ ...EMPTY_BODY, conclusion: [say("overview.people.nobody", { n: answers })] });

  const named = sum(records.map(({ trials }) => trials));
  const repeated =
    sum(tests.map(({ record }) => record.responses.filter(isCounted).length)) - answers;
  const table = (title: Message, columns: Column[]): Table => ({
    title,
    columns: [say("result.panelist"), ...columns.map(([heading]) => heading)],
    rows: records.map((record) => [record.person.name, ...columns.map(([, cell]) => cell(record))]),
  });
  const byStudy = tests
    .filter((test) => test.answers.some(({ person }) => person))
    .map((test): Column => [numberOf(test), ({ byTest }) => scoreCell(byTest.get(test))]);
  const grids = chunksOf(byStudy, STUDIES_PER_TABLE).map((columns) =>
    table(say("overview.people.byStudy"), columns),
  );
  return (mark) => ({
    ...EMPTY_BODY,
    conclusion: [
      say("overview.people.size", {
        size: say("result.peopleAndAnswers", { n: records.length, answers: named }),
      }),
      ...(answers > named ? [say("overview.people.unnamed", { n: answers - named })] : []),
      ...(repeated > 0 ? [say("overview.people.repeated", { n: repeated })] : []),
    ],
    notes: mark === null ? [] : passLines(records, mark),
    tables:
      byStudy.length <= STUDIES_BESIDE_TOTALS
        ? [table(say("overview.people.byStudy"), [...byStudy, ...totalColumns(mark)])]
        : [table(say("overview.people.totals"), totalColumns(mark)), ...grids],
  });
}

/** One person's total in words, and their score by study id. Null where no study has a right answer. */
export function personRecord({ records, roster }: Chosen, person: Person) {
  const own = recordsOf(answersOnce(records, roster).filter(hasRightAnswer), [person]).at(0);
  if (!own) return null;
  const { right, trials } = own;
  return {
    summary: [
      say("overview.person.total", { right, trials, rate: percent(right / trials) }),
      say("overview.person.byGuessing", {
        expected: decimal(own.expected, 1),
        p: pStatement(own.atLeast(right)),
      }),
    ],
    scores: new Map([...own.byTest].map(([{ study }, score]) => [study.id, score])),
  };
}
