import { descendingOrder, sum, sumOfSquares, zeros, type Matrix } from "./arrays";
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

// Averaged marks are fractions, which leave rounding dust where the true value is 0. These lie
// above that dust, and below the least that whole-number marks on 250 sheets can differ by.
const RELATIVE_DUST = 1e-12;
export const NEGLIGIBLE = 1e-9;

/** A sum of squares that was found by subtraction from `squares`, exactly 0 where it is only dust. */
export function withoutDust(ss: number, squares: number): number {
  return ss < RELATIVE_DUST * (1 + squares) ? 0 : ss;
}

/** So many of the people put the column with the highest mean above the one with the lowest. */
export interface Agreement {
  top: number;
  bottom: number;
  agreeing: number;
  people: number;
}

/** Of scores[person][column], whose columns from `first` on have these means. */
export function agreementOf(scores: Matrix, means: readonly number[], first = 0): Agreement {
  const order = descendingOrder(means);
  const [top, bottom] = [order[0], order[order.length - 1]];
  let agreeing = 0;
  for (let person = 0; person < scores.length; person++) {
    if (scores[person][first + top] - scores[person][first + bottom] > NEGLIGIBLE) agreeing++;
  }
  return { top, bottom, agreeing, people: scores.length };
}

export interface PanelAnova {
  means: number[];
  standardDeviations: number[];
  total: Variation;
  oneWay: { sample: Effect; error: Variation };
  twoWay: { sample: Effect; panelist: Effect; error: Variation };
  /** Everyone put the same differences between the samples, which leaves no error and no F. */
  unanimous: boolean;
  /** The error mean square that the samples are judged against, and the p that it gives. */
  noise: number;
  p: number;
  agreement: Agreement;
}

/** One-way and two-way ANOVA of scores[panelist][sample], or of the k columns from `first` on. */
export function panelAnova(scores: Matrix, first = 0, k = scores[0].length): PanelAnova {
  const n = scores.length;
  // Shifting by one score guards against cancellation, and keeps whole numbers whole.
  const origin = scores[0][first];
  const { sampleSums, sampleSquares, panelistSquares } = tallies(scores, first, k, origin);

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
  // One value being 1 off would give this, so full agreement is judged as near agreement is.
  const noise = unanimous ? 1 / cells : residual.ms;

  return {
    means,
    standardDeviations: sampleSums.map((value, index) =>
      Math.sqrt(withoutDust(n * sampleSquares[index] - value * value, squares) / (n * (n - 1))),
    ),
    total: variation(ss(total), cells - 1),
    oneWay: { sample: testEffect(ss(bySample), k - 1, within), error: within },
    twoWay: { sample, panelist: testEffect(ss(byPanelist), n - 1, residual), error: residual },
    unanimous,
    noise,
    p: unanimous ? fUpper(sample.ms / noise, k - 1, residual.df) : (sample.p ?? 1),
    agreement: agreementOf(scores, means, first),
  };
}

/** Each sample's sum and sum of squares over people, and the sum of people's squared totals. */
function tallies(scores: Matrix, first: number, k: number, origin: number) {
  const sampleSums = zeros(k);
  const sampleSquares = zeros(k);
  let panelistSquares = 0;
  for (let panelist = 0; panelist < scores.length; panelist++) {
    const row = scores[panelist];
    let own = 0;
    for (let sample = 0; sample < k; sample++) {
      const value = row[first + sample] - origin;
      own += value;
      sampleSums[sample] += value;
      sampleSquares[sample] += value * value;
    }
    panelistSquares += own * own;
  }
  return { sampleSums, sampleSquares, panelistSquares };
}
