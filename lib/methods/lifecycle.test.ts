import { constantFrom, integer } from "fast-check";
import { codesInOrder } from "@/lib/study/trays";
import { anySeed, forAll } from "@/test/support/properties";
import { NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { recordFault } from "./integrity";
import {
  blankStudy,
  changesTrays,
  duplicateOf,
  settle,
  studyProblems,
  withMethod,
  withSeed,
} from "./setup";
import { METHOD_IDS } from "./table";

const ORIGIN = { id: "new", seed: 99, now: NOW };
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
        const raised = settle({ ...study, targetPanelists: targetPanelists + 7 }, [], NOW);
        expect(raised.trays.slice(0, targetPanelists)).toEqual(study.trays);
        expect(
          raised.trays.map(codesInOrder).filter((tray) => new Set(tray).size < tray.length),
        ).toEqual([]);
        expect(changesTrays(study, raised)).toBe(false);
      },
    );
  });

  test("a blank study saves as a sound draft", () => {
    const study = settle(blankStudy(method, ORIGIN, { alpha: 0.05, targetPanelists: 36 }), [], NOW);
    expect([study.state, study.trays, recordFault({ study, sessions: [], responses: [] })]).toEqual(
      ["draft", [], null],
    );
  });

  test("a duplicate is ready, with a new seed and new codes", () => {
    const { study } = tastingRecord(readyStudy(method), 3);
    const copy = duplicateOf(study, "写し", ORIGIN);
    expect(copy).toMatchObject({ id: "new", seed: 99, state: "ready", config: study.config });
    expect(copy.samples.map(({ label }) => label)).toEqual(study.samples.map(({ label }) => label));
    expect(copy.samples.map(({ codes }) => codes)).not.toEqual(
      study.samples.map(({ codes }) => codes),
    );
  });
});

test("lowering the target keeps every tray that was served", () => {
  const { study, responses } = tastingRecord(readyStudy("triangle", { targetPanelists: 30 }), 8);
  expect(settle({ ...study, targetPanelists: 3 }, responses, NOW).trays).toEqual(
    study.trays.slice(0, 8),
  );
});

test("a new code keeps the orders, and counts as a change to poured trays", () => {
  const study = readyStudy("triangle");
  const recoded = settle(
    { ...study, samples: [{ ...study.samples[0], codes: ["100", "101"] }, study.samples[1]] },
    [],
    NOW,
  );
  const orders = ({ trays }) => trays.map(({ cups }) => cups.map(({ sample }) => sample));
  expect(orders(recoded)).toEqual(orders(study));
  expect(changesTrays(study, recoded)).toBe(true);
});

test("swapping the labels or going back to a draft changes poured trays; renaming the study does not", () => {
  const study = readyStudy("triangle");
  const changes = (edited) => changesTrays(study, settle(edited, [], NOW));
  expect(
    [relabelled(study, "減塩品", "現行品"), { ...study, name: "" }, { ...study, name: "別名" }].map(
      changes,
    ),
  ).toEqual([true, true, false]);
});

test("the same seed gives the same trays", () => {
  expect(settle(withSeed(readyStudy("triangle", { seed: 1 }), 2), [], NOW).trays).toEqual(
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
