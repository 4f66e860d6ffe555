import { memoryRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { exportBackup } from "./backup-thunks";
import { restoreFromFiles } from "./restore-thunks";
import { exportResponses, exportServingSheet, exportSummary } from "./export-thunks";
import { eraseEverything } from "./settings-thunks";
import { deleteResponse } from "./response-thunks";
import { deleteStudy, openStudy, readList } from "./study-thunks";

const record = tastingRecord(readyStudy("triangle"), 3);
const ignore = () => undefined;
const EXPORTS = [
  exportResponses(record, false),
  exportSummary(record),
  exportServingSheet(record.study),
  exportBackup({ progress: ignore }),
];

async function opened() {
  const stored = await memoryRepositories();
  await stored.studies.addAll([record], ignore);
  const app = await testStore(stored);
  await app.dispatch(readList());
  await app.dispatch(openStudy(record.study.id));
  return { ...app, stored };
}

test("an export never announces success, and a failed one says so", async () => {
  const { dispatch, device } = await opened();
  for (const thunk of EXPORTS) await dispatch(thunk);
  expect([device.sendFile.mock.calls.length, device.toast.mock.calls]).toEqual([4, []]);
  device.sendFile.mockRejectedValue(new Error("Disk full"));
  for (const thunk of EXPORTS) await dispatch(thunk);
  expect(device.toast.mock.calls).toEqual(EXPORTS.map(() => ["書き出しに失敗しました"]));
});

test("a failed read toasts and keeps what was on screen", async () => {
  const { dispatch, getState, device, stored } = await opened();
  const before = getState();
  stored.studies.list = stored.studies.load = () => Promise.reject(new Error("I/O error"));
  for (const thunk of [readList(), openStudy("another")]) await dispatch(thunk);
  expect(device.toast.mock.calls).toEqual(Array(2).fill(["読み込みに失敗しました"]));
  expect(getState()).toBe(before);
});

test("every kind of deletion empties the export cache", async () => {
  const { dispatch, device } = await opened();
  for (const thunk of [
    deleteResponse(record.responses[0]),
    deleteStudy(record.study.id),
    eraseEverything(),
  ])
    await dispatch(thunk);
  expect(device.eraseCachedFiles).toHaveBeenCalledTimes(3);
});

test("an oversized backup is refused without being read", async () => {
  const { dispatch, device } = await opened();
  const bytes = jest.fn();
  device.pickFiles.mockResolvedValue([{ size: 50 * 1024 * 1024 + 1, bytes }]);
  const show = jest.fn();
  await dispatch(restoreFromFiles({ show }));
  expect(show.mock.lastCall[0].lines[0].key).toBe("backup.tooLarge");
  expect(bytes).not.toHaveBeenCalled();
});
