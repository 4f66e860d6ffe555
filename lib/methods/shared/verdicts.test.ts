import { array, integer } from "fast-check";
import { phrase } from "@/lib/i18n";
import { range } from "@/lib/stats/arrays";
import { byPeople, comparedRecord, rankedRecord, ratedRecord } from "@/test/support/marked-panels";
import { forAll } from "@/test/support/properties";
import { reading } from "@/test/support/reading";
import {
  answeredRecord,
  closedRecord,
  factorsWith,
  labelledRecord,
  readyStudy,
  tastingRecord,
} from "@/test/support/studies";
import { reportOf, servedOf } from "@/lib/records/results";
import { methodOf } from "../table";

const ABC = ["甲", "乙", "丙"];
const times = (count, row) => range(count).map(() => row);
const reportOn = ({ study, responses }) => reportOf({ study, responses });
const conclusionOf = (record) => reportOn(record).conclusion.map(phrase).join("");

function expectReading(record, verdict, ...sentences) {
  const text = reading(closedRecord(record));
  for (const words of [`判定：${verdict}\r\n`, ...sentences]) expect(text).toContain(words);
}

describe("ranking", () => {
  const ranked = (samples, ranks) => rankedRecord(readyStudy("ranking", { samples }), ranks);

  test("rank sums of 4, 10 and 10 are not significant, though χ² says so", () =>
    expectReading(
      ranked(ABC, [...times(2, [1, 2, 3]), ...times(2, [1, 3, 2])]),
      "有意でない",
      "χ²(2) = 6.00、p = 0.069",
      "正確なp値で判定しています",
      "p値（χ²分布による近似）：p = 0.050",
    ));

  test("two people who agree on five samples are significant, with no firm pair", () =>
    expectReading(
      ranked(5, times(2, [1, 2, 3, 4, 5])),
      "有意",
      "p = 0.008",
      "差があるといえる組み合わせはありません",
      "現行品 | 甘口 | 8 | 参考",
    ));

  test("the conclusion counts only the firm pairs", () =>
    expectReading(
      ranked(ABC, times(8, [2, 1, 3])),
      "有意",
      "最も高かったのは「乙」ですが、「甲」との差は有意ではありません",
      "1組に有意な差があります",
      "「参考」の2組",
      "乙 | 丙 | 16 | 確かな差",
      "乙（順位和 8）：24\r\n甲（順位和 16）：16\r\n丙（順位和 24）：8",
    ));

  test("one dissenter in six does not overturn the rest, and is counted", () => {
    const ranks = ["1342", "1243", "1243", "3421", "1432", "1243"].map((own) =>
      [...own].map(Number),
    );
    const counted = "6人中5人が、「現行品」を「だし増量」より高く評価しました";
    expectReading(ranked(4, ranks), "有意", "p = 0.022", counted);
  });

  test("people whose own sheets cancel out show nothing", () => {
    const reversed = [
      [1, 2, 3],
      [3, 2, 1],
    ];
    const record = byPeople(ranked(ABC, [...reversed, ...reversed]), [1, 1, 2, 2]);
    expectReading(record, "有意でない", "χ²(2) = 0.00、p = 1");
  });
});

describe.each(["no_order", "order_effect"])("paired comparison, %s", (variant) => {
  const ready = readyStudy("paired_comparison", { samples: ABC, config: { variant } });
  const slip = (gap, sheet, page) => gap + Number((sheet + 3 * page) % 11 === 0);

  test("a divided panel is not significant, and the textbook F stays in its table", () => {
    const record = comparedRecord(ready, [...times(7, [2, 1, 0]), ...times(5, [0, 1, 2])], slip);
    expectReading(record, "有意でない", "評価が分かれています", "この判定とは結果が異なります");
    expect(reading(record)).toMatch(/主効果 \| .* \| < 0\.001/);
    expect(reading(record)).not.toContain("差のある組み合わせ");
  });

  test("three people with three winners and no error did not agree", () => {
    const winners = range(3).map((person) => range(3).map((sample) => Number(sample === person)));
    const record = comparedRecord(ready, winners);
    expectReading(record, "有意でない", "評価が分かれています");
    expect(conclusionOf(record)).not.toMatch(/一致|差がつきませんでした/);
  });

  test("the number line's yardstick is the one that judges the pairs", () => {
    const record = comparedRecord(ready, times(12, [0, 2, 0]), slip);
    const { charts, tables } = reportOn(record);
    const [{ kind, points, yardstick }] = charts;
    const [a, b, c] = points.map(({ value }) => value);
    expect([kind, Math.min(b - a, b - c) > yardstick.length]).toEqual(["numberLine", true]);
    expect(Math.abs(a - c)).toBeLessThan(yardstick.length);
    expect(tables[0].rows.map(([higher]) => higher)).toEqual(["乙", "乙"]);
    expectReading(
      record,
      "有意",
      "「乙」がほかの試料より有意に高い",
      "シェッフェのヤードスティック",
    );
  });
});

