import { matchProbabilities, matchTest } from "@/lib/stats/matches";
import { eachCase, expectClose, readReference } from "./cases";

test.each(readReference("matching").singlePanelistDistributions)(
  "one panelist, $m samples",
  ({ m, probabilities }) => {
    expectClose(matchProbabilities(m), probabilities);
  },
);

eachCase("matching", ({ m, assignments, pExact, z, pNormal }) => {
  const total = assignments.flatMap((row) =>
    row.filter((chosen, reference) => chosen === reference),
  ).length;
  expectClose(matchTest(total, assignments.length, m), { pExact, z, pNormal });
});
