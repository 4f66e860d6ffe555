import { binomialChances } from "@/lib/stats/binomial";
import { decimal, percent, percentBeside, pStatement } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { ChanceChart, Figure, Report } from "@/lib/study/report";
import { analyseCorrect, type Estimate } from "./analysis";
import type { DiscriminationStudy } from "./config";
import {
  differenceFinding,
  onePersonSimilarityFinding,
  similarityFinding,
  type Counts,
  type Finding,
} from "./one-sided-findings";
import { criticalMarker, estimateFigure, evidence, testFigures } from "./report-parts";
import { amount, countCorrect, type Tally } from "./tally";
import type { Task } from "./tasks";

const formatRate = (rate: number) => percent(rate, 1);
const formatDPrime = (value: number) =>
  Number.isFinite(value) ? decimal(value) : say("result.unbounded");

function estimateFigures(
  { study, analysis }: Counts,
  { aim }: Finding,
  { panel }: Tally,
): Figure[] {
  const { p, rate, pd, dPrime, level, belowChance } = analysis;
  // The estimates assume that nobody steadily chooses the wrong way, which a divided panel does.
  if (aim === "margins")
    return [
      {
        label: say("discrimination.binomialP"),
        value: pStatement(p),
        hint: "result-p",
        folded: true,
      },
    ];

  const nullPd = aim === "similarity" ? study.config.similarityLimit / 100 : 0;
  const formatPd = (value: number) => percentBeside(value, nullPd, 1);
  // An interval that stops at chance has little or no width for a count below it.
  const fromChanceUp = (
    label: Message,
    hint: Figure["hint"],
    estimate: Estimate,
    format: (value: number) => Wording,
  ): Figure =>
    belowChance
      ? { label, hint, value: say("discrimination.noInterval", { value: format(estimate.value) }) }
      : estimateFigure(label, hint, estimate, level, format);
  const rateFigure = [say("discrimination.correctRate"), "result-interval", rate] as const;
  const forSpecialists = [
    ...(panel === "alone"
      ? []
      : [fromChanceUp(say("discrimination.pd"), "result-pd", pd, formatPd)]),
    fromChanceUp(say("discrimination.dPrime"), "result-d-prime", dPrime, formatDPrime),
  ];
  return [
    panel === "repeats"
      ? fromChanceUp(...rateFigure, formatRate)
      : estimateFigure(...rateFigure, level, formatRate),
    ...forSpecialists.map((figure) => ({ ...figure, folded: true })),
  ];
}

function chanceChart({ task, study, n, correct, unit }: Counts, finding: Finding): ChanceChart {
  const { aim, decision, chances = binomialChances(n, task.protocol.chance) } = finding;
  const marker = criticalMarker(decision, study.alpha, aim, unit);
  const model = aim === "margins" ? "margins" : "guessing";
  return {
    kind: "chance",
    hint: "result-count",
    title: say(`discrimination.${model}.chart`),
    key: say(`discrimination.${model}.key`),
    axis: { title: say(`axis.correct.${unit}`), min: 0, max: n },
    chances,
    observed: {
      count: correct,
      label: say("discrimination.observed", { count: amount(unit, correct) }),
    },
    needed: marker && {
      count: marker.value,
      tail: aim === "similarity" ? "lower" : "upper",
      label: marker.label,
    },
  };
}

function byGuessing({ task, n, correct, unit }: Counts): Message {
  const mean = n * task.protocol.chance;
  const values = { mean: amount(unit, Number(decimal(mean, 1))) };
  return say(correct < mean ? "discrimination.belowChance" : "discrimination.byGuessing", values);
}

function countsOf(task: Task, study: DiscriminationStudy, tally: Tally): Counts {
  const { outcomes, people, panel } = tally;
  const correct = countCorrect(outcomes);
  // One person's trials are independent of each other, and can show a difference only.
  const alone = panel === "alone";
  const config = alone ? { ...study.config, purpose: "difference" as const } : study.config;
  const trials = alone ? outcomes.map(() => 1) : people.map((own) => own.length);
  return {
    task,
    study,
    people: people.map((own) => ({
      right: countCorrect(own),
      wrong: own.length - countCorrect(own),
    })),
    n: outcomes.length,
    correct,
    unit: panel === "once" ? "people" : "times",
    analysis: analyseCorrect(task, config, study.alpha, correct, trials),
  };
}

function findingOf(counts: Counts): Finding {
  if (counts.task.tail(counts.study.config) === "upper") return differenceFinding(counts);
  return counts.people.length === 1
    ? onePersonSimilarityFinding(counts)
    : similarityFinding(counts);
}

/** For the tests that have a right answer: triangle, duo-trio and one-sided paired difference. */
export function oneSidedReport(task: Task, study: DiscriminationStudy, tally: Tally): Report {
  const counts = countsOf(task, study, tally);
  const { people, n, correct, unit } = counts;
  const finding = findingOf(counts);
  const { verdict, aim, decision, headline, remarks, cautions } = finding;
  const correctTotal = say("discrimination.correctTotal");
  const { rate, belowChance } = counts.analysis;
  const hasInterval = aim !== "margins" && !(belowChance && tally.panel === "repeats");
  const share = { ...(hasInterval ? rate : { value: rate.value }), chance: task.protocol.chance };
  return {
    verdict,
    lead: { label: correctTotal, count: correct, outOf: say(`tally.${unit}.outOf`, { n }), share },
    conclusion: [
      headline,
      say(`discrimination.correctCount.${tally.panel}`, {
        people: people.length,
        n,
        correct,
        evidence: verdict.p === undefined ? "" : evidence(decision, study.alpha),
      }),
      ...(aim === "margins" ? [] : [byGuessing(counts)]),
      ...remarks,
    ],
    cautions,
    charts: [chanceChart(counts, finding)],
    figures: [...testFigures(decision, aim, unit), ...estimateFigures(counts, finding, tally)],
    tables: [],
  };
}
