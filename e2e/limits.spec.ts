import { AT_THE_LIMITS } from "./support/showcase";
import { expect, test } from "./support/test";

/** Text that runs off the side of the screen. Tables may, since they scroll. */
const clippedText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[dir], svg text")]
      .filter((element) => !element.closest('[role="table"]'))
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right } = range.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .map((element) => element.textContent),
  );

for (const [width, height] of [
  [820, 1180],
  [390, 844],
]) {
  test(`at the limits, no text runs off a screen ${width} wide`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.restore(AT_THE_LIMITS);
    for (const [index, { study }] of AT_THE_LIMITS.entries()) {
      for (const [screen, words] of [
        ["results", "統計量"],
        ["serving", "トレイ 1"],
        ["responses", "P01"],
        ["edit", "複製して変更"],
        ["", "試験の条件"],
      ]) {
        await app.open(`/study/${study.id}/${screen}`);
        await app.sees(words);
        expect(await clippedText(page), `${study.method} ${screen}`).toEqual([]);
      }
      await app.startSession({ pinIsSet: index > 0 });
      await app.revealTray();
      expect(await clippedText(page), `${study.method} tray`).toEqual([]);
      await app.tap("回答を始める");
      await expect(app.button("回答を中断（実施者用）")).toBeVisible();
      expect(await clippedText(page), `${study.method} sheet`).toEqual([]);
      await app.tap("回答を中断（実施者用）");
      await app.unlock();
      await app.endSession();
    }
  });
}
