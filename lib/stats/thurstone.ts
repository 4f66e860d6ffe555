import { range } from "./arrays";
import { normalLower } from "./distributions";
import { solveIncreasing } from "./solve";

/** A forced-choice task: how often a guess is right, and how often a difference of d′ is. */
export interface Protocol {
  chance: number;
  proportionCorrect: (dPrime: number) => number;
}

const SIMPSON_STEPS = 48;
const LARGEST_D_PRIME = 20;

export const TWO_ALTERNATIVE: Protocol = {
  chance: 1 / 2,
  proportionCorrect: (d) => normalLower(d / Math.SQRT2),
};

export const DUO_TRIO: Protocol = {
  chance: 1 / 2,
  proportionCorrect(d) {
    const a = normalLower(d / Math.SQRT2);
    const b = normalLower(d / Math.sqrt(6));
    return 1 - a - b + 2 * a * b;
  },
};

/** The points of Simpson's rule for Owen's T, over the angles from 0 to π/3. */
const OWEN_POINTS = range(SIMPSON_STEPS + 1).map((i) => ({
  weight: (i === 0 || i === SIMPSON_STEPS ? 1 : i & 1 ? 4 : 2) / (3 * SIMPSON_STEPS),
  decay: 1 / (12 * Math.cos((i * Math.PI) / 3 / SIMPSON_STEPS) ** 2),
}));

export const TRIANGLE: Protocol = {
  chance: 1 / 3,
  /** 1 − 4·T(d/√6, √3). */
  proportionCorrect(d) {
    let mean = 0;
    for (const { weight, decay } of OWEN_POINTS) mean += weight * Math.exp(-d * d * decay);
    return 1 - (2 / 3) * mean;
  },
};

/** The proportion who truly tell the samples apart (pd); it stops at 0. */
export function discriminatorProportion({ chance }: Protocol, correctRate: number): number {
  return Math.max(0, (correctRate - chance) / (1 - chance));
}

export function expectedCorrectRate({ chance }: Protocol, discriminators: number): number {
  return chance + discriminators * (1 - chance);
}

/** Thurstone's d′: 0 at or below chance, and infinite where every answer is right. */
export function dPrime(protocol: Protocol, correctRate: number): number {
  if (correctRate <= protocol.chance) return 0;
  if (correctRate >= 1) return Infinity;
  return solveIncreasing(protocol.proportionCorrect, correctRate, 0, LARGEST_D_PRIME);
}
