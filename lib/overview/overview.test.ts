import { parse } from "papaparse";
import { overviewCsv } from "@/lib/export/csv";
import { overviewPage } from "@/lib/export/print/report-page";
import { overviewText } from "@/lib/export/summary";
import { phrase } from "@/lib/i18n";
import { METHOD_IDS } from "@/lib/methods/table";
import { withVerdictSeen } from "@/lib/records/history";
import { reportOf } from "@/lib/records/results";
import { range } from "@/lib/stats/arrays";
import { binomialLower } from "@/lib/stats/binomial";
import { pFigure } from "@/lib/study/figures";
import { asCopy } from "@/lib/tablets/restoring";
import { correctInRounds } from "@/test/support/rounds";
import {
  answeredRecord,
  correctRecord,
  listed,
  markedRecord,
  namedRecord,
  NOW,
  readyStudy,
  tastingRecord,
  votedRecord,
} from "@/test/support/studies";
import { overviewOf } from ".";
import { personRecord } from "./people";
import { rowOf } from "./rows";

const SWAPPED = ["減塩品", "現行品"];
const SIMILARITY = { config: { purpose: "similarity" } };
const names = (count) => range(count).map((person) => `評価者${person + 1}`);

function overview(records, { roster = [], order = "date", mark = null, others = [] } = {}) {
  const made = overviewOf(
    { rows: records.map(rowOf), unread: [], others },
    roster.map((name) => listed(name)),
    order,
  ).whole(mark);
  const parts = Object.fromEntries(made.parts.map(({ id, report }) => [id, report]));
  return { ...made, ...parts, text: overviewText(made, NOW) };
}
const cells = ({ tables }, table = 0) => tables[table].rows.map((row) => row.map(phrase));
const triangle = (seed, correct, n, options = {}) =>
  correctRecord(
    readyStudy("triangle", { seed, name: `試験${seed}`, targetPanelists: n, ...options }),
    correct,
    n,
  );
const byPanel = (record, people = 12) => namedRecord(record, (at) => names(people)[at % people]);

