import { PIN } from "./support/app";
import { KILLS, soundDatabase, test } from "./support/kills";
import { expect } from "./support/test";

const HAND_BACK_SHOWN = "hand-back shown";
const LONGEST_DELAY_MS = 40;

/** A panelist's turn from the locked screen, as the taps that each start a write. */
function turn(app, label) {
  return [
    async () => (await app.typePin(PIN.slice(0, -1)), app.button(PIN.at(-1))),
    async () => {
      // A kill may have left the last sheet unfinished.
      const [start, goOn] = [app.button("回答を始める"), app.button("次の人・次のトレイ")];
      await expect(start).toBeVisible();
      if (await goOn.isVisible()) await goOn.click();
      await expect(goOn).toBeHidden();
      await app.fill({ "パネリストの番号や名前（任意）": label });
      return start;
    },
    async () => (await app.page.getByRole("radio").first().click(), app.button("回答を送信")),
  ];
}

test("killed in a session, the app reopens locked with every confirmed response", async ({
  start,
}) => {
  const confirmed = new Set();
  let label = "";

  for (let round = 0; round <= KILLS; round++) {
    const { app, page, draw, kill } = await start();
    page.on("console", (message) => message.text() === HAND_BACK_SHOWN && confirmed.add(label));
    await page.addInitScript((signal) => {
      let shown = false;
      new MutationObserver(() => {
        const shows = document.body?.textContent.includes("ご協力ありがとうございました");
        if (shows && !shown) console.log(signal);
        shown = shows;
      }).observe(document, { subtree: true, childList: true, characterData: true });
    }, HAND_BACK_SHOWN);

    if (round === 0) {
      await app.createTriangle(200);
      await app.startSession();
    } else {
      await app.open();
      await expect(app.heading("タブレットを実施者に返してください")).toBeVisible();
      const { responses } = await soundDatabase(page);
      const labels = responses.map(({ panelistLabel }) => panelistLabel);
      expect(labels).toEqual(expect.arrayContaining([...confirmed]));
      expect(new Set(labels).size).toBe(labels.length);
    }
    if (round === KILLS) break;

    // One whole turn, then a kill just after a tap of the next, most often Submit.
    const fatalTap = Math.min(2, draw(5));
    for (const prepare of turn(app, (label = `${round}-whole`)).slice(round === 0 ? 1 : 0))
      await (await prepare()).click();
    await expect.poll(() => confirmed.has(label)).toBe(true);
    const taps = turn(app, (label = `${round}-cut`));
    for (const prepare of taps.slice(0, fatalTap)) await (await prepare()).click();
    const control = await taps[fatalTap]();
    await control.evaluate((button) => button.click());
    await kill(LONGEST_DELAY_MS);
  }
  expect(confirmed.size).toBeGreaterThanOrEqual(KILLS);
});
