import { binomialLower, exactInterval, type Interval } from "@/lib/stats/binomial";
import {
  criticalCount,
  fewestTrials,
  power,
  pValue,
  smallestPanel,
} from "@/lib/stats/binomial-test";
import { discriminatorShare, dPrime, expectedCorrectShare } from "@/lib/stats/thurstone";
import { ALPHAS } from "@/lib/study/limits";
import type { Served } from "@/lib/study/method";
import type { DiscriminationAnswers, DiscriminationConfig } from "./config";
import { binomialTestOf, type Task } from "./tasks";

const SUSPICIOUSLY_LOW = 0.01;
export const WANTED_POWER = 0.8;

export interface Estimate {
  value: number;
  interval: Interval;
}

/** The sample picked (null for no preference), and whether that was right (null where nothing is). */
export function outcome(
  task: Task,
  config: DiscriminationConfig,
  { response, tray }: Served<DiscriminationAnswers>,
) {
  const chosen = tray.cups.find((cup) => cup.code === response.answers.chosenCode)?.sample ?? null;
  const right = task.rightSample(config, tray);
  return { chosen, correct: right === null ? null : chosen === right };
}

/** The exact test of `count` in `n`, with the interval at the level that agrees with it. */
export function judgeCount(
  task: Task,
  config: DiscriminationConfig,
  alpha: number,
  count: number,
  n: number,
) {
  const test = binomialTestOf(task, config, alpha);
  const outside = test.tail === "both" ? alpha / 2 : alpha;
  const p = pValue(test, count, n);
  const share: Estimate = { value: count / n, interval: exactInterval(count, n, outside) };
  return {
    p,
    significant: p <= alpha,
    share,
    level: 1 - 2 * outside,
    fewestPanelists: fewestTrials(test),
    criticalCounts: ALPHAS.map((level) => ({
      alpha: level,
      count: criticalCount({ ...test, alpha: level }, n),
    })),
  };
}

export type CountJudgement = ReturnType<typeof judgeCount>;

export function analyseCorrect(
  task: Task,
  config: DiscriminationConfig,
  alpha: number,
  correct: number,
  n: number,
) {
  const judged = judgeCount(task, config, alpha, correct, n);
  const rescaled = (convert: typeof dPrime): Estimate => ({
    value: convert(task.protocol, judged.share.value),
    interval: [
      convert(task.protocol, judged.share.interval[0]),
      convert(task.protocol, judged.share.interval[1]),
    ],
  });
  return {
    ...judged,
    pd: rescaled(discriminatorShare),
    dPrime: rescaled(dPrime),
    farBelowChance: binomialLower(correct, n, task.protocol.chance) <= SUSPICIOUSLY_LOW,
  };
}

/** Each sample gets half of the no-preference answers. An odd one could tip the verdict, so it is left out. */
export function splitVotes(choseA: number, choseB: number, noPreference: number) {
  const half = Math.floor(noPreference / 2);
  return { votes: [choseA + half, choseB + half], n: choseA + choseB + 2 * half, half };
}

/** A similarity test is planned for samples that nobody can tell apart. */
function plannedTest(task: Task, config: DiscriminationConfig, alpha: number) {
  const test = binomialTestOf(task, config, alpha);
  const trueShare = test.tail === "lower" ? 0 : config.plannedEffect / 100;
  return { test, trueP: expectedCorrectShare(task.protocol, trueShare) };
}

export function panelPower(
  task: Task,
  config: DiscriminationConfig,
  alpha: number,
  panelists: number,
): number {
  const { test, trueP } = plannedTest(task, config, alpha);
  return power(test, trueP, panelists);
}

export function panelNeeded(task: Task, config: DiscriminationConfig, alpha: number): number {
  const { test, trueP } = plannedTest(task, config, alpha);
  return smallestPanel(test, trueP, WANTED_POWER);
}
