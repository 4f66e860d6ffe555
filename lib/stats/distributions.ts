import { zeros } from "./arrays";
import { solveIncreasing } from "./solve";
import { betaLower, gammaUpper } from "./special-functions";

export function normalUpper(z: number): number {
  const tail = gammaUpper(0.5, (z * z) / 2) / 2;
  return z < 0 ? 1 - tail : tail;
}

export function normalLower(z: number): number {
  return normalUpper(-z);
}

export function normalQuantile(lowerP: number): number {
  if (lowerP > 0.5) return -normalQuantile(1 - lowerP);
  // On the log scale the far tail is as easy to solve as the middle.
  return solveIncreasing((z) => Math.log(normalLower(z)), Math.log(lowerP), -37, 0);
}

export function chiSquareUpper(x: number, df: number): number {
  return gammaUpper(df / 2, x / 2);
}

export function fUpper(f: number, df1: number, df2: number): number {
  return betaLower(df2 / (df2 + df1 * f), df2 / 2, df1 / 2);
}

export interface Outcome {
  score: number;
  chance: number;
}

/** The chance of every total, from 0 up, of one whole-number score from each independent draw. */
export function totalChances(draws: readonly Outcome[][]): number[] {
  let totals = [1];
  for (const outcomes of draws) {
    const next = zeros(totals.length + Math.max(...outcomes.map(({ score }) => score)));
    for (let total = 0; total < totals.length; total++) {
      // Scores that come in steps leave most totals out of reach.
      if (totals[total] === 0) continue;
      for (const { score, chance } of outcomes) next[total + score] += totals[total] * chance;
    }
    totals = next;
  }
  return totals;
}
