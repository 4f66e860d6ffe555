import { decimal, percent, percentBeside, pStatement } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Report } from "@/lib/study/report";
import { significanceVerdict } from "../shared/verdicts";
import { analyseCorrect, outcome } from "./analysis";
import type { DiscriminationStudy } from "./config";
import {
  commentTables,
  criticalMarker,
  estimateFigure,
  orderTable,
  testFigures,
  tooFewCautions,
  type Counted,
} from "./report-parts";
import type { Task } from "./tasks";

type Analysis = ReturnType<typeof analyseCorrect>;

const formatDPrime = (value: number) =>
  Number.isFinite(value) ? decimal(value) : say("result.unbounded");

function differenceHeadline(
  task: Task,
  { config, samples }: DiscriminationStudy,
  significant: boolean,
): Message {
  if (task.name !== "stronger") {
    const key = significant ? "discrimination.different" : "discrimination.notShownDifferent";
    return say(key, { a: samples[0].label, b: samples[1].label });
  }
  const expected = config.expectedSample ?? 0;
  return say(significant ? "discrimination.stronger" : "discrimination.notShownStronger", {
    winner: samples[expected].label,
    loser: samples[1 - expected].label,
    attribute: config.directionAttribute,
  });
}

function differenceSize({ significant, pd }: Analysis): Message {
  const [low, high] = pd.interval;
  if (significant)
    return say("discrimination.pdEstimate", {
      pd: percent(pd.value),
      low: percentBeside(low, 0),
      high: percent(high),
    });
  return high > 0
    ? say("discrimination.pdStillPossible", { high: percentBeside(high, 0) })
    : say("discrimination.pdUnknown");
}

function similarityWords({ config, samples }: DiscriminationStudy, { significant, pd }: Analysis) {
  const values = {
    a: samples[0].label,
    b: samples[1].label,
    limit: config.similarityLimit,
    high: percentBeside(pd.interval[1], config.similarityLimit / 100),
  };
  return {
    verdict: {
      found: significant,
      label: say(significant ? "verdict.similar" : "verdict.notShownSimilar"),
    },
    headline: say(
      significant ? "discrimination.similar" : "discrimination.notShownSimilar",
      values,
    ),
    size: say(
      significant ? "discrimination.pdWithinLimit" : "discrimination.pdMayExceedLimit",
      values,
    ),
  };
}

/** For the tests that have a right answer: triangle, duo-trio and one-sided paired difference. */
export function oneSidedReport(task: Task, study: DiscriminationStudy, counted: Counted): Report {
  const { config, alpha } = study;
  const n = counted.length;
  const correct = counted.filter((served) => outcome(task, config, served).correct === true).length;
  const analysis = analyseCorrect(task, config, alpha, correct, n);
  const { significant, level } = analysis;
  const aim = task.tail(config) === "lower" ? "similarity" : "difference";
  const { verdict, headline, size } =
    aim === "similarity"
      ? similarityWords(study, analysis)
      : {
          verdict: significanceVerdict(significant),
          headline: differenceHeadline(task, study, significant),
          size: differenceSize(analysis),
        };
  const nullPd = aim === "similarity" ? config.similarityLimit / 100 : 0;
  const marker = criticalMarker(analysis, alpha, `discrimination.${aim}.marker`);
  const lowCountKey =
    task.name === "stronger" ? "discrimination.checkDirection" : "discrimination.checkPouring";

  return {
    verdict,
    conclusion: [
      headline,
      say("discrimination.correctCount", {
        n,
        correct,
        p: pStatement(analysis.p),
        alpha: percent(alpha),
      }),
      size,
    ],
    cautions: [
      ...tooFewCautions(analysis, n, `discrimination.${aim}.tooFew`),
      ...(analysis.farBelowChance ? [say(lowCountKey)] : []),
    ],
    charts: [
      {
        kind: "bars",
        title: say("discrimination.correctChart"),
        axis: { title: say("axis.people"), min: 0, max: n },
        rows: [
          { label: say("discrimination.correct"), values: [correct] },
          { label: say("discrimination.wrong"), values: [n - correct] },
        ],
        digits: [0],
        marker: marker && { ...marker, firstRowOnly: true },
      },
    ],
    figures: [
      {
        label: say("discrimination.correctTotal"),
        value: say("unit.outOf", { n, part: correct }),
        hint: "result-count",
      },
      ...testFigures(analysis, `discrimination.${aim}.p`, `discrimination.${aim}.critical`),
      estimateFigure(
        say("discrimination.correctShare"),
        "result-interval",
        analysis.share,
        level,
        (share) => percent(share, 1),
      ),
      estimateFigure(say("discrimination.pd"), "result-pd", analysis.pd, level, (pd) =>
        percentBeside(pd, nullPd, 1),
      ),
      estimateFigure(
        say("discrimination.dPrime"),
        "result-d-prime",
        analysis.dPrime,
        level,
        formatDPrime,
      ),
    ],
    tables: [
      orderTable(task, study, counted, [
        [say("discrimination.correctTotal"), (result) => result.correct === true],
      ]),
      ...commentTables(task, study, counted),
    ],
  };
}
