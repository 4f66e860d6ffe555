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
import { ballotView } from "@/lib/paper/ballots";
import { paperRows } from "@/lib/paper/rows";
import { withResponseChanged } from "@/lib/records/answers";
import { withSeed } from "@/lib/records/drafts";
import { recordFault } from "@/lib/records/integrity";
import { newRecord } from "@/lib/records/lifecycle";
import { reportOf } from "@/lib/records/results";
import { wouldCountTwice, wouldExceedRounds } from "@/lib/records/rounds";
import { range } from "@/lib/stats/arrays";
import { headcount } from "@/lib/study/people";
import { seededDraw } from "@/lib/study/random";
import { leaderWith } from "@/test/support/leader";
import { SEEDED } from "@/test/support/properties";
import { reading } from "@/test/support/reading";
import { answeredRecord, labelledRecord, NOW, readyStudy } from "@/test/support/studies";
import { changeStudy } from "./changes";
import { startSession } from "./panel-thunks";
import { clearBallot, printBallots } from "./paper-thunks";
import { setPin } from "./pin-thunks";
import { includeResponse } from "./response-thunks";
import { closeStudy, saveSetup } from "./study-thunks";

async function keying(study) {
  const leader = await leaderWith([newRecord(study, NOW)]);
  const { dispatch, current } = leader;
  const rows = () => paperRows(leader.held(), leader.getState().panel.lock?.sessionId);
  return {
    ...leader,
    shown: current,
    rows,
    row: (tray) => rows()[tray - 1],
    enter: leader.key,
    clear: (tray) => dispatch(clearBallot(study.id, tray)),
    print: () => dispatch(printBallots(study.id, current().study.trays)),
    setExcluded: (index, excluded) =>
      dispatch(
        changeStudy(study.id, (record) =>
          withResponseChanged(record, record.responses[index].id, { excluded }),
        ),
      ),
    onTablet: (tray, label = "P01") => leader.answer(label, { tray }),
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
      expect(headcount(kept.responses)).toBe(targetPanelists);
      expect(paper.rows().flatMap((row) => row.marks)).toEqual(marks);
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
  expect([paper.shown().responses, paper.names()]).toEqual([[], []]);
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
  await paper.dispatch(closeStudy("triangle-1"));
  const closed = paper.shown();
  expect([await paper.enter(2, 0), await paper.enter(1, 1), await paper.clear(1)]).not.toContain(
    true,
  );
  expect(paper.shown()).toBe(closed);
});

test("a tray answered on the tablet takes a ballot only once that answer is excluded", async () => {
  const paper = await keying(readyStudy("triangle"));
  await paper.onTablet(1);
  expect(paper.row(1)).toMatchObject({ marks: null, label: "", taken: "tablet" });
  expect(await paper.enter(1, 1)).toBe(false);
  await paper.setExcluded(0, true);
  await paper.enter(1, 1);
  await paper.setExcluded(0, false);
  expect(paper.row(1)).toMatchObject({ marks: [1], besides: "another" });
  await paper.clear(1);
  expect(paper.shown().responses).toMatchObject([{ source: "tablet" }]);
});

test("an excluded ballot stays on record when its tray is answered again", async () => {
  const paper = await keying(readyStudy("triangle"));
  await paper.enter(1, 0, { name: "佐藤" });
  await paper.setExcluded(0, true);
  const [excluded] = paper.shown().responses;
  expect(paper.row(1)).toMatchObject({ marks: null, label: "", besides: "excluded" });
  await paper.enter(1, 2);
  expect(paper.shown().responses).toMatchObject([excluded, { excluded: false, panelistLabel: "" }]);
});

test("an excluded ballot whose tray was keyed again is asked about, and a tray counted twice is named", async () => {
  const paper = await keying(readyStudy("triangle", { targetPanelists: 3 }));
  for (const tray of [1, 2]) await paper.enter(tray, 0);
  await paper.setExcluded(0, true);
  expect(wouldCountTwice(paper.shown(), paper.shown().responses[0])).toBe(false);
  await paper.enter(1, 1);
  const [first, , again] = paper.shown().responses;
  expect(wouldCountTwice(paper.shown(), first)).toBe(true);
  await paper.dispatch(includeResponse(first, { insteadOf: [again], reason: "重複" }));
  expect(paper.shown().responses.map(({ excluded }) => excluded)).toEqual([false, false, true]);
  await paper.dispatch(includeResponse(again));
  expect(reading(paper.shown())).toMatch(/途中経過.*トレイ 1 には回答が2件以上あり/s);
});

