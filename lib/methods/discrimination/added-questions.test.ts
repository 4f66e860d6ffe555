import { responsesCsv } from "@/lib/export/csv";
import { phrase } from "@/lib/i18n";
import { duplicateOf } from "@/lib/records/drafts";
import { reportOf } from "@/lib/records/results";
import { reading } from "@/test/support/reading";
import { answeredRecord, labelledRecord, NOW, readyStudy } from "@/test/support/studies";
import { marksOf, onPages } from ".";
import { methodOf, recordShapeOf } from "../table";

const added = (...questions) =>
  questions.map(([task, attribute], index) => ({ id: `q${index + 1}`, task, attribute }));
const addedQuestions = added(["stronger", "甘味"], ["stronger", "塩味"], ["preferred", "香り"]);
const ready = (config = {}, options = {}) =>
  readyStudy("paired_preference", {
    targetPanelists: 30,
    config: { addedQuestions, ...config },
    ...options,
  });

/** `choicesOf(sheet)` gives the sample chosen for each question, or null for no preference. */
const answered = (study, sheets, choicesOf) =>
  answeredRecord(study, sheets, ({ cups }, _, sheet) =>
    onPages(
      choicesOf(sheet).map((choice) =>
        choice === null ? 2 : cups.findIndex(({ sample }) => sample === choice),
      ),
    ),
  );
const tasting = answered(ready(), 30, (sheet) =>
  [22, 21, 24, 16].map((first) => Number(sheet >= first)),
);

test("the first question gives the verdict, and the conclusion names only what Holm confirms", () => {
  const { verdict, conclusion, charts } = reportOf(tasting);
  expect(verdict.found).toBe(true);
  expect(verdict.p).toBeCloseTo(0.016, 3);
  const words = conclusion.map(phrase).join("");
  expect(words).toContain(
    "「塩味の強さ」では、「現行品」が有意に多く選ばれました（調整後 p = 0.004）",
  );
  expect(words).not.toMatch(/甘味|香り/);
  expect(charts).toHaveLength(2);
  expect(reading(tasting)).toContain(
    [
      "甘味の強さ | 21 | 9 | 0.043 | 0.086 | 有意でない",
      "塩味の強さ | 24 | 6 | 0.001 | 0.004 | 有意",
      "香りの好み | 16 | 14 | 0.856 | 0.856 | 有意でない",
    ].join("\r\n"),
  );
});

test("each person has one vote on an added question, and an excluded answer has none", () => {
  const study = ready({ allowNoPreference: true }, { targetPanelists: 8, rounds: 2 });
  const sheets = answered(study, 16, (sheet) => [0, 1, sheet % 2, sheet < 4 ? null : 0]);
  const record = labelledRecord(sheets, (sheet) => `P${sheet >> 1}`);
  const responses = record.responses.map((response, at) => ({ ...response, excluded: at >= 14 }));
  const text = reading({ ...record, responses });
  for (const row of [
    "甘味の強さ | 0 | 7 | 0 | 0.016",
    "塩味の強さ | 0 | 0 | 7 | 1.000",
    "香りの好み | 5 | 0 | 2 | 0.125",
  ])
    expect(text).toContain(row);
});

test("the first question has a page of its own, and stored answers give their marks back", () => {
  const { study, responses } = answeredRecord(ready({ allowNoPreference: true }), 1, () => [
    [1],
    [0, 2, 1],
  ]);
  const { view, pageSizes } = methodOf(study.method).sheet(study.config, study.trays[0]);
  expect(pageSizes).toEqual([1, 3]);
  expect(marksOf(view, responses[0].answers)).toEqual([1, 0, 2, 1]);
  expect(view.questions.map(({ instruction }) => phrase(instruction))).toEqual([
    "好きな方を選んでください",
    "「甘味」が強い方を選んでください",
    "「塩味」が強い方を選んでください",
    "「香り」が好きな方を選んでください",
  ]);
});

test("an answer fits only with a possible choice for every question", () => {
  const { study, responses } = tasting;
  const { chosenCode: code } = responses[0].answers;
  const fits = (addedCodes) =>
    methodOf(study.method).fits(study.config, study.trays[0], { chosenCode: code, addedCodes });
  const choices = [
    [code, code, code],
    undefined,
    [code, code],
    [code, code, null],
    [code, code, "000"],
  ];
  expect(choices.map(fits)).toEqual([true, false, false, false, false]);
});

test("the CSV keeps its rows and columns, and gains one column for each added question", () => {
  const lines = ({ study, responses }) => responsesCsv(study, responses, true).split("\r\n");
  const plain = lines(
    answered(ready({ addedQuestions: [] }), 30, (sheet) => [Number(sheet >= 22)]),
  );
  expect(lines(tasting)).toHaveLength(plain.length);
  expect(lines(tasting)[0]).toBe(`${plain[0]},q2_stronger_甘味,q3_stronger_塩味,q4_preferred_香り`);
  expect(lines(tasting)[23]).toBe(`${plain[23]},減塩品,現行品,減塩品`);
});

test("a strength needs its attribute, and no question is asked twice", () => {
  const fieldsOf = (...questions) =>
    methodOf("paired_preference")
      .check({ ...ready().config, addedQuestions: added(...questions) })
      .map(({ field }) => field);
  expect(fieldsOf(["stronger", "甘味"], ["preferred", "甘味"])).toEqual([]);
  expect(fieldsOf(["stronger", " "], ["stronger", ""])).toEqual(["questions.1", "questions.2"]);
  expect(fieldsOf(["preferred", ""])).toEqual(["questions.1"]);
});

test("questions survive storing and duplicating, and a triangle test asks none", () => {
  const copy = duplicateOf(tasting.study, "複製", { id: "copy", seed: 2, now: NOW });
  expect(recordShapeOf(copy.method).shape.study.parse(copy).config.addedQuestions).toEqual(
    addedQuestions,
  );
  const triangle = readyStudy("triangle", { config: { addedQuestions } });
  expect(methodOf("triangle").sheet(triangle.config, triangle.trays[0]).pageSizes).toEqual([1]);
});
