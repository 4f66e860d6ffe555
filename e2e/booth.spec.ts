import { beginAs, handToPanel, NAME_LIST, NAMES, openBooth } from "./support/booth";
import { holdDatabase, storedDatabase } from "./support/database";
import { ROUTE_ADDRESSES, watchForSecrets } from "./support/lock";
import { expect, test } from "./support/test";

test("fourteen pasted names give 28 sheets, with the PIN at the start and the end only", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap("名簿");
  await app.tap("名前を追加");
  await app.fill({ 名前: `${NAMES.join("\t\r\n")}\r\n\r\n青　木\r\n` });
  await app.tap("追加する");
  await expect(app.row("田中")).toBeVisible();
  await app.beginStudy("3点試験法");
  await app.fill({
    試験名: "しょうゆの比較",
    試料A: "現行品",
    試料B: "減塩品",
    予定人数: 14,
    "1人あたりの回数": 2,
  });
  await app.saveStudy();
  await handToPanel(app);
  const leaks = await watchForSecrets(page);

  const given = [];
  for (const [turn, name] of [...NAMES, ...NAMES].entries()) {
    if (turn === 5) {
      await app.row("田中").click();
      await app.tap("別の人です");
    }
    if (turn === 17) await page.reload();
    const tray = await beginAs(app, name);
    await expect(app.heading(`トレイ ${tray}　${name} さん`)).toBeVisible();
    const cup = page.getByRole("radio").nth(turn % 3);
    await cup.click();
    given.push({
      tray,
      panelistLabel: name,
      answers: { chosenCode: await cup.getAttribute("aria-label") },
    });
    await app.submit();
    if (turn === 14) await expect(app.row(name)).toBeDisabled();
  }
  await app.sees("すべて終わりました");
  expect(leaks).toEqual([]);
  const { responses } = await storedDatabase(page);
  expect(responses).toMatchObject(given);
  expect([
    given.map(({ tray }) => tray),
    new Set(responses.map(({ personId }) => personId)).size,
  ]).toEqual([given.map((_, at) => at + 1), 14]);

  await app.tap("実施者用の画面を開く");
  await app.unlock();
  await app.endSession();
  await app.row("結果").click();
  await app.sees("14人・延べ28回答");
});

test("Back, a reload and every address end on the names, and a minute's idling does too", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openBooth(app);
  const leaks = await watchForSecrets(page);
  await app.row("青木").click();
  await page.clock.fastForward(61_000);
  expect(await beginAs(app, "井上")).toBe(1);
  for (let presses = 0; presses < 3; presses++) await page.goBack();
  await app.tap("別の人です");
  expect(await beginAs(app, "上田")).toBe(2);
  await page.reload();
  for (const address of new Set(ROUTE_ADDRESSES.filter((path) => !path.includes("(leader)")))) {
    await page.goto(address);
    await expect(app.heading(NAME_LIST), address).toBeVisible();
  }
  expect([await beginAs(app, "上田"), leaks]).toEqual([3, []]);
});

test("「別の人です」 on a slow disk ends on the names, though the sheet was asked for", async ({
  app,
  page,
}) => {
  await openBooth(app);
  await app.row("青木").click();
  const release = await holdDatabase(page);
  await app.tap("回答を始める");
  await app.tap("別の人です");
  await release();
  expect(await beginAs(app, "上田")).toBe(2);
});

test.describe("hurried taps", () => {
  for (const [width, height] of [
    [820, 1180],
    [1180, 820],
    [390, 844],
  ]) {
    test(`on a name open no sheet, and on Submit pick no name, at ${width} × ${height}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width, height });
      await openBooth(app, {}, [
        ...NAMES,
        ...NAMES.map((name) => `${name}(2)`),
        ...NAMES.map((name) => `${name}(3)`),
      ]);
      // The app is told that these come a second apart, so only the layout can keep them harmless.
      const { y: foot } = await page.getByRole("status").boundingBox();
      await app.row("青木").first().click();
      const begin = await app.button("回答を始める").boundingBox();
      expect(begin.y).toBeGreaterThanOrEqual(foot - 1);
      await app.tap("回答を始める");
      await page.getByRole("radio").first().click();
      const { x, y } = await app.button("回答を送信").boundingBox();
      await app.submit();
      await page.mouse.click(x + 40, y + 2);
      await expect(app.heading(NAME_LIST)).toBeVisible();
    });
  }
});

test("at the desk a name is picked or typed over the suggestion, and an empty roster is explained", async ({
  app,
  page,
}) => {
  const field = app.field("パネリストの番号や名前（任意）");
  await app.createTriangle();
  await app.startSession();
  await app.sees("しょうゆの比較");
  await app.tap("パネリストに任せる");
  await app.sees("「名簿」で名前を追加");
  await app.tap("閉じる");
  await field.click();
  await expect(field).toHaveJSProperty("selectionStart", 0);
  await page.keyboard.insertText("佐藤");
  await expect(field).toHaveValue("佐藤");
  await app.runPanelist((cups) => app.pickOdd(cups));
  await app.endSession();

  await app.tap("複製");
  await app.saveStudy();
  await app.startSession({ pinIsSet: true });
  await app.radio("佐藤").click();
  await expect(field).toHaveValue("佐藤");
});
