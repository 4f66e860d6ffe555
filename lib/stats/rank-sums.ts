import { range, sumOfSquares } from "./arrays";

/** By the number of samples: the most people whose rankings a tablet can count out at once. */
const MOST_PEOPLE: Partial<Record<number, number>> = { 3: 50, 4: 12, 5: 5, 6: 3, 7: 2 };

/** A set of rank sums, with ranks counted from 0, and the chance of it or of its mirror image. */
interface Tally {
  sums: number[];
  chance: number;
}

function permutations(size: number): number[][] {
  if (size === 0) return [[]];
  const longer: number[][] = [];
  for (const shorter of permutations(size - 1)) {
    for (let place = 0; place < size; place++) {
      const order = shorter.slice();
      order.splice(place, 0, size - 1);
      longer.push(order);
    }
  }
  return longer;
}

function firstPrimes(count: number): number[] {
  const primes: number[] = [];
  for (let number = 2; primes.length < count; number++) {
    if (primes.every((prime) => number % prime !== 0)) primes.push(number);
  }
  return primes;
}

/**
 * The tallies after one more person, whose sums reach `top` at most. The statistic is the same for
 * any order of the sums, and for their mirror image, so all of those share a tally. A product of
 * primes, one for each sum, finds it without sorting.
 */
function withPerson(tallies: Tally[], rankings: number[][], primes: number[], top: number) {
  const k = rankings[0].length;
  const next: Tally[] = [];
  const byKey = new Map<number, Tally>();
  for (const { sums, chance } of tallies) {
    const each = chance / rankings.length;
    for (const ranking of rankings) {
      let key = 1;
      for (let sample = 0; sample < k; sample++) key *= primes[sums[sample] + ranking[sample]];
      const known = byKey.get(key);
      if (known) {
        known.chance += each;
        continue;
      }
      const tally = { sums: sums.slice(), chance: each };
      let mirrorKey = 1;
      for (let sample = 0; sample < k; sample++) {
        tally.sums[sample] += ranking[sample];
        mirrorKey *= primes[top - tally.sums[sample]];
      }
      byKey.set(key, tally).set(mirrorKey, tally);
      next.push(tally);
    }
  }
  return next;
}

/**
 * The chance that n people who rank at random give rank sums at least as far apart
 * as these, or null where there are too many rankings to count.
 */
export function exactRankSumsP(rankSums: readonly number[], n: number): number | null {
  const k = rankSums.length;
  if (n > (MOST_PEOPLE[k] ?? 0)) return null;
  const rankings = permutations(k);
  const primes = firstPrimes(n * (k - 1));
  let tallies: Tally[] = [{ sums: range(k), chance: 1 }];
  for (let people = 2; people < n; people++)
    tallies = withPerson(tallies, rankings, primes, people * (k - 1));

  // For the last person only Σ(sum + rank)² matters, and only its cross term varies.
  const observed = sumOfSquares(rankSums.map((total) => total - n));
  const rankSquares = sumOfSquares(rankings[0]);
  let p = 0;
  for (const { sums, chance } of tallies) {
    const needed = (observed - rankSquares - sumOfSquares(sums)) / 2;
    let reaching = 0;
    for (const ranking of rankings) {
      let cross = 0;
      for (let sample = 0; sample < k; sample++) cross += sums[sample] * ranking[sample];
      if (cross >= needed) reaching++;
    }
    p += (chance * reaching) / rankings.length;
  }
  return Math.min(1, p);
}
