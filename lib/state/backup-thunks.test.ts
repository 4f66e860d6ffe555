import { runFileJob } from "@/test/support/files";
import { sqlRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { countAnswersInNoBackup, exportBackup, readBackupStatus } from "./backup-thunks";
import { excludeResponse } from "./response-thunks";
import { deleteStudy } from "./study-thunks";

const [restored, answered] = ["restored", "answered"].map((id) =>
  tastingRecord(readyStudy("triangle", { id }), 3),
);

async function opened() {
  const stored = await sqlRepositories();
  await stored.studies.addAll([restored], () => undefined);
  await stored.studies.save(answered);
  const app = await testStore(stored);
  await app.dispatch(readBackupStatus());
  const backUp = (replyTo = undefined) => runFileJob(app, exportBackup, [], replyTo);
  return { ...app, stored, backUp, status: () => app.getState().studies.backup };
}

test("answers are in no backup from when they are given or changed until a file is saved", async () => {
  const { dispatch, device, status, backUp } = await opened();
  expect(status()).toEqual({ answersLeftOut: 3, writtenAt: null });
  device.sendFile.mockResolvedValueOnce("cancelled");
  await backUp();
  expect(status().answersLeftOut).toBe(3);
  expect(await backUp()).toEqual([]);
  expect(status()).toEqual({ answersLeftOut: 0, writtenAt: NOW });

  await dispatch(excludeResponse(restored.responses[0], "かぜ"));
  const counts = [undefined, "restored", "answered"].map((id) =>
    dispatch(countAnswersInNoBackup(id)),
  );
  expect(await Promise.all(counts)).toEqual([1, 1, 0]);
  await dispatch(deleteStudy("restored"));
  expect(status().answersLeftOut).toBe(0);
});

test("a file that the platform does not vouch for counts only once the leader does", async () => {
  const { device, status, backUp } = await opened();
  device.sendFile.mockResolvedValue("unconfirmed");
  expect(await backUp(() => "close")).toEqual([expect.stringContaining("保存できましたか")]);
  expect(status()).toEqual({ answersLeftOut: 3, writtenAt: null });
  await backUp();
  expect(status().answersLeftOut).toBe(0);
});

test("the answers of a damaged study, which the file leaves out, stay in no backup", async () => {
  const { stored, status, backUp } = await opened();
  await stored.connection.execAsync("UPDATE studies SET body = '' WHERE id = 'answered'");
  expect(await backUp()).toEqual([expect.stringContaining("データが壊れている")]);
  expect(status().answersLeftOut).toBe(3);
});

test("a backup goes out even if nothing can be written afterwards", async () => {
  const { device, stored, backUp } = await opened();
  stored.failNextWrite();
  await backUp();
  expect([device.sendFile.mock.calls.length, device.toast.mock.calls]).toEqual([1, []]);
});

test("a second file is offered when the first is full, and takes up where that stopped", async () => {
  const { device, stored, status, backUp } = await opened();
  const { load } = stored.studies;
  stored.studies.load = async (id) => ({ ...(await load(id)), padding: " ".repeat(26 * 2 ** 20) });
  const leftOutMeanwhile = [];
  const dialogs = await backUp(() => (leftOutMeanwhile.push(status().answersLeftOut), "action"));
  expect([dialogs, leftOutMeanwhile]).toEqual([[expect.stringContaining("試験が1件")], [3]]);
  const files = device.sendFile.mock.calls.map(([{ name, contents }]) => [
    name.slice(-7),
    ["restored", "answered"].filter((id) => Buffer.from(contents).includes(id)),
  ]);
  expect(files).toEqual([
    ["_1.json", ["restored"]],
    ["_2.json", ["answered"]],
  ]);
});
