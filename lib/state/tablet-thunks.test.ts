import { readFileSync } from "node:fs";
import { METHOD_IDS } from "@/lib/methods/table";
import { deskOf } from "@/lib/records/desk";
import { newRecord } from "@/lib/records/lifecycle";
import { backupText } from "@/lib/storage/backup-file";
import { headcount, isCounted } from "@/lib/study/people";
import { tabletsStillOut } from "@/lib/tablets/shares";
import { leaderFrom, leaderWith } from "@/test/support/leader";
import { reading } from "@/test/support/reading";
import { sqlRepositories } from "@/test/support/repositories";
import { closedRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { mergeFromFiles } from "./merge-thunks";
import { clearBallot } from "./paper-thunks";
import {
  deleteResponse,
  excludeResponse,
  includeResponse,
  reassignPerson,
} from "./response-thunks";
import { restoreFromFiles } from "./restore-thunks";
import { closeStudy, saveSetup } from "./study-thunks";
import { splitStudy, takeOver } from "./tablet-thunks";

const withResponses = (record, start, end) => ({
  ...record,
  responses: record.responses.slice(start, end),
});
const fileOf = (...records) => backupText(records, NOW);
const merge = (leader, files, replyTo = undefined) =>
  leader.run(mergeFromFiles(leader.current().study), files, replyTo);
const record = tastingRecord(readyStudy("triangle"), 6);

async function splitAmong(tablets, options = {}) {
  const home = await leaderWith([newRecord(readyStudy("triangle", options), NOW)]);
  await home.dispatch(splitStudy("triangle-1", tablets));
  const others = [];
  for (let tablet = 2; tablet <= tablets; tablet++)
    others.push(await leaderFrom(await home.shareFile(tablet)));
  return [home, ...others];
}

describe("a merge", () => {
  test.each(METHOD_IDS)("of %s, answered in two halves, reads as on one tablet", async (method) => {
    const whole = tastingRecord(readyStudy(method), 12);
    const home = await leaderWith([withResponses(whole, 6)]);
    const file = fileOf(withResponses(whole, 0, 6));
    expect(await merge(home, [file], () => "close")).toEqual([
      expect.stringContaining("追加する回答：6件"),
    ]);
    expect(home.current().responses).toHaveLength(6);
    await merge(home, [file]);
    expect(reading(await home.stored.studies.load(whole.study.id))).toBe(reading(whole));
    expect(await merge(home, [file])).toEqual([expect.stringContaining("新しい回答はありません")]);
  });

  test("takes a version 1 backup into the same study, and into a restored copy of it", async () => {
    const source = await sqlRepositories(readFileSync("test/released/1.0.0/sensory.db"));
    const whole = await source.studies.load("triangle-1");
    for (const id of ["triangle-1", "triangle-1~1"]) {
      const home = await leaderWith([
        { study: { ...whole.study, id, state: "ready" }, sessions: [], responses: [] },
      ]);
      await merge(home, [readFileSync("test/released/1.0.0/backup.json")]);
      const gist = ({ responses }) =>
        responses.map(({ answers, excluded, personId }) => [answers, excluded, personId]);
      expect(gist(home.current())).toEqual(gist(whole));
    }
  });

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
  ])("is refused with its cause: %s", async (_, ours, theirs, cause) => {
    expect(await merge(await leaderWith([ours]), [fileOf(theirs)])).toEqual([
      expect.stringContaining(cause),
    ]);
  });

  test("whose write fails at any statement changes nothing", async () => {
    const [home, second] = await splitAmong(2);
    await second.answer("佐藤");
    const [file, before] = [await second.studyFile(), home.current()];
    let nth = 0;
    while (home.current() === before) {
      expect([
        await home.stored.studies.load("triangle-1"),
        await home.stored.roster.load(),
      ]).toEqual([before, []]);
      home.stored.failWrite(++nth);
      await merge(home, [file]);
    }
    expect([nth > 3, home.labels(), home.names()]).toEqual([true, ["佐藤"], ["佐藤"]]);
  });

  test("keeps somebody typed as S2023-1, with three rounds on paper, one person", async () => {
    const [home, second] = await splitAmong(2, { targetPanelists: 2, rounds: 3 });
    await second.key(4, 0, { name: "S2023-1" });
    await home.openFiles([await second.studyFile()]);
    for (const tray of [5, 6]) await second.key(tray);
    await home.openFiles([await second.studyFile()]);
    expect([home.labels(), headcount(home.current().responses)]).toEqual([
      Array(3).fill("S2023-1"),
      1,
    ]);
  });

  test("lists an exclusion or a deletion that meets an edit made here", async () => {
    const [home, second] = await splitAmong(2);
    for (const label of ["2-P01", "2-P02"]) await second.answer(label);
    await home.openFiles([await second.studyFile()]);
    const [first, last] = home.current().responses;
    await home.dispatch(excludeResponse(first, "かぜ"));
    await home.dispatch(includeResponse(first));
    await home.dispatch(reassignPerson(last, "佐藤"));
    await second.dispatch(excludeResponse(first, "遅刻"));
    await second.dispatch(deleteResponse(last));
    expect((await home.openFiles([await second.studyFile()]))[0]).toMatch(
      /この端末でも変更したため今のまま.*トレイ 7, 8/s,
    );
    expect(home.current().responses.filter(isCounted)).toHaveLength(2);
  });
});

