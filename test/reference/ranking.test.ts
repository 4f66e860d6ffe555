import { gapsBeyond } from "@/lib/methods/shared/verdicts";
import { friedmanTest } from "@/lib/stats/friedman";
import { eachCase, expectClose } from "./cases";

eachCase("ranking", ({ ranks, rankSums, chiSquare, df, p, lsd: levels }) => {
  for (const { alpha, lsd, pairsExceedingLsd } of levels) {
    const result = friedmanTest(ranks, false, alpha);
    expectClose(result, { rankSums, chiSquare, df, pChiSquare: p, lsd });
    const pairs = gapsBeyond(result.rankSums, result.lsd).map(({ higher, lower }) =>
      [higher, lower].sort(),
    );
    expect(pairs.sort()).toEqual([...pairsExceedingLsd].sort());
  }
});
