import { sum } from "./arrays";
import { binomialChances, binomialLower, firstCount, termsFrom, type Interval } from "./binomial";
import { totalChances } from "./distributions";
import { solveIncreasing } from "./solve";

// The total correct where people taste more than once. Each person either tells the samples apart,
// with probability pd, and is then always right, or guesses every time. Only guesses can be wrong,
// so a tail is an average over the number of trials that were guessed.

export interface Panel {
  /** How often a guess is right. */
  chance: number;
  /** So many people, each with so many trials. */
  groups: { people: number; trials: number }[];
}

export function panelOf(chance: number, trialsByPerson: readonly number[]): Panel {
  const sizes = new Map<number, number>();
  for (const trials of trialsByPerson) sizes.set(trials, (sizes.get(trials) ?? 0) + 1);
  return { chance, groups: [...sizes].map(([trials, people]) => ({ people, trials })) };
}

export function totalTrials({ groups }: Panel): number {
  return sum(groups.map(({ people, trials }) => people * trials));
}

/** For every m, the chance that exactly m trials are guessed. */
function guessedChances({ groups }: Panel, pd: number): number[] {
  return totalChances(
    groups.map(({ people, trials }) =>
      binomialChances(people, 1 - pd).map((chance, guessers) => ({
        score: guessers * trials,
        chance,
      })),
    ),
  );
}

/** P(total ≤ correct), given the chances of each number of guesses. Only those depend on pd. */
function lowerTail(panel: Panel, correct: number): (guessed: readonly number[]) => number {
  const { chance } = panel;
  const wrong = totalTrials(panel) - correct;
  if (wrong <= 0) return () => 1;
  // The chances that the wrong answers reach their number at each guess from the first that can.
  const atGuess = termsFrom(1 - chance, wrong, correct, (k) => (chance * (wrong + k)) / (k + 1));
  return (guessed) => {
    let byGuess = 0;
    let tail = 0;
    for (let m = wrong; m < guessed.length; m++) {
      byGuess += atGuess[m - wrong];
      tail += guessed[m] * byGuess;
    }
    return Math.min(1, tail);
  };
}

/** P(total ≤ correct). */
export function atMostCorrect(panel: Panel, pd: number, correct: number): number {
  const { chance, groups } = panel;
  return groups.every(({ trials }) => trials === 1)
    ? binomialLower(correct, totalTrials(panel), chance + pd * (1 - chance))
    : lowerTail(panel, correct)(guessedChances(panel, pd));
}

/** The greatest x with P(total ≤ x) ≤ alpha, or null where even 0 is too likely. */
export function maximumCorrect(panel: Panel, pd: number, alpha: number): number | null {
  const guessed = guessedChances(panel, pd);
  const tooMany = firstCount(guessed.length - 1, (x) => lowerTail(panel, x)(guessed) > alpha);
  return tooMany === 0 ? null : tooMany - 1;
}

/** The limits of pd that leave `tail` outside each end. */
export function discriminatorInterval(panel: Panel, correct: number, tail: number): Interval {
  function pdWhereMoreThan(count: number, target: number) {
    const atMost = lowerTail(panel, count);
    return solveIncreasing((pd) => 1 - atMost(guessedChances(panel, pd)), target, 0, 1);
  }
  return [pdWhereMoreThan(correct - 1, tail), pdWhereMoreThan(correct, 1 - tail)];
}
