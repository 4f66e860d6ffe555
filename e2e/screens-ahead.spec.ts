import { correctRecord, readyStudy } from "@/test/support/studies";
import { expect, test } from "./support/test";

const study = (name, seed, correct) =>
  correctRecord(readyStudy("triangle", { seed, name, targetPanelists: 12 }), correct, 12);
const inPage = (page, text) => page.locator("h2", { hasText: text });
const DIFFERENT = "識別できる差があります";

test.beforeEach(async ({ app, page }) => {
  await app.restore([study("みそ", 1, 4), study("しょうゆ", 2, 8)]);
  await app.open();
  await expect(inPage(page, "しょうゆ")).toBeAttached();
});

test("screens drawn ahead for one study stay out of sight, and show another when that is opened", async ({
  app,
  page,
}) => {
  await expect(page.getByRole("main")).toHaveCount(1);
  await app.row("しょうゆ").click();
  await expect(inPage(page, DIFFERENT)).toBeAttached();
  await expect(inPage(page, DIFFERENT)).toBeHidden();
  await app.tap("戻る");
  await expect(inPage(page, "しょうゆ")).toBeAttached();

  await app.row("みそ").click();
  await expect(app.heading("みそ")).toBeVisible();
  await app.row("結果").click();
  await app.sees("12人中4人が正答しました");
  await expect(app.figure("p値（片側）")).toHaveText("p = 0.607");
  await expect(page).toHaveURL(/triangle-1\/results/);
});

test("results drawn ahead follow a later change", async ({ app, page }) => {
  await app.row("しょうゆ").click();
  await expect(inPage(page, DIFFERENT)).toBeAttached();
  await app.row("回答一覧").click();
  await app.tap("P01の回答を除外");
  await app.fill({ 理由: "かぜ気味" });
  await app.tap("除外する");
  await app.sees("除外の理由");
  await app.tap("戻る");
  await app.row("結果").click();
  await app.sees("11人中7人が正答しました");
});

test("nothing drawn ahead stays in the page under the lock", async ({ app, page }) => {
  await app.row("しょうゆ").click();
  await expect(inPage(page, DIFFERENT)).toBeAttached();
  await app.startSession();
  await app.tap("回答を始める");
  await expect(page.getByRole("radio").first()).toBeVisible();
  await expect(page.locator("#root")).not.toContainText(/しょうゆ|みそ|現行品|正答/);
});

test("nor does a deleted study", async ({ app, page }) => {
  await app.row("しょうゆ").click();
  await expect(inPage(page, DIFFERENT)).toBeAttached();
  await app.tap("戻る");
  await app.row("みそ").click();
  await expect(app.heading("みそ")).toBeVisible();
  await app.tap("戻る");
  await app.tap("しょうゆの操作");
  await page.getByRole("dialog").getByRole("button", { name: "削除" }).click();
  await app.tap("削除する");
  await expect(page.locator("#root")).not.toContainText("しょうゆ");
});
