import { array, constantFrom, integer, nat, record } from "fast-check";
import { phrase } from "@/lib/i18n";
import { upgraded } from "@/lib/storage/upgrades";
import { forAll } from "@/test/support/properties";
import { reading } from "@/test/support/reading";
import { correctInRounds, votedInRounds } from "@/test/support/rounds";
import {
  answeredRecord,
  correctRecord,
  labelledRecord,
  readyStudy,
  votedRecord,
} from "@/test/support/studies";
import { reportOf, servedOf } from "@/lib/records/results";
import { methodOf } from "../table";

const triangle = (correct, n, options = {}) =>
  reading(correctRecord(readyStudy("triangle", { targetPanelists: n, ...options }), correct, n));
const voted = (method, config, ...votes) =>
  reading(votedRecord(readyStudy(method, { targetPanelists: 2, config }), ...votes));
const reportOfRecord = ({ study, responses }) => reportOf({ study, responses });
const SIMILARITY = { config: { purpose: "similarity" } };
const expecting = (expectedSample) => ({ sidedness: "one", expectedSample });

const UNSOUND = /同じ(?!回数)|NaN|Infinity|undefined|\{\{|[a-z]\.[a-z]/;

function reads(_, text, expected) {
  for (const words of expected) expect(text).toContain(words);
  expect(text).not.toMatch(UNSOUND);
}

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
      "最大で29.96%と推定され（90%信頼区間の上限）、許容できる30%を下回ります",
      "最大正答数（有意水準5%）：11人",
    ],
  ],
  ["12 of 30 for similarity", triangle(12, 30, SIMILARITY), ["判定：類似とはいえない"]],
  ["3 of 30", triangle(3, 30), ["p = 0.999", "pd：0.0%", "d′：0.00", "入れ間違い"]],
  ["3 of 30 for similarity", triangle(3, 30, SIMILARITY), ["入れ間違い"]],
  ["2 of 2", triangle(2, 2), ["判定：有意でない", "少なくとも3人が必要です", "この回答数では不可"]],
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
      "40人中24人が「現行品」を、11人が「減塩品」を",
      "調整後は26対13",
      "49.8%〜81%",
      "p = 0.053",
      "「どちらでもない」の5人",
      "端数の1人",
    ],
  ],
])("%s", reads);

describe("people who taste more than once", () => {
  const threeCanTell = [4, 4, 4, 1, 1, 1, 1, 1, 1, 1, 0, 0];
  const inRounds = (...plan) => reading(correctInRounds(...plan));
  const votes = (...plan) => reading(votedInRounds(...plan));

  test.each([
    [
      "12 × 4 for similarity",
      inRounds("triangle", threeCanTell, 4, SIMILARITY),
      [
        "判定：類似とはいえない",
        "12人・延べ48回答のうち、正答は19回でした（p = 0.114",
        "最大で38%",
        "最大正答数（有意水準5%）：16回",
        "1人あたりの回数：4回",
        "P1 | 4 | 4\r",
        "P12 | 4 | 0\r",
      ],
      /48人|19人/,
    ],
    [
      "repeats that were not planned",
      inRounds("triangle", threeCanTell, 4, { ...SIMILARITY, rounds: 1, targetPanelists: 48 }),
      ["判定：類似とはいえない", "p = 0.114", "集計 12人・延べ48回答（予定 48人"],
      /48人中/,
    ],
    [
      "repeats below chance",
      inRounds("duo_trio", [2, 1, 1, 1, 2, 2], 4),
      ["正答率：37.5%（偶然を下回るため信頼区間なし）"],
      /〜\d+\.\d%/,
    ],
    [
      "8 × 5 for preference",
      votes("paired_preference", [5, 5, 5, 5, 5, 1, 1, 0], 5),
      [
        "判定：有意でない",
        "8人・延べ40回答を1人1票にまとめると、5人が「現行品」を、3人が「減塩品」を多く選びました（p = 0.727",
        "P6 | 5 | 1 | 4 | 減塩品\r",
      ],
      /40人|27人/,
    ],
    [
      "eight who always choose the expected sample, and four who never do",
      reading(
        votedInRounds("paired_difference", [4, 4, 4, 4, 4, 4, 4, 4, 0, 0, 0, 0], 4, {
          config: expecting(0),
        }),
      ),
      [
        "判定：有意でない",
        "正答は32回でした（p = 0.194",
        "多く選んだ4人に分かれた",
        "（参考）：p = 0.015",
      ],
      /強いといえます/,
    ],
    [
      "people who choose each sample as often",
      votes("paired_difference", [2, 2, 2, 2, 2, 2, 2, 2, 1, 1], 2),
      ["両方を同数選んだ2人を1人ずつ振り分けると、調整後は9対1", "P9 | 2 | 1 | 1 | 同数\r"],
      /どちらでもない/,
    ],
    [
      "one person, 7 of 9",
      inRounds("triangle", [7], 9),
      ["判定：有意\r", "このパネリストは、", "識別できるといえます", "9回中7回", "p = 0.008"],
      /9人|7人|pd|違いの分かる人/,
    ],
    [
      "one person for similarity",
      inRounds("triangle", [2], 10, { config: { purpose: "similarity", similarityLimit: 50 } }),
      ["判定：類似とはいえない", "1人の回答では、類似していることは示せません", "10回中2回"],
      /pd|最大正答数/,
    ],
    [
      "one person's preference",
      votes("paired_preference", [1], 10),
      [
        "判定：有意\r",
        "このパネリストは、「現行品」より「減塩品」を好む",
        "p = 0.021",
        "5%）：9回",
      ],
      /10人|9人|選ぶ人/,
    ],
  ])("%s", (name, text, expected, forbidden) => {
    reads(name, text, expected);
    expect(text).not.toMatch(forbidden);
  });
});

