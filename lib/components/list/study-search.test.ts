import { studiesMatching } from "./study-search";

const row = (name, method, state, createdAt, verdict = null) => ({
  name,
  method,
  state,
  createdAt,
  verdict,
  sampleLabels: "現行品",
});
const STUDIES = [
  row("みそ", "triangle", "closed", "2027-01-06T12:00:00", "verdict.similar"),
  row("ロット 0.05", "duo_trio", "running", "2027-02-16T12:00:00"),
  row("ダシ", "paired_comparison", "draft", "2026-12-03T12:00:00"),
];

test.each([
  ["三点", "みそ"],
  ["一対二点", "ロット 0.05"],
  ["一対比較", "ダシ"],
  ["実施中", "ロット 0.05"],
  ["類似", "みそ"],
  ["終了　現行品", "みそ"],
  ["2027-01-06", "みそ"],
  ["2027/1/6", "みそ"],
  ["01/06", "みそ"],
  ["１月６日", "みそ"],
  ["2027年", "みそ,ロット 0.05"],
  ["2026年12月", "ダシ"],
  ["0.05", "ロット 0.05"],
  ["だし", "ダシ"],
])("%s finds %s", (query, names) =>
  expect(
    studiesMatching(STUDIES, query)
      .map(({ name }) => name)
      .join(),
  ).toBe(names),
);
