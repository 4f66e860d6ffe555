import { correctRecord, readyStudy } from "@/test/support/studies";
import { App, PIN } from "./support/app";
import { expect, test, watchForFaults } from "./support/test";

const ONE_TABLET = correctRecord(readyStudy("triangle", { targetPanelists: 36 }), 19, 36);

/** Answers each tray that the desk offers as it was answered on one tablet, until none is left. */
async function serve(app, trays) {
  for (const tray of trays) {
    await expect(app.heading(`トレイ ${tray}`)).toBeVisible();
    await app.tap("回答を始める");
    await app.radio(ONE_TABLET.responses[tray - 1].answers.chosenCode).click();
    await app.submit();
    await app.page.keyboard.type(PIN);
  }
}

const from = (first, count) => Array.from({ length: count }, (_, index) => first + index);

async function resultsOf(app) {
  await app.row("結果").click();
  await expect(app.page.getByRole("row", { name: /^[AB]{3} 6 / })).toHaveCount(6);
  return app.page.getByRole("main").filter({ visible: true }).innerText();
}

test("three tablets with a drop-out and a file taken in twice give the result of one", async ({
  app: home,
  browser,
  baseURL,
}) => {
  const contexts = await Promise.all([2, 3].map(() => browser.newContext({ baseURL })));
  const faults = contexts.map(watchForFaults);
  const [second, third] = await Promise.all(
    contexts.map(async (context) => new App(await context.newPage())),
  );

  await home.show(correctRecord(ONE_TABLET.study, 0, 0));
  await home.row("ほかの端末と分担").click();
  await home.radio("3台").click();
  await home.tap("分担する");
  await home.sees("トレイ 25〜36（12個）");
  const shares = [];
  for (const tablet of [2, 3])
    shares.push(await home.download(home.button(`端末${tablet}のファイルを書き出す`)));
  await home.tap("戻る");

  async function booth(app, share, work) {
    await app.open();
    await app.chooseFile(app.button("ファイルを開く"), share.text);
    await app.tap("試験を開く");
    await app.startSession();
    await work();
    await app.sees("担当するトレイは、すべて終わりました");
    await app.endSession();
    return app.download(app.button("回答をファイルに書き出す"));
  }
  const [, ...answers] = await Promise.all([
    home
      .startSession()
      .then(() => serve(home, from(1, 12)))
      .then(() => home.endSession()),
    booth(second, shares[0], async () => {
      await expect(second.page.getByRole("textbox")).toHaveValue("2-P01");
      await second.tap("回答を始める");
      await second.tap("回答を中断（実施者用）");
      await second.unlock();
      await second.tap("次の人・次のトレイ");
      await serve(second, [...from(14, 11), 13]);
    }),
    booth(third, shares[1], () => serve(third, from(25, 12))),
  ]);

  await second.row("結果").click();
  await second.sees("端末1");
  await expect(second.text(/有意|p =/)).toBeHidden();

  await home.tap("戻る");
  await home.chooseFile(home.button("ファイルを開く"), ...answers.map(({ text }) => text));
  await home.sees("追加する回答：24件");
  await home.tap("統合する");
  await home.tap("閉じる");
  await home.row("しょうゆの比較").click();
  await home.chooseFile(home.button("回答を取り込む"), answers[0].text);
  await home.sees("新しい回答はありません");
  await home.tap("閉じる");
  await home.sees("36/36件");

  await third.show(correctRecord({ ...ONE_TABLET.study, id: "alone" }, 19, 36));
  expect(await resultsOf(home)).toBe(await resultsOf(third));
  expect(faults.flat()).toEqual([]);
  await Promise.all(contexts.map((context) => context.close()));
});

test("the first tablet labels every cup, a share that is taken back is free to be split again, and a study goes out alone", async ({
  app,
}) => {
  await app.show(correctRecord(readyStudy("triangle"), 3, 6), "tablets");
  await app.tap("分担する");
  await app.sees("ファイルを書き出す");
  await app.visit("/study/triangle-1/labels");
  await app.sees("ラベル 18枚");
  await app.visit("/study/triangle-1/tablets");
  await app.tap("端末2の分担をやめる");
  await app.tap("この端末に戻す");
  await expect(app.figure("端末3")).toHaveText("トレイ 10〜12（3個）");
  const { name, text } = await app.download(app.button("この試験をファイルにする"));
  expect([name, JSON.parse(text).studies[0].responses.length]).toEqual([
    "しょうゆの比較_試験.json",
    6,
  ]);
});