test.each([
  ["the codes", (study) => withSeed(study, 9), true],
  ["the rounds", (study) => ({ ...study, rounds: 2 }), true],
  ["the note", (study) => ({ ...study, note: "乳成分を含みます" }), true],
  ["the name or target", (study) => ({ ...study, name: "別名", targetPanelists: 6 }), false],
])("a change of %s after printing puts the ballots out of date: %#", async (_, edit, outdated) => {
  const paper = await keying(readyStudy("triangle"));
  await paper.print();
  await paper.dispatch(saveSetup(edit(paper.shown().study)));
  expect([paper.shown().study.ballotsOutdated, recordFault(paper.shown())]).toEqual([
    outdated,
    null,
  ]);
  await paper.print();
  expect(paper.shown().study.ballotsOutdated).toBe(false);
});

test("an assistant under the lock neither sees nor changes what was keyed before", async () => {
  const paper = await keying(readyStudy("triangle"));
  await paper.enter(1, 0, { name: "佐藤", comment: "苦い" });
  for (const step of [setPin("2580"), startSession("triangle-1", "keying")])
    await paper.dispatch(step);
  expect(paper.row(1)).toMatchObject({ taken: "earlier", marks: null, label: "", comment: "" });
  expect([await paper.enter(1, 1), await paper.clear(1)]).toEqual([false, false]);
  expect([await paper.enter(2, 1), await paper.enter(2, 2), await paper.clear(2)]).toEqual([
    true,
    true,
    true,
  ]);
});

describe("with rounds", () => {
  const study = readyStudy("triangle", { targetPanelists: 3, rounds: 3 });

  test("an assistant cannot give a person's earlier ballots to somebody else", async () => {
    const paper = await keying(study);
    await paper.enter(1, 0, { name: "佐藤" });
    for (const step of [setPin("2580"), startSession("triangle-1", "keying")])
      await paper.dispatch(step);
    await paper.enter(2, 0, { name: "鈴木" });
    await paper.enter(3, 0);
    await paper.enter(4, 0, { name: "田中" });
    expect(paper.labels()).toEqual(["佐藤", "佐藤", "田中"]);
    expect([2, 4].map((tray) => paper.row(tray).takesName)).toEqual([false, true]);
  });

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
    const isTooMany = (tray, name, moved) =>
      wouldExceedRounds(paper.held(), name, { from: paper.row(tray).personId, moved });
    expect([isTooMany(2, "佐藤花", 3), isTooMany(4, "佐藤花", 1), isTooMany(4, "鈴木", 3)]).toEqual(
      [false, true, false],
    );
  });

  test("ballots that follow a round on the tablet are each their own person's", async () => {
    const paper = await keying(readyStudy("triangle", { targetPanelists: 4, rounds: 2 }));
    for (const label of ["P01", "佐藤", "P03"]) await paper.answer(label);
    await paper.print();
    expect(paper.device.printPage.mock.lastCall[0].html.match(/[^>]+　\d回目/g).slice(3)).toEqual([
      "P01　2回目",
      "佐藤　2回目",
      "P03　2回目",
      "紙05　1回目",
      "紙05　2回目",
    ]);
    for (const tray of [8, 5, 4]) await paper.enter(tray, 0);
    await paper.enter(6, 0, { name: "鈴木" });
    await paper.enter(7, 0, { name: "高橋" });
    const inOrder = [...paper.shown().responses].sort((a, b) => a.tray - b.tray);
    expect(inOrder.map(({ panelistLabel }) => panelistLabel).join()).toBe(
      "P01,佐藤,鈴木,P01,佐藤,鈴木,高橋,高橋",
    );
    expect(headcount(inOrder)).toBe(4);
  });

  test("one ballot can be given to somebody else, and the rest stay their person's", async () => {
    const paper = await keying(study);
    await paper.enter(1, 0);
    await paper.enter(2, 0, { name: "佐藤", alone: true });
    await paper.enter(3, 0);
    expect(paper.labels()).toEqual(["紙01", "佐藤", "紙01"]);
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
  const onTablet = ({ responses }) =>
    responses
      .filter(({ source }) => source === "tablet")
      .map(({ id, tray, answers }) => [id, tray, answers]);
  return assert(
    asyncProperty(array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      const paper = await keying(study);
      for (const { action, tray, mark, named, failingWrite } of steps) {
        const before = paper.shown();
        paper.stored.failWrite(failingWrite);
        if (action === "onTablet") {
          await paper.onTablet(tray);
          continue;
        }
        const done = await paper[action](tray, mark, named ? { name: `名前${mark}` } : {});
        if (done) expect(paper.row(tray).marks).toEqual(action === "enter" ? [mark] : null);
        else expect(paper.shown()).toBe(before);
        expect(await paper.stored.studies.load(study.id)).toEqual(paper.shown());
        expect(onTablet(paper.shown())).toEqual(onTablet(before));
      }
    }),
    { ...SEEDED, numRuns: 25 },
  );
});
