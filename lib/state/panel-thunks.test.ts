import { memoryRepositories, sqlRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { readyStudy } from "@/test/support/studies";
import { commentTyped, itemMarked, pageTurned } from "./panel-slice";
import {
  admitLeader,
  changeDesk,
  endSession,
  openSheet,
  startSession,
  submitSheet,
} from "./panel-thunks";
import { setPin } from "./pin-thunks";
import { changeSettings } from "./settings-thunks";
import { deleteResponse, excludeResponse } from "./response-thunks";
import { openStudy, createStudy, closeStudy } from "./study-thunks";

async function atSheet(method) {
  const stored = await memoryRepositories();
  const app = await testStore(stored);
  const study = readyStudy(method);
  for (const step of [
    createStudy(study),
    openStudy(study.id),
    setPin("2580"),
    startSession(study.id),
    openSheet(1, " P01 "),
  ])
    await app.dispatch(step);
  return {
    ...app,
    stored,
    phase: () => app.getState().panel.phase,
    responses: async () => (await stored.studies.load(study.id)).responses,
  };
}

test("a double tap stores one response, and hand-back waits for it", async () => {
  const { dispatch, phase, responses } = await atSheet("triangle");
  dispatch(itemMarked({ item: 0, mark: 1 }));
  const taps = [dispatch(submitSheet()), dispatch(submitSheet())];
  expect(phase().name).toBe("sheet");
  await Promise.all(taps);
  expect(await responses()).toMatchObject([{ tray: 1, panelistLabel: "P01" }]);
  expect(phase().name).toBe("handBack");
});

test("a failed write keeps the answer on the sheet, to be sent again", async () => {
  const { dispatch, phase, responses, stored, device } = await atSheet("triangle");
  dispatch(itemMarked({ item: 0, mark: 2 }));
  dispatch(commentTyped("甘い"));
  stored.failNextWrite();
  await dispatch(submitSheet());
  expect(phase().sheet).toMatchObject({ marks: [[2]], comment: "甘い", sending: false });
  expect(device.toast).toHaveBeenCalledWith(expect.stringContaining("保存に失敗しました"));
  await dispatch(submitSheet());
  expect(await responses()).toMatchObject([{ comment: "甘い" }]);
});

test("nobody gets past an unanswered page, a repeated rank or an overlong comment", async () => {
  const scoring = await atSheet("scoring");
  scoring.dispatch(pageTurned(1));
  expect([scoring.phase().sheet.page, await scoring.dispatch(submitSheet())]).toEqual([0, false]);

  const ranking = await atSheet("ranking");
  [1, 2, 2, 4].forEach((mark, item) => ranking.dispatch(itemMarked({ item, mark })));
  expect(await ranking.dispatch(submitSheet())).toBe(false);

  const triangle = await atSheet("triangle");
  triangle.dispatch(itemMarked({ item: 0, mark: 0 }));
  triangle.dispatch(commentTyped("長".repeat(501)));
  expect(await triangle.dispatch(submitSheet())).toBe(false);
});

test("a restart mid-sheet opens locked, with the sheet discarded, and cannot be ended without the PIN", async () => {
  const { dispatch, stored, responses } = await atSheet("triangle");
  dispatch(itemMarked({ item: 0, mark: 0 }));
  const restarted = await testStore(stored);
  expect(await restarted.dispatch(endSession())).toBe(false);
  expect(restarted.getState().panel).toMatchObject({
    lock: { studyId: "triangle-1" },
    phase: { name: "handBack" },
  });
  expect(await responses()).toEqual([]);
});

/** A whole run in which the user tries again after any failure. Gives the number of writes that it took. */
async function runWithFailure(nth) {
  const stored = await sqlRepositories();
  const { dispatch, getState, device } = await testStore(stored);
  const study = readyStudy("triangle", { targetPanelists: 2 });
  const current = () => getState().studies.current;
  stored.failWrite(nth);

  async function step(thunk) {
    for (let done = false; !done;) {
      done = ![false, "failed"].includes(await dispatch(thunk));
      const pin = await stored.pin.load();
      if (current()) expect(current()).toEqual(await stored.studies.load(study.id));
      expect(getState()).toMatchObject({
        settings: await stored.settings.load(),
        pin: { exists: pin !== null, failures: pin?.failures ?? 0 },
        panel: { lock: pin?.lock ?? null },
      });
    }
  }

  for (const thunk of [
    changeSettings({ theme: "dark" }),
    createStudy(study),
    openStudy(study.id),
    setPin("2580"),
    startSession(study.id),
  ])
    await step(thunk);
  for (const tray of [1, 2, 3]) {
    await step(changeDesk({ tray, label: `P${tray}` }));
    await step(openSheet(tray, `P${tray}`));
    dispatch(itemMarked({ item: 0, mark: 0 }));
    await step(submitSheet());
    expect(current().responses).toHaveLength(tray);
    await step(admitLeader("2580"));
  }
  await step(endSession());
  await step(excludeResponse(current().responses[0], "取り違え"));
  await step(deleteResponse(current().responses[1]));
  await step(closeStudy(study.id));

  expect(await stored.studies.load(study.id)).toMatchObject({
    study: { state: "closed" },
    responses: [
      { tray: 1, excluded: true },
      { tray: 3, excluded: false },
    ],
  });
  expect(device.toast).toHaveBeenCalledTimes(nth === 0 ? 0 : 1);
  return stored.writeCount();
}

test("failing each write of a full run in turn leaves the state and the database in agreement", async () => {
  const writes = await runWithFailure(0);
  expect(writes).toBeGreaterThan(30);
  for (let nth = 1; nth <= writes; nth++) await runWithFailure(nth);
});

test("a rank that no sheet offers is not stored", async () => {
  const { dispatch, responses, phase } = await atSheet("ranking");
  [1, 2, 3, 44].forEach((mark, item) => dispatch(itemMarked({ item, mark })));
  expect([await dispatch(submitSheet()), await responses(), phase().name]).toEqual([
    false,
    [],
    "sheet",
  ]);
});

test("only the right PIN leads from a sheet to the desk", async () => {
  const { dispatch, phase } = await atSheet("triangle");
  await dispatch(admitLeader("0000"));
  expect([phase().name, await dispatch(changeDesk({ tray: 2 }))]).toEqual(["sheet", false]);
  await dispatch(admitLeader("2580"));
  expect(phase().name).toBe("leader");
});
