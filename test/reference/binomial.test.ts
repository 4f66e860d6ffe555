import { pValue } from "@/lib/stats/binomial-test";
import { eachCase, expectClose } from "./cases";

eachCase("binomial", ({ n, x, pUpperHalf, pUpperThird, pTwoSidedHalf }) => {
  expectClose(pValue({ tail: "upper", nullP: 1 / 2 }, x, n), pUpperHalf);
  expectClose(pValue({ tail: "upper", nullP: 1 / 3 }, x, n), pUpperThird);
  expectClose(pValue({ tail: "both", nullP: 1 / 2 }, x, n), pTwoSidedHalf);
});
