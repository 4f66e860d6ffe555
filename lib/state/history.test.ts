import { reportPage } from "@/lib/export/print/report-page";
import { withAnswer } from "@/lib/records/answers";
import { leaderFrom, leaderWith } from "@/test/support/leader";
import { reading } from "@/test/support/reading";
import { correctRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { changeStudy } from "./changes";
import { exportSummary } from "./export-thunks";
import { deleteResponse, excludeResponse } from "./response-thunks";
import { splitStudy } from "./tablet-thunks";
import { closeStudy, noteResultsSeen, reopenStudy, saveSetup } from "./study-thunks";

const CAUTION = "途中の結果を見て決めた場合";

async function triangle(correct, n, targetPanelists) {
  const ready = readyStudy("triangle", { targetPanelists });
  const leader = await leaderWith([correctRecord(ready, correct, n)]);
  const { dispatch, current } = leader;
  const oddCups = correctRecord(ready, 60, 60);
  return {
    ...leader,
    look: () => dispatch(noteResultsSeen(ready.id)),
    close: () => dispatch(closeStudy(ready.id)),
    retarget: (target) => dispatch(saveSetup({ ...current().study, targetPanelists: target })),
    text: () => reading(current()),
    answerRight(tray) {
      const { answers, ...response } = oddCups.responses[tray - 1];
      const mark = oddCups.study.trays[tray - 1].cups.findIndex(
        ({ code }) => code === answers.chosenCode,
      );
      return dispatch(
        changeStudy(ready.id, (record) =>
          withAnswer(record, { id: "more", startedAt: NOW }, { ...response, marks: [[mark]] }),
        ),
      );
    },
  };
}

test("going past the plan after seeing the results, until they are significant, gives 要確認 with both", async () => {
  const study = await triangle(17, 36, 36);
  await study.look();
  await study.answerRight(37);
  expect(study.text()).toMatch(
    /判定：要確認.*36件で「有意でない」（p = 0\.058）.*37件で「有意」（p = 0\.038）.*新しい試験/s,
  );
  expect(study.text()).not.toContain("識別できる差があります");
});

test("raising the target on the way is no way round that", async () => {
  const study = await triangle(17, 36, 36);
  await study.dispatch(exportSummary(study.current()));
  await study.retarget(37);
  await study.answerRight(37);
  await study.close();
  expect(study.text()).toMatch(/判定：要確認.*37人に変更されました。途中の結果を見て/s);
});

test("the same answers are plainly significant if the results were never opened before", async () => {
  const study = await triangle(17, 36, 36);
  await study.answerRight(37);
  await study.look();
  expect(study.text()).toContain("判定：有意\r");
  expect(study.text()).not.toMatch(/最初の結果|■ 経過/);
});

test("pouring an excluded tray again is within the plan, and gives both results", async () => {
  const study = await triangle(17, 36, 36);
  await study.look();
  await study.dispatch(deleteResponse(study.current().responses[35]));
  await study.answerRight(36);
  expect(study.text()).toMatch(/判定：有意\r.*最初の結果/s);
});

test("deleting wrong answers after closing leaves both results, and the deletions with their times, on the signed page", async () => {
  const study = await triangle(12, 24, 24);
  await study.close();
  for (const response of study.current().responses.slice(-2))
    await study.dispatch(deleteResponse(response));
  for (const text of [study.text(), reportPage(study.current(), "record", NOW).html]) {
    expect(text).toMatch(/24件で「有意でない」（p = 0\.068）でしたが、現在は回答22件で「有意」/);
    expect(text).toMatch(/2027-01-06 \d\d:\d\d　回答を[12]件削除/);
  }
  expect(reportPage(study.current(), "handout", NOW).html).not.toContain("件削除");
  expect(JSON.stringify(study.current())).not.toMatch(/P23|P24/);
});

test("an exclusion after closing is no early stop", async () => {
  const study = await triangle(20, 24, 24);
  await study.close();
  await study.dispatch(excludeResponse(study.current().responses[0], "かぜ"));
  expect(study.text()).toContain("24件を集めて終了し、そのあと1件を除外");
  expect(study.text()).not.toMatch(/達しないまま|途中の結果/);
});

test.each([
  [false, "one quiet line"],
  [true, "a caution"],
])("closing at 38 of 40 with results seen: %s gives %s", async (seen) => {
  const study = await triangle(20, 38, 40);
  if (seen) await study.look();
  await study.close();
  await study.look();
  expect(study.text()).toContain("予定の40人に達しないまま、38人で終了しました。");
  expect([study.text().includes(CAUTION), study.text().includes("途中経過")]).toEqual([
    seen,
    false,
  ]);
});

test("an interim result says what the plan needs", async () => {
  expect((await triangle(4, 5, 36)).text()).toMatch(
    /判定（途中経過）.*5人の時点の途中経過です。予定の36人では、18人以上/s,
  );
});

test("a look at too few answers to judge is no look at a result", async () => {
  const study = await triangle(1, 1, 36);
  await study.look();
  expect(study.current().study.history).toEqual([]);
});

test("a change of target and a reopening are listed, from the first answer on, in any method", async () => {
  const ready = readyStudy("scoring");
  const unanswered = await leaderWith([tastingRecord(ready, 0)]);
  await unanswered.dispatch(saveSetup({ ...ready, targetPanelists: 6 }));
  expect(unanswered.current().study.history).toEqual([]);

  const { dispatch, current } = await leaderWith([tastingRecord(ready, 6)]);
  for (const step of [
    saveSetup({ ...ready, targetPanelists: 6 }),
    closeStudy(ready.id),
    reopenStudy(ready.id),
  ])
    await dispatch(step);
  expect(reading(current())).toMatch(
    /■ 経過.*12人から6人に変更.*試験を終了.*結果を表示.*試験を再開/s,
  );
  expect(reading(current())).not.toContain(CAUTION);
});

test("a disk that fails keeps nobody from the results", async () => {
  const study = await triangle(17, 36, 36);
  study.stored.failNextWrite();
  await study.look();
  expect([study.device.toast.mock.calls, study.text().includes("p = 0.058")]).toEqual([[], true]);
});

test("the history survives a backup, a restore and a merge", async () => {
  const home = await triangle(5, 10, 12);
  await home.look();
  await home.retarget(24);
  await home.dispatch(splitStudy("triangle-1", 2));
  const second = await leaderFrom(await home.shareFile(2));
  await second.answer();
  await second.answer();
  await second.dispatch(deleteResponse(second.current().responses[0]));
  await home.openFiles([await second.studyFile()]);
  await home.openFiles([await second.studyFile()]);
  expect(home.current().study.history.map(({ kind }) => kind)).toEqual([
    "seen",
    "target",
    "deleted",
  ]);
  expect((await leaderFrom(await home.backupFile())).current()).toEqual(home.current());
});
