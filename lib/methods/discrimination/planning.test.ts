import { phrase } from "@/lib/i18n";
import { readyStudy } from "@/test/support/studies";
import { methodOf } from "../table";

const similarity = { purpose: "similarity" };

test.each([
  ["triangle", 36, 1, {}, "予定の36人では、18人以上の正答で有意になります。"],
  ["triangle", 12, 4, {}, "予定の12人×4回では、22回以上の正答で有意になります。"],
  ["triangle", 2, 1, {}, "予定の2人では、どんな結果でも有意になりません。"],
  ["triangle", 30, 1, similarity, "予定の30人では、正答が11人以下なら類似といえます。"],
  ["triangle", 12, 1, similarity, "予定の12人では少なすぎて、類似は示せません。"],
  [
    "paired_preference",
    36,
    2,
    {},
    "予定の36人×2回では、25人以上が一方の試料に集まると有意になります。",
  ],
  [
    "paired_preference",
    1,
    10,
    {},
    "予定の1人×10回では、9回以上が一方の試料に集まると有意になります。",
  ],
])("what a %s of %i people × %i needs, %j", (method, targetPanelists, rounds, config, sentence) => {
  const study = readyStudy(method, { targetPanelists, rounds, config });
  expect(phrase(methodOf(method).neededAtPlan(study))).toBe(sentence);
});