describe("pooling", () => {
  test.each([undefined, SWAPPED])(
    "two classes are one result, the second's samples being %j",
    (samples) => {
      const { pooled, text } = overview([triangle(1, 18, 38), triangle(2, 17, 40, { samples })]);
      expect(pFigure(pooled.verdict.p)).toBe("0.022");
      expect(text).toContain("78人中35人が正答しました");
      expect(text).toContain("試験ごとに別の人として");
      expect(pooled).toMatchObject({ interim: false, cautions: [], verdict: { found: true } });
    },
  );

  test("a preference follows the sample's name, not its place", () => {
    const votes = (seed, samples, ...counts) =>
      votedRecord(readyStudy("paired_preference", { seed, samples }), ...counts);
    const { pooled } = overview([votes(1, undefined, 9, 3), votes(2, SWAPPED, 2, 10)]);
    expect(pooled.lead).toMatchObject({ count: 19, share: { sample: "現行品" } });
  });

  test("a one-sided paired test pools by the sample expected, and by its first question", () => {
    const paired = (seed, samples, expectedSample, addedQuestions = []) =>
      answeredRecord(
        readyStudy("paired_difference", {
          seed,
          samples,
          config: { sidedness: "one", expectedSample, addedQuestions },
        }),
        12,
        ({ cups }, { pageSizes }) =>
          pageSizes.map(() => [cups.findIndex(({ sample }) => sample === expectedSample)]),
      );
    const first = paired(1, undefined, 0, [{ id: "q", task: "preferred", attribute: "香り" }]);
    const agreeing = overview([first, paired(2, SWAPPED, 1)]);
    expect(agreeing.pooled.lead.count).toBe(24);
    expect(agreeing.text).not.toContain("香り");
    expect(overview([first, paired(2, SWAPPED, 0)]).text).toContain(
      "比べる特性や向きが試験によって違う",
    );
  });

  test("twelve people in three similarity studies are one study of three rounds", () => {
    const correct = [3, 2, 2, 1, 1, 1, 1, 1, 1, 0, 0, 0];
    const studies = range(3).map((round) =>
      byPanel(
        markedRecord(
          readyStudy("triangle", { seed: round + 1, ...SIMILARITY }),
          correct.map((own) => round < own),
        ),
      ),
    );
    const { pooled, text } = overview(studies, { roster: names(12) });
    expect(text).toContain("12人・延べ36回答のうち、正答は13回");
    expect(pooled.verdict).toEqual(
      reportOf(correctInRounds("triangle", correct, 3, SIMILARITY)).verdict,
    );
  });

  test.each([
    ["試料名", { samples: ["現行品", "他社品"] }],
    ["有意水準", { alpha: 0.01 }],
    ["試験の目的", { config: { purpose: "difference" } }],
    ["許容できる識別者の割合", { config: { purpose: "similarity", similarityLimit: 50 } }],
  ])("studies that differ in %s are not pooled", (what, options) => {
    const { pooled } = overview([
      triangle(1, 4, 12, SIMILARITY),
      triangle(2, 4, 12, { ...SIMILARITY, ...options }),
    ]);
    expect(pooled.verdict).toBeUndefined();
    expect(pooled.conclusion.map(phrase)).toEqual([
      `${what}が試験によって違うため、合算しません。`,
    ]);
  });

  test("a study of that design that was left out is named", () => {
    const others = [triangle(3, 4, 12, { samples: SWAPPED }), triangle(4, 4, 12, { alpha: 0.01 })];
    const { pooled } = overview([triangle(1, 8, 12), triangle(2, 8, 12)], {
      others: others.map(({ study }) => study),
    });
    expect(pooled.cautions.map(phrase)).toEqual([
      "同じ条件で、合算に入れていない試験があります：試験3",
    ]);
  });

  test("an interim study makes the pool interim", () => {
    const { pooled, text } = overview([
      triangle(1, 8, 12),
      triangle(2, 8, 12, { targetPanelists: 36 }),
    ]);
    expect(pooled.interim).toBe(true);
    expect(text).toMatch(/判定（途中経過）：有意[^■]+途中経過です：試験2/);
  });

  test("a study that went on until it was significant wins no verdict in a pool", () => {
    const longer = markedRecord(
      readyStudy("triangle", { name: "延長" }),
      range(20).map((at) => at >= 7),
    );
    const atPlan = { ...longer, responses: longer.responses.slice(0, 12) };
    const { study } = withVerdictSeen(atPlan, reportOf(atPlan).verdict, NOW);
    const { pooled, text } = overview([{ ...longer, study }, triangle(2, 9, 12)]);
    expect(pooled.verdict).toEqual({ found: false, label: { key: "verdict.needsChecking" } });
    expect(text).toContain("「要確認」の試験を含みます：延長");
  });

  test("a study and its restored copy do not pool, and each answer counts once", () => {
    const original = byPanel(triangle(1, 8, 12));
    const copy = asCopy(original, `${original.study.id}~1`, "コピー");
    const made = overview([copy, original], { roster: names(12) });
    expect(made.pooled.verdict).toBeUndefined();
    expect(made.text).toContain("名簿の12人・延べ12回答");
    expect(overviewCsv(made).trim().split("\r\n")).toHaveLength(13);
  });

  test("thousands of answers keep their exact p", () => {
    const classes = range(20).map((seed) => triangle(seed, 104, 200, SIMILARITY));
    const { pooled } = overview(classes);
    expect(pooled.verdict.p).toBeCloseTo(binomialLower(2080, 4000, 1 / 3 + 0.2), 10);
    // One person comes twice, which calls for the model of repeats and changes almost nothing.
    const twice = classes.map((record, at) => ({
      ...record,
      responses:
        at < 2 ? [byPanel(record).responses[0], ...record.responses.slice(1)] : record.responses,
    }));
    const repeated = overview(twice, { roster: names(1) });
    expect(repeated.text).toContain("3999人・延べ4000回答");
    expect(repeated.pooled.verdict.p).toBeCloseTo(pooled.verdict.p, 3);
  });
});

