import { array, integer } from "fast-check";
import { phrase } from "@/lib/i18n";
import { range } from "@/lib/stats/arrays";
import { byPeople, comparedRecord, rankedRecord, ratedRecord } from "@/test/support/marked-panels";
import { forAll } from "@/test/support/properties";
import { reading } from "@/test/support/reading";
import {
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

  test.each([
    [2, "有意でない", "p = 0.167"],
    [3, "有意", "p = 0.028"],
  ])("%i people in full agreement are judged by its chance", (people, verdict, p) => {
    const marks = range(people).map((person) => [1, 2, 4].map((mark) => mark + person));
    expectReading(scored(marks), verdict, "全員で完全に一致しました", p);
  });

  test("agreement is still found after sheets are averaged into fractions", () =>
    forAll(array(integer({ min: 1, max: 96 }), { minLength: 21, maxLength: 21 }), (baselines) => {
      const people = [...times(3, 1), ...times(7, 2), ...times(11, 3)];
      const marks = baselines.map((baseline) => [baseline, baseline + 3, baseline]);
      const record = byPeople(scored(marks, { min: 0, max: 100 }), people);
      expectReading(record, "有意でない", "全員で完全に一致しました", "p = 0.111");
    }));
});

describe("SD and QDA", () => {
  const sd = (marks) => ratedRecord(readyStudy("sd", { samples: ["甲", "乙"] }), marks);
  const onFirstScale = (a, b) => [a, b].map((mark) => [mark, 0, 0, 0]);

  test("twelve people who rate B above A from different baselines are significant", () => {
    const baselines = [-3, -3, -3, -2, -2, -1, 0, 1, 1, 2, 2, 2];
    const record = sd(baselines.map((a, person) => onFirstScale(a, a + (person === 0 ? 2 : 1))));
    expectReading(record, "有意", "一元配置のp値とは結果が異なる", "「重い」寄りなのは「乙」");
    expect(reading(record)).toMatch(
      /軽い – 重い \| 1\.\d\d \| 0\.\d+ \| < 0\.001 \| < 0\.001 \| 有意/,
    );
  });

  test("a scale on which all eight put the samples at opposite ends is named", () =>
    expectReading(
      sd(times(8, onFirstScale(-3, 3))),
      "有意",
      "差があるのは「軽い – 重い」です",
      "| 0.008 | 0.031 | 有意",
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

  test("speaks of one person alone, however many sheets are theirs", () =>
    expectReading(
      byPeople(rated(STEADY.map((gain) => [0, gain])), times(6, 1)),
      "推定結果",
      "このパネリストが最も重視している要因は「要因1」です（重要度100.0%）",
    ));
});

describe("two opposed camps", () => {
  const rows = (one, other, marks = [2, 4, 6, 8]) =>
    [...times(one, marks), ...times(other, marks.toReversed())].map((own, person) =>
      own.map((mark, sample) => mark + Number(sample === person % 4)),
    );
  const OVERTURNED = "評価が分かれており、それを補正すると有意ではありません";

  test("nine against three do not make a scoring test significant, and its F stays", () => {
    const record = ratedRecord(readyStudy("scoring"), rows(9, 3));
    expectReading(record, "有意でない", "F(3, 33) = 3.73、p = 0.021", `${OVERTURNED}（p = 0.076）`);
    expect(reading(record)).not.toContain("差のある組み合わせ");
  });

  test("eleven against one still do", () =>
    expectReading(ratedRecord(readyStudy("scoring"), rows(11, 1)), "有意"));

  test("nine against three do not make a ranking significant", () => {
    const ranks = [...times(9, [1, 2, 3, 4, 5]), ...times(3, [5, 4, 3, 2, 1])];
    const record = rankedRecord(readyStudy("ranking", { samples: 5 }), ranks);
    expectReading(record, "有意でない", "χ²(4) = 12.00、p = 0.017", `${OVERTURNED}（p = 0.082）`);
  });

  test("nor a paired comparison", () => {
    const values = [...times(9, [0, 1, 2, 3]), ...times(3, [3, 2, 1, 0])];
    const record = comparedRecord(readyStudy("paired_comparison"), values);
    expectReading(record, "有意でない", `${OVERTURNED}（p = 0.082）`);
  });

  test("QDA names the attribute that people agree on, and not the one that splits them", () => {
    const [split, agreed] = [rows(9, 2), rows(11, 0)];
    const marks = split.map((own, person) =>
      own.map((mark, sample) => [mark, agreed[person][sample], 0, 0, 0]),
    );
    const record = ratedRecord(readyStudy("qda"), marks);
    expectReading(
      record,
      "有意",
      "5項目のうち1項目で",
      "1項目は有意でなくなります",
      "塩味（参考）",
    );
    expect(reading(record)).toMatch(/塩味 \| .* \| 0\.00\d \| 有意でない（補正後 0\.\d+）/);
    expect(conclusionOf(record)).not.toMatch(/塩味|項目の数に応じて/);
  });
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
