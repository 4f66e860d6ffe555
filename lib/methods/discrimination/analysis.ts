import { sum } from "@/lib/stats/arrays";
import { binomialLower, exactInterval, firstCount, type Interval } from "@/lib/stats/binomial";
import {
  discriminatorInterval,
  panelOf,
  totalTrials,
  type Panel,
} from "@/lib/stats/binomial-repeats";
import {
  differenceTest,
  similarityTest,
  twoSidedTest,
  type CountTest,
} from "@/lib/stats/binomial-test";
import { chanceOfAtLeast, marginChances } from "@/lib/stats/divided-panels";
import {
  discriminatorProportion,
  dPrime,
  expectedCorrectRate,
  type Protocol,
} from "@/lib/stats/thurstone";
import { ALPHAS } from "@/lib/study/limits";
import type { DiscriminationConfig } from "./config";
import type { Task } from "./tasks";

export interface Estimate {
  value: number;
  interval: Interval;
}

function judge(test: CountTest, alpha: number, count: number) {
  const p = test.p(count);
  return {
    p,
    significant: p <= alpha,
    fewestTrials: test.fewestTrials(alpha),
    criticalCounts: ALPHAS.map((level) => ({ alpha: level, count: test.criticalCount(level) })),
  };
}

export type Judgement = ReturnType<typeof judge>;
/** What a report shows of the test that gave its verdict. */
export type Decision = Pick<Judgement, "p" | "criticalCounts">;

export function criticalAt({ criticalCounts }: Decision, alpha: number): number | null {
  return criticalCounts.find((critical) => critical.alpha === alpha)?.count ?? null;
}

export function oneSidedTest(task: Task, config: DiscriminationConfig, panel: Panel): CountTest {
  return task.tail(config) === "lower"
    ? similarityTest(panel, config.similarityLimit / 100)
    : differenceTest(panel);
}

/** Whether only a count below chance could pass a similarity test, which then shows luck and no more. */
export function passesOnlyByLuck(panel: Panel, maximum: number | null): boolean {
  return maximum === null || maximum < Math.floor(totalTrials(panel) * panel.chance);
}

/** The interval of the correct rate, at the level that agrees with a one-sided test. */
function rateInterval(
  protocol: Protocol,
  trials: readonly number[],
  correct: number,
  alpha: number,
): Interval {
  if (sum(trials) === trials.length) return exactInterval(correct, trials.length, alpha);
  const [low, high] = discriminatorInterval(panelOf(protocol.chance, trials), correct, alpha);
  return [expectedCorrectRate(protocol, low), expectedCorrectRate(protocol, high)];
}

/** `trials` has the number of trials of each person; `correct` is the total of them all. */
export function analyseCorrect(
  task: Task,
  config: DiscriminationConfig,
  alpha: number,
  correct: number,
  trials: readonly number[],
) {
  const { protocol } = task;
  const n = sum(trials);
  const rate: Estimate = {
    value: correct / n,
    interval: rateInterval(protocol, trials, correct, alpha),
  };
  const rescaled = (convert: typeof dPrime): Estimate => ({
    value: convert(protocol, rate.value),
    interval: [convert(protocol, rate.interval[0]), convert(protocol, rate.interval[1])],
  });
  const countAtChance = Math.ceil(n * protocol.chance);
  return {
    ...judge(oneSidedTest(task, config, panelOf(protocol.chance, trials)), alpha, correct),
    level: 1 - 2 * alpha,
    rate,
    pd: rescaled(discriminatorProportion),
    dPrime: rescaled(dPrime),
    /** A count below chance has a tiny upper limit that proves little; this one is quoted instead. */
    belowChance:
      correct < countAtChance
        ? {
            p: binomialLower(correct, n, protocol.chance),
            pdLimit: discriminatorProportion(
              protocol,
              rateInterval(protocol, trials, countAtChance, alpha)[1],
            ),
          }
        : null,
  };
}

export type CorrectAnalysis = ReturnType<typeof analyseCorrect>;

/** The test of people's margins, on the same count as the binomial test's. */
export function analyseMargins(people: readonly { right: number; wrong: number }[]) {
  const chances = marginChances(people);
  const criticalCount = (alpha: number) => {
    const most = chances.length - 1;
    const count = firstCount(most, (total) => chanceOfAtLeast(chances, total) <= alpha);
    return count > most ? null : count;
  };
  return {
    chances,
    p: chanceOfAtLeast(chances, sum(people.map(({ right }) => right))),
    criticalCounts: ALPHAS.map((alpha) => ({ alpha, count: criticalCount(alpha) })),
  };
}

/** The sample that a person chose more often, or null for a tie. */
export function voteOf(choices: readonly (number | null)[]): number | null {
  const [first, second] = [0, 1].map((sample) => choices.filter((c) => c === sample).length);
  return first === second ? null : Number(second > first);
}

/** Each sample gets half of the undecided. An odd one could tip the verdict, so it is left out. */
export function analyseVotes(alpha: number, choseA: number, choseB: number, undecided: number) {
  const half = Math.floor(undecided / 2);
  const votes = [choseA + half, choseB + half];
  const n = sum(votes);
  const leader = Number(choseB > choseA);
  const rate: Estimate = {
    value: votes[leader] / n,
    interval: exactInterval(votes[leader], n, alpha / 2),
  };
  const judged = judge(twoSidedTest(n), alpha, votes[leader]);
  return { ...judged, level: 1 - alpha, votes, n, half, leader, rate };
}

export type VoteAnalysis = ReturnType<typeof analyseVotes>;
