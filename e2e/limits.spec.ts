import { AT_THE_LIMITS } from "./support/showcase";
import { expect, test } from "./support/test";

/** Text that runs off the side of the screen. Tables may, since they scroll, and so may a line that ends in an ellipsis. */
const clippedText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[dir], svg text")]
      .filter((element) => !element.closest('[role="table"]'))
      .filter((element) => getComputedStyle(element).textOverflow !== "ellipsis")
      .filter((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right } = range.getBoundingClientRect();
        return left < 0 || right > innerWidth;
      })
      .map((element) => element.textContent),
  );

const SIZES = [
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

for (const record of AT_THE_LIMITS) {
  const { method } = record.study;
  test(`${method} at the limits: no text runs off a phone or a tablet`, async ({ app, page }) => {
    async function expectUnclipped(screen) {
      for (const size of SIZES) {
        await page.setViewportSize(size);
        // The app lays itself out again a moment after the window has changed.
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
        );
        await expect.poll(() => clippedText(page), `${screen}, ${size.width} wide`).toEqual([]);
      }
    }

    await app.show(record);
    for (const [row, words] of [
      ["結果", "統計量"],
      ["提示表", "トレイ 1"],
      ["回答一覧", "P01"],
      ["試験の設定", "複製して変更"],
    ]) {
      await app.row(row).click();
      await app.sees(words);
      await expectUnclipped(row);
      await app.tap("戻る");
    }
    await app.sees("試験の条件");
    await expectUnclipped("study");
    await app.startSession();
    await app.revealTray();
    await expectUnclipped("tray");
    await app.tap("回答を始める");
    await expect(app.button("回答を中断（実施者用）")).toBeVisible();
    await expectUnclipped("sheet");
  });
}
