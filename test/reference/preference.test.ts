import { judgeCount, splitVotes } from "@/lib/methods/discrimination/analysis";
import { defaultConfig } from "@/lib/methods/discrimination/config";
import { PREFERRED } from "@/lib/methods/discrimination/tasks";
import { eachCase, expectClose } from "./cases";

eachCase("preference", ({ choseA, choseB, noPreference, n, countA, p, intervals }) => {
  const split = splitVotes(choseA, choseB, noPreference);
  expect([split.votes[0], split.n]).toEqual([countA, n]);
  for (const { alpha, level, shareA } of intervals) {
    expectClose(judgeCount(PREFERRED, defaultConfig, alpha, split.votes[0], split.n), {
      p,
      level,
      share: { interval: shareA },
    });
  }
});
