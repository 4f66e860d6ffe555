import { storedDatabase } from "./support/database";
import { expect, test } from "./support/test";

const rowOf = (page, tray) => page.getByRole("radiogroup", { name: `トレイ ${tray}`, exact: true });
const cupOf = (page, tray) => rowOf(page, tray).getByRole("radio").first();
const storedTrays = async (page) =>
  (await storedDatabase(page)).responses.map(({ tray, excluded }) => (excluded ? -tray : tray));
const expectStored = (page, trays) => expect.poll(() => storedTrays(page)).toEqual(trays);

async function atEntry(app, target) {
  await app.createTriangle(target);
  await app.row("まとめて入力").click();
  await cupOf(app.page, 1).focus();
  return (tray) => cupOf(app.page, tray).innerText();
}

async function press(page, ...keys) {
  for (const key of keys)
    await (/^\d+$/.test(key) ? page.keyboard.type(key) : page.keyboard.press(key));
}

test("Enter or Tab after a code makes no answer", async ({ app, page }) => {
  const code = await atEntry(app, 6);
  await press(page, await code(1), "Enter", await code(2), "Tab", await code(3), "Enter");
  await expect(rowOf(page, 4).locator(":focus")).toHaveCount(1);
  await expectStored(page, [1, 2, 3]);
});

test("entry stops at a slip, at Backspace after a code, and at a code too many", async ({
  app,
  page,
}) => {
  const code = await atEntry(app, 3);
  await press(page, "100", await code(2));
  await app.sees("100はトレイ 1 にありません");
  await press(page, "Escape");
  await cupOf(page, 2).click();
  await cupOf(page, 1).focus();
  await press(page, await code(1), "Backspace");
  await app.sees("前の用紙を直すには");
  const other = await rowOf(page, 3).getByRole("radio").last().innerText();
  await press(page, "Escape", "ArrowDown", await code(3), other);
  await app.sees("トレイ 3 が最後です");
  await expectStored(page, [2, 1, 3]);
  await expect(cupOf(page, 3)).toBeChecked();
});

test("Back asks about a ballot's typed comment", async ({ app, page }) => {
  await atEntry(app, 3);
  await app.tap("トレイ 1 の名前とコメント");
  await app.fill({ "コメント（任意）": "苦い" });
  await page.evaluate(() => history.back());
  await app.tap("入力を続ける");
  await expect(app.field("コメント（任意）")).toHaveValue("苦い");
});

test("an excluded ballot whose tray was keyed again is included only in place of the other", async ({
  app,
  page,
}) => {
  await atEntry(app, 3);
  for (const _ of [1, 2]) {
    await cupOf(page, 1).click();
    await app.sees("回答 1/3件");
    await app.tap("戻る");
    await app.row("回答一覧").click();
    if (await app.button(/集計に戻す/).count()) break;
    await app.tap(/の回答を除外/);
    await app.fill({ 理由: "無効" });
    await app.tap("除外する");
    await app.sees("除外の理由");
    await app.tap("戻る");
    await app.row("まとめて入力").click();
  }
  await app.tap(/集計に戻す/);
  await app.tap("この回答に入れ替える");
  await expectStored(page, [1, -1]);
});

test("after a mix-up the tray that was tasted is poured again, and not the sheet's", async ({
  app,
  page,
}) => {
  await app.createTriangle(6);
  await app.startSession();
  await app.runPanelist((cups) => app.pickOdd(cups));
  await app.endSession();
  await app.row("回答一覧").click();
  await app.tap("P01の回答を除外");
  await app.fill({ 理由: "取り違え" });
  await page.getByRole("switch").click();
  await app.radio("4").click();
  await app.tap("除外する");
  await app.sees("味わったのはトレイ 4");
  await app.tap("戻る");
  await app.startSession({ pinIsSet: true });
  await expect(app.text("ほかに用意し直すもの")).toHaveText(/：トレイ ?4（/);
});

test("trays that are out on paper are not offered, and the ballots can go out of date", async ({
  app,
  page,
}) => {
  await app.createTriangle(3);
  await app.row("回答用紙").click();
  await app.tap("印刷・PDF");
  await expect(page.locator("iframe")).toHaveCount(1);
  await app.tap("戻る");
  await app.startSession();
  await expect(app.heading("トレイ 4")).toBeVisible();
  await app.endSession();
  await app.row("試験の設定").click();
  await app.tap("詳細設定");
  await page.getByRole("textbox", { name: /注意/ }).fill("水ですすぐ");
  await app.tap("保存");
  await app.tap("変更して保存");
  await app.sees("古くなっています");
});

test("keying that is handed over stays locked and blind until the PIN", async ({ app, page }) => {
  await atEntry(app, 3);
  await cupOf(page, 1).click();
  await app.tap("入力を人に任せる");
  for (const _ of [1, 2]) await app.typePin();
  await expect(app.button("入力を終える（実施者用）")).toBeVisible();
  await cupOf(page, 2).click();
  await app.sees("回答 2/3件");
  for (const tryToLeave of [
    () => page.goBack(),
    () => page.reload(),
    () => page.goto("/settings"),
  ]) {
    await tryToLeave();
    await expect(cupOf(page, 2)).toBeChecked();
    await expect(cupOf(page, 1)).toBeDisabled();
    expect(await page.content()).not.toMatch(/しょうゆ|現行品|減塩品/);
  }
  await app.tap("入力を終える（実施者用）");
  await app.typePin();
  await app.sees("しょうゆの比較");
  await expectStored(page, [1, 2]);
});
