import { analyseVotes } from "@/lib/methods/discrimination/analysis";
import { panelOf } from "@/lib/stats/binomial-repeats";
import { differenceTest } from "@/lib/stats/binomial-test";
import { eachCase, expectClose } from "./cases";

eachCase("binomial", ({ n, x, pUpperHalf, pUpperThird, pTwoSidedHalf }) => {
  expectClose(differenceTest(panelOf(1 / 2, [n])).p(x), pUpperHalf);
  expectClose(differenceTest(panelOf(1 / 3, [n])).p(x), pUpperThird);
  expectClose(analyseVotes(0.05, x, n - x, 0).p, pTwoSidedHalf);
});
