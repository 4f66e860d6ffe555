import { readFileSync } from "node:fs";
import { phrase } from "@/lib/i18n";
import { withSheetOpened } from "@/lib/records/lifecycle";
import { partFor, withShares } from "@/lib/tablets/shares";
import { METHOD_IDS } from "@/lib/methods/table";
import { backupText } from "@/lib/storage/backup-file";
import { ownTrays } from "@/lib/study/trays";
import { reading } from "@/test/support/reading";
import { sqlRepositories } from "@/test/support/repositories";
import { testStore } from "@/test/support/store";
import { closedRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { restoreFromFile } from "./backup-thunks";
import { openStudy } from "./study-thunks";
import { previewMerge } from "./tablet-thunks";

const ignore = () => undefined;
const withResponses = (record, start, end) => ({
  ...record,
  responses: record.responses.slice(start, end),
});
const words = ({ title, lines }) => [title, ...lines].map(phrase).join("\n");

async function tablet(record, stored = undefined) {
  stored ??= await sqlRepositories();
  if (!(await stored.studies.load(record.study.id))) await stored.studies.addAll([record], ignore);
  const { dispatch, getState, device } = await testStore(stored);
  await dispatch(openStudy(record.study.id));
  const current = () => getState().studies.current;
  const withFile = (text, job) => {
    device.pickFiles.mockResolvedValue([
      { name: "file.json", size: text.length, bytes: async () => Buffer.from(text) },
    ]);
    return dispatch(job(ignore));
  };
  return {
    stored,
    current,
    withFile,
    preview: (text) => withFile(text, previewMerge(current())),
    confirm: (notice) => dispatch(notice.next.job(ignore)),
  };
}

test.each(METHOD_IDS)(
  "%s, answered in two halves and merged, reads as on one tablet",
  async (method) => {
    const whole = tastingRecord(readyStudy(method), 12);
    whole.responses.forEach((response, index) => (response.panelistLabel = `名前${index}`));
    const home = await tablet(withResponses(whole, 6));
    const file = backupText([withResponses(whole, 0, 6)], NOW);
    const notice = await home.preview(file);
    expect([words(notice), home.current().responses.length]).toEqual([
      expect.stringContaining("追加する回答：6件"),
      6,
    ]);
    await home.confirm(notice);
    expect(reading(await home.stored.studies.load(whole.study.id))).toBe(reading(whole));
    expect(await home.preview(file)).not.toHaveProperty("next");
  },
);

test("a version 1 backup merges into the same study, and into a restored copy of it", async () => {
  const file = readFileSync("test/released/1.0.0/backup.json");
  const source = await sqlRepositories(readFileSync("test/released/1.0.0/sensory.db"));
  const { id } = (await source.studies.list()).find(({ method }) => method === "triangle");
  const whole = await source.studies.load(id);
  for (const studyId of [id, `${id}~1`]) {
    const home = await tablet({
      study: { ...whole.study, id: studyId, state: "ready", closedAt: null },
      sessions: [],
      responses: [],
    });
    await home.confirm(await home.preview(file));
    expect(home.current().responses.map(({ answers, excluded }) => [answers, excluded])).toEqual(
      whole.responses.map(({ answers, excluded }) => [answers, excluded]),
    );
  }
});

const record = tastingRecord(readyStudy("triangle"), 6);

test.each([
  [
    "another study",
    record,
    tastingRecord(readyStudy("triangle", { id: "other" }), 2),
    "別の試験のファイル",
  ],
  [
    "another design",
    record,
    tastingRecord(readyStudy("triangle", { id: "triangle-1", seed: 2 }), 2),
    "条件がこの端末と違います",
  ],
  ["a closed study", closedRecord(record), record, "試験を再開"],
])("a merge is refused with its cause: %s", async (_, ours, theirs, cause) => {
  const notice = await (await tablet(ours)).preview(backupText([theirs], NOW));
  expect(notice).not.toHaveProperty("next");
  expect(words(notice)).toContain(cause);
});

test("a merge whose write fails at any statement changes nothing", async () => {
  const half = { ...withResponses(record, 3), sessions: record.sessions };
  const home = await tablet(half);
  const notice = await home.preview(backupText([withResponses(record, 0, 3)], NOW));
  let nth = 0;
  for (home.stored.failWrite(++nth); !(await home.confirm(notice)); home.stored.failWrite(++nth))
    expect([home.current(), await home.stored.studies.load(half.study.id)]).toEqual([half, half]);
  expect([nth > 3, home.current().responses.length]).toEqual([true, 6]);
});

test("restoring another tablet's copy adds it as a copy, and points to merging", async () => {
  const home = await tablet(withResponses(record, 3));
  const notice = await home.withFile(backupText([record], NOW), restoreFromFile);
  expect(words(notice)).toMatch(/コピーとして追加した試験：1件.*回答を取り込む/s);
});

test("a share that is opened again leads to the part already begun, and adds nothing", async () => {
  const share = partFor(withShares(record, 2), 2);
  const [{ number }] = ownTrays(share.study);
  const booth = await tablet(withSheetOpened(share, { id: "today", startedAt: NOW }, number));
  const notice = await booth.withFile(backupText([share], NOW), restoreFromFile);
  expect(notice.studyId).toBe(share.study.id);
  expect(await booth.stored.studies.list()).toHaveLength(1);
});
