import { METHOD_IDS } from "@/lib/methods/table";
import { localTime } from "@/lib/study/figures";
import { version } from "@/package.json";
import { reading } from "@/test/support/reading";
import {
  closedRecord,
  correctRecord,
  labelledRecord,
  NOW,
  readyStudy,
  tastingRecord,
} from "@/test/support/studies";
import { reportPage } from "./report-page";

const LATER = "2027-02-03T04:05:00.000Z";
const minute = (time) => localTime(time).slice(0, 16);
const htmlOf = (record, edition = "record") => reportPage(record, edition, LATER).html;
const textOf = (record, edition) =>
  htmlOf(record, edition)
    .split("<body>")[1]
    .replace(/[\u2068\u2069]/g, "")
    .replace(/(<[^>]+>|\s)+/g, " ");

function triangle(options = {}) {
  const study = readyStudy("triangle", { remarks: "実施者 山田\nロット 1201A", ...options });
  const record = correctRecord(study, 8, 14);
  for (const response of record.responses.slice(12))
    Object.assign(response, { excluded: true, excludeReason: "かぜ" });
  for (const response of record.responses.slice(0, 3)) response.source = "paper";
  return record;
}

test("the record has all that a signer needs", () => {
  const record = closedRecord(triangle());
  const text = textOf(record);
  const wanted = [
    "しょうゆの比較",
    `作成日時 ${minute(LATER)}`,
    `バージョン ${version}`,
    "作成 確認 承認",
    "判定 有意 ",
    "3点試験法",
    "試験の目的 差があることを示す",
    "有意水準 5%",
    `回答・入力日時 ${minute(NOW)}〜`,
    `終了（${minute(NOW)}）`,
    "タブレット 9件、回答用紙 3件",
    `A 現行品 ${record.study.samples[0].codes.toSorted().join(", ")}`,
    "トレイ 13, 14：かぜ",
    "備考 実施者 山田 ロット 1201A",
    "集計 12人（予定 12人、除外 2件）",
    "p = 0.019",
  ];
  expect(wanted.filter((words) => !text.includes(words))).toEqual([]);
  expect(text).not.toContain("途中経過");
});

test("the summary has the remarks, and tells paper answers from the tablet's", () => {
  const summary = reading(triangle()).replace(/[\u2068\u2069]/g, "");
  expect(summary).toContain("■ 備考\r\n実施者 山田 ロット 1201A\r\n");
  expect(summary).toContain("回答方法：タブレット 9件、回答用紙 3件\r\n");
  expect(summary).toContain("回答用紙から入力したトレイ：1, 2, 3\r\n");
});

test("a report below its target is marked in its heading", () => {
  expect(textOf(triangle({ targetPanelists: 30 }))).toMatch(/^ 官能評価報告書 途中経過/);
});

test("codes that differ on every cup are counted and not listed", () => {
  const record = triangle({ config: { codes: "perCup" } });
  expect(textOf(record)).toMatch(/A 現行品 カップごとに2\d個/);
});

test.each(["handout", "namedHandout"])("a %s has nothing written for the record", (edition) => {
  expect(textOf(triangle(), edition)).not.toMatch(/山田|1201A|かぜ|承認/);
});

test.each(METHOD_IDS)("%s: people are named only when that is asked for", (method) => {
  const tasted = tastingRecord(readyStudy(method), 12);
  const record = labelledRecord(tasted, (index) => `佐藤${index % 6}`);
  record.responses[0].comment = "おいしい";
  Object.assign(record.responses[1], { excluded: true, excludeReason: "かぜ" });
  expect(htmlOf(record)).not.toMatch(/佐藤|おいしい|undefined|NaN/);
  expect(htmlOf(record, "handout")).not.toMatch(/佐藤|undefined|NaN/);
  expect(textOf(record, "namedHandout")).toMatch(/佐藤0 .*おいしい/);
});

test.each(METHOD_IDS)("%s: users' text is never markup, with answers or without", (method) => {
  const typed = '"><i>&amp;';
  const { samples } = readyStudy(method);
  const options = { name: typed, note: typed, remarks: typed };
  const study = readyStudy(method, { ...options, samples: samples.map((_, at) => typed + at) });
  const record = labelledRecord(tastingRecord(study, 4), (index) => typed + index);
  record.responses[0].comment = typed;
  Object.assign(record.responses[1], { excluded: true, excludeReason: typed });
  for (const html of [
    htmlOf(record),
    htmlOf(record, "namedHandout"),
    htmlOf({ ...record, responses: [] }),
  ]) {
    expect(html).not.toMatch(/<i>|&amp;/);
    expect(html).toContain("&#34;&#62;&#60;i&#62;&#38;amp;");
  }
});
