import { beginAs, NAME_LIST, openBooth } from "./support/booth";
import { KILLS, soundDatabase, test } from "./support/kills";
import { expect } from "./support/test";

const LONGEST_DELAY_MS = 40;

test("killed in the booth, the app reopens on the names with each confirmed answer, and no tray twice", async ({
  start,
}) => {
  const names = Array.from({ length: 2 * KILLS }, (_, index) => `名前${index}番`);
  const confirmed = [];

  for (let round = 0; round <= KILLS; round++) {
    const { app, page, draw, kill } = await start();
    if (round === 0) {
      await openBooth(app, { targetPanelists: 200, rounds: 1 }, names);
    } else {
      await app.open();
      await expect(app.heading(NAME_LIST)).toBeVisible();
      const { responses } = await soundDatabase(page);
      const stored = responses.map(({ panelistLabel, tray }) => [panelistLabel, tray]);
      expect(stored).toEqual(expect.arrayContaining(confirmed));
      expect(new Set(stored.flat()).size).toBe(2 * stored.length);
    }
    if (round === KILLS) break;

    // One whole turn, then a kill just after the next person begins or submits.
    const [whole, cut] = names.slice(2 * round);
    const find = async (name) => names.length > 20 && page.getByRole("searchbox").fill(name);
    await find(whole);
    const tray = await beginAs(app, whole);
    await page.getByRole("radio").first().click();
    await app.submit();
    confirmed.push([whole, tray]);
    await find(cut);
    await app.row(cut).click();
    const submits = draw(3) > 0;
    if (submits) {
      await app.tap("回答を始める");
      await page.getByRole("radio").first().click();
    }
    await app.button(submits ? "回答を送信" : "回答を始める").evaluate((button) => button.click());
    await kill(LONGEST_DELAY_MS);
  }
});
