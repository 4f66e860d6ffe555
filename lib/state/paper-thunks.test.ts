import {
  array,
  boolean,
  constantFrom,
  integer,
  nat,
  record as fields,
  assert,
  asyncProperty,
} from "fast-check";
import { ballotView, unansweredTrays } from "@/lib/paper/ballots";
import { recordFault } from "@/lib/records/integrity";
import { withAnswer, withResponseChanged } from "@/lib/records/lifecycle";
import { isNameTaken } from "@/lib/paper/keying";
import { paperRow } from "@/lib/paper/rows";
import { reportOf } from "@/lib/records/results";
import { range } from "@/lib/stats/arrays";
import { groupByPerson } from "@/lib/study/people";
import { seededDraw } from "@/lib/study/random";
import { SEEDED } from "@/test/support/properties";
import { memoryRepositories, sqlRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { answeredRecord, labelledRecord, NOW, readyStudy } from "@/test/support/studies";
import { clearBallot, enterBallot } from "./paper-thunks";
import { changeStudy, createStudy, openStudy, setStudyClosed } from "./study-thunks";

async function keying(study, repositories = memoryRepositories) {
  const stored = await repositories();
  const { dispatch, getState, device } = await testStore(stored);
  await dispatch(createStudy(study));
  await dispatch(openStudy(study.id));
  const shown = () => getState().studies.current;
  const change = (step) => dispatch(changeStudy(study.id, step));
  return {
    stored,
    device,
    shown,
    labels: () => shown().responses.map(({ panelistLabel }) => panelistLabel),
    row: (tray) => paperRow(shown(), tray),
    enter: (tray, mark, typed = {}) => dispatch(enterBallot(study.id, { tray, mark, ...typed })),
    clear: (tray) => dispatch(clearBallot(study.id, tray)),
    close: () => dispatch(setStudyClosed(study.id, true)),
    setExcluded: (index, excluded) =>
      change((record) => withResponseChanged(record, record.responses[index].id, { excluded })),
    onTablet: (tray, panelistLabel = "P01") =>
      change((record) =>
        withAnswer(
          record,
          { id: "tablet", startedAt: NOW },
          {
            id: device.newId(),
            source: "tablet",
            tray,
            panelistLabel,
            marks: [[0]],
            comment: "",
            submittedAt: NOW,
          },
        ),
      ),
  };
}

const TESTS = [
  ["triangle", {}],
  ["duo_trio", {}],
  ["paired_difference", { sidedness: "one", expectedSample: 1 }],
  ["paired_preference", {}],
  ["paired_preference", { allowNoPreference: true }],
];

describe.each([
  [40, 1, "shared"],
  [40, 1, "perCup"],
  [10, 4, "perCup"],
])("%i people with %i trays each and %s codes", (targetPanelists, rounds, codes) => {
  test.each(TESTS)(
    "give the tablet's result in 40 unawaited taps: %s %j",
    async (method, config) => {
      const study = readyStudy(method, { targetPanelists, rounds, config: { ...config, codes } });
      const view = ballotView(study, study.trays[0]);
      const draw = seededDraw(1, method);
      const marks = range(40).map(() => draw(view.codes.length + Number(view.offersNoPreference)));
      const paper = await keying(study);
      await Promise.all(marks.map((mark, index) => paper.enter(index + 1, mark)));

      const tablet = labelledRecord(
        answeredRecord(study, 40, (_, __, index) => [[marks[index]]]),
        (index) =>
          rounds > 1 ? `紙${String(Math.floor(index / rounds) + 1).padStart(2, "0")}` : "",
      );
      const kept = await paper.stored.studies.load(study.id);
      expect(reportOf(kept)).toEqual(reportOf(tablet));
      expect(groupByPerson(paper.labels(), (label) => label)).toHaveLength(targetPanelists);
      expect(range(40).map((index) => paper.row(index + 1).mark)).toEqual(marks);
      expect(recordFault(kept)).toBeNull();
    },
  );
});

test("a correction keeps the response, its name and its comment; clearing frees the tray", async () => {
  const paper = await keying(readyStudy("triangle"));
  await paper.enter(3, 0, { name: " 佐藤 ", comment: "苦い" });
  const [{ id }] = paper.shown().responses;
  await paper.enter(3, 2);
  const chosenCode = paper.shown().study.trays[2].cups[2].code;
  expect(paper.shown().responses).toMatchObject([
    { id, source: "paper", panelistLabel: "佐藤", comment: "苦い", answers: { chosenCode } },
  ]);
  await paper.clear(3);
  expect(unansweredTrays(paper.shown())).toHaveLength(12);
});

test.each([
  ["a mark past the cups", "triangle", 1, 3, {}],
  ["no preference where it is not offered", "paired_preference", 1, 2, {}],
  ["a tray that the study lacks", "triangle", 13, 0, {}],
  ["too long a name", "triangle", 1, 0, { name: "あ".repeat(41) }],
  ["a method without ballots", "ranking", 1, 0, {}],
])("%s is refused", async (_, method, tray, mark, typed) => {
  const paper = await keying(readyStudy(method));
  expect(await paper.enter(tray, mark, typed)).toBe(false);
  expect(paper.shown().responses).toEqual([]);
});

test("a closed study's ballots cannot be added, corrected or cleared", async () => {
  const paper = await keying(readyStudy("triangle"));
  await paper.enter(1, 0);
  await paper.close();
  const closed = paper.shown();
  expect([await paper.enter(2, 0), await paper.enter(1, 1), await paper.clear(1)]).not.toContain(
    true,
  );
  expect(paper.shown()).toBe(closed);
});

test("a tray answered on the tablet takes a ballot only once that answer is excluded", async () => {
  const paper = await keying(readyStudy("triangle"));
  await paper.onTablet(1);
  expect(paper.row(1)).toMatchObject({ mark: null, name: "", besides: "tablet" });
  expect(await paper.enter(1, 1)).toBe(false);
  await paper.setExcluded(0, true);
  await paper.enter(1, 1);
  await paper.setExcluded(0, false);
  expect(paper.row(1)).toMatchObject({ mark: 1, besides: "another" });
  await paper.clear(1);
  expect(paper.shown().responses).toMatchObject([{ source: "tablet" }]);
});

test("an excluded ballot stays on record when its tray is answered again", async () => {
  const paper = await keying(readyStudy("triangle"));
  await paper.enter(1, 0, { name: "佐藤" });
  await paper.setExcluded(0, true);
  const [excluded] = paper.shown().responses;
  expect(paper.row(1)).toMatchObject({ mark: null, name: "", besides: "excluded" });
  await paper.enter(1, 2);
  expect(paper.shown().responses).toMatchObject([excluded, { excluded: false, panelistLabel: "" }]);
});

describe("with rounds", () => {
  const study = readyStudy("triangle", { targetPanelists: 3, rounds: 3 });

  test("one name covers a person's earlier and later ballots, and nobody else's", async () => {
    const paper = await keying(study);
    for (const tray of [3, 4]) await paper.enter(tray, 0);
    await paper.enter(5, 0, { name: "佐藤" });
    for (const tray of [6, 7]) await paper.enter(tray, 0);
    expect(paper.labels()).toEqual(["紙01", "佐藤", "佐藤", "佐藤", "紙03"]);
    await paper.enter(4, 0, { name: " " });
    expect(paper.labels()).toEqual(["紙01", "紙02", "紙02", "紙02", "紙03"]);
  });

  test("a name is questioned only where it would give somebody too many trays", async () => {
    const paper = await keying(study);
    await paper.enter(1, 0, { name: "佐藤 花" });
    await paper.onTablet(7, "鈴木");
    expect(isNameTaken(paper.shown(), 2, "佐藤花")).toBe(false);
    expect(isNameTaken(paper.shown(), 4, "佐藤花")).toBe(true);
    expect(isNameTaken(paper.shown(), 4, "鈴木")).toBe(true);
    expect(isNameTaken(paper.shown(), 8, "鈴木")).toBe(false);
  });
});

test("whichever write fails, what is shown is what is stored, and the tablet's answers stand", () => {
  const step = fields({
    action: constantFrom("enter", "enter", "clear", "onTablet"),
    tray: integer({ min: 1, max: 4 }),
    mark: nat(2),
    named: boolean(),
    failingWrite: nat(6),
  });
  const study = readyStudy("triangle", { targetPanelists: 2, rounds: 2 });
  const onTablet = ({ responses }) => responses.filter(({ source }) => source === "tablet");
  return assert(
    asyncProperty(array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      const paper = await keying(study, sqlRepositories);
      for (const { action, tray, mark, named, failingWrite } of steps) {
        const before = paper.shown();
        paper.stored.failWrite(failingWrite);
        if (action === "onTablet") {
          await paper.onTablet(tray);
          continue;
        }
        const done = await paper[action](tray, mark, named ? { name: `名前${mark}` } : {});
        if (done) expect(paper.row(tray).mark).toBe(action === "enter" ? mark : null);
        else expect(paper.shown()).toBe(before);
        expect(await paper.stored.studies.load(study.id)).toEqual(paper.shown());
        expect(onTablet(paper.shown())).toEqual(onTablet(before));
      }
    }),
    { ...SEEDED, numRuns: 25 },
  );
});