describe("scoring", () => {
  const scored = (marks, config = {}) =>
    ratedRecord(readyStudy("scoring", { samples: ABC, config }), marks);
  const around = (means) =>
    range(9).map((person) => means.map((mean, sample) => mean + ((person + sample) % 3) - 1));

  test.each([
    [[3, 8, 5], "「好ましさ」の程度は、「乙」がほかの試料より有意に高いといえます。"],
    [[3, 8, 7], "最も高かったのは「乙」ですが、「丙」との差は有意ではありません。"],
    [[3, 8, 8], "同じ値で並んだ「乙」「丙」です。"],
  ])("means of %j name the top sample as far as the test goes", (means, sentence) =>
    expectReading(scored(around(means)), "有意", sentence),
  );

  test("a result that is not significant names no sample", () =>
    expect(conclusionOf(scored(around([5, 5, 6])))).not.toMatch(/甲|乙|丙/));

  test("a scale may run from −100 to 100", () =>
    expectReading(
      scored(around([-99, 99, 0]), { min: -100, max: 100 }),
      "有意",
      "乙：99.00\r\n丙：0.00\r\n甲：−99.00",
    ));

  test("five people who each put the second four points higher are significant, with no F", () => {
    const marks = [3, 4, 2, 5, 3].map((mark) => [mark, mark + 4]);
    const record = ratedRecord(readyStudy("scoring", { samples: 2 }), marks);
    expectReading(record, "有意", "全員で完全に一致しました（p < 0.001", "5人中5人");
    expect(reading(record)).not.toContain("F(");
  });

  test("agreement is still found after sheets are averaged into fractions", () =>
    forAll(array(integer({ min: 1, max: 96 }), { minLength: 21, maxLength: 21 }), (baselines) => {
      const people = [...times(3, 1), ...times(7, 2), ...times(11, 3)];
      const marks = baselines.map((baseline) => [baseline, baseline + 3, baseline]);
      const record = byPeople(scored(marks, { min: 0, max: 100 }), people);
      expectReading(record, "有意", "全員で完全に一致しました（p < 0.001", "3人中3人");
    }));
});

describe("SD and QDA", () => {
  const sd = (marks) => ratedRecord(readyStudy("sd", { samples: ["甲", "乙"] }), marks);
  const onFirstScale = (a, b) => [a, b].map((mark) => [mark, 0, 0, 0]);

  test("twelve people who rate B above A from different baselines are significant", () => {
    const baselines = [-3, -3, -3, -2, -2, -1, 0, 1, 1, 2, 2, 2];
    const record = sd(baselines.map((a, person) => onFirstScale(a, a + (person === 0 ? 2 : 1))));
    expectReading(
      record,
      "有意",
      "一元配置のp値とは結果が異なる",
      "12人中12人が、「甲」をより「軽い」、「乙」をより「重い」と評価しました",
    );
    expect(reading(record)).toMatch(
      /軽い – 重い \| 1\.\d\d \| 0\.\d+ \| < 0\.001 \| < 0\.001 \| 有意/,
    );
  });

  test("a scale on which all eight put the samples at opposite ends is named", () =>
    expectReading(
      sd(times(8, onFirstScale(-3, 3))),
      "有意",
      "4項目のうち1項目で",
      "8人中8人が、「甲」をより「軽い」",
      "| < 0.001 | < 0.001 | 有意",
    ));

  test("a scale that passes only on its own is not named, and keeps its p and its pairs", () => {
    const marks = [1, 2, 3, 4, 8].map((gap) => [50, 50 + gap].map((mark) => [mark, 0, 0, 0, 0]));
    expectReading(
      ratedRecord(readyStudy("qda", { samples: 2 }), marks),
      "有意でない",
      "項目の数に応じて調整したp値で判定しています",
      "塩味 | 8.88 | 0.041 |",
      "塩味（参考） | B > A",
      "塩味 | 50.0 ± 0.0 | 53.6 ± 2.7",
    );
  });

  test("an attribute that all six find strongest in one sample is named, however widely they spread", () => {
    const salty = [
      [34, 5, 10],
      [52, 5, 11],
      [22, 4, 3],
      [21, 2, 0],
      [92, 0, 2],
      [44, 7, 7],
    ];
    const marks = salty.map((own, person) =>
      own.map((mark, sample) => [
        mark,
        ...range(4).map((scale) => 40 + ((person + sample + scale) % 3)),
      ]),
    );
    expectReading(
      ratedRecord(readyStudy("qda", { samples: ABC }), marks),
      "有意",
      "5項目のうち1項目で",
      "「塩味」では、6人中6人が「甲」を「乙」より高く評価しました",
    );
  });

  test("the table of means is headed by the samples' whole names", () => {
    const record = tastingRecord(readyStudy("qda", { samples: ["国産丸大豆しょうゆ", "乙"] }), 4);
    expect(reading(record)).toContain("項目 | A 国産丸大豆しょうゆ | B 乙");
  });

  test("a response names each rating by its scale", () => {
    const { study, responses } = sd([onFirstScale(-3, 2)]);
    expect(phrase(methodOf("sd").recap(study, servedOf(study, responses[0]))[1])).toBe(
      "乙：軽い – 重い +2 / まろやかな – とがった 0 / 素朴な – 上品な 0 / 弱い – 強い 0",
    );
  });
});

