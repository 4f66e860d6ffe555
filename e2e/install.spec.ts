import { violationsOn } from "./support/axe";
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { expect, test } from "./support/test";

/** How the browser answers about storage, and whether it is one of Apple's. */
const browserIs = (page, traits) =>
  page.addInitScript(({ persistent = false, ...apple }) => {
    navigator.storage.persist = navigator.storage.persisted = async () => persistent;
    Object.assign(navigator, apple);
  }, traits);

const notice = (page) => page.getByText(/データ.*消[えす]/);

test("a tab whose data may be erased offers installing, beside an unhindered first test", async ({
  app,
  page,
}) => {
  await browserIs(page, {});
  await app.open();
  await expect(notice(page)).toContainText("試験を作る前に");
  await expect(app.button("最初の試験を作成")).toBeInViewport({ ratio: 1 });
  expect(await violationsOn(page)).toEqual([]);
  await app.tap("インストールする");
  await app.sees("ブラウザのメニューから");
  await app.tap("閉じる");

  await page.evaluate(() => {
    const prompt = async () => {
      navigator.storage.persist = async () => true;
      dispatchEvent(new Event("appinstalled"));
    };
    dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
  });
  await app.tap("インストールする");
  await expect(notice(page)).toHaveCount(0);
});

test("a Safari tab with studies explains how to take them to the home screen", async ({
  app,
  page,
}) => {
  await browserIs(page, { standalone: false });
  await app.restore([tastingRecord(readyStudy("triangle"), 1)]);
  await app.tap("戻る");
  await app.tap("追加のしかた");
  await app.sees("追加したアプリは、空の状態で始まります");
});

test("the notice can be put away, and stays away", async ({ app, page }) => {
  await browserIs(page, {});
  await app.open();
  await app.tap("今後は表示しない");
  await expect(notice(page)).toHaveCount(0);
  await app.open();
  await expect(app.button("最初の試験を作成")).toBeVisible();
  await expect(notice(page)).toHaveCount(0);
});

for (const traits of [{ persistent: true }, { standalone: true }]) {
  test(`nothing is said where ${Object.keys(traits)} storage is safe`, async ({ app, page }) => {
    await browserIs(page, traits);
    await app.open();
    await expect(app.button("最初の試験を作成")).toBeVisible();
    await expect(notice(page)).toHaveCount(0);
  });
}
