import { sum } from "@/lib/stats/arrays";
import { pFigure, pStatement } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { BarChart, Report, Table } from "@/lib/study/report";
import { judgeTogether, VERDICT_COLUMNS, verdictCells, type JointTest } from "../shared/many-tests";
import type { DiscriminationStudy } from "./config";
import { addedQuestionsOf, worded } from "./questions";
import type { Tally } from "./tally";
import type { Task } from "./tasks";
import { votesOf, type Votes } from "./votes";

type AddedTest = JointTest<Omit<Votes, "analysis"> & { name: Message; p: number; leader: number }>;

function conclusionOf({ samples }: DiscriminationStudy, tests: AddedTest[]): Message[] {
  const confirmed = tests.filter(({ found }) => found);
  if (confirmed.length === 0) return [say("added.notShown")];
  return confirmed.map(({ analysis: { name, leader }, pHolm }) =>
    say("added.shown", { name, winner: samples[leader].label, p: pStatement(pHolm) }),
  );
}

function chartOf({ samples }: DiscriminationStudy, tests: AddedTest[]): BarChart {
  const { unit, counts } = tests[0].analysis;
  return {
    kind: "bars",
    title: say("added.chart", { counted: say(`tally.${unit}.noun`) }),
    axis: { title: say(`axis.${unit}`), min: 0, max: sum(counts) },
    series: samples.map(({ label }) => label),
    rows: tests.map(({ analysis }) => ({
      label: analysis.name,
      values: analysis.counts.slice(0, 2),
    })),
    digits: [0, 0],
  };
}

function tableOf({ samples }: DiscriminationStudy, tests: AddedTest[]): Table {
  const anyUndecided = tests.some(({ analysis }) => analysis.counts[2] > 0);
  const choices = [
    ...samples.map(({ label }) => label),
    ...(anyUndecided ? [say("added.undecided")] : []),
  ];
  return {
    title: say("added.table"),
    hint: "setup-questions",
    columns: [say("added.question"), ...choices, say("anova.p"), ...VERDICT_COLUMNS],
    rows: tests.map((test) => [
      test.analysis.name,
      ...test.analysis.counts.slice(0, choices.length),
      pFigure(test.analysis.p),
      ...verdictCells(test),
    ]),
  };
}

/** The first question's report, followed by the added ones. They are two-sided, and leave its verdict alone. */
export function withAddedQuestions(
  report: Report,
  task: Task,
  study: DiscriminationStudy,
  tally: Tally,
): Report {
  const tests = judgeTogether(
    addedQuestionsOf(task, study.config).map((question, index) => {
      const { analysis, ...votes } = votesOf(tally, study.alpha, ({ added }) => added[index]);
      return { ...votes, name: worded(question).name, p: analysis.p, leader: analysis.leader };
    }),
    study.alpha,
  );
  if (tests.length === 0) return report;
  return {
    ...report,
    conclusion: [...report.conclusion, ...conclusionOf(study, tests)],
    charts: [...report.charts, chartOf(study, tests)],
    tables: [tableOf(study, tests), ...report.tables],
  };
}