describe("a count that proves little", () => {
  const duoTrio = (correct, n) =>
    reading(
      correctRecord(readyStudy("duo_trio", { targetPanelists: n, ...SIMILARITY }), correct, n),
    );
  const preferred = (...votes) => voted("paired_preference", { allowNoPreference: true }, ...votes);
  const limitOf = (text) => text.match(/最大で[\d.]+%/)[0];

  test.each([
    [
      "3 of 24 for similarity",
      triangle(3, 24, SIMILARITY),
      ["判定：類似\r", "平均8人は正答しますが、今回はそれを下回りました", "許容できる30%を下回る"],
      /入れ間違い|最大で|0\.0+%?〜0\.0/,
    ],
    [
      "3 of 36 for similarity",
      duoTrio(3, 36),
      ["判定：要確認", "36人中3人が正答しました。", "入れ間違い"],
      /類似しているといえ/,
    ],
    ["7 of 36", triangle(7, 36), ["今回はそれを下回りました", limitOf(triangle(12, 36))], /0\.2%/],
    [
      "3 of 12 for the expected sample",
      voted("paired_difference", expecting(0), 3, 9),
      ["「減塩品」を選んだのは9人", "逆向きの差は判定しません"],
      /最大で|違いの分かる人/,
    ],
    [
      "20 / 2 / 14",
      preferred(20, 2, 14),
      ["36人中20人が「現行品」を", "調整後は27対9", "最小人数（調整後、有意水準5%）：25人"],
      /27人が/,
    ],
    ["5 / 0 / 1", preferred(5, 0, 1), ["判定：有意でない", "あと1人が必要"], /6人が必要/],
    [
      "4 to 2",
      preferred(4, 2),
      ["p = 0.688", "好みに有意な差は認められませんでした"],
      /0\.687|調整後/,
    ],
  ])("%s", (name, text, expected, forbidden) => {
    reads(name, text, expected);
    expect(text).not.toMatch(forbidden);
  });
});

describe("a panel too small to show similarity", () => {
  const TOO_FEW = "人数が少なすぎるため、正答数にかかわらず類似は示せません。おすすめは";

  test.each([
    ["0 of 4", triangle(0, 4, SIMILARITY), ["p = 0.047", `${TOO_FEW}48人です`]],
    ["3 of 12", triangle(3, 12, SIMILARITY), ["p = 0.046", `${TOO_FEW}48人です`]],
    ["0 of 12", triangle(0, 12, SIMILARITY), [TOO_FEW, "入れ間違い"]],
    ["1 of 3", triangle(1, 3, SIMILARITY), [`${TOO_FEW}48人です`]],
    [
      "3 of 20 from two people",
      reading(correctInRounds("triangle", [1, 2], 10, SIMILARITY)),
      [TOO_FEW, "人×10回です"],
    ],
    [
      "18 of 18",
      triangle(18, 18, SIMILARITY),
      ["最大で100%", "（p < 0.001）、違いの分かる人がいます"],
    ],
  ])("%s", (name, text, expected) => {
    reads(name, text, [
      "判定：類似とはいえない",
      "最大正答数（有意水準5%）：この回答数では不可",
      ...expected,
    ]);
    expect(text).not.toMatch(/少なくとも|下回ると判定|下回ります/);
  });
});

describe("paired similarity", () => {
  const config = { purpose: "similarity", expectedSample: 0 };

  test.each([
    [24, 40, ["判定：類似とはいえない", "p = 0.305", "十分に少ないとはいえません"]],
    [
      37,
      68,
      [
        "判定：類似\r",
        "p = 0.046",
        "「塩味」が強いと気づく人は、十分に少ない",
        "逆向きの差は調べていません",
      ],
    ],
    [10, 40, ["判定：要確認", "予想と逆の試料"]],
  ])("%i of %i for the expected sample", (chosen, n, expected) =>
    reads("", voted("paired_difference", config, chosen, n - chosen), expected),
  );

  test("a purpose that an older paired study carried over, and ignored, stays ignored", () => {
    const { addedQuestions: _, ...older } = readyStudy("paired_difference", { config }).config;
    const purposeOf = (method) =>
      upgraded({ study: { method, config: older }, sessions: [], responses: [] }, 2).study.config
        .purpose;
    expect(["paired_difference", "duo_trio"].map(purposeOf)).toEqual(["difference", "similarity"]);
  });
});

