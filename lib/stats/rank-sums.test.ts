import { columnSums, range, sumOfSquares } from "./arrays";
import { exactRankSumsP } from "./rank-sums";

const orders = (ranks) =>
  ranks.length === 0
    ? [[]]
    : ranks.flatMap((first) =>
        orders(ranks.filter((rank) => rank !== first)).map((rest) => [first, ...rest]),
      );

test.each([
  [3, 5],
  [4, 3],
  [5, 2],
])("%i samples and %i people agree with a count of every panel", (k, n) => {
  const rankings = orders(range(k).map((rank) => rank + 1));
  const panels = range(n - 1).reduce(
    (sums) => sums.flatMap((sofar) => rankings.map((ranking) => columnSums([sofar, ranking]))),
    rankings,
  );
  const spreads = panels.map(sumOfSquares);
  for (const spread of new Set(spreads)) {
    const proportion = spreads.filter((other) => other >= spread).length / panels.length;
    expect(exactRankSumsP(panels[spreads.indexOf(spread)], n)).toBeCloseTo(proportion, 12);
  }
});

test.each([
  [3, 50, 6],
  [4, 12, 24],
  [5, 5, 120],
  [6, 3, 720],
  [7, 2, 5040],
])("%i samples are counted out up to %i people", (k, n, rankings) => {
  const agreed = (people) => range(k).map((rank) => people * (rank + 1));
  expect(exactRankSumsP(agreed(n), n) / rankings ** (1 - n)).toBeCloseTo(1, 10);
  expect(exactRankSumsP(agreed(n + 1), n + 1)).toBeNull();
});