describe("conjoint", () => {
  const ready = readyStudy("conjoint", { config: { factors: factorsWith([2, 2]) } });
  /** Each person's gain from the second level of each factor. */
  const rated = (gains) =>
    ratedRecord(
      ready,
      gains.map(([a, b]) => ready.config.profiles.map(([x, y]) => 4 + a * x + b * y)),
    );
  const STEADY = [1, 1, 2, 1, 1, 1];
  const ERRATIC = [3, -3, 3, 3, -1, 3];

  test("names no factor that may be noise", () => {
    const record = rated(ERRATIC.map((gain) => [gain, 0]));
    expectReading(record, "有意でない", "要因0：100.0%");
    expect(conclusionOf(record)).not.toMatch(/要因\d/);
  });

  test("names the factor that people agree on, though another looks more important", () => {
    const record = rated(STEADY.map((gain, person) => [gain, ERRATIC[person]]));
    expectReading(record, "有意", "要因は「要因0」です", "要因1：53.3%\r\n要因0：46.7%");
    expect(conclusionOf(record)).not.toContain("要因1");
  });

  test("names both factors where five people rate exactly alike", () =>
    expectReading(
      rated(times(5, [-2, 4])),
      "有意",
      "要因は「要因1」「要因0」です",
      "「要因0」では、5人中5人が「水準0-0」を「水準0-1」より高く評価しました",
    ));

  test("speaks of one person alone, however many sheets are theirs", () =>
    expectReading(
      byPeople(rated(STEADY.map((gain) => [0, gain])), times(6, 1)),
      "推定結果",
      "このパネリストが最も重視している要因は「要因1」です（重要度100.0%）",
    ));
});

test("nine against three taste a difference, and the count shows that they are divided", () => {
  const marks = [...times(9, [2, 4, 6, 8]), ...times(3, [8, 6, 4, 2])].map((own, person) =>
    own.map((mark, sample) => mark + Number(sample === person % 4)),
  );
  const record = ratedRecord(readyStudy("scoring"), marks);
  expectReading(record, "有意", "F(3, 33) = 3.73、p = 0.021", "12人中9人");
  expect(reportOn(record).verdict.p).toBeCloseTo(0.020591611162, 10);
});

describe.each([1, 3])("five people who agree exactly, with %i sheets each", (sheets) => {
  test.each(["scoring", "sd", "qda", "paired_comparison", "conjoint"])(
    "are 有意 in %s",
    (method) => {
      const record = tastingRecord(readyStudy(method), 5 * sheets, { noise: 0 });
      expectReading(
        labelledRecord(record, (sheet) => `P${sheet % 5}`),
        "有意",
        "5人中5人",
      );
    },
  );
});

test.each(["scoring", "paired_comparison", "sd", "qda", "conjoint"])(
  "%s learns nothing from a person's sheet given again",
  (method) => {
    const record = tastingRecord(readyStudy(method), 5, { noise: 0.6 });
    const again = { ...record.responses[0], panelistLabel: "ｐ 01" };
    const { verdict, tables } = reportOn(record);
    expect(
      reportOn({ ...record, responses: [...record.responses, ...times(6, again)] }),
    ).toMatchObject({ verdict, tables });
  },
);

test("ten people who do QDA twice are ten people", () => {
  const record = labelledRecord(tastingRecord(readyStudy("qda"), 20), (sheet) => `P${sheet % 10}`);
  for (const words of ["集計 10人・延べ20回答", "自由度 3, 27"])
    expect(reading(record)).toContain(words);
});

test("matching pools a person's sheets", () => {
  const record = tastingRecord(readyStudy("matching"), 12, { noise: 0.6 });
  expect(conclusionOf(labelledRecord(record, (sheet) => `P${sheet % 3}`))).toBe(
    conclusionOf(record),
  );
});

test("matching shows what was taken for what", () => {
  const takenFor = (sheet) => (sheet < 3 ? [1, 0, 2] : [0, 1, 2]);
  const record = answeredRecord(
    readyStudy("matching", { samples: ABC }),
    5,
    ({ cups }, _, sheet) => [
      takenFor(sheet).map((chosen) => cups.findIndex(({ sample }) => sample === chosen)),
    ],
  );
  expect(reading(record)).toContain(
    "標準試料 | A 甲 | B 乙 | C 丙\r\nA 甲 | 正答 2 | 3 | 0\r\nB 乙 | 3 | 正答 2 | 0\r\nC 丙 | 0 | 0 | 正答 5",
  );
});
