import { sum } from "./arrays";
import { binomialChances, binomialLower, firstCount, termsFrom, type Interval } from "./binomial";
import { totalChances, type Outcome } from "./distributions";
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
      binomialChances(people, 1 - pd).map((chance, guessers): Outcome => [
        guessers * trials,
        chance,
      ]),
    ),
  );
}

function lowerTail(guessed: readonly number[], chance: number, correct: number): number {
  const wrong = guessed.length - 1 - correct;
  if (wrong <= 0) return 1;
  // The chances that the wrong answers reach their number at the m-th guess, and by it.
  const atGuess = termsFrom(1 - chance, wrong, correct, (k) => (chance * (wrong + k)) / (k + 1));
  let byGuess = 0;
  let tail = 0;
  for (let m = wrong; m < guessed.length; m++) {
    byGuess += atGuess[m - wrong];
    tail += guessed[m] * byGuess;
  }
  return Math.min(1, tail);
}

/** P(total ≤ correct). */
export function atMostCorrect(panel: Panel, pd: number, correct: number): number {
  const { chance, groups } = panel;
  return groups.every(({ trials }) => trials === 1)
    ? binomialLower(correct, totalTrials(panel), chance + pd * (1 - chance))
    : lowerTail(guessedChances(panel, pd), chance, correct);
}

/** The greatest x with P(total ≤ x) ≤ alpha, or null where even 0 is too likely. */
export function maximumCorrect(panel: Panel, pd: number, alpha: number): number | null {
  const guessed = guessedChances(panel, pd);
  const tooMany = firstCount(
    guessed.length - 1,
    (x) => lowerTail(guessed, panel.chance, x) > alpha,
  );
  return tooMany === 0 ? null : tooMany - 1;
}

/** The limits of pd that leave `tail` outside each end. */
export function discriminatorInterval(panel: Panel, correct: number, tail: number): Interval {
  const pdWhereMoreThan = (count: number, target: number) =>
    solveIncreasing((pd) => 1 - atMostCorrect(panel, pd, count), target, 0, 1);
  return [pdWhereMoreThan(correct - 1, tail), pdWhereMoreThan(correct, 1 - tail)];
}
