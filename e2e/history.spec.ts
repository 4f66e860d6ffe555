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
