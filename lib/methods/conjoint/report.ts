import { descendingOrder } from "@/lib/stats/arrays";
import { conjointAnalysis } from "@/lib/stats/part-worths";
import { percent, signed } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Served } from "@/lib/study/method";
import type { Report, Table } from "@/lib/study/report";
import type { StudyWith } from "@/lib/study/shapes";
import { judgedCells } from "../shared/anova-report";
import {
  jointVerdict,
  judgeTogether,
  VERDICT_COLUMNS,
  verdictCells,
  whyNoF,
  type JointTest,
} from "../shared/many-tests";
import { personMeans } from "../shared/person-means";
import { agreementValues, nearTop, quotedNames, sortedBars } from "../shared/verdicts";
import { levelCountsOf, ratingsOf, type ConjointAnswers, type ConjointConfig } from "./config";

type Judgement = Pick<Report, "verdict" | "conclusion">;

/** Part-worths and importance, and from two people a test of each factor. */
export function analyseFactors(
  { config, alpha }: StudyWith<ConjointConfig>,
  counted: readonly Served<ConjointAnswers>[],
) {
  const ratings = personMeans(counted, ratingsOf);
  const { analyses, ...means } = conjointAnalysis(levelCountsOf(config), config.profiles, ratings);
  return { ...means, tests: judgeTogether(analyses, alpha) };
}

const namesOf = ({ factors }: ConjointConfig, positions: readonly number[]) =>
  quotedNames(positions.map((factor) => factors[factor].name));

const leading = (config: ConjointConfig, importance: readonly number[]) => ({
  factor: namesOf(config, nearTop(importance)),
  importance: percent(Math.max(...importance) / 100, 1),
});

function onePersonsJudgement(config: ConjointConfig, importance: readonly number[]): Judgement {
  return {
    verdict: { found: true, label: say("verdict.estimated") },
    conclusion: [say("conjoint.onePerson", leading(config, importance)), say("conjoint.untested")],
  };
}

function panelJudgement(
  { config, alpha }: StudyWith<ConjointConfig>,
  importance: readonly number[],
  tests: readonly JointTest[],
): Judgement {
  const named = descendingOrder(importance).filter((factor) => tests[factor].found);
  const values = { names: namesOf(config, named), alpha: percent(alpha) };
  const passesAlone = tests.some(({ analysis, pHolm }) => analysis.p <= alpha && pHolm > alpha);
  const why = [...whyNoF(tests), ...(passesAlone ? [say("conjoint.why")] : [])];
  const leaderNamed = nearTop(importance).every((factor) => tests[factor].found);
  const agreement = (factor: number) => {
    const { name, levels } = config.factors[factor];
    const texts = levels.map(({ text }) => text);
    return say("manyTests.agreement", {
      ...agreementValues(tests[factor].analysis.agreement, texts),
      name,
    });
  };
  return {
    verdict: jointVerdict(tests, alpha),
    conclusion:
      named.length === 0
        ? [say("conjoint.notShown", values), say("conjoint.maybeChance"), ...why]
        : [
            say("conjoint.found", values),
            leaderNamed
              ? say("conjoint.mostImportant", leading(config, importance))
              : say("conjoint.leaderNotShown"),
            ...named.map(agreement),
            ...why,
          ],
  };
}

function testsTable({ factors }: ConjointConfig, tests: readonly JointTest[]): Table {
  return {
    title: say("conjoint.tests"),
    hint: "result-part-worths",
    columns: [
      say("conjoint.factor"),
      say("anova.df"),
      say("anova.f"),
      say("anova.p"),
      ...VERDICT_COLUMNS,
    ],
    rows: tests.map((test, factor) => {
      const { sample, error } = test.analysis.twoWay;
      return [
        factors[factor].name,
        `${sample.df}, ${error.df}`,
        ...judgedCells(test.analysis),
        ...verdictCells(test),
      ];
    }),
  };
}

export function report(
  study: StudyWith<ConjointConfig>,
  counted: Served<ConjointAnswers>[],
): Report {
  const { config } = study;
  const { partWorths, importance, tests } = analyseFactors(study, counted);
  const worths: Table = {
    title: say("conjoint.partWorths"),
    hint: "result-part-worths",
    columns: [say("conjoint.factor"), say("conjoint.level"), say("conjoint.partWorths")],
    rows: config.factors.flatMap(({ name, levels }, factor) =>
      levels.map(({ text }, level) => [name, text, signed(partWorths[factor][level], 2)]),
    ),
    textColumns: 2,
  };
  const common = { cautions: [], figures: [], tables: [worths] };
  if (importance === null) {
    const verdict = { found: false, label: say("verdict.noImportance") };
    return { ...common, verdict, conclusion: [say("conjoint.flat")], charts: [] };
  }

  const charts: Report["charts"] = [
    {
      kind: "bars",
      title: say("conjoint.chart"),
      hint: "result-part-worths",
      axis: { title: say("conjoint.axis"), min: 0, max: 100 },
      rows: sortedBars(importance, (factor) => config.factors[factor].name),
      digits: [1],
      unit: "%",
    },
  ];
  if (tests.length === 0) return { ...common, ...onePersonsJudgement(config, importance), charts };
  return {
    ...common,
    ...panelJudgement(study, importance, tests),
    charts,
    tables: [worths, testsTable(config, tests)],
  };
}
