// Chromium's save dialog, stood in for by a file of the page's own storage.
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { expect, test } from "./support/test";

test("a backup is written whole where the leader chooses, after a fresh tap if need be", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.refusals = [];
    window.showSaveFilePicker = async ({ suggestedName }) => {
      if (window.refusals.length > 0) throw new DOMException("", window.refusals.shift());
      const folder = await navigator.storage.getDirectory();
      return (window.chosen = await folder.getFileHandle(suggestedName, { create: true }));
    };
  });
  const refuseNext = (name) => page.evaluate((error) => window.refusals.push(error), name);
  const saved = () => page.evaluate(async () => (await window.chosen?.getFile())?.text());
  page.on("download", () => expect("a download").toBe("no download"));
  await app.show(tastingRecord(readyStudy("triangle", { id: "t" }), 3), "responses");
  await app.tap("P01の回答を除外");
  await app.fill({ 理由: "かぜ気味" });
  await app.tap("除外する");
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.visit("/");

  await refuseNext("AbortError");
  await app.tap("バックアップを書き出す");
  await page.waitForFunction(() => window.refusals.length === 0);

  await refuseNext("SecurityError");
  await app.tap("バックアップを書き出す");
  await app.tap("保存・共有する");
  await expect(app.button("バックアップを書き出す")).toBeHidden();
  expect(JSON.stringify(JSON.parse(await saved()))).toContain("かぜ気味");
});
