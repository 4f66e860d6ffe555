import { percent } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Served, DesignFact } from "@/lib/study/method";
import { headcount, isCounted } from "@/lib/study/people";
import { EMPTY_BODY, type Figure, type Report } from "@/lib/study/report";
import { HOME_TABLET, isPart } from "@/lib/study/shares";
import { doubledTrays, expectedAnswers, plannedTrays, trayOf } from "@/lib/study/trays";
import {
  methodOf,
  type Answers,
  type PanelResponse,
  type Study,
  type StudyRecord,
} from "@/lib/methods/table";
import { answersMissing } from "./history";
import { withHistoryTold } from "./history-words";

export function servedOf(study: Study, response: PanelResponse): Served<Answers> {
  return { response, tray: trayOf(study, response.tray) };
}

export function designFacts(study: Study): DesignFact[] {
  const rounds = {
    label: say("field.rounds"),
    value: say("tally.times.amount", { n: study.rounds }),
  };
  return [
    { label: say("field.method"), value: say(`method.${study.method}.name`) },
    ...methodOf(study.method).describe(study),
    { label: say("field.target"), value: say("unit.people", { n: study.targetPanelists }) },
    ...(study.rounds > 1 ? [rounds] : []),
    { label: say("field.alpha"), value: percent(study.alpha) },
    { label: say("field.order"), value: say(`option.${study.orderMode}`) },
    { label: say("field.seed"), value: String(study.seed) },
    ...(study.note === "" ? [] : [{ label: say("field.note"), value: study.note }]),
  ];
}

/** Who has answered, against the plan. Answers are named beside people wherever the two can differ. */
function turnoutOf(study: Study, responses: readonly PanelResponse[]) {
  const { rounds, targetPanelists } = study;
  const counted = responses.filter(isCounted);
  const people = headcount(counted);
  const size = (n: number, answers: number) =>
    say(rounds > 1 || answers > n ? "result.peopleAndAnswers" : "unit.people", { n, answers });
  // A method without rounds plans its repeats through the target, which then counts answers.
  const plan =
    !methodOf(study.method).takesRounds && people < Math.min(counted.length, targetPanelists)
      ? say("result.answersInAll", { answers: targetPanelists })
      : size(targetPanelists, plannedTrays(study));
  const words = {
    actual: size(people, counted.length),
    planned: isPart(study) ? say("result.ownTrays", { n: expectedAnswers(study) }) : plan,
    excluded: responses.length - counted.length,
  };
  return { counted, people, words };
}

type Turnout = ReturnType<typeof turnoutOf>;

/** The people and answers counted, planned and excluded, in one line. */
export function turnoutLine(study: Study, responses: readonly PanelResponse[]): Message {
  return say("result.turnout", turnoutOf(study, responses).words);
}

/** With rounds, more people than planned most likely means one person under several labels, which flatters the verdict. */
export function morePeopleCautions(study: Study, responses: readonly PanelResponse[]): Message[] {
  if (study.rounds === 1) return [];
  const { people } = turnoutOf(study, responses);
  const planned = study.targetPanelists;
  return people > planned ? [say("result.morePeople", { people, planned })] : [];
}

function withoutVerdict(label: Message, conclusion: Message[]): Report {
  const verdict = { found: false, label };
  return { ...EMPTY_BODY, verdict, conclusion };
}

/** A verdict on one tablet's share would be mistaken for the study's. */
function partReport(study: Study, { counted }: Turnout): Report {
  return withoutVerdict(say("verdict.partOnly"), [
    say("result.partOnly"),
    say("result.partProgress", { n: counted.length, expected: expectedAnswers(study) }),
    say("result.readAtHome", { home: HOME_TABLET }),
  ]);
}

/** The report on too few people or answers, or null where there are enough. */
function shortfallReport(study: Study, { counted, people }: Turnout): Report | null {
  const { minimumResponses: minimum, poolsSheets } = methodOf(study.method);
  const n = poolsSheets ? counted.length : people;
  if (n >= minimum) return null;
  const needed = poolsSheets && study.rounds > 1 ? "result.neededAnswers" : "result.needed";
  return withoutVerdict(say("verdict.notEnough"), [
    say("result.notEnough"),
    say(needed, { n, minimum, more: minimum - n }),
  ]);
}

/** What the counted responses alone say, or why they say nothing yet. It is the costly part of a report. */
export function findingsOf(
  { study, responses }: StudyRecord,
  { withBreakdown = true } = {},
): Report & { isJudged: boolean } {
  const turnout = turnoutOf(study, responses);
  const unjudged = isPart(study) ? partReport(study, turnout) : shortfallReport(study, turnout);
  if (unjudged) return { ...unjudged, isJudged: false };
  const served = turnout.counted.map((response) => servedOf(study, response));
  const method = methodOf(study.method);
  const report = method.report(study, served);
  const breakdown = (withBreakdown && method.breakdown?.(study, served)) || [];
  return { ...report, tables: [...report.tables, ...breakdown], isJudged: true };
}

export interface StudyReport extends Report {
  interim: boolean;
  notes: Message[];
}

/** The findings, with what the study's plan and history add to them. */
export function reportOf(record: StudyRecord, findings = findingsOf(record)): StudyReport {
  const { study, responses } = record;
  const { words } = turnoutOf(study, responses);
  const size: Figure = {
    label: say("result.responses"),
    value: say("result.turnout", words),
    hint: "result-responses",
  };
  const figures = [size, ...findings.figures];
  if (isPart(study)) return { ...findings, figures, interim: false, notes: [] };

  const told = withHistoryTold(record, findings, words);
  const interim = findings.isJudged && study.state !== "closed" && answersMissing(record) > 0;
  const needed = () => methodOf(study.method).neededAtPlan?.(study) ?? "";
  const doubled = doubledTrays(responses);
  return {
    ...told,
    figures,
    interim,
    cautions: [
      ...(interim ? [say("result.interim", { ...words, needed: needed() })] : []),
      ...told.cautions,
      ...(doubled.length > 0 ? [say("result.doubled", { trays: doubled.join(", ") })] : []),
      ...morePeopleCautions(study, responses),
    ],
  };
}
