import { constantFrom, integer } from "fast-check";
import { NO_TARGET } from "@/lib/study/limits";
import { codesInOrder } from "@/lib/study/trays";
import { anySeed, forAll } from "@/test/support/properties";
import { closedRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { blankStudy, duplicateOf, withMethod, withSeed } from "./drafts";
import { recordFault } from "./integrity";
import { withSheetOpened } from "./desk";
import { newRecord, withClosed, withSetup } from "./lifecycle";
import { withAnswer } from "./answers";
import { studyProblems } from "./readiness";
import { METHOD_IDS } from "@/lib/methods/table";
import { changesTrays } from "./tray-plan";

const ORIGIN = { id: "new", seed: 99, now: NOW };
const SESSION = { id: "today", startedAt: NOW };
const settled = (form) => newRecord(form, NOW).study;
const fieldsOf = (study, locked = false) =>
  studyProblems(study, locked).map(({ field, refused }) => field + (refused ? "!" : ""));
const relabelled = (study, ...labels) => ({
  ...study,
  samples: study.samples.map((sample, index) => ({ ...sample, label: labels[index] })),
});

describe.each(METHOD_IDS)("%s", (method) => {
  test("no tray repeats a code, and raising the target changes no tray", () => {
    forAll(
      anySeed,
      integer({ min: 1, max: 40 }),
      constantFrom("balanced", "random"),
      constantFrom("shared", "perCup"),
      (seed, targetPanelists, orderMode, codes) => {
        const study = readyStudy(method, { seed, targetPanelists, orderMode, config: { codes } });
        const raised = settled({ ...study, targetPanelists: targetPanelists + 7 });
        expect(raised.trays.slice(0, targetPanelists)).toEqual(study.trays);
        expect(
          raised.trays.map(codesInOrder).filter((tray) => new Set(tray).size < tray.length),
        ).toEqual([]);
        expect(changesTrays(study, raised)).toBe(false);
      },
    );
  });

  test("a blank study saves as a sound draft", () => {
    const study = settled(blankStudy(method, ORIGIN, { alpha: 0.05, targetPanelists: 36 }));
    expect([study.state, study.trays, recordFault({ study, sessions: [], responses: [] })]).toEqual(
      ["draft", [], null],
    );
  });

  test("a duplicate is ready, with a new seed and new codes", () => {
    const { study } = tastingRecord(readyStudy(method), 3);
    const copy = settled(duplicateOf(study, "写し", ORIGIN));
    expect(copy).toMatchObject({ id: "new", seed: 99, state: "ready", config: study.config });
    expect(copy.samples.map(({ label }) => label)).toEqual(study.samples.map(({ label }) => label));
    expect(copy.samples.map(({ codes }) => codes)).not.toEqual(
      study.samples.map(({ codes }) => codes),
    );
  });
});

test("lowering the target keeps every tray that was served", () => {
  const record = tastingRecord(readyStudy("triangle", { targetPanelists: 30 }), 8);
  const { study } = record;
  expect(withSetup(record, { ...study, targetPanelists: 3 }, NOW).study.trays).toEqual(
    study.trays.slice(0, 8),
  );
});

test("a new code keeps the orders, and counts as a change to poured trays", () => {
  const study = readyStudy("triangle");
  const recoded = settled({
    ...study,
    samples: [{ ...study.samples[0], codes: ["100", "101"] }, study.samples[1]],
  });
  const orders = ({ trays }) => trays.map(({ cups }) => cups.map(({ sample }) => sample));
  expect(orders(recoded)).toEqual(orders(study));
  expect(changesTrays(study, recoded)).toBe(true);
});

test("swapping the labels or going back to a draft changes poured trays; renaming the study or mending a typo does not", () => {
  const study = readyStudy("triangle");
  const changes = (edited) => changesTrays(study, settled(edited));
  expect(
    [
      relabelled(study, "減塩品", "現行品"),
      { ...study, name: "" },
      { ...study, name: "別名" },
      relabelled(study, "現行の品", "減塩品"),
    ].map(changes),
  ).toEqual([true, true, false, false]);
});

test("the same seed gives the same trays", () => {
  expect(settled(withSeed(readyStudy("triangle", { seed: 1 }), 2)).trays).toEqual(
    readyStudy("triangle", { seed: 2 }).trays,
  );
});

test("a change of method keeps the labels that fit", () => {
  const labels = (method) =>
    withMethod(readyStudy("ranking", { samples: 3 }), method).samples.map(({ label, codes }) => [
      label,
      codes.length,
    ]);
  expect(labels("triangle")).toEqual([
    ["現行品", 2],
    ["減塩品", 2],
  ]);
});

test("what is missing makes a draft, and what is past a limit is refused", () => {
  const study = readyStudy("triangle");
  expect(fieldsOf(relabelled({ ...study, name: "　" }, "Ａ", "A "))).toEqual(["name", "samples.1"]);
  expect(fieldsOf({ ...study, name: "🍙".repeat(60) })).toEqual([]);
  expect(
    fieldsOf({
      ...study,
      name: "長".repeat(61),
      targetPanelists: 201,
      seed: NaN,
      note: "長".repeat(501),
    }),
  ).toEqual(["name!", "targetPanelists!", "note!", "seed!"]);
  expect(fieldsOf({ ...study, name: "" }, true)).toEqual(["name!"]);
  expect(fieldsOf(readyStudy("paired_difference", { config: { sidedness: "one" } }))).toEqual([
    "expectedSample",
  ]);
  expect(fieldsOf(readyStudy("paired_comparison", { samples: 2 }))).toEqual(["samples"]);
  expect(fieldsOf(readyStudy("scoring", { config: { min: 5, max: 5 } }))).toEqual(["max"]);
});

test("a change among the discrimination tests keeps the purpose and the rounds; any other starts afresh", () => {
  const study = readyStudy("triangle", { rounds: 4, config: { purpose: "similarity" } });
  expect(withMethod(study, "duo_trio")).toMatchObject({
    rounds: 4,
    config: { purpose: "similarity" },
  });
  expect(withMethod(withMethod(study, "sd"), "triangle")).toMatchObject({
    rounds: 1,
    config: { purpose: "difference" },
  });
});

test("rounds multiply the trays, up to 250, and only in the tests that take them", () => {
  const study = readyStudy("triangle", { targetPanelists: 25, rounds: 10 });
  expect(study.trays).toHaveLength(250);
  expect(fieldsOf({ ...study, targetPanelists: 26 })).toEqual(["targetPanelists!"]);
  expect(fieldsOf({ ...study, rounds: 11 })).toEqual(["rounds!"]);
  expect(fieldsOf({ ...readyStudy("sd"), rounds: 2 })).toEqual(["rounds!"]);
});

test("a closed study that is saved as a draft and then completed is still closed", () => {
  const record = closedRecord(tastingRecord(readyStudy("triangle"), 0));
  const draft = withSetup(record, { ...record.study, name: "" }, NOW);
  const whole = withSetup(draft, { ...draft.study, name: "別名" }, NOW);
  expect([draft, whole, withClosed(whole, false, NOW)].map(({ study }) => study.state)).toEqual([
    "draft",
    "closed",
    "running",
  ]);
});

test("with a response, a setup changes only the name, target, note and remarks", () => {
  const record = tastingRecord(readyStudy("triangle"), 1);
  const open = { name: "別名", targetPanelists: 6, note: "注意", remarks: "ロット3" };
  const form = readyStudy("duo_trio", { ...open, seed: 2, alpha: 0.01, rounds: 2 });
  expect(withSetup(record, form, NOW).study).toEqual({
    ...record.study,
    ...open,
    trays: record.study.trays.slice(0, 6),
    history: [{ kind: "target", at: NOW, from: 12, to: 6 }],
  });
  expect(() => withSetup(record, { ...form, name: "" }, NOW)).toThrow("Refused");
});

const entry = (tray, marks = [[0]]) => ({
  id: `answer-${tray}`,
  source: "tablet",
  tray,
  personId: "sato",
  panelistLabel: "佐藤",
  marks,
  comment: "",
  submittedAt: NOW,
});

test("a draft or closed study takes no sheet and no answer, and only a running one closes", () => {
  const ready = newRecord(readyStudy("triangle"), NOW);
  const closed = closedRecord(withSheetOpened(ready, SESSION, 1, ""));
  for (const record of [closed, withSetup(ready, { ...ready.study, name: "" }, NOW)]) {
    expect(() => withSheetOpened(record, SESSION, 1, "")).toThrow();
    expect(() => withAnswer(record, SESSION, entry(1))).toThrow();
  }
  expect(() => withClosed(ready, true, NOW)).toThrow("Refused");
  expect(() => withSheetOpened(ready, SESSION, 14, "")).toThrow("Refused");
});

test("an opened tray is no longer marked once it has been dealt anew", () => {
  const opened = withSheetOpened(newRecord(readyStudy("triangle"), NOW), SESSION, 2, "");
  const marksAfter = (form) => withSetup(opened, form, NOW).sessions[0].openedTrays;
  expect([{ ...opened.study, name: "別名" }, withSeed(opened.study, 7)].map(marksAfter)).toEqual([
    [2],
    [],
  ]);
});

test("an empty target makes a draft, unless the study has answers", () => {
  const form = { ...readyStudy("triangle"), targetPanelists: NO_TARGET };
  expect([fieldsOf(form), fieldsOf(form, true)]).toEqual([
    ["targetPanelists"],
    ["targetPanelists!"],
  ]);
  const draft = newRecord(form, NOW);
  expect([draft.study.state, recordFault(draft)]).toEqual(["draft", null]);
});

test("a duplicate keeps the note for the panel, and leaves the remarks behind", () => {
  const study = readyStudy("triangle", { note: "乳成分を含みます", remarks: "ロット3" });
  expect(duplicateOf(study, "写し", ORIGIN)).toMatchObject({ note: study.note, remarks: "" });
});
