import { paperRows } from "@/lib/paper/rows";
import { boothPeople, boothTray } from "@/lib/records/booth";
import { deskOf } from "@/lib/records/desk";
import { newRecord } from "@/lib/records/lifecycle";
import { servingPage } from "@/lib/export/print/serving-page";
import { leaderFrom, leaderWith } from "@/test/support/leader";
import { NOW, readyStudy } from "@/test/support/studies";
import { chooseBoothPeople, leaveBoothSheet, openBooth, openBoothSheet } from "./booth-thunks";
import { itemMarked, pageTurned } from "./panel-slice";
import {
  admitLeader,
  endSession,
  openSheet,
  startOf,
  startSession,
  submitSheet,
} from "./panel-thunks";
import { dealBallots, printBallots } from "./paper-thunks";
import { setPin } from "./pin-thunks";
import { addNames, setRetired } from "./roster-thunks";
import { splitStudy } from "./tablet-thunks";

function inBooth(leader) {
  const { dispatch, getState, current } = leader;
  const start = () => startOf(getState().panel.lock);
  const person = (name) => getState().roster.find((entry) => entry.name === name);
  const tray = () => boothTray(current(), start());
  const begin = (name) => dispatch(openBoothSheet(person(name), tray()));
  return {
    ...leader,
    person,
    tray,
    begin,
    listed: () =>
      boothPeople(leader.held(), start())
        .map(({ name }) => name)
        .join(""),
    desk: () => deskOf(leader.held(), start()),
    async taste(name) {
      await begin(name);
      dispatch(itemMarked({ item: 0, mark: 0 }));
      return dispatch(submitSheet());
    },
  };
}

async function lab(options = {}, method = "triangle") {
  const leader = await leaderWith([
    newRecord(readyStudy(method, { id: "t", targetPanelists: 2, rounds: 2, ...options }), NOW),
  ]);
  await leader.dispatch(addNames(["甲", "乙", "丙"]));
  return inBooth(leader);
}

async function opened(leader) {
  for (const step of [setPin("2580"), startSession("t"), openBooth()]) await leader.dispatch(step);
  return inBooth(leader);
}

test("people answer under their own names until they have had their rounds, and no tray is added", async () => {
  const booth = await opened(await lab());
  for (const name of "甲乙甲") await booth.taste(name);
  expect(await booth.begin("甲")).toBe(false);
  await booth.taste("丙");
  expect([booth.tray(), await booth.begin("乙")]).toEqual([null, false]);
  expect(booth.current().responses.map(({ tray, personId }) => [tray, personId])).toEqual(
    [..."甲乙甲丙"].map((name, index) => [index + 1, booth.person(name).id]),
  );
});

test("a tray that was opened and left is passed over, through a restart too, until the leader has seen it", async () => {
  const first = await opened(await lab());
  await first.begin("甲");
  await first.dispatch(leaveBoothSheet());
  await first.begin("乙");
  const booth = inBooth(await leaderWith([], first.stored));
  await booth.open("t");
  expect(booth.getState().panel).toMatchObject({
    lock: { mode: "booth" },
    phase: { name: "handBack" },
  });
  for (const name of "甲乙") await booth.taste(name);
  expect([booth.current().responses.map(({ tray }) => tray), booth.tray()]).toEqual([[3, 4], null]);
  await booth.dispatch(admitLeader("2580"));
  expect(booth.desk()).toMatchObject({ toPourAgain: [1, 2], unfinished: false });
  await booth.dispatch(openBooth());
  expect(booth.tray()).toBe(1);
});

test("stepping back while the sheet is still being opened ends on the names", async () => {
  const booth = await opened(await lab());
  await Promise.all([booth.begin("甲"), booth.dispatch(leaveBoothSheet())]);
  expect([booth.getState().panel.phase.name, booth.tray()]).toEqual(["handBack", 2]);
});

const WAYS_OFF_THE_DESK = {
  sheet: [openSheet(1, "P01"), { phase: "sheet", mode: undefined, locked: true }],
  booth: [openBooth(), { phase: "handBack", mode: "booth", locked: true }],
  end: [endSession(), { phase: "handBack", mode: undefined, locked: false }],
};

