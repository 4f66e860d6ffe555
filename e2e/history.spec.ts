import { readdirSync } from "node:fs";
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { expect, test } from "./support/test";

test("the browser's Back after a reload leads to the list", async ({ app, page }) => {
  await app.open();
  await app.tap("設定");
  await expect(app.heading("設定")).toBeVisible();
  await page.reload();
  await expect(app.heading("設定")).toBeVisible();
  await page.goBack();
  await expect(app.button("最初の試験を作成")).toBeVisible();
});

test("a saved study opens, with the list behind it, however slowly the browser goes back", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const go = history.go.bind(history);
    history.go = (steps) => setTimeout(go, 150, steps);
  });
  await app.open();
  await app.tap("最初の試験を作成");
  await app.row("3点試験法").click();
  await app.fill({ 試験名: "しょうゆ", 試料A: "現行品", 試料B: "減塩品" });
  await app.tap("保存");
  await page.waitForTimeout(1500);
  await expect(app.button("セッションを開始")).toBeVisible();
  await expect(page).toHaveURL(/study/);
  await page.goBack();
  await expect(app.button("新しい試験")).toBeVisible();
});

test("← from a screen that was opened by its address leads to the screen above it", async ({
  app,
  page,
}) => {
  await app.show(tastingRecord(readyStudy("triangle", { id: "t" }), 3), "serving");
  await page.reload();
  await app.tap("戻る");
  await expect(app.button("セッションを開始")).toBeVisible();
  await app.tap("戻る");
  await expect(app.button("新しい試験")).toBeVisible();

  for (const above of ["study/[id]", "settings"]) {
    const address = `/${above.replace("[id]", "t")}`;
    const screens = readdirSync(`app/(leader)/${above}`).map((file) => file.replace(".tsx", ""));
    for (const screen of screens.filter((name) => name !== "index")) {
      await app.visit(`${address}/${screen}`);
      await app.tap("戻る");
      await expect(page, screen).toHaveURL(address);
    }
  }

  await app.open("/study/t/edit");
  await app.fill({ 試験名: "書きかけ" });
  await app.tap("戻る");
  await app.tap(/破棄/);
  await expect(app.button("セッションを開始")).toBeVisible();
});

test("the browser's Back leaves no locked screen, even in a tab that opened on one", async ({
  app,
  page,
}) => {
  async function staysOn(control) {
    for (const _ of [1, 2, 3, 4]) {
      await page.evaluate(() => history.back());
      await page.waitForTimeout(150);
    }
    await expect(page).toHaveURL("/panel");
    await expect(control).toBeVisible();
  }
  await app.show(tastingRecord(readyStudy("triangle"), 0));
  await app.startSession();
  await staysOn(app.heading("実施者用の画面"));
  await app.tap("回答を始める");
  await page.getByRole("radio").first().click();
  await staysOn(page.getByRole("radio", { checked: true }));
  await app.submit();

  await page.goto("about:blank");
  await app.open();
  await staysOn(app.heading("タブレットを実施者に返してください"));
  await app.unlock();
  await app.endSession();
  await page.goBack();
  await expect(app.button("新しい試験")).toBeVisible();
});
