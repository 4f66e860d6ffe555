import { range } from "@/lib/stats/arrays";
import { correctRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { expect, test } from "./support/test";

const note = range(12)
  .map((line) => `注意${line + 1}：試料ごとに水で口をすすぎます。`)
  .join("\n");

async function allInView(...controls) {
  for (const control of controls) await expect(control).toBeInViewport({ ratio: 1 });
}

for (const viewport of [
  { width: 960, height: 600 },
  { width: 1180, height: 820 },
]) {
  test(`at ${viewport.width}×${viewport.height}, what must be tapped or read in a session is in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const keypad = () => allInView(app.button("1"), app.button("0"));
    await app.show(tastingRecord(readyStudy("triangle", { note }), 0));
    await app.tap("セッションを開始");
    await keypad();
    await app.typePin();
    await app.unlock();
    await allInView(
      app.heading("トレイ 1"),
      app.button("別のトレイを選ぶ"),
      page.getByRole("textbox"),
    );

    await app.tap("回答を始める");
    await expect(page.getByRole("radio")).toHaveCount(3);
    await allInView(
      app.text("注意12"),
      app.heading(/異なるもの/),
      ...(await page.getByRole("radio").all()),
    );
    await app.fill({ "コメント（任意）": "長".repeat(501) });
    await allInView(app.text("コメントは500文字以内"));
    await app.fill({ "コメント（任意）": "" });
    await app.tap("回答を中断（実施者用）");
    await keypad();
    await app.tap("回答に戻る");
    await page.getByRole("radio").first().click();
    await app.submit();
    await keypad();
  });
}

test("a refused save brings the first error into view", async ({ app, page }) => {
  await page.setViewportSize({ width: 960, height: 600 });
  await app.beginStudy("3点試験法");
  await app.fill({ 試験名: "長".repeat(61) });
  await app.tap("詳細設定");
  await app.fill({ 乱数シード: "x" });
  await app.tap("保存");
  await allInView(app.text("60文字以内"));
  await app.fill({ 試験名: "しょうゆ", 試料A: "現行品", 試料B: "減塩品" });
  await app.tap("保存");
  await allInView(app.text("999999999の整数"));
});

for (const viewport of [
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
]) {
  test(`at ${viewport.width}×${viewport.height}, the planner's advice and thirty names need no scrolling`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.beginStudy("3点試験法");
    await app.fill({ 予定人数: 12 });
    await allInView(app.text("届きません"), app.button(/42人/));
    await app.fill({ 予定人数: 36 });

    await app.show(
      correctRecord(readyStudy("triangle", { targetPanelists: 30, rounds: 3 }), 10, 30),
    );
    await app.startSession();
    await allInView(app.heading("トレイ 31"), app.radio(/^P01/), app.radio(/^P30/));
  });
}
