import { range } from "@/lib/stats/arrays";
import {
  adjectivePairs,
  closedRecord,
  correctRecord,
  factors,
  qdaAttributes,
  readyStudy,
  tastingRecord,
  votedRecord,
} from "@/test/support/studies";

const tasted = (method, n, options, noise = 0.25) =>
  tastingRecord(readyStudy(method, { id: method, targetPanelists: n, ...options }), n, { noise });

function triangle() {
  const note = "試料ごとに水で口をすすいでください。小麦と大豆を含みます。";
  const record = correctRecord(
    readyStudy("triangle", {
      id: "triangle",
      name: "減塩しょうゆの識別",
      targetPanelists: 30,
      note,
    }),
    16,
    30,
  );
  record.responses[0].comment = "後味が少し軽く感じました。";
  record.responses[2].comment = "香りが弱い気がします。";
  return closedRecord(record);
}

/** A simulated study of each method, as a lab might have them. */
export const SHOWCASE = [
  tasted("conjoint", 30, {
    name: "ドレッシングの商品設計",
    config: {
      factors: factors({
        容量: ["150 mL", "300 mL"],
        味: ["和風", "ごま", "玉ねぎ"],
        価格: ["398円", "298円", "198円"],
      }),
    },
  }),
  tasted("matching", 12, {
    name: "基本味の識別テスト",
    samples: ["甘味", "塩味", "酸味", "苦味", "うま味"],
  }),
  tasted("paired_comparison", 12, {
    name: "炊飯条件の比較",
    samples: ["浸漬なし", "浸漬30分", "浸漬60分", "浸漬120分"],
  }),
  tasted("sd", 24, { name: "緑茶の印象", samples: ["煎茶", "深蒸し茶", "玉露"] }),
  tasted("qda", 10, { name: "しょうゆの風味プロファイル", samples: ["濃口", "淡口", "たまり"] }),
  tasted(
    "ranking",
    20,
    { name: "クッキーの配合", samples: ["砂糖20%", "砂糖25%", "砂糖30%", "砂糖35%"] },
    0.5,
  ),
  tasted("scoring", 20, { name: "だしの濃さ", samples: ["かつお1%", "かつお2%", "かつお3%"] }),
  votedRecord(
    readyStudy("paired_difference", {
      id: "paired_difference",
      name: "みそ汁の塩味",
      samples: ["塩分0.8%", "塩分0.7%"],
      targetPanelists: 40,
    }),
    14,
    6,
  ),
  correctRecord(
    readyStudy("duo_trio", {
      id: "duo_trio",
      name: "小麦粉の仕入れ先変更",
      samples: ["現行品", "変更品"],
      targetPanelists: 68,
      config: { purpose: "similarity" },
    }),
    35,
    68,
  ),
  votedRecord(
    readyStudy("paired_preference", {
      id: "paired_preference",
      name: "プリンの好み（2年1組）",
      samples: ["かため", "なめらか"],
      targetPanelists: 40,
      config: { allowNoPreference: true },
    }),
    24,
    11,
    5,
  ),
  triangle(),
];

const longest = (prefix, index) =>
  `${prefix}${index + 1}の名前はとても長い名前で四十文字の上限ちょうどまで続いている名前です`.padEnd(
    40,
    "。",
  );
const atLimit = (method, config = {}, samples = 10) =>
  tasted(method, 12, {
    id: `${method}-limit`,
    name: longest("試験", 0).padEnd(60, "長"),
    samples: range(samples).map((index) => longest("試料", index)),
    config,
  });

/** The most samples and scales, with the longest labels. */
export const AT_THE_LIMITS = [
  atLimit("qda", { attributes: qdaAttributes(range(20).map((index) => longest("特性", index))) }),
  atLimit("sd", {
    attributes: adjectivePairs(
      range(20).map((index) =>
        index < 3 ? [longest("左", index), longest("右", index)] : [`軽い${index}`, `重い${index}`],
      ),
    ),
  }),
  atLimit("ranking"),
  atLimit("paired_comparison", { variant: "order_effect" }),
  atLimit("matching", {}, 8),
  atLimit("triangle", {}, 2),
  atLimit("conjoint", {
    factors: factors(
      Object.fromEntries(
        range(6).map((f) => [longest("要因", f), range(5).map((level) => longest("水準", level))]),
      ),
    ),
  }),
];
