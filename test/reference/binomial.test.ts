import { analyseVotes, personalP } from "@/lib/methods/discrimination/analysis";
import { LIKE_REFERENCE, ODD } from "@/lib/methods/discrimination/tasks";
import { eachCase, expectClose } from "./cases";

eachCase("binomial", ({ n, x, pUpperHalf, pUpperThird, pTwoSidedHalf }) => {
  expectClose(personalP(LIKE_REFERENCE, x, n), pUpperHalf);
  expectClose(personalP(ODD, x, n), pUpperThird);
  expectClose(analyseVotes(0.05, x, n - x, 0).p, pTwoSidedHalf);
});