test.each(Object.keys(WAYS_OFF_THE_DESK))(
  "of the desk's buttons tapped during one write, the first counts: %s",
  async (first) => {
    const leader = await lab();
    for (const step of [setPin("2580"), startSession("t")]) await leader.dispatch(step);
    const [step, expected] = WAYS_OFF_THE_DESK[first];
    const taps = [step, ...Object.values(WAYS_OFF_THE_DESK).map(([other]) => other)];
    const outcomes = await Promise.all(taps.map(leader.dispatch));
    const { lock } = await leader.stored.pin.load();
    const phase = leader.getState().panel.phase.name;
    expect({ phase, mode: lock?.mode, locked: lock !== null }).toEqual(expected);
    expect(outcomes).toEqual([true, false, false, false]);
  },
);

test("only the active roster is listed, or the part that the leader ticked", async () => {
  const leader = await lab();
  await leader.dispatch(setRetired(leader.person("丙").id, true));
  const booth = await opened(leader);
  const onlyFirst = chooseBoothPeople([booth.person("甲").id]);
  expect([booth.listed(), await booth.begin("丙"), await booth.dispatch(onlyFirst)]).toEqual([
    "甲乙",
    false,
    false,
  ]);
  for (const step of [admitLeader("2580"), onlyFirst, openBooth()]) await booth.dispatch(step);
  expect([booth.listed(), await booth.begin("乙")]).toEqual(["甲", false]);
});

test("only the PIN leaves it, and a sheet from the desk is handed back as ever", async () => {
  const booth = await opened(await lab());
  expect([await booth.dispatch(endSession()), await booth.dispatch(openSheet(1, "P01"))]).toEqual([
    false,
    false,
  ]);
  for (const step of [admitLeader("2580"), openSheet(1, "P01"), leaveBoothSheet()])
    await booth.dispatch(step);
  expect([booth.getState().panel.phase.name, (await booth.stored.pin.load()).lock.mode]).toEqual([
    "sheet",
    undefined,
  ]);
  booth.dispatch(itemMarked({ item: 0, mark: 0 }));
  await booth.dispatch(submitSheet());
  expect(await booth.begin("甲")).toBe(false);
});

test("a share brings the names to another tablet's booth, and added questions are asked there", async () => {
  const addedQuestions = [{ id: "q", task: "stronger", attribute: "甘味" }];
  const home = await lab({ config: { addedQuestions } }, "paired_preference");
  await home.dispatch(splitStudy("t", 2));
  const booth = await opened(await leaderFrom(await home.shareFile(2)));
  await booth.begin("乙");
  for (const step of [
    itemMarked({ item: 0, mark: 0 }),
    pageTurned(1),
    itemMarked({ item: 0, mark: 1 }),
    submitSheet(),
  ])
    await booth.dispatch(step);
  await home.openFiles([await booth.studyFile()]);
  const [first, second] = home.current().study.trays[2].cups.map(({ code }) => code);
  expect(home.current().responses).toMatchObject([
    {
      tray: 3,
      personId: home.person("乙").id,
      answers: { chosenCode: first, addedCodes: [second] },
    },
  ]);
});

test("ballots that were dealt to named people are keyed with no name, and the serving sheet says whose each is", async () => {
  const leader = await lab({ targetPanelists: 3 });
  await leader.dispatch(
    dealBallots(
      "t",
      ["乙", "丙"].map((name) => leader.person(name).id),
    ),
  );
  await leader.dispatch(printBallots("t", leader.current().study.trays));
  expect(leader.device.printPage.mock.lastCall[0].html).toMatch(
    /乙　1回目.*乙　2回目.*丙　1回目.*紙03　2回目/s,
  );
  expect(servingPage(leader.current(), leader.getState().roster).html).toMatch(/乙.*乙.*丙.*丙/s);
  for (const { tray } of paperRows(leader.held())) await leader.key(tray);
  expect(leader.labels().join()).toBe("乙,乙,丙,丙,紙03,紙03");
  expect(leader.current().responses[0].personId).toBe(leader.person("乙").id);
});
