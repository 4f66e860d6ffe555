// Regenerates the pictures that the README, the user guide and the store listing share.
import { test } from "./support/test";
import { TOUR } from "./support/tour";

const FOLDER = "fastlane/metadata/android/ja-JP/images/tenInchScreenshots";

/** The tour's names for the screens, in the order that the store shows them. */
const SCREENS = [
  "list",
  "setup-filled",
  "detail",
  "leader",
  "sheet-triangle",
  "entry-begun",
  "results-triangle",
  "results-qda",
];

for (const [name, leg] of Object.entries(TOUR)) {
  test(`screenshots of ${name}`, async ({ app, page }) => {
    // As the installed app looks, with no advice to install it.
    await page.addInitScript(
      () => (navigator.storage.persist = navigator.storage.persisted = async () => true),
    );
    await leg(app, async (screen) => {
      if (!SCREENS.includes(screen)) return;
      await page.evaluate(() => document.activeElement.blur());
      await page.waitForTimeout(500);
      await page.screenshot({ path: `${FOLDER}/${SCREENS.indexOf(screen) + 1}.png` });
    });
  });
}
