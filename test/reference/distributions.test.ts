import { chiSquareUpper, fUpper, normalQuantile, normalUpper } from "@/lib/stats/distributions";
import { studentizedRangeQuantile } from "@/lib/stats/studentized-range";
import { eachCase, expectClose, LOOSE } from "./cases";

const CHECKS = {
  chiSquareUpper: ({ x, df, p }) => expectClose(chiSquareUpper(x, df), p),
  fUpper: ({ x, df1, df2, p }) => expectClose(fUpper(x, df1, df2), p),
  normalUpper: ({ z, p }) => expectClose(normalUpper(z), p),
  normalQuantile: ({ lowerP, z }) => expectClose(normalQuantile(lowerP), z),
  tukeyQuantile: ({ upperP, k, df, q }) =>
    expectClose(studentizedRangeQuantile(upperP, k, df), q, LOOSE),
};

eachCase("distributions", (entry) => CHECKS[entry.kind](entry));
