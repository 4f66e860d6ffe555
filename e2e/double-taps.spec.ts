import { correctRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { App, PIN } from "./support/app";
import { storedDatabase } from "./support/database";
import { test as base, expect } from "./support/test";

const test = base.extend({ app: ({ page }, provide) => provide(new App(page, { hurried: true })) });
test.use({ hasTouch: true });

const SIZES = [
  [820, 1180],
  [1180, 820],
  [390, 844],
];
const GAPS_MS = [100, 220, 350];

/** A finger whose taps carry their own times, so that a busy machine cannot stretch the gap between two. */
async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  let clock = Date.now();
  let doubles = 0;

  async function touch(point, afterMs) {
    const timestamp = (clock += afterMs) / 1000;
    await session.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [point],
      timestamp,
    });
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
  }
  async function spotOf(control) {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }
  const tap = async (control, afterMs = 1000) => touch(await spotOf(control), afterMs);
  async function doubleTapAt(spot) {
    const gap = GAPS_MS[doubles++ % GAPS_MS.length];
    await touch(spot, 1000);
    await page.waitForTimeout(gap);
    await touch({ x: spot.x + 3, y: spot.y - 2 }, gap);
    await page.waitForTimeout(100);
  }
  return {
    tap,
    spotOf,
    doubleTapAt,
    doubleTap: async (control) => doubleTapAt(await spotOf(control)),
  };
}

const noDigits = (page) => expect(page.getByRole("img", { name: "0桁入力済み" })).toBeVisible();

async function pinEndingTwice(app, finger, pin = PIN) {
  await noDigits(app.page);
  for (const [place, digit] of [...pin.slice(0, -1)].entries())
    await finger.tap(app.button(digit), place === 0 ? 1000 : 100);
  await finger.doubleTap(app.button(pin.at(-1)));
}

test("a whole study is double-tapped through, and each double tap is one action", async ({
  app,
  page,
}) => {
  await app.open();
  const finger = await fingerOn(page);
  const twice = (name) => finger.doubleTap(app.button(name));
  await twice("質問に答えて手法を選ぶ");
  for (const [step, answer] of [
    "差があるかどうか",
    "2種類",
    "標準試料は示さない",
    "訓練は受けていない",
  ].entries()) {
    await app.sees(`質問 ${step + 1}`);
    await finger.doubleTap(app.row(answer));
  }
  await twice("この手法を使う");
  await app.fill({ 試験名: "しょうゆ", 試料A: "現行品", 試料B: "減塩品", 予定人数: 2 });
  await twice("保存");
  await twice("セッションを開始");
  // Quick repeats of a digit all count.
  const pin = "7770";
  await pinEndingTwice(app, finger, pin);
  await app.sees("もう一度入力");
  await pinEndingTwice(app, finger, pin);

  for (const _ of [1, 2]) {
    await twice("中身を表示");
    await expect(app.button("中身を隠す")).toBeVisible();
    await twice("回答を始める");
    await finger.doubleTap(page.getByRole("radio").first());
    await twice("回答を中断（実施者用）");
    await twice("回答に戻る");
    await twice("回答を送信");
    await pinEndingTwice(app, finger, "1111");
    await app.sees("あと4回");
    await pinEndingTwice(app, finger, pin);
  }
  await twice("セッションを終了");
  await twice("試験を終了");
  await expect(app.button("試験を再開")).toBeVisible();
  await app.sees("2/2件");
  await twice("複製");
  await expect(app.field("試験名")).toHaveValue("しょうゆ（コピー）");
  await twice("保存");
  await app.sees("しょうゆ（コピー）");
  await twice("戻る");
  await expect(page.getByRole("button", { name: /の操作$/ })).toHaveCount(2);
});

test("an answered last page has its Submit clear of where 次へ was", async ({ app, page }) => {
  await app.show(tastingRecord(readyStudy("scoring", { samples: 2 }), 0));
  const finger = await fingerOn(page);
  await finger.tap(app.button("セッションを開始"));
  for (const _ of [1, 2]) await pinEndingTwice(app, finger);
  for (const control of [
    app.button("回答を始める"),
    app.radio("5"),
    app.button("次へ"),
    app.radio("6"),
    app.button("前へ"),
  ])
    await finger.tap(control);
  const next = await app.button("次へ").boundingBox();
  await finger.doubleTap(app.button("次へ"));
  await expect(app.button("回答を送信")).toBeEnabled();
  const { y, height } = await app.button("回答を送信").boundingBox();
  expect(y + height).toBeLessThanOrEqual(next.y);
});

test("a PIN that ends as it begins is set at an even pace, and nothing on the sheet lies under 回答に戻る", async ({
  app,
  page,
}) => {
  await app.show(tastingRecord(readyStudy("triangle"), 0));
  const finger = await fingerOn(page);
  await finger.tap(app.button("セッションを開始"));
  for (const [place, digit] of [..."12211221"].entries())
    await finger.tap(app.button(digit), place === 0 ? 1000 : 300);
  await expect(app.heading("実施者用の画面")).toBeVisible();

  await finger.tap(app.button("回答を始める"));
  for (const [width, height] of SIZES) {
    await page.setViewportSize({ width, height });
    await finger.tap(app.button("回答を中断（実施者用）"));
    await finger.spotOf(app.button("回答に戻る"));
    const resume = await app.button("回答に戻る").boundingBox();
    await finger.tap(app.button("回答に戻る"));
    await expect(app.button("回答を送信")).toBeVisible();
    for (const control of [app.button("回答を送信"), ...(await page.getByRole("radio").all())]) {
      const { y, height: tall } = await control.boundingBox();
      expect(y >= resume.y + resume.height || y + tall <= resume.y).toBe(true);
    }
  }
});

test("a double tap on a tray in the picker's last row only picks it", async ({ app, page }) => {
  await app.show(tastingRecord(readyStudy("triangle"), 0));
  const finger = await fingerOn(page);
  await finger.tap(app.button("セッションを開始"));
  for (const _ of [1, 2]) await pinEndingTwice(app, finger);
  await finger.doubleTap(app.button("別のトレイを選ぶ"));
  await finger.doubleTap(app.radio("トレイ 12"));
  await expect(app.heading("トレイ 12")).toBeVisible();
  await expect(app.heading("実施者用の画面")).toBeVisible();
});

test("a double tap on a dialog's 削除する fires nothing under it", async ({ app, page }) => {
  const record = correctRecord(readyStudy("triangle", { targetPanelists: 30 }), 10, 30);
  for (const response of record.responses)
    Object.assign(response, { excluded: true, excludeReason: "かぜ" });
  await app.show(record, "responses");
  const finger = await fingerOn(page);
  const under = await finger.spotOf(app.button("P01の回答を集計に戻す"));
  await finger.doubleTap(app.button("P02の回答を削除"));
  const { y } = await finger.spotOf(app.button("削除する"));
  await finger.doubleTapAt({ x: under.x, y });
  await expect(app.button("P02の回答を削除")).toBeHidden();
  const { responses } = await storedDatabase(page);
  expect(responses.map(({ excluded }) => excluded)).toEqual(Array(29).fill(true));
});
