import { correctRecord, readyStudy } from "@/test/support/studies";
import { failNextStatement, storedDatabase } from "./support/database";
import { ROUTE_ADDRESSES, watchForSecrets } from "./support/lock";
import { expect, test } from "./support/test";

async function atSheet(app, record = correctRecord(readyStudy("triangle"), 0, 0)) {
  await app.show(record);
  await app.startSession();
  await app.tap("回答を始める");
  await expect(app.button("回答を送信")).toBeDisabled();
}

test("Back, a reload and every address end on a locked screen that names nothing", async ({
  app,
  page,
}) => {
  await app.restore([correctRecord(readyStudy("triangle"), 2, 3)]);
  await app.open();
  await app.row("しょうゆの比較").click();
  await app.row("提示表").click();
  await app.tap("印刷・PDF");
  await app.tap("戻る");
  await app.startSession();
  await app.tap("回答を始める");
  await expect(app.button("回答を送信")).toBeVisible();
  const leaks = await watchForSecrets(page);
  await page.getByRole("radio").first().click();

  for (let presses = 0; presses < 2; presses++) {
    await page.goBack();
    await page.waitForTimeout(500);
    await expect(
      app.button("回答を送信").or(app.heading("タブレットを実施者に返してください")),
    ).toBeVisible();
  }
  await page.reload();
  await app.sees("タブレットを実施者に返してください");
  expect(ROUTE_ADDRESSES).toContain("/study/triangle-1/results");
  for (const address of new Set([
    ...ROUTE_ADDRESSES,
    "/_sitemap",
    "/no/such/page",
    "/new?method=triangle",
  ])) {
    await page.goto(address);
    await expect(app.heading("タブレットを実施者に返してください"), address).toBeVisible();
  }
  expect(leaks).toEqual([]);

  await app.unlock();
  await app.revealTray();
  await expect.poll(() => leaks.length, "the watch does notice a label").toBeGreaterThan(0);
});

test("a double tap stores one response", async ({ app, page }) => {
  await atSheet(app);
  await page.getByRole("radio").first().click();
  await app.button("回答を送信").evaluate((button) => [button.click(), button.click()]);
  await app.sees("ご協力ありがとうございました");
  expect((await storedDatabase(page)).responses).toHaveLength(1);
});

test("a failed write keeps the answer on screen, can be retried, and is logged without it", async ({
  app,
  page,
}) => {
  await atSheet(app);
  await page.getByRole("radio").nth(2).click();
  await app.fill({ "コメント（任意）": "少し甘い🙂" });
  await failNextStatement(page, "INSERT INTO responses");
  await app.tap("回答を送信");
  await expect(page.getByRole("alert")).toContainText("保存に失敗しました");
  await expect(page.getByRole("radio").nth(2)).toBeChecked();
  await expect(app.field("コメント（任意）")).toHaveValue("少し甘い🙂");
  await app.submit();
  expect((await storedDatabase(page)).responses).toMatchObject([{ comment: "少し甘い🙂" }]);

  await app.unlock();
  await app.endSession();
  await app.open("/settings/log");
  const { text } = await app.download(app.button("ログを共有"));
  expect(text).toMatch(/^\S+ save Error/);
  expect(text).not.toMatch(/甘い|chosenCode/);
});

test("the leader's screen locks after a minute's idling, and in the background", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.createTriangle();
  await app.startSession();
  await page.clock.runFor(40_000);
  await app.revealTray();
  await page.clock.runFor(40_000);
  await expect(app.heading("実施者用の画面")).toBeVisible();
  await page.clock.runFor(21_000);
  await app.sees("ロックされています");

  await app.unlock();
  await expect(app.button("中身を表示")).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await app.sees("ロックされています");
});

test("the screen is kept awake, and again after the tab was hidden", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ({ taken: ++window.wakeLocks });
  });
  await atSheet(app);
  expect(await page.evaluate(() => window.wakeLocks)).toBe(1);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  expect(await page.evaluate(() => window.wakeLocks)).toBe(2);
});

test("an excluded tray comes back before a new one, and the leader can pick a tray", async ({
  app,
}) => {
  const record = correctRecord(readyStudy("triangle", { targetPanelists: 5 }), 3, 3);
  Object.assign(record.responses[1], { excluded: true, excludeReason: "トレイの取り違え" });
  await app.show(record);
  await app.startSession();
  await expect(app.field("パネリストの番号や名前（任意）")).toHaveValue("P04");
  await app.tap("別のトレイを選ぶ");
  await app.radio("トレイ 5").click();

  for (const [tray, notice] of [[5], [4], [2, "用意し直してください"], [6, "追加のトレイです"]]) {
    await expect(app.heading(`トレイ ${tray}`)).toBeVisible();
    if (notice) await app.sees(notice);
    await app.runPanelist((cups) => app.pickOdd(cups));
  }
  await app.endSession();
  await app.sees("6/5件");
});

test("a mistyped new PIN starts again, and a later session asks for the one that was set", async ({
  app,
}) => {
  await app.createTriangle();
  await app.tap("セッションを開始");
  await app.typePin("1111");
  await app.typePin("1112");
  await app.sees("2回の入力が一致しません");
  await app.typePin();
  await app.unlock();
  await app.endSession();

  await app.tap("セッションを開始");
  await app.typePin("1111");
  await app.sees("PINが違います。あと4回");
  await app.unlock();
  await app.endSession();
  await app.tap("戻る");
  await expect(app.button("新しい試験")).toBeVisible();
});

test("a wrong PIN on a sheet does not greet the panelist afterwards, and still counts", async ({
  app,
  page,
}) => {
  await atSheet(app);
  await app.tap("回答を中断（実施者用）");
  await app.typePin("0000");
  await app.sees("PINが違います。あと4回");
  await app.tap("回答に戻る");
  await page.getByRole("radio").first().click();
  await app.submit();
  await expect(app.text("PINが違います")).toBeHidden();
  await app.typePin("0000");
  await app.sees("PINが違います。あと3回");
});
