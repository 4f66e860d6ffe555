import { guessing } from "@/lib/stats/guessing";
import { sum } from "@/lib/stats/arrays";
import { DUO_TRIO, TRIANGLE, TWO_ALTERNATIVE } from "@/lib/stats/thurstone";
import { eachCase, expectClose } from "./cases";

const PROTOCOLS = { triangle: TRIANGLE, duotrio: DUO_TRIO, twoAFC: TWO_ALTERNATIVE };

eachCase("records", ({ method, trials, correct, expected, p }) => {
  const guessed = guessing(
    method.flatMap((name, study) => Array(trials[study]).fill(PROTOCOLS[name].chance)),
  );
  expectClose({ expected: guessed.expected, p: guessed.atLeast(sum(correct)) }, { expected, p });
});