describe("rows", () => {
  test("each has the verdict and p of its own results", () => {
    const records = [
      triangle(1, 9, 12),
      triangle(2, 4, 12, { samples: ["甲", "乙"], targetPanelists: 36 }),
      triangle(3, 5, 48, { samples: ["丙", "丁"], ...SIMILARITY }),
      triangle(4, 16, 48, { samples: ["戊", "己"], ...SIMILARITY }),
    ];
    const { rows, text } = overview(records);
    const ownP = (at) => pFigure(reportOf(records[at]).verdict.p);
    expect(cells(rows).map((row) => row.slice(1, 5))).toEqual([
      ["有意", "9／12人", ownP(0), "12"],
      ["有意でない（途中経過）", "4／12人", ownP(1), "12"],
      ["要確認※", "5／48人", "", "48"],
      ["類似", "16／48人", ownP(3), "48"],
    ]);
    expect(text).toContain("試料名が試験によって違うため、合算しません。");
    expect(text).not.toContain("偶然で平均");
  });

  test("from five, a line says how many chance would make significant", () => {
    const { text } = overview(range(5).map((seed) => triangle(seed, 4 + seed, 12)));
    expect(text).toContain("5件のうち、有意は1件です。差がなくても、偶然で平均0.25件");
  });

  test("by name, a series reads in order", () => {
    const series = ["減塩10%", "減塩５%", "減塩15%", "減塩7.5%"].map((name, seed) =>
      triangle(seed, 4, 12, { name }),
    );
    const shown = overview(series, { order: "name" }).records.map(({ study }) => study.name);
    expect(shown).toEqual(["減塩５%", "減塩7.5%", "減塩10%", "減塩15%"]);
  });

  test("every method has one, with answers or without, and users' text stays text", () => {
    const records = METHOD_IDS.flatMap((method) =>
      [0, 6].map((count) =>
        byPanel(tastingRecord(readyStudy(method, { seed: count, name: "<i>" }), count)),
      ),
    );
    const made = overview(records, { roster: names(6) });
    expect(cells(made.rows)).toHaveLength(22);
    expect(made.rows.charts[0].rows).toHaveLength(4);
    expect(overviewPage(made, NOW).html).not.toMatch(/<i>|NaN|undefined|Infinity|\{\{/);
  });
});

describe("people", () => {
  test("8 right from six triangles and four duo-trios", () => {
    const records = [
      namedRecord(triangle(1, 5, 6), () => "青木"),
      namedRecord(correctRecord(readyStudy("duo_trio"), 3, 4), () => "青木"),
      triangle(2, 4, 12),
      namedRecord(votedRecord(readyStudy("paired_preference"), 1, 1), () => "青木"),
    ];
    const made = overview(records, { roster: ["青木"] });
    expect(cells(made.people)[0].slice(3)).toEqual(["8/10", "80%", "4.0", "0.011"]);
    expect(made.text).toContain(
      "名簿の1人・延べ10回答の成績です。\r\n名前のない回答12件は含みません。",
    );

    const person = made.roster.find(({ name }) => name === "青木");
    const { summary, scores } = personRecord(made, person);
    expect(summary.map(phrase).join("")).toMatch(/10回中8回.+平均4\.0回です（p = 0\.011）/);
    expect(records.slice(0, 2).map(({ study }) => scores.get(study.id).right)).toEqual([5, 3]);
    expect(personRecord({ ...made, records: records.slice(2) }, person)).toBeNull();
  });

  test("screening: an absence is no miss, and a guesser passes 31% of the time", () => {
    // Candidate i is right in the first i % 5 tests. The last would be in all four, but misses one.
    const records = range(4).map((test) => {
      const study = readyStudy("paired_difference", {
        seed: test + 1,
        config: { sidedness: "one", expectedSample: 0 },
      });
      const mark = ({ cups }, _, at) => [
        [cups.findIndex(({ sample }) => sample === (test < at % 5 ? 0 : 1))],
      ];
      return byPanel(answeredRecord(study, test === 1 ? 24 : 25, mark), 25);
    });
    const { people, text } = overview(records, { roster: names(25), mark: 75 });
    const passed = names(25).filter((_, at) => at % 5 >= 3);
    expect(text).toContain(`25人中10人です：${passed.join(" / ")}\r\n`);
    expect(text).toContain("合格する確率は、4回答えた人で31%です");
    expect(text).toContain("最大13%です");
    expect(cells(people).at(-1)).toEqual([
      "評価者25",
      "1/1",
      "",
      "1/1",
      "1/1",
      "3/3",
      "100%",
      "1.5",
      "0.125",
      "合格",
    ]);
  });
});

test("the CSV is one rectangle, in which only named people span studies", () => {
  const config = { addedQuestions: [{ id: "q", task: "preferred", attribute: "香り" }] };
  const paired = answeredRecord(readyStudy("paired_preference", { config }), 2, () => [[0], [1]]);
  const named = [3, 4].map((seed) => byPanel(triangle(seed, 1, 2)));
  const ranked = tastingRecord(readyStudy("ranking"), 3);
  const made = overview(
    [triangle(1, 1, 2, { name: "=1" }), triangle(2, 2, 2), ...named, paired, ranked],
    { roster: names(2) },
  );
  const { data, errors } = parse(overviewCsv(made), { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  expect(data).toHaveLength(10);
  expect(new Set(data.map((row) => row.person_id)).size).toBe(8);
  expect(data[0]).toMatchObject({
    study: "'=1",
    test: "difference",
    sample_b: "減塩品",
    named: "0",
    correct: "1",
    source: "tablet",
  });
});
