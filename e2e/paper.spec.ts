import { correctRecord, readyStudy } from "@/test/support/studies";
import { addedQuestions } from "@/test/support/added-questions";
import { App } from "./support/app";
import { failNextStatement, storedDatabase } from "./support/database";
import { violationsOn } from "./support/axe";
import { expect, test } from "./support/test";

const unanswered = (study) => ({ study, sessions: [], responses: [] });
const rowOf = (page, tray) => page.getByRole("radiogroup", { name: `トレイ ${tray}`, exact: true });
const chosenIn = (page, tray) => rowOf(page, tray).getByRole("radio", { checked: true });

async function storedBallots(page) {
  const { responses } = await storedDatabase(page);
  return responses
    .filter(({ source }) => source === "paper")
    .map(({ tray, answers, panelistLabel, comment }) =>
      [tray, answers.chosenCode ?? "none", panelistLabel, comment].join(" ").trim(),
    );
}

test("forty ballots take forty quick taps, blind, and a failed write shows nothing", async ({
  page,
}) => {
  const app = new App(page, { hurried: true });
  const study = readyStudy("triangle", { targetPanelists: 40, name: "減塩品の試験" });
  const { responses } = correctRecord(study, 22, 40);
  const choice = ({ tray, answers }) =>
    rowOf(page, tray).getByRole("radio", { name: answers.chosenCode });
  await app.show(unanswered(study));
  await app.row("まとめて入力").click();

  await failNextStatement(page, "INSERT INTO responses");
  await choice(responses[0]).click();
  await app.sees("保存に失敗しました");
  await expect(chosenIn(page, 1)).toHaveCount(0);

  // Ten rows that are in view together, tapped without a pause or a look.
  const spots = await Promise.all(responses.slice(0, 10).map((one) => choice(one).boundingBox()));
  for (const { x, y } of spots) await page.mouse.click(x + 20, y + 20);
  for (const response of responses.slice(10)) {
    if (response.tray === 23) continue;
    await choice(response).click();
  }
  await app.sees("回答 39/40件");
  await app.sees(/未回答：トレイ ?23（/);
  await choice(responses[22]).click();
  await app.sees("すべてのトレイに回答があります");
  expect(await page.getByRole("main").ariaSnapshot()).not.toMatch(/現行品|減塩品|正答|正解|誤答/);
  expect((await storedBallots(page)).sort()).toEqual(
    responses.map(({ tray, answers }) => `${tray} ${answers.chosenCode}`).sort(),
  );

  await app.tap("戻る");
  await app.row("結果").click();
  await app.sees(/40人中\s?22人/);
});

test("a keyboard enters, corrects and clears ballots, and passes over the tablet's trays", async ({
  app,
  page,
}) => {
  const config = { allowNoPreference: true, codes: "perCup" };
  const answered = correctRecord(readyStudy("paired_preference", { config }), 2, 2);
  const record = { ...answered, responses: answered.responses.slice(1) };
  const code = (tray, place) => record.study.trays[tray - 1].cups[place].code;
  await app.show(record, "entry");
  await expect(rowOf(page, 2).getByRole("radio").first()).toBeDisabled();

  await rowOf(page, 1).getByRole("radio").first().focus();
  await page.keyboard.type(`${code(1, 1)}0${code(5, 0)}`);
  await app.sees(`${code(5, 0)}はトレイ 4 にありません`);
  for (const key of ["Escape", "ArrowDown", "Space", "ArrowRight", "ArrowDown", "Space"])
    await page.keyboard.press(key);
  await expect(chosenIn(page, 6)).toHaveCount(1);
  await page.keyboard.press("Delete");
  await app.sees(/未回答：トレイ ?4, 6〜12（/);
  expect(await storedBallots(page)).toEqual([`1 ${code(1, 1)}`, "3 none", `5 ${code(5, 1)}`]);
  expect(await violationsOn(page)).toEqual([]);
});

test("typing goes on past a long stretch of the tablet's trays", async ({ app, page }) => {
  const answered = correctRecord(readyStudy("paired_preference", { targetPanelists: 90 }), 1, 80);
  const [first, second] = answered.study.trays[0].cups.map(({ code }) => code);
  await app.show({ ...answered, responses: answered.responses.slice(1) }, "entry");
  await rowOf(page, 1).getByRole("radio").first().focus();
  await page.keyboard.type(first + second);
  await expect(rowOf(page, 82).locator(":focus")).toBeInViewport();
  await expect.poll(() => storedBallots(page)).toEqual([`1 ${first}`, `81 ${second}`]);
});

