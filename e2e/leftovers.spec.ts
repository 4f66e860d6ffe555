// The router keeps covered screens in the page, where a search or a screen reader could find them.
import { correctRecord, readyStudy } from "@/test/support/studies";
import { expect, test } from "./support/test";

const study = (name, seed, correct) =>
  correctRecord(readyStudy("triangle", { seed, name, targetPanelists: 12 }), correct, 12);

test.beforeEach(async ({ app }) => {
  await app.restore([study("みそ", 1, 4), study("しょうゆ", 2, 8)]);
  await app.visit("/");
  await app.row("しょうゆ").click();
  await app.row("結果").click();
  await app.sees("12人中8人が正答しました");
  await app.tap("戻る");
});

test("nothing of the leader's stays in the page under the lock", async ({ app, page }) => {
  await app.startSession();
  await app.tap("回答を始める");
  await expect(page.getByRole("radio").first()).toBeVisible();
  await expect(page.locator("#root")).not.toContainText(/しょうゆ|みそ|現行品|正答/);
});

test("nothing of a deleted study stays in the page", async ({ app, page }) => {
  await app.tap("戻る");
  await app.tap("しょうゆの操作");
  await page.getByRole("dialog").getByRole("button", { name: "削除" }).click();
  await app.tap("削除する");
  await expect(page.locator("#root")).not.toContainText("しょうゆ");
});
