import { NEGLIGIBLE } from "@/lib/stats/anova";
import { sum } from "@/lib/stats/arrays";
import { binomialUpper } from "@/lib/stats/binomial";
import { panelOf } from "@/lib/stats/binomial-repeats";
import { isDivided } from "@/lib/stats/divided-panels";
import { percent, percentBeside, pStatement } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Report } from "@/lib/study/report";
import { significanceVerdict } from "../shared/verdicts";
import {
  analyseMargins,
  criticalAt,
  passesOnlyByLuck,
  type CorrectAnalysis,
  type Decision,
} from "./analysis";
import type { DiscriminationStudy } from "./config";
import { panelSize, recommendedPanel } from "./planning";
import { tooFewCautions } from "./report-parts";
import { amount, type Unit } from "./tally";
import type { Task } from "./tasks";

/** How unlikely a count below chance must be for the pouring to be doubted. */
const IMPLAUSIBLE = 0.01;

/** A one-sided test's answers, counted and analysed. */
export interface Counts {
  task: Task;
  study: DiscriminationStudy;
  people: { right: number; wrong: number }[];
  n: number;
  correct: number;
  unit: Unit;
  analysis: CorrectAnalysis;
}

/** What the counts come to, and by which test. */
export interface Finding {
  verdict: Report["verdict"];
  aim: "difference" | "similarity" | "margins";
  decision: Decision;
  /** The chance of each count, where that is not plain guessing's. */
  chances?: number[];
  headline: Message;
  /** What else the count says. */
  remarks: Message[];
  cautions: Message[];
}

const isImplausible = ({ belowChance }: CorrectAnalysis) =>
  belowChance !== null && belowChance.p <= IMPLAUSIBLE;

function lowCountCautions({ task, analysis }: Counts): Message[] {
  const check = task.name === "stronger" ? "checkDirection" : "checkPouring";
  return isImplausible(analysis) ? [say(`discrimination.${check}`)] : [];
}

function names({ config, samples }: DiscriminationStudy) {
  const expected = config.expectedSample ?? 0;
  return {
    a: samples[0].label,
    b: samples[1].label,
    winner: samples[expected].label,
    loser: samples[1 - expected].label,
    attribute: config.directionAttribute,
  };
}

function sizeOfDifference({ significant, pd, level, belowChance }: CorrectAnalysis): Message {
  const values = {
    pd: percent(pd.value),
    low: percentBeside(pd.interval[0], 0),
    high: percentBeside(belowChance?.pdLimit ?? pd.interval[1], 1),
    level: percent(level),
  };
  if (significant) return say("discrimination.pdEstimate", values);
  return say(belowChance ? "discrimination.pdLimitAtChance" : "discrimination.pdLimit", values);
}

/** Whether the others together are no better than chance without the best person. */
function restsOnOnePerson({ task, people }: Counts): boolean {
  const aboveChance = people.map(
    ({ right, wrong }) => right - (right + wrong) * task.protocol.chance,
  );
  return sum(aboveChance) - Math.max(...aboveChance) < NEGLIGIBLE;
}

/** People can steadily disagree on which is the stronger, though not on which is the odd one or the match. */
function marginsFinding({ task, study, people, analysis }: Counts): Finding | null {
  if (task.name !== "stronger" || !analysis.significant || !isDivided(people)) return null;
  const { chances, ...decision } = analyseMargins(people);
  if (decision.p <= analysis.p) return null;
  const verdict = significanceVerdict(decision.p, study.alpha);
  const values = {
    ...names(study),
    expected: people.filter(({ right, wrong }) => right > wrong).length,
    other: people.filter(({ right, wrong }) => wrong > right).length,
  };
  return {
    verdict,
    aim: "margins",
    decision,
    chances,
    headline: say(`claim.panel.stronger.${verdict.found ? "shown" : "notShown"}`, values),
    remarks: [
      say("discrimination.divided", values),
      ...(verdict.found ? [] : [say("result.notProofOfSameness")]),
    ],
    cautions: [],
  };
}

