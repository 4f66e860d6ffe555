import { PIN } from "./support/app";
import { violationsOn } from "./support/axe";
import { expect, test } from "./support/test";
import { TOUR } from "./support/tour";

const PAGE_COLOURS = { dark: "rgb(9, 9, 11)", light: "rgb(238, 238, 242)" };

for (const [name, leg] of Object.entries(TOUR)) {
  test(`axe finds no violation in either theme: ${name}`, async ({ app, page }) => {
    test.setTimeout(600_000);
    const found = [];
    await leg(app, async (screen) => {
      for (const [colorScheme, colour] of Object.entries(PAGE_COLOURS)) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator("main").last()).toHaveCSS("background-color", colour);
        const violations = await violationsOn(page);
        found.push(...violations.map((violation) => `${screen}, ${colorScheme}: ${violation}`));
      }
    });
    expect(found).toEqual([]);
  });
}

test("a whole turn works by keyboard alone", async ({ app, page }) => {
  async function reach(control) {
    await expect(control).toBeVisible();
    // Never round the end of the page, where the browser takes the focus for a moment.
    const keyTowards = (element) =>
      element !== document.activeElement &&
      (element.compareDocumentPosition(document.activeElement) & Node.DOCUMENT_POSITION_FOLLOWING
        ? "Shift+Tab"
        : "Tab");
    for (let tabs = 0, key; tabs < 40 && (key = await control.evaluate(keyTowards)); tabs++)
      await page.keyboard.press(key);
    await expect(control).toBeFocused();
  }
  const press = async (control, key = "Enter") => (await reach(control), page.keyboard.press(key));
  const typePin = async (prompt) => {
    await app.sees(prompt);
    await expect(page.getByRole("img", { name: "0桁入力済み" })).toBeVisible();
    await page.keyboard.type(PIN);
  };

  await app.open();
  await press(app.button("最初の試験を作成"));
  await press(app.button("3点試験法の説明"));
  await expect(page.getByRole("dialog")).toBeVisible();
  // The dialog starts to listen a moment after it shows.
  await expect(async () => {
    await page.keyboard.press("Escape");
    await expect(app.button("3点試験法の説明")).toBeFocused({ timeout: 1000 });
  }).toPass();
  await press(app.row("3点試験法"));
  for (const name of ["試験名", "試料A", "試料B"]) {
    await reach(app.field(name));
    await page.keyboard.type(name);
  }
  await press(app.button("保存"));
  await press(app.button("セッションを開始"));
  await typePin("新しいPIN");
  await typePin("もう一度");
  await press(app.button("回答を始める"));
  await press(page.getByRole("radio").nth(1), "Space");
  await press(app.button("回答を送信"));
  await typePin("ご協力ありがとうございました");
  await press(app.button("セッションを終了"));
  await app.sees("1/36件");
});

test("the first sheet takes 8 taps with the three fields, a panelist 2, and the next sheet the PIN and 1", async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener(
      "pointerdown",
      ({ target }) => (window.taps += Number(!/^\d$/.test(target.textContent))),
      true,
    );
  });
  const tapsSinceLastAsked = () => page.evaluate(() => [window.taps, (window.taps = 0)][0]);

  await app.tap("最初の試験を作成");
  await app.row("3点試験法").click();
  for (const name of ["試験名", "試料A", "試料B"]) {
    await app.field(name).click();
    await page.keyboard.type(name);
  }
  await app.saveStudy();
  await app.startSession();
  await app.tap("回答を始める");
  expect(await tapsSinceLastAsked()).toBe(8);
  await page.getByRole("radio").first().click();
  await app.submit();
  expect(await tapsSinceLastAsked()).toBe(2);
  await app.unlock();
  await app.tap("回答を始める");
  await expect(page.getByRole("radio")).toHaveCount(3);
  expect(await tapsSinceLastAsked()).toBe(1);
});
