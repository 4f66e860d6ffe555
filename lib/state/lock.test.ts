// The ways past the lock that must stay shut.
import { memoryRepositories, sqlRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { readyStudy } from "@/test/support/studies";
import { leaderLeft } from "./panel-slice";
import { admitLeader, openSheet, startSession } from "./panel-thunks";
import { setPin } from "./pin-thunks";
import { createStudy, openStudy, readNewestStudies } from "./study-thunks";

const PIN = "2580";
const study = readyStudy("triangle");
const unavailable = () => Promise.reject(new Error("Keychain unavailable"));

async function after(stored, ...steps) {
  const app = await testStore(stored);
  for (const step of [createStudy(study), openStudy(study.id), ...steps]) await app.dispatch(step);
  return { ...app, stored, phase: () => app.getState().panel.phase.name };
}

const atHandBack = async (repositories = memoryRepositories) =>
  after(await repositories(), setPin(PIN), startSession(study.id), leaderLeft());

test("during a lockout not even the right PIN admits", async () => {
  const { dispatch, phase } = await atHandBack();
  for (const _ of [1, 2, 3, 4, 5]) await dispatch(admitLeader("0000"));
  expect([await dispatch(admitLeader(PIN)), phase()]).toEqual(["blocked", "handBack"]);
});

test("nobody is admitted while the PIN's record cannot be read", async () => {
  const { dispatch, phase, stored } = await atHandBack();
  stored.pin.load = unavailable;
  expect([await dispatch(admitLeader(PIN)), phase()]).toEqual(["failed", "handBack"]);
});

test("a record that has gone matches no PIN", async () => {
  const { dispatch, phase, stored } = await atHandBack();
  stored.pin.load = async () => null;
  expect([await dispatch(admitLeader(PIN)), phase()]).toEqual(["wrong", "handBack"]);
});

test("a secure store that fails at launch is not taken for an empty one", async () => {
  const { stored } = await atHandBack(sqlRepositories);
  stored.vault.read = unavailable;
  await expect(testStore(stored)).rejects.toThrow("Keychain unavailable");
});

test("setting a PIN lifts no lock", async () => {
  const { dispatch, stored } = await atHandBack();
  await dispatch(setPin("1111"));
  expect((await testStore(stored)).getState().panel.lock).toMatchObject({ studyId: study.id });
});

test("no session starts without a PIN to end it", async () => {
  const { dispatch, getState } = await after(await memoryRepositories());
  expect([await dispatch(startSession(study.id)), getState().panel.lock]).toEqual([false, null]);
});

test("a session starts with the last printout gone from the page", async () => {
  const { device } = await atHandBack();
  expect(device.discardPrintedPage).toHaveBeenCalled();
});

test("only the desk opens a sheet, and the desk's idle lock closes none", async () => {
  const { dispatch, phase } = await atHandBack();
  expect([await dispatch(openSheet(1, "P01")), phase()]).toEqual([false, "handBack"]);
  await dispatch(admitLeader(PIN));
  await dispatch(openSheet(1, "P01"));
  dispatch(leaderLeft());
  expect(phase()).toBe("sheet");
});

test("a locked launch reads no list of studies", async () => {
  const { dispatch, getState } = await testStore((await atHandBack()).stored);
  await dispatch(readNewestStudies());
  expect(getState().studies.list).toBeNull();
});
