import { factorial, range, sum, sumOfSquares, zeros, type Matrix } from "./arrays";
import { fUpper } from "./distributions";
import { dividedAnovaP } from "./divided-panels";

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

// Averaged marks are fractions, which leave rounding dust where the true value is 0. These lie
// above that dust, and below the least that whole-number marks on 250 sheets can differ by.
const DUST_SHARE = 1e-12;
export const NEGLIGIBLE = 1e-9;

/** A sum of squares that was found by subtraction from `squares`, exactly 0 where it is only dust. */
export function withoutDust(ss: number, squares: number): number {
  return ss < DUST_SHARE * (1 + squares) ? 0 : ss;
}

/** How many distinct orders the values can be put in. */
function orderingsOf(values: readonly number[]): number {
  return values.reduce((orderings, value, index) => {
    const equalSoFar = values.filter(
      (other, place) => place <= index && Math.abs(other - value) < NEGLIGIBLE,
    );
    return orderings / equalSoFar.length;
  }, factorial(values.length));
}

export interface PanelAnova {
  means: number[];
  standardDeviations: number[];
  total: Variation;
  oneWay: { sample: Effect; error: Variation };
  twoWay: { sample: Effect; panelist: Effect; error: Variation };
  /** Everyone put the same differences between the samples, which leaves no error and no F. */
  unanimous: boolean;
  /** What the samples are judged by: the two-way p, or the chance of a unanimous panel. */
  p: number;
  /** Where people split into camps, the p that allows for it. */
  pDivided: number | null;
}

/** One-way and two-way ANOVA of scores[panelist][sample], or of the k columns from `first` on. */
export function panelAnova(scores: Matrix, first = 0, k = scores[0].length): PanelAnova {
  const n = scores.length;
  // Shifting by one score guards against cancellation, and keeps whole numbers whole.
  const origin = scores[0][first];
  const { sampleSums, products } = tallies(scores, first, k, origin);
  const sampleSquares = products.map((row, sample) => row[sample]);
  const panelistSquares = sum(products.map(sum));

  const cells = n * k;
  const squares = sum(sampleSquares);
  const correction = sum(sampleSums) ** 2;
  const ss = (timesCells: number) => withoutDust(timesCells / cells, squares);
  const total = cells * squares - correction;
  const bySample = k * sumOfSquares(sampleSums) - correction;
  const byPanelist = n * panelistSquares - correction;
  const within = variation(ss(total - bySample), k * (n - 1));
  const residual = variation(ss(total - bySample - byPanelist), (k - 1) * (n - 1));
  const means = sampleSums.map((value) => (value + n * origin) / n);
  const sample = testEffect(ss(bySample), k - 1, residual);
  const unanimous = residual.ss === 0;

  return {
    means,
    standardDeviations: sampleSums.map((value, index) =>
      Math.sqrt(withoutDust(n * sampleSquares[index] - value * value, squares) / (n * (n - 1))),
    ),
    total: variation(ss(total), cells - 1),
    oneWay: { sample: testEffect(ss(bySample), k - 1, within), error: within },
    twoWay: { sample, panelist: testEffect(ss(byPanelist), n - 1, residual), error: residual },
    unanimous,
    p: unanimous ? orderingsOf(means) ** (1 - n) : (sample.p ?? 1),
    pDivided: unanimous
      ? null
      : dividedAnovaP(sample.f ?? 0, residualProducts(products, sampleSums, n), n),
  };
}

/** Each sample's sum over people, and the sums of the products of each two samples' scores. */
function tallies(scores: Matrix, first: number, k: number, origin: number) {
  const sampleSums = zeros(k);
  const products = range(k).map(() => zeros(k));
  const own = zeros(k);
  for (let panelist = 0; panelist < scores.length; panelist++) {
    const row = scores[panelist];
    for (let sample = 0; sample < k; sample++) {
      const value = (own[sample] = row[first + sample] - origin);
      const withSample = products[sample];
      sampleSums[sample] += value;
      for (let other = 0; other <= sample; other++) withSample[other] += value * own[other];
    }
  }
  for (let sample = 0; sample < k; sample++) {
    for (let other = 0; other < sample; other++) products[other][sample] = products[sample][other];
  }
  return { sampleSums, products };
}

/** The same products once each sample's and each person's mean is taken out. */
function residualProducts(products: Matrix, sampleSums: readonly number[], n: number): Matrix {
  const k = sampleSums.length;
  const centred = products.map((row, sample) =>
    row.map((product, other) => product - (sampleSums[sample] * sampleSums[other]) / n),
  );
  const means = centred.map((row) => sum(row) / k);
  const grandMean = sum(means) / k;
  return centred.map((row, sample) =>
    row.map((product, other) => product - means[sample] - means[other] + grandMean),
  );
}
