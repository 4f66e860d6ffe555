import { percent } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Served, DesignFact } from "@/lib/study/method";
import { groupByPerson } from "@/lib/study/people";
import type { Figure, Report } from "@/lib/study/report";
import { HOME_TABLET, isPart } from "@/lib/study/shares";
import { expectedAnswers, plannedTrays, trayOf } from "@/lib/study/trays";
import {
  methodOf,
  type Answers,
  type PanelResponse,
  type Study,
  type StudyRecord,
} from "@/lib/methods/table";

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
  const counted = responses.filter((response) => !response.excluded);
  const people = groupByPerson(counted, (response) => response.panelistLabel).length;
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

/** Stopping or going on according to the results makes a false verdict likelier, so a reader must know. */
function planCautions(study: Study, { counted, words }: Turnout): Message[] {
  const changed = study.firstTarget !== study.targetPanelists;
  const endedShort = study.state === "closed" && counted.length < plannedTrays(study);
  if (!changed && !endedShort) return [];
  const targets = { first: study.firstTarget, now: study.targetPanelists };
  return [
    say("result.offPlan", {
      changed: changed ? say("result.targetChanged", targets) : "",
      endedShort: endedShort ? say("result.endedShort", words) : "",
    }),
  ];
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
  return { verdict, conclusion, cautions: [], charts: [], figures: [], tables: [] };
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

/** The report on a study's counted responses, or on why there is none yet. */
export function reportOf({ study, responses }: StudyRecord): Report & { interim: boolean } {
  const turnout = turnoutOf(study, responses);
  const { counted, words } = turnout;
  const size: Figure = {
    label: say("result.responses"),
    value: say("result.turnout", words),
    hint: "result-responses",
  };
  if (isPart(study)) return { ...partReport(study, turnout), interim: false, figures: [size] };

  const shortfall = shortfallReport(study, turnout);
  const served = counted.map((response) => servedOf(study, response));
  const report = shortfall ?? methodOf(study.method).report(study, served);
  const interim = !shortfall && study.state !== "closed" && counted.length < plannedTrays(study);
  return {
    ...report,
    interim,
    cautions: [
      ...(interim ? [say("result.interim", words)] : []),
      ...planCautions(study, turnout),
      ...morePeopleCautions(study, responses),
      ...report.cautions,
    ],
    figures: [size, ...report.figures],
  };
}
