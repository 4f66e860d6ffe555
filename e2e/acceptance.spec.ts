import { answeredRecord, correctRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { storedDatabase } from "./support/database";
import { expect, test } from "./support/test";

const EACH_ORDER_TWICE = "AAB AAB ABA ABA ABB ABB BAA BAA BAB BAB BBA BBA";

test("acceptance 1: a fresh install shows the empty state", async ({ app }) => {
  await app.open();
  await expect(app.heading("試験はまだありません")).toBeVisible();
  await expect(app.button("最初の試験を作成")).toBeVisible();
});

test("acceptance 2: the wizard recommends the triangle test and opens its setup", async ({
  app,
}) => {
  await app.open();
  await app.tap("質問に答えて手法を選ぶ");
  await app.row("どれが好まれるか").click();
  await app.tap("前の質問に戻る");
  for (const answer of ["差があるかどうか", "2種類", "標準試料は示さない", "訓練は受けていない"])
    await app.row(answer).click();
  await expect(app.page.getByRole("heading", { level: 3 })).toHaveText([
    "3点試験法",
    "1対2点試験法",
  ]);
  await app.tap("この手法を使う");
  await expect(app.field("試験名")).toBeVisible();
  await expect(app.heading("3点試験法")).toBeVisible();
});

test("acceptance 3: twelve panelists get each order twice, though tray 5 is abandoned", async ({
  app,
  page,
}) => {
  await app.createTriangle(12);
  await app.startSession();
  const orders = [];
  for (let panelist = 0; panelist < 12; panelist++) {
    if (panelist === 4) {
      await app.tap("回答を始める");
      await expect(app.heading("トレイ 5")).toBeVisible();
      await app.tap("回答を中断（実施者用）");
      await app.unlock();
      await app.sees("トレイ 5 の回答は、送信されていません");
      await app.tap("次の人・次のトレイ");
      await expect(app.heading("トレイ 6")).toBeVisible();
    }
    const cups = await app.runPanelist((tray) => app.pickOdd(tray, panelist < 8));
    expect(new Set(cups.map(([code]) => code)).size).toBe(3);
    orders.push(cups.map(([, letter]) => letter).join(""));
  }
  expect(orders.sort().join(" ")).toBe(EACH_ORDER_TWICE);
  await app.endSession();

  await page.reload();
  await app.row("結果").click();
  await expect(app.exactText("有意")).toBeVisible();
  await expect(app.figure("p値（片側）")).toHaveText("p = 0.019");
  await expect(page.getByRole("row", { name: /^[AB]{3} 2 / })).toHaveCount(6);
});

test("acceptance 4: 8 correct of 12 is significant, with p = 0.019 and a minimum of 8", async ({
  app,
}) => {
  await app.show(correctRecord(readyStudy("triangle"), 8, 12), "results");
  await expect(app.exactText("有意")).toBeVisible();
  await expect(app.figure("p値（片側）")).toHaveText("p = 0.019");
  await expect(app.figure("必要な最小正答数（有意水準5%）")).toHaveText("8人");
  await expect(app.page.getByRole("img", { name: /今回 8人, 8人以上で有意/ })).toBeVisible();
});

test("acceptance 5: a repeated rank is highlighted and blocks Submit", async ({ app, page }) => {
  await app.show(tastingRecord(readyStudy("ranking", { samples: 4 }), 0));
  await app.startSession();
  await app.tap("回答を始める");
  const rank = (item, place) =>
    page
      .getByRole("radiogroup")
      .nth(item)
      .getByRole("radio", { name: `${place}位` });
  for (const [item, place] of [1, 2, 2, 4].entries()) await rank(item, place).click();
  await expect(app.button("回答を送信")).toBeDisabled();
  await expect(page.getByText("重複", { exact: true })).toHaveCount(2);
  await rank(2, 3).click();
  await expect(app.button("回答を送信")).toBeEnabled();
});

test("acceptance 6: excluding a response recomputes n and the means", async ({ app, page }) => {
  const scores = [
    [2, 5],
    [4, 8],
    [9, 5],
  ];
  const record = answeredRecord(readyStudy("scoring", { samples: 2 }), 3, ({ cups }, _, panelist) =>
    cups.map(({ sample }) => [scores[panelist][sample]]),
  );
  const expectMeans = async (n, means) => {
    await expect(app.figure("回答数")).toContainText(`集計 ${n}人`);
    await expect(page.getByRole("img", { name: means })).toBeVisible();
  };
  await app.show(record, "results");
  await expectMeans(3, "減塩品 6.00, 現行品 5.00");

  await app.tap("回答一覧");
  await app.tap("P03の回答を除外");
  await app.tap("除外する");
  await app.sees("入力してください");
  await app.fill({ 理由: "かぜ気味" });
  await app.tap("除外する");
  await app.sees("除外の理由：かぜ気味");
  await app.tap("戻る");
  await expectMeans(2, "減塩品 6.50, 現行品 3.00");

  await app.tap("回答一覧");
  await app.tap("P03の回答を集計に戻す");
  await app.tap("P01の回答を削除");
  await app.tap("削除する");
  await expect(app.heading("P01")).toBeHidden();
  await app.tap("戻る");
  await expectMeans(2, "現行品 6.50, 減塩品 6.50");
});

test("acceptance 7: a study with a response is read-only, and offers a duplicate", async ({
  app,
}) => {
  await app.show(correctRecord(readyStudy("triangle"), 1, 1));
  await app.row("試験の設定").click();
  await app.tap("詳細設定");
  for (const name of ["試料A", "試料B", "乱数シード"])
    await expect(app.field(name)).not.toBeEditable();
  await expect(app.radio("1%")).toBeDisabled();
  await expect(app.button(/コードを作り直す|手法を変更/)).toHaveCount(0);
  for (const name of ["試験名", "予定人数"]) await expect(app.field(name)).toBeEditable();

  await app.tap("複製して変更");
  await expect(app.field("試験名")).toHaveValue("しょうゆの比較（コピー）");
  await app.fill({ 試料A: "新しい試料" });
  await app.saveStudy();
  await app.sees("0/12件");
  await app.sees("新しい試料");
});

test("acceptance 8: five wrong PINs lock input for 30 seconds, whatever is done to the page or the clock", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.createTriangle();
  await app.startSession();
  await app.tap("回答を始める");
  await page.getByRole("radio").first().click();
  await app.submit();
  for (let tries = 0; tries < 5; tries++) await app.typePin("0000");
  await app.sees(/あと(30|2\d)秒/);
  await expect(app.button("2")).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();
  await app.sees(/あと(30|2\d)秒/);
  await page.clock.runFor(20_000);
  await expect(app.button("2")).toBeDisabled();
  await page.clock.runFor(10_500);
  await app.unlock();
});

