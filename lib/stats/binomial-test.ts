import { binomialUpper, minimumCount } from "./binomial";

/** An exact test of a proportion. A two-sided one is always against 1/2. */
export interface BinomialTest {
  tail: "upper" | "lower" | "both";
  nullP: number;
  alpha: number;
}

// A lower-tail test of the successes is an upper-tail test of the failures, and a
// two-sided test is an upper-tail test at half the level, once in each direction.
const upperChance = (test: BinomialTest, p: number) => (test.tail === "lower" ? 1 - p : p);
const upperAlpha = (test: BinomialTest) => (test.tail === "both" ? test.alpha / 2 : test.alpha);

function rejectingChances(test: BinomialTest, trueP: number): number[] {
  return test.tail === "both" ? [trueP, 1 - trueP] : [upperChance(test, trueP)];
}

function upperCount(test: BinomialTest, n: number): number | null {
  return minimumCount(n, upperChance(test, test.nullP), upperAlpha(test));
}

export function pValue(test: BinomialTest, x: number, n: number): number {
  const count = { upper: x, lower: n - x, both: Math.max(x, n - x) }[test.tail];
  const tail = binomialUpper(count, n, upperChance(test, test.nullP));
  return test.tail === "both" ? Math.min(1, 2 * tail) : tail;
}

/** The least count that rejects (the greatest, for a lower-tail test), or null where none does. */
export function criticalCount(test: BinomialTest, n: number): number | null {
  const count = upperCount(test, n);
  return count !== null && test.tail === "lower" ? n - count : count;
}

/** The fewest trials with which the test can reject at all. */
export function fewestTrials(test: BinomialTest): number {
  return Math.ceil(Math.log(upperAlpha(test)) / Math.log(upperChance(test, test.nullP)));
}

export function power(test: BinomialTest, trueP: number, n: number): number {
  const count = upperCount(test, n);
  if (count === null) return 0;
  return rejectingChances(test, trueP).reduce((total, p) => total + binomialUpper(count, n, p), 0);
}

/** P(X ≥ count), kept up to date in one step as the trials or the count rise by one. */
class RunningTail {
  tail = 0;
  private trials = 0;
  private count = 1;
  /** P(X = count − 1). */
  private edge = 1;
  private readonly p: number;

  constructor(p: number) {
    this.p = p;
  }

  addTrial() {
    this.trials++;
    this.tail += this.p * this.edge;
    this.edge *= ((1 - this.p) * this.trials) / (this.trials - this.count + 1);
  }

  raiseCount() {
    this.edge *= (this.p * (this.trials - this.count + 1)) / ((1 - this.p) * this.count);
    this.tail -= this.edge;
    this.count++;
  }
}

/** The first n with the wanted power. Power saw-tooths with n, so every n is tried. */
export function smallestPanel(test: BinomialTest, trueP: number, wantedPower: number): number {
  const alpha = upperAlpha(test);
  const underNull = new RunningTail(upperChance(test, test.nullP));
  const underTruth = rejectingChances(test, trueP).map((p) => new RunningTail(p));
  if (!rejectingChances(test, trueP).some((p) => p > upperChance(test, test.nullP))) {
    throw new RangeError("No panel size gives power against this effect");
  }
  for (let n = 1; ; n++) {
    underNull.addTrial();
    const raises = underNull.tail > alpha;
    if (raises) underNull.raiseCount();
    let reached = 0;
    for (const running of underTruth) {
      running.addTrial();
      if (raises) running.raiseCount();
      reached += running.tail;
    }
    if (reached >= wantedPower) return n;
  }
}
