import { phrase } from "@/lib/i18n";
import { sqlRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { readBackupStatus, exportBackup } from "./backup-thunks";
import { deleteStudy, excludeResponse } from "./study-thunks";

const ignore = () => undefined;
const [restored, answered] = ["restored", "answered"].map((id) =>
  tastingRecord(readyStudy("triangle", { id }), 3),
);

async function opened() {
  const stored = await sqlRepositories();
  await stored.studies.addAll([restored], ignore);
  await stored.studies.save(answered);
  const app = await testStore(stored);
  await app.dispatch(readBackupStatus());
  return { ...app, stored, status: () => app.getState().studies.backup };
}

test("answers are in no backup from when they are given or changed until a file goes out", async () => {
  const { dispatch, device, status } = await opened();
  expect(status()).toEqual({ answersLeftOut: 3, writtenAt: null });
  device.sendFile.mockResolvedValueOnce("cancelled");
  await dispatch(exportBackup(ignore));
  expect(status().answersLeftOut).toBe(3);
  await dispatch(exportBackup(ignore));
  expect(status()).toEqual({ answersLeftOut: 0, writtenAt: NOW });

  await dispatch(excludeResponse(restored.responses[0], "かぜ"));
  await dispatch(readBackupStatus());
  expect(status().answersLeftOut).toBe(1);
  await dispatch(deleteStudy("restored"));
  expect(status().answersLeftOut).toBe(0);
});

test("a backup goes out even if nothing can be written afterwards", async () => {
  const { dispatch, device, stored } = await opened();
  stored.failNextWrite();
  expect(await dispatch(exportBackup(ignore))).toBeNull();
  expect([device.sendFile.mock.calls.length, device.toast.mock.calls]).toEqual([1, []]);
});

test("a second file is offered when the first is full, and takes up where that stopped", async () => {
  const { dispatch, device, stored, status } = await opened();
  const { load } = stored.studies;
  stored.studies.load = async (id) => ({ ...(await load(id)), padding: " ".repeat(26 * 2 ** 20) });
  const notice = await dispatch(exportBackup(ignore));
  expect([phrase(notice.lines[0]), status().answersLeftOut]).toEqual([
    expect.stringContaining("試験が1件"),
    3,
  ]);
  expect(await dispatch(notice.next.job(ignore))).toBeNull();
  const files = device.sendFile.mock.calls.map(([{ name, contents }]) => [
    name.slice(-7),
    ["restored", "answered"].filter((id) => Buffer.from(contents).includes(id)),
  ]);
  expect(files).toEqual([
    ["_1.json", ["restored"]],
    ["_2.json", ["answered"]],
  ]);
});