test("a browser that is never idle draws rows to the end, and the keyboard keeps its own", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await app.createTriangle(200);
  await app.row("まとめて入力").click();
  const code = await rowOf(page, 12).getByRole("radio").first().innerText();
  await rowOf(page, 11).getByRole("radio").first().focus();
  await page.keyboard.press("ArrowDown");
  await rowOf(page, 1).evaluate((row) => {
    let list = row;
    while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
    setInterval(() => (list.scrollTop += 300), 20);
  });
  await expect(rowOf(page, 200)).toBeInViewport();
  await expect(rowOf(page, 60)).not.toBeAttached();
  await page.keyboard.type(code);
  await expect.poll(() => storedBallots(page)).toEqual([`12 ${code}`]);
});

test("thirty ballots of four questions take 120 taps", async ({ app, page }) => {
  const study = readyStudy("paired_preference", {
    targetPanelists: 30,
    config: { addedQuestions: addedQuestions(3) },
  });
  await app.show(unanswered(study), "entry");
  const placeOf = (tray, question) => (tray >> question) % 2;
  for (const { number } of study.trays) {
    const cups = page.locator(`[aria-label^="トレイ ${number} "] > [role=radio]`);
    for (const question of [0, 1, 2, 3])
      await cups.nth(2 * question + placeOf(number, question)).click({ force: true });
  }
  await app.sees("すべてのトレイに回答があります");
  const { responses } = await storedDatabase(page);
  expect(responses.map(({ answers }) => [answers.chosenCode, ...answers.addedCodes])).toEqual(
    study.trays.map(({ number, cups }) =>
      [0, 1, 2, 3].map((question) => cups[placeOf(number, question)].code),
    ),
  );
});

test("a name typed before the answer is kept, and covers that person's ballots", async ({
  app,
  page,
}) => {
  const study = readyStudy("duo_trio", { targetPanelists: 3, rounds: 2 });
  const code = (tray) => study.trays[tray - 1].cups[0].code;
  const inDialog = (tray) => page.getByRole("dialog").getByRole("radio", { name: code(tray) });
  await app.show(unanswered(study), "entry");

  await app.tap("トレイ 1 の名前とコメント");
  await app.fill({ "名前（任意）": "佐藤", "コメント（任意）": "苦い" });
  await app.tap("キャンセル");
  await app.tap("入力を続ける");
  await app.tap("保存");
  await app.sees("○のついたものを選んでください");
  await inDialog(1).click();
  await app.tap("保存");
  for (const tray of [2, 3, 5]) await rowOf(page, tray).getByRole("radio").first().click();

  await app.tap("トレイ 4 の名前とコメント");
  await inDialog(4).click();
  await app.fill({ "名前（任意）": "佐藤" });
  await app.tap("保存");
  await app.tap("別の人");
  await app.sees("回答 5/6件");
  expect(await storedBallots(page)).toEqual([
    `1 ${code(1)} 佐藤 苦い`,
    `2 ${code(2)} 佐藤`,
    `3 ${code(3)} 佐藤(2)`,
    `5 ${code(5)} 紙03`,
    `4 ${code(4)} 佐藤(2)`,
  ]);

  await app.tap("トレイ 1 の入力を取り消す");
  await app.tap("取り消す");
  await app.sees(/未回答：トレイ ?1, 6（/);
});

test("a reprint leaves out answered trays, and its frame stays until the leader is back", async ({
  app,
  page,
}) => {
  await app.show(correctRecord(readyStudy("triangle"), 5, 9));
  const frame = page.locator("iframe");
  const printed = frame.contentFrame();
  async function print() {
    await app.tap("印刷・PDF");
    await expect(printed.locator("section")).not.toHaveCount(0);
    await frame.evaluate(({ contentWindow }) =>
      contentWindow.dispatchEvent(new Event("afterprint")),
    );
  }

  await app.row("回答用紙").click();
  await print();
  await expect(printed.locator("header b")).toHaveText(["トレイ 10", "トレイ 11", "トレイ 12"]);
  await app.tap("戻る");
  await expect(frame).toHaveCount(0);

  await app.row("カップのラベル").click();
  await app.sees("ラベル 9枚");
  await app.radio(/すべてのトレイ/).click();
  await print();
  await expect(printed.locator("p")).toHaveCount(36);
});