describe("ballots keyed on two tablets", () => {
  async function keyedTwice(theirMarks) {
    const home = await leaderWith([
      newRecord(readyStudy("triangle", { config: { codes: "perCup" } }), NOW),
    ]);
    const other = await leaderFrom(await home.studyFile());
    for (const tray of [1, 2, 3]) await home.key(tray, 0);
    for (const [index, mark] of theirMarks.entries())
      await other.key(index + 1, mark, index === 0 ? { name: "佐藤", comment: "苦い" } : {});
    const code = (tray, place) => home.current().study.trays[tray - 1].cups[place].code;
    return {
      home,
      other,
      code,
      chosen: () => home.current().responses.map(({ answers }) => answers.chosenCode),
    };
  }

  test("are each one answer, with the name and comment that either tablet typed", async () => {
    const { home, other } = await keyedTwice([0, 0, 0, 0]);
    expect((await home.openFiles([await other.studyFile()]))[0]).toMatch(
      /追加する回答：1件.*重ねて数えない回答用紙：3件/s,
    );
    expect(home.current().responses).toMatchObject([
      { panelistLabel: "佐藤", comment: "苦い" },
      {},
      {},
      { tray: 4 },
    ]);
    await other.openFiles([await home.studyFile()]);
    await merge(home, [await other.studyFile()]);
    expect([home, other].map((tablet) => tablet.current().responses.length)).toEqual([4, 4]);
  });

  test("put each disagreement to the leader, once", async () => {
    const { home, other, code, chosen } = await keyedTwice([0, 1, 2]);
    const file = await other.studyFile();
    const dialogs = await merge(home, [file], (text) =>
      text.startsWith("トレイ 2") ? "alternative" : "action",
    );
    expect(dialogs[0]).toContain(`[この端末：${code(2, 0)}]\n[ファイル：${code(2, 1)}]`);
    expect(chosen()).toEqual([code(1, 0), code(2, 0), code(3, 2)]);
    expect(await merge(home, [file])).toEqual([expect.stringContaining("新しい回答はありません")]);
    await other.key(2, 2);
    await merge(home, [await other.studyFile()]);
    expect(chosen()[1]).toBe(code(2, 2));
  });

  test("are not lost to a slip that the other tablet took back, nor brought back once deleted here", async () => {
    const { home, other } = await keyedTwice([0, 0, 0]);
    await other.dispatch(clearBallot("triangle-1", 2));
    await merge(home, [await other.studyFile()]);
    await home.dispatch(deleteResponse(home.current().responses[0]));
    await merge(home, [await other.studyFile()]);
    expect(home.current().responses.map(({ tray }) => tray)).toEqual([2, 3]);
  });

  test("leave an exclusion made here standing, unless the leader says that the tray was tasted again", async () => {
    for (const [reply, excluded] of [
      ["alternative", [true, false, false]],
      ["action", [true, false, false, false]],
    ]) {
      const { home, other } = await keyedTwice([0]);
      await home.dispatch(excludeResponse(home.current().responses[0], "無効"));
      await merge(home, [await other.studyFile()], (text) =>
        text.includes("食い違って") ? reply : "action",
      );
      expect(home.current().responses.map((response) => response.excluded)).toEqual(excluded);
    }
  });
});

test("any tablet can take over from the first, merge the rest and give the verdict", async () => {
  const [home, second, third] = await splitAmong(3, { targetPanelists: 6 });
  for (const tablet of [home, second, second, third, third]) await tablet.answer();
  await second.dispatch(takeOver("triangle-1"));
  expect(tabletsStillOut(second.current())).toEqual([3]);
  await second.openFiles([await third.studyFile()]);
  expect([tabletsStillOut(second.current()), deskOf(second.held(), { id: "new" }).tray]).toEqual([
    [],
    1,
  ]);
  await second.answer(undefined, { tray: 2 });
  await second.openFiles([await home.studyFile()]);
  expect(reading(second.current())).toMatch(/判定：有意.*集計 6人（予定 6人/s);
});