test("acceptance 9: a respondent who rates only by factor 1 gives it all the importance", async ({
  app,
  page,
}) => {
  await app.beginStudy("コンジョイント分析");
  await app.fill({
    試験名: "商品設計",
    要因1: "容量",
    要因1の水準1: "小びん",
    要因1の水準2: "大びん",
    要因2: "色",
    要因2の水準1: "赤",
    要因2の水準2: "青",
  });
  await app.sees("プロファイルは4個です");
  await app.saveStudy();
  await app.startSession();
  await app.tap("回答を始める");
  for (const number of [1, 2, 3, 4]) {
    await app.sees(`${number} / 4 ページ`);
    await app.radio((await app.text("大びん").isVisible()) ? "8" : "3").click();
    await app.tap(number < 4 ? "次へ" : "回答を送信");
  }
  await app.unlock();
  await app.endSession();
  await app.row("結果").click();
  await expect(page.getByRole("img", { name: "容量 100.0%, 色 0.0%" })).toBeVisible();
});

test("acceptance 11: a QDA CSV has a row for each response, sample and attribute", async ({
  app,
}) => {
  const record = tastingRecord(readyStudy("qda", { samples: 3 }), 4);
  await app.show(record);
  await app.tap("試験を終了");
  await app.tap("終了する");
  await expect(app.button("セッションを開始")).toBeDisabled();
  await app.row("書き出し").click();
  const { columns, rows } = await app.downloadCsv();
  expect(columns).toEqual(["study", "panelist", "code", "attribute", "value"]);
  expect(
    new Set(rows.map(({ panelist, code, attribute }) => panelist + code + attribute)).size,
  ).toBe(4 * 3 * 5);
  expect(rows).toHaveLength(4 * 3 * 5);
  const [code] = record.study.samples[1].codes;
  const value = String(record.responses[2].answers.values.a3[code]);
  expect(rows).toContainEqual({
    study: "しょうゆの比較",
    panelist: "P03",
    code,
    attribute: "うま味",
    value,
  });
});

test("acceptance 12: a deleted study is gone from the list and from storage", async ({
  app,
  page,
}) => {
  await app.restore([
    correctRecord(readyStudy("triangle", { name: "消す試験" }), 2, 3),
    tastingRecord(readyStudy("sd", { name: "残す試験" }), 2),
  ]);
  await app.open();
  expect((await storedDatabase(page)).bytes.includes("消す試験")).toBe(true);
  await app.tap("消す試験の操作");
  await app.tap("削除");
  await app.tap("削除する");
  await expect(app.row("消す試験")).toBeHidden();

  await page.reload();
  await expect(app.row("残す試験")).toBeVisible();
  await expect(app.row("消す試験")).toBeHidden();
  const { responses, bytes } = await storedDatabase(page);
  expect(responses.map(({ studyId }) => studyId)).toEqual(["sd-1", "sd-1"]);
  expect(bytes.includes("消す試験")).toBe(false);
});
