import { analyseVotes } from "@/lib/methods/discrimination/analysis";
import { eachCase, expectClose } from "./cases";

eachCase("preference", ({ choseA, choseB, noPreference, n, countA, p, intervals }) => {
  for (const { alpha, level, shareA } of intervals) {
    const result = analyseVotes(alpha, choseA, choseB, noPreference);
    // The app gives the interval of whichever sample leads.
    const interval = choseB > choseA ? [1 - shareA[1], 1 - shareA[0]] : shareA;
    expectClose(result, { n, votes: [countA, n - countA], p, level, rate: { interval } });
  }
});
