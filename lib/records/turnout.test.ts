import { reading } from "@/test/support/reading";
import { correctInRounds } from "@/test/support/rounds";
import { correctRecord, labelledRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { reportOf } from "./results";
import { partFor, withShares } from "@/lib/tablets/shares";

const ofThirtySix = (correct, n) =>
  correctRecord(readyStudy("triangle", { targetPanelists: 36 }), correct, n);
const firstAnswers = (record, count) => ({
  ...record,
  responses: record.responses.slice(0, count),
});

test("with rounds, the plan is met only when the answers are all in", () => {
  const record = correctInRounds("triangle", Array(12).fill(2), 4);
  expect(reading(record)).toContain("集計 12人・延べ48回答（予定 12人・延べ48回答、除外 0件）");
  expect(reading(record)).not.toContain("途中経過");
  expect(reading(firstAnswers(record, 24))).toContain("12人・延べ24回答の時点の途中経過");
});

test("someone whose every answer is excluded is not counted", () => {
  const record = correctInRounds("triangle", [2, 2, 2], 2);
  const responses = record.responses.map((one) => ({
    ...one,
    excluded: one.panelistLabel === "P3",
  }));
  expect(reading({ ...record, responses })).toContain(
    "集計 2人・延べ4回答（予定 3人・延べ6回答、除外 2件）",
  );
});

test.each(["running", "closed"])("a %s tablet that holds a part gives no verdict", (state) => {
  const part = partFor(withShares(ofThirtySix(0, 0), 3), 2);
  const study = { ...part.study, state };
  const responses = ofThirtySix(36, 36).responses.slice(12, 22);
  expect(reportOf({ study, responses })).toMatchObject({
    verdict: { found: false },
    interim: false,
    cautions: [],
    charts: [],
    tables: [],
  });
  const text = reading({ ...part, study, responses });
  for (const words of ["判定：分担中", "12件のうち、10件", "端末1で", "予定 この端末で12件"])
    expect(text).toContain(words);
  expect(text).not.toMatch(/p値|正答/);
});

test("two sheets each are not twice the people", () => {
  const record = tastingRecord(readyStudy("qda", { targetPanelists: 10 }), 20);
  expect(reading(labelledRecord(record, (at) => `P${at % 10}`))).toContain("集計 10人・延べ20回答");
});

test.each([
  ["ranking", false],
  ["scoring", false],
  ["paired_comparison", false],
  ["sd", false],
  ["qda", false],
  ["matching", true],
  ["conjoint", true],
  ["triangle", true],
])("three %s sheets from one person are enough: %s", (method, isEnough) => {
  const text = reading(labelledRecord(tastingRecord(readyStudy(method), 3), () => "田中"));
  expect(text.includes("現在は1人で、あと1人です")).toBe(!isEnough);
});

test("with rounds, more people than planned is pointed out beside the conclusion", () => {
  const record = correctRecord(readyStudy("triangle", { rounds: 4 }), 19, 48);
  const among = (people) => reading(labelledRecord(record, (index) => `名前${index % people}`));
  expect(among(20)).toContain("予定は12人ですが、番号や名前から20人として数えています");
  expect(among(12)).not.toContain("予定は12人ですが");
});

test("ten people who each give two of twenty planned sheets are not half a panel", () => {
  const record = tastingRecord(readyStudy("qda", { targetPanelists: 20 }), 20);
  expect(reading(labelledRecord(record, (index) => `名前${index % 10}`))).toContain(
    "集計 10人・延べ20回答（予定 延べ20回答、",
  );
});