describe("opening files", () => {
  test("tells a study, a share and answers apart, in any order and all at once", async () => {
    const [home, second, third] = await splitAmong(3);
    for (const tablet of [home, second, third]) await tablet.answer();
    const fresh = await leaderWith();
    const files = [
      await third.studyFile(),
      fileOf(tastingRecord(readyStudy("sd"), 2)),
      await home.studyFile(),
      await second.studyFile(),
    ];
    const dialogs = await fresh.openFiles(files);
    expect(dialogs).toEqual([
      expect.stringContaining("試験の追加：2件"),
      expect.stringContaining("追加する回答：2件"),
      expect.stringContaining("全部で3件"),
    ]);
    expect((await fresh.stored.studies.list()).map(({ counted }) => counted).sort()).toEqual([
      2, 3,
    ]);
  });

  test("names the file that it cannot take, and changes nothing", async () => {
    const fresh = await leaderWith();
    expect(await fresh.openFiles([fileOf(record), "study,panelist"])).toEqual([
      expect.stringContaining("2.json：このアプリのバックアップではありません"),
    ]);
    expect(await fresh.stored.studies.list()).toEqual([]);
  });

  test("asks for a closed study to be reopened before it takes a share's answers", async () => {
    const [home, second] = await splitAmong(2);
    for (const tablet of [home, second]) await tablet.answer();
    await home.dispatch(closeStudy("triangle-1"));
    expect(await home.openFiles([await second.studyFile()])).toEqual([
      expect.stringContaining("試験を再開"),
    ]);
  });

  test("leads from a share that is opened again to the part already begun", async () => {
    const [home, second] = await splitAmong(2);
    await second.answer();
    expect((await second.openFiles([await home.shareFile(2)])).at(-1)).toBe("→ triangle-1");
    expect(await second.stored.studies.list()).toHaveLength(1);
  });
});

describe("a restore", () => {
  test("of last week's backup skips every study that has moved on", async () => {
    const draft = newRecord(readyStudy("sd"), NOW);
    const home = await leaderWith([record, draft]);
    const lastWeek = await home.backupFile();
    await home.answer("佐藤");
    await home.dispatch(excludeResponse(record.responses[0], "かぜ"));
    await home.dispatch(reassignPerson(record.responses[1], "鈴木"));
    await home.dispatch(closeStudy("triangle-1"));
    await home.dispatch(saveSetup({ ...draft.study, alpha: 0.01 }));
    expect(await home.run(restoreFromFiles, [lastWeek])).toEqual([
      expect.stringMatching(/追加なし.*：2件/),
    ]);
    expect(await home.stored.studies.list()).toHaveLength(2);
  });

  test("shows what it will do first, and adds another tablet's copy as a copy", async () => {
    const home = await leaderWith([withResponses(record, 3)]);
    const dialogs = await home.run(restoreFromFiles, [fileOf(record)], () => "close");
    expect(dialogs).toEqual([
      expect.stringMatching(/コピーとして追加.*1件.*回答を取り込む.*\[復元する\]/s),
    ]);
    expect(await home.stored.studies.list()).toHaveLength(1);
    await home.run(restoreFromFiles, [fileOf(record)]);
    expect(await home.stored.studies.list()).toHaveLength(2);
  });

  test("offers to bring back an answer that was deleted here, which a merge never does", async () => {
    const home = await leaderWith([withResponses(record, 0, 5)]);
    await home.answer("佐藤");
    const [before, backup] = [home.current(), await home.backupFile()];
    await home.dispatch(deleteResponse(before.responses[5]));
    const afterDeletion = await home.backupFile();
    await merge(home, [backup]);
    expect([home.labels().length, home.names()]).toEqual([5, []]);
    const [offer] = await home.run(restoreFromFiles, [backup], () => "alternative");
    expect(offer).toMatch(/削除した回答が、ファイルに1件.*\[削除した回答も戻す\]/s);
    await merge(home, [afterDeletion]);
    await home.run(restoreFromFiles, [afterDeletion]);
    expect([
      home
        .labels()
        .filter((label) => label === "佐藤")
        .join(),
      home.names(),
      (await home.stored.studies.list()).length,
    ]).toEqual(["佐藤", ["佐藤"], 1]);
    expect(reading(home.current())).toMatch(/回答を1件削除.*削除した回答を1件復元/s);
  });
});
