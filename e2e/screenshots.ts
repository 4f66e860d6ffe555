// Regenerates the pictures that the README, the user guide and the store listing share.
import { test } from "./support/test";
import { tour } from "./support/tour";

const FOLDER = "fastlane/metadata/android/ja-JP/images/tenInchScreenshots";

/** The tour's names for the screens, in the order that the store shows them. */
const SCREENS = [
  "list",
  "setup-filled",
  "serving",
  "leader",
  "sheet-triangle",
  "hand-back",
  "results-triangle",
  "results-qda",
];

test("screenshots", async ({ app, page }) => {
  test.setTimeout(600_000);
  await tour(app, async (screen) => {
    if (!SCREENS.includes(screen)) return;
    await page.evaluate(() => document.activeElement.blur());
    await page.waitForTimeout(500);
    await page.screenshot({ path: `${FOLDER}/${SCREENS.indexOf(screen) + 1}.png` });
  });
});