export function differenceFinding(counts: Counts): Finding {
  const { task, study, people, n, correct, unit, analysis } = counts;
  const { significant, belowChance } = analysis;
  const alone = people.length === 1;
  const values = { ...names(study), wrong: amount(unit, n - correct) };
  const claim = task.name === "stronger" ? "stronger" : "different";
  const wentOtherWay = claim === "stronger" && belowChance !== null;
  const ofPanel = [
    ...(significant && restsOnOnePerson(counts) ? [say("discrimination.restsOnOne")] : []),
    ...(wentOtherWay ? [] : [sizeOfDifference(analysis)]),
  ];
  return (
    (alone ? null : marginsFinding(counts)) ?? {
      verdict: significanceVerdict(analysis.p, study.alpha),
      aim: "difference",
      decision: analysis,
      headline: say(
        `claim.${alone ? "person" : "panel"}.${claim}.${significant ? "shown" : "notShown"}`,
        values,
      ),
      remarks: [
        ...(wentOtherWay ? [say("discrimination.otherWay", values)] : []),
        ...(significant ? [] : [say("result.notProofOfSameness")]),
        ...(alone ? [say("discrimination.onePerson")] : ofPanel),
      ],
      cautions: [...tooFewCautions(analysis, n, "difference", unit), ...lowCountCautions(counts)],
    }
  );
}

const NOT_SHOWN_SIMILAR = { found: false, label: say("verdict.notShownSimilar") };

function tooSmallCaution({ task, study }: Counts): Message {
  const people = recommendedPanel(task, study);
  return people === null
    ? say("discrimination.similarity.tooFew")
    : say("discrimination.similarity.tooFewAndSize", { size: panelSize(people, study.rounds) });
}

/** All that one person's trials can show is whether that person tells the samples apart. */
export function onePersonSimilarityFinding(counts: Counts): Finding {
  const difference = differenceFinding(counts);
  return {
    ...difference,
    verdict: NOT_SHOWN_SIMILAR,
    headline: say("discrimination.onePersonSimilarity"),
    remarks: [difference.headline],
    cautions: [tooSmallCaution(counts), ...lowCountCautions(counts)],
  };
}

function againstLimit({ study, analysis }: Counts, found: boolean): Message[] {
  const { significant, pd, level, belowChance } = analysis;
  // A count that passed only by luck has a limit to match.
  if (significant && !found) return [];
  const limit = study.config.similarityLimit;
  const high = percentBeside(belowChance?.pdLimit ?? pd.interval[1], limit / 100);
  const values = { limit, high, level: percent(level) };
  const sentence = belowChance ? "lowCountLimit" : "againstLimit";
  return [say(`discrimination.${sentence}.${found ? "shown" : "notShown"}`, values)];
}

export function similarityFinding(counts: Counts): Finding {
  const { task, study, people, n, correct, analysis } = counts;
  const { chance } = task.protocol;
  const panel = panelOf(
    chance,
    people.map(({ right, wrong }) => right + wrong),
  );
  const decision = {
    p: analysis.p,
    criticalCounts: analysis.criticalCounts.map(({ alpha, count }) => ({
      alpha,
      count: passesOnlyByLuck(panel, count) ? null : count,
    })),
  };
  const tooSmall = criticalAt(decision, study.alpha) === null;
  const common = {
    aim: "similarity" as const,
    decision,
    cautions: [...(tooSmall ? [tooSmallCaution(counts)] : []), ...lowCountCautions(counts)],
  };
  if (isImplausible(analysis) && !tooSmall) {
    const verdict = { found: false, label: say("verdict.needsChecking") };
    return { ...common, verdict, headline: say("discrimination.withheld"), remarks: [] };
  }

  const found = analysis.significant && !tooSmall;
  const isPaired = task.name === "stronger";
  const pDifferent = binomialUpper(correct, n, chance);
  const toldApart = say("discrimination.toldApart", { p: pStatement(pDifferent) });
  return {
    ...common,
    verdict: {
      ...(found ? { found, label: say("verdict.similar") } : NOT_SHOWN_SIMILAR),
      p: analysis.p,
    },
    headline: say(
      `claim.panel.${isPaired ? "unnoticed" : "similar"}.${found ? "shown" : "notShown"}`,
      names(study),
    ),
    remarks: [
      ...(pDifferent <= study.alpha ? [toldApart] : []),
      ...againstLimit(counts, found),
      ...(isPaired && found ? [say("discrimination.thatDirectionOnly")] : []),
    ],
  };
}
