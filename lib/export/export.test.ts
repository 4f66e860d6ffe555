import { parse } from "papaparse";
import { METHOD_IDS, methodOf } from "@/lib/methods/table";
import { reading } from "@/test/support/reading";
import { correctRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { responsesCsv, servingCsv } from "./csv";
import { fileName } from "./file-name";

const rowsOf = (csv) => parse(csv, { header: true, skipEmptyLines: true, delimiter: "," }).data;
const csvOf = ({ study, responses }, withExcluded = false) =>
  responsesCsv(study, responses, withExcluded);
const HOSTILE = { name: '<b>"a,b"/[1]', samples: ["=1+1", "<script>"] };

test.each(METHOD_IDS)("a %s CSV has a BOM, CRLF and a cell under every heading", (method) => {
  const csv = csvOf(tastingRecord(readyStudy(method), 3));
  expect(csv).toMatch(/^\uFEFFstudy,panelist,[^\n]+\r\n/);
  expect(csv).not.toMatch(/undefined|NaN|[^\r]\n/);
  expect(new Set(parse(csv, { skipEmptyLines: true }).data.map((row) => row.length)).size).toBe(1);
});

test.each(["=1+1", "+1", "-1", "@a", "＝1", "＋1", "－1", "＠a", "\t1", "\r1", "=1\n2"])(
  "%j stays text in a spreadsheet",
  (comment) => {
    const record = correctRecord(readyStudy("triangle"), 1, 1);
    record.responses[0].comment = comment;
    expect(rowsOf(csvOf(record))[0].comment).toBe(`'${comment}`);
  },
);

test("a score of −3 stays a number", () => {
  expect(csvOf(tastingRecord(readyStudy("sd"), 1, { taste: () => 0, noise: 0 }))).toContain(
    ",-3\r\n",
  );
});

test("excluded responses are left out unless asked for, and then marked", () => {
  const record = correctRecord(readyStudy("triangle"), 1, 2);
  Object.assign(record.responses[1], { excluded: true, excludeReason: "かぜ", panelistLabel: "" });
  expect(rowsOf(csvOf(record))).toMatchObject([{ panelist: "P01", correct: "1" }]);
  expect(rowsOf(csvOf(record, true))).toMatchObject([
    { excluded: "0" },
    { panelist: "#2", correct: "0", excluded: "1", exclude_reason: "かぜ" },
  ]);
  expect(reading(record)).toContain("#2（トレイ 2）：かぜ");
});

test("QDA's second CSV adds the tray and the sample to the same rows", () => {
  const { study, responses } = tastingRecord(readyStudy("qda"), 3);
  const plain = rowsOf(responsesCsv(study, responses, false));
  const full = rowsOf(responsesCsv(study, responses, false, methodOf("qda").csvWithSamples));
  expect(Object.keys(plain[0]).join()).toBe("study,panelist,code,attribute,value");
  expect(full).toEqual(
    plain.map((row) => ({
      ...row,
      tray: row.panelist.at(-1),
      sample: study.samples.find(({ codes }) => codes[0] === row.code).label,
    })),
  );
});

test.each([
  [false, "study,panelist,tray,code,profile,rating,容量,価格"],
  [true, "study,panelist,tray,code,profile,rating,excluded,exclude_reason,容量,価格"],
])("conjoint's factors come last (exclusions: %s)", (withExcluded, heading) => {
  const rows = rowsOf(csvOf(tastingRecord(readyStudy("conjoint"), 2), withExcluded));
  expect(Object.keys(rows[0]).join()).toBe(heading);
  expect(rows.map((row) => `${row.容量} / ${row.価格}`)).toEqual(rows.map((row) => row.profile));
});

test.each([
  [false, ["comment", "submitted_at", "source"]],
  [true, ["excluded", "exclude_reason", "source"]],
])("a discrimination row ends with its source (exclusions: %s)", (withExcluded, last) => {
  const record = correctRecord(readyStudy("triangle"), 1, 2);
  record.responses[1].source = "paper";
  const rows = rowsOf(csvOf(record, withExcluded));
  expect(Object.keys(rows[0]).slice(-3)).toEqual(last);
  expect(rows.map(({ source }) => source)).toEqual(["tablet", "paper"]);
});

test("the serving CSV has a row for each cup", () => {
  const rows = rowsOf(servingCsv(readyStudy("duo_trio", HOSTILE)));
  expect(rows).toHaveLength(36);
  expect(rows[0]).toMatchObject({ study: HOSTILE.name, tray: "1", position: "1", code: "R" });
  expect(new Set(rows.map(({ sample }) => sample))).toEqual(new Set(["'=1+1", "<script>"]));
});

test("the summary gives the key from every code to its sample", () => {
  const record = correctRecord(readyStudy("triangle", { config: { codes: "perCup" } }), 8, 12);
  const keyLines = reading(record)
    .split("\r\n")
    .filter((line) => /^[AB] .* \| 18$/.test(line));
  for (const { code, sample } of record.study.trays.flatMap(({ cups }) => cups))
    expect(keyLines[sample]).toContain(code);
});

test.each([
  [HOSTILE.name, "b_a,b_1_回答.csv"],
  ["../..", "回答.csv"],
  ["50% #1|a\nb", "50_1_a_b_回答.csv"],
  ["あ".repeat(60), `${"あ".repeat(60)}_回答.csv`],
])("a study named %j is saved as %s", (title, name) =>
  expect(fileName(title, "回答", "csv")).toBe(name),
);

test.each(["a", "あ", "🍙"])(
  "long names of %s that differ at the end get files of their own",
  (letter) => {
    const names = ["1", "2", "🍙", "🍘"].map((last) =>
      fileName(letter.repeat(59) + last, "回答_試料名つき", "csv"),
    );
    expect(new Set(names).size).toBe(4);
    for (const name of names) expect(Buffer.byteLength(name)).toBeLessThan(240);
  },
);