test("a difference that one person makes is said to rest on that person", () => {
  const inRounds = (correct) => reading(correctInRounds("triangle", correct, 10));
  reads("", inRounds([10, 3, 3, 4]), ["判定：有意\r", "この結果は1人の成績によるものです"]);
  expect(inRounds([5, 5, 5, 5])).not.toContain("1人の成績");
});

test("a divided pair's chart and figures show the test that decided", () => {
  const record = votedInRounds("paired_difference", [5, 5, 5, 5, 0, 0], 5, {
    config: expecting(0),
  });
  const { verdict, charts } = reportOfRecord(record);
  expect(verdict).toMatchObject({ found: false, p: 22 / 64 });
  expect(charts.at(-1)).toMatchObject({ observed: { count: 20 }, needed: { count: 26 } });
  reads("", reading(record), ["人ごとの検定）：p = 0.344", "最小正答数（有意水準5%）：26回"]);
});

describe("people with no preference", () => {
  const study = (options = {}) =>
    readyStudy("paired_preference", { config: { allowNoPreference: true }, ...options });

  test("where all ten are undecided, the lead is that nobody chose", () => {
    const { lead, conclusion, charts } = reportOfRecord(votedRecord(study(), 0, 0, 10));
    expect([phrase(lead.label), lead.count, phrase(lead.outOf)]).toEqual([
      "どちらかを選んだ人数",
      0,
      "／10人",
    ]);
    expect(phrase(conclusion[0])).toContain("どちらの試料も選ばれず");
    expect(charts[0].rows.map(({ values }) => values)).toEqual([[0], [0], [10]]);
  });

  test("somebody who never chose did not choose both equally often", () => {
    const answers = votedRecord(study({ targetPanelists: 4, rounds: 2 }), 6, 0, 2);
    const text = reading(labelledRecord(answers, (at) => `P${1 + (at >> 1)}`));
    reads("", text, ["「どちらでもない」の1人", "P4 | 2 | 0 | 0 | 2 | どちらでもない"]);
    expect(text).not.toContain("同数");
  });
});

test("an answer is right or wrong only in a test that has a right answer", () => {
  const marks = ({ study, responses }) =>
    responses.map((response) => methodOf(study.method).isRight(study, servedOf(study, response)));
  expect(marks(correctRecord(readyStudy("triangle"), 1, 2))).toEqual([true, false]);
  expect(marks(votedRecord(readyStudy("paired_preference"), 1, 1))).toEqual([null, null]);
});

test("the leading count is the one that the chart's threshold judges", () => {
  const study = readyStudy("paired_preference", { config: { allowNoPreference: true } });
  const { lead, charts } = reportOfRecord(votedRecord(study, 2, 20, 14));
  expect([phrase(lead.label), lead.count, phrase(lead.outOf)]).toEqual([
    "「減塩品」の人数（調整後）",
    27,
    "／36人",
  ]);
  expect(charts[0]).toMatchObject({
    rows: [{ values: [9] }, { values: [27] }],
    marker: { value: 25 },
  });
});

test("any answers from any people read soundly, with no interval of zero width", () => {
  forAll(
    constantFrom(
      ["triangle", {}],
      ["duo_trio", SIMILARITY.config],
      ["paired_difference", expecting(1)],
      ["paired_preference", { allowNoPreference: true }],
    ),
    array(record({ person: nat(5), mark: nat(5) }), { minLength: 2, maxLength: 30, size: "max" }),
    integer({ min: 1, max: 6 }),
    ([method, config], answers, people) => {
      const choices = method === "triangle" || method === "paired_preference" ? 3 : 2;
      const answered = answeredRecord(readyStudy(method, { config }), answers.length, (...at) => [
        [answers[at[2]].mark % choices],
      ]);
      const text = reading(labelledRecord(answered, (at) => `P${answers[at].person % people}`));
      expect(text).not.toMatch(UNSOUND);
      expect(text).not.toMatch(/信頼区間 (.+)〜\1）/);
    },
  );
});

test("an ordinary miss raises no doubt about the pouring", () => {
  expect(triangle(8, 30)).not.toContain("入れ間違い");
});

test("counts by order add up, order by order", () => {
  const text = triangle(6, 12);
  for (const order of ["AAB", "ABA", "BAA", "BBA", "BAB", "ABB"])
    expect(text).toContain(`${order} | 2 | 1\r`);
});
