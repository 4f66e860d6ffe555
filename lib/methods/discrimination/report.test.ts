import { reading } from "@/test/support/reading";
import { correctRecord, readyStudy, votedRecord } from "@/test/support/studies";

const triangle = (correct, n, options = {}) =>
  reading(correctRecord(readyStudy("triangle", { targetPanelists: n, ...options }), correct, n));
const voted = (method, config, ...votes) =>
  reading(votedRecord(readyStudy(method, { targetPanelists: 2, config }), ...votes));
const SIMILARITY = { config: { purpose: "similarity" } };
const expecting = (expectedSample) => ({ sidedness: "one", expectedSample });

test.each([
  [
    "8 of 12",
    triangle(8, 12),
    ["判定：有意\r", "p = 0.019", "最小正答数（有意水準5%）：8人", "最小正答数（有意水準1%）：9人"],
  ],
  ["15 of 30", triangle(15, 30), ["判定：有意\r", "p = 0.043", "最小正答数（有意水準5%）：15人"]],
  ["14 of 30", triangle(14, 30), ["判定：有意でない", "最小正答数（有意水準5%）：15人"]],
  ["13 of 30", triangle(13, 30), ["判定：有意でない", "差があるとはいえません", "最大で40%"]],
  [
    "11 of 30 for similarity",
    triangle(11, 30, SIMILARITY),
    [
      "判定：類似\r",
      "多くても29.96%で、許容できる30%を下回ります",
      "最大正答数（有意水準5%）：11人",
    ],
  ],
  ["12 of 30 for similarity", triangle(12, 30, SIMILARITY), ["判定：類似とはいえない"]],
  ["3 of 30", triangle(3, 30), ["p = 0.999", "pd：0.0%", "d′：0.00", "入れ間違い"]],
  ["3 of 30 for similarity", triangle(3, 30, SIMILARITY), ["入れ間違い"]],
  ["2 of 2", triangle(2, 2), ["判定：有意でない", "少なくとも3人が必要です", "この人数では不可"]],
  ["12 of 12", triangle(12, 12), ["p < 0.001", "d′：上限なし"]],
  ["1 of 1", triangle(1, 1), ["回答が足りません", "あと1人"]],
  [
    "8 of 12 with 30 planned",
    triangle(8, 12, { targetPanelists: 30 }),
    ["判定（途中経過）：有意\r"],
  ],
  [
    "26 of 40, one-sided",
    voted("paired_difference", expecting(1), 14, 26),
    ["判定：有意\r", "p = 0.040", "「減塩品」は「現行品」より「塩味」が強い"],
  ],
  [
    "26 of 40, two-sided",
    voted("paired_difference", {}, 14, 26),
    ["判定：有意でない", "p = 0.081"],
  ],
  [
    "30 of 40, two-sided",
    voted("paired_difference", {}, 10, 30),
    ["「減塩品」は「現行品」より「塩味」が強いといえます"],
  ],
  [
    "10 of 40 for the expected sample",
    voted("paired_difference", expecting(0), 10, 30),
    ["判定：有意でない", "予想と逆"],
  ],
  ["20 to 20", voted("paired_preference", {}, 20, 20), ["p値（両側）：p = 1\r"]],
  [
    "24 / 11 / 5",
    voted("paired_preference", { allowNoPreference: true }, 24, 11, 5),
    [
      "判定：有意でない",
      "39人中26人",
      "49.8%〜81%",
      "p = 0.053",
      "「どちらでもない」を選んだ人：5人",
      "端数の1人",
    ],
  ],
])("%s", (_, text, expected) => {
  for (const words of expected) expect(text).toContain(words);
  expect(text).not.toMatch(/同じ|NaN|Infinity|undefined|\{\{/);
});

test("an ordinary miss raises no doubt about the pouring", () => {
  expect(triangle(8, 30)).not.toContain("入れ間違い");
});

test("counts by order add up, order by order", () => {
  const text = triangle(6, 12);
  for (const order of ["AAB", "ABA", "BAA", "BBA", "BAB", "ABB"])
    expect(text).toContain(`${order} | 2 | 1\r`);
});
