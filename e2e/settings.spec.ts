import { readFileSync } from "node:fs";
import { storedDatabase } from "./support/database";
import { SHOWCASE } from "./support/showcase";
import { expect, test } from "./support/test";

test("defaults and the theme outlive a restart and shape new studies", async ({ app, page }) => {
  await app.open("/settings");
  await app.row("有意水準").click();
  await app.radio("1%").click();
  await app.row("テーマ").click();
  await app.radio("ダーク").click();
  await app.row("予定人数").click();
  await app.fill({ 予定人数: "0" });
  await app.tap("保存");
  await app.sees("1〜200の整数");
  await app.fill({ 予定人数: "２４" });
  await app.tap("保存");
  await app.sees("24人");

  await app.open();
  await app.beginStudy("3点試験法");
  await app.tap("詳細設定");
  await expect(app.field("予定人数")).toHaveValue("24");
  await expect(app.radio("1%")).toBeChecked();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(9, 9, 11)");
});

test("changing the PIN takes the current one, and resetting it deletes all data", async ({
  app,
}) => {
  await app.createTriangle();
  await app.startSession();
  await app.endSession();
  await app.open("/settings");
  await app.row("PINを変更").click();
  await app.typePin("9999");
  await app.sees("PINが違います");
  await app.typePin();
  await app.sees("新しいPIN");
  await app.typePin("1357");
  await app.typePin("1357");
  await app.sees("PINを保存しました");
  await app.row("PINを変更").click();
  await app.typePin();
  await app.sees("PINが違います");
  await app.typePin("1357");
  await app.sees("新しいPIN");

  await app.open("/settings");
  await app.row("PINを忘れたとき").click();
  await app.tap("すべて削除する");
  await expect(app.row("PINを設定")).toBeVisible();
  await app.tap("戻る");
  await app.sees("試験はまだありません");
});

test("backup, delete all and restore bring back the same results for all eleven methods", async ({
  app,
  page,
}) => {
  async function allResults() {
    const texts = [];
    for (const { study } of SHOWCASE) {
      await app.visit(`/study/${study.id}/results`);
      await expect(page.getByRole("table").first()).toBeVisible();
      texts.push(
        await page.getByRole("heading", { level: 2 }).or(page.getByRole("table")).allInnerTexts(),
      );
    }
    return texts;
  }
  await app.restore(SHOWCASE);
  const before = await allResults();
  await app.visit("/settings");
  const backup = await app.download(app.row("バックアップを書き出す"));
  await app.tap("保存できた");
  // Opening the results is part of a study's history.
  const unseen = (record) => ({ ...record, study: { ...record.study, history: [] } });
  expect(JSON.parse(backup.text).studies.map(unseen)).toEqual(SHOWCASE.map(unseen));
  await app.tap("すべてのデータを削除");
  await app.tap("すべて削除する");
  await app.sees("すべてのデータを削除しました");
  expect((await storedDatabase(page)).bytes.includes("しょうゆ")).toBe(false);

  await app.chooseBackup(backup.text.slice(0, -9));
  await app.sees("途中で切れている");
  await app.tap("閉じる");
  await app.chooseBackup(`\uFEFF${backup.text}`);
  await app.sees("試験の追加：11件");
  await app.open();
  expect(await allResults()).toEqual(before);
});

test("the first release's backup restores", async ({ app }) => {
  await app.open("/settings");
  await app.chooseBackup(readFileSync("test/released/1.0.0/backup.json"));
  await app.sees("試験の追加：11件");
});

test("the licences include the font's", async ({ app }) => {
  await app.open("/settings/licences");
  await app.row("@expo-google-fonts/biz-udpgothic").click();
  await expect(app.page.getByRole("dialog")).toContainText("SIL OPEN FONT LICENSE");
});

test("the list says when answers are in no backup, as the deletions do, until a file is known to be saved", async ({
  app,
}) => {
  await app.show(SHOWCASE.at(-1), "responses");
  await app.tap("P01の回答を除外");
  await app.fill({ 理由: "かぜ" });
  await app.tap("除外する");
  await app.sees("除外の理由：かぜ");
  await app.tap("戻る");
  await app.tap("削除");
  await expect(app.page.getByRole("dialog")).toContainText("書き出していない回答が1件");
  await app.tap("キャンセル");
  await app.visit("/settings");
  await app.tap("すべてのデータを削除");
  await expect(app.page.getByRole("dialog")).toContainText("書き出していない回答が1件");
  await app.tap("キャンセル");
  await app.visit("/");
  for (const reply of ["保存していない", "保存できた"]) {
    await app.sees("書き出していない回答が1件");
    expect((await app.download(app.button("バックアップを書き出す"))).text).toContain("かぜ");
    await app.tap(reply);
  }
  await expect(app.button("バックアップを書き出す")).toBeHidden();
  await app.tap("設定");
  await expect(app.figure("前回の書き出し")).toHaveText(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);
});
