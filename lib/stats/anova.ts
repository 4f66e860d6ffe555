import { sum, sumOfSquares, zeros } from "./arrays";
import { fUpper } from "./distributions";

export interface Variation {
  ss: number;
  df: number;
  ms: number;
}

/** With a zero error term, f is Infinity (p 0), or null where the effect is zero too. */
export interface Effect extends Variation {
  f: number | null;
  p: number | null;
}

export function variation(ss: number, df: number): Variation {
  return { ss, df, ms: ss / df };
}

export function testEffect(ss: number, df: number, error: Variation): Effect {
  const effect = variation(ss, df);
  if (error.ss === 0)
    return ss === 0 ? { ...effect, f: null, p: null } : { ...effect, f: Infinity, p: 0 };
  const f = effect.ms / error.ms;
  return { ...effect, f, p: fUpper(f, df, error.df) };
}

export interface PanelAnova {
  means: number[];
  standardDeviations: number[];
  total: Variation;
  oneWay: { sample: Effect; error: Variation };
  twoWay: { sample: Effect; panelist: Effect; error: Variation };
}

/** One-way and two-way ANOVA of scores[panelist][sample]. */
export function panelAnova(scores: readonly (readonly number[])[]): PanelAnova {
  const n = scores.length;
  const k = scores[0].length;
  // Shifting by one score guards against cancellation, and keeps whole numbers whole.
  const origin = scores[0][0];
  const sampleSums = zeros(k);
  const sampleSquares = zeros(k);
  let panelistSquares = 0;
  for (const row of scores) {
    let rowSum = 0;
    for (let sample = 0; sample < k; sample++) {
      const value = row[sample] - origin;
      rowSum += value;
      sampleSums[sample] += value;
      sampleSquares[sample] += value * value;
    }
    panelistSquares += rowSum * rowSum;
  }

  // Each sum of squares times n·k is a whole number, so a zero error term is exactly zero.
  const cells = n * k;
  const correction = sum(sampleSums) ** 2;
  const total = cells * sum(sampleSquares) - correction;
  const bySample = k * sumOfSquares(sampleSums) - correction;
  const byPanelist = n * panelistSquares - correction;
  const within = variation((total - bySample) / cells, k * (n - 1));
  const residual = variation((total - bySample - byPanelist) / cells, (k - 1) * (n - 1));

  return {
    means: sampleSums.map((value) => (value + n * origin) / n),
    standardDeviations: sampleSums.map((value, sample) =>
      Math.sqrt((n * sampleSquares[sample] - value * value) / (n * (n - 1))),
    ),
    total: variation(total / cells, cells - 1),
    oneWay: { sample: testEffect(bySample / cells, k - 1, within), error: within },
    twoWay: {
      sample: testEffect(bySample / cells, k - 1, residual),
      panelist: testEffect(byPanelist / cells, n - 1, residual),
      error: residual,
    },
  };
}
