// Chromium, made to answer as Safari is documented to. None of this has run in Safari.
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { expect, test } from "./support/test";

const RECORD = tastingRecord(readyStudy("triangle", { id: "t" }), 3);

test("a private window is named as the cause", async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () => Promise.reject(new DOMException("", "UnknownError"));
  });
  await app.open();
  await app.sees("プライベートブラウズでは使えません");
});

test("from the home screen, files go to the share sheet", async ({ app, page }) => {
  await page.addInitScript(() => {
    Object.assign(window, { shared: [], refusals: [] });
    Object.assign(navigator, {
      standalone: true,
      canShare: ({ files }) => files[0].type.startsWith("text/"),
      async share({ files: [file] }) {
        if (window.refusals.length > 0) throw new DOMException("", window.refusals.shift());
        window.shared.push(file.name);
      },
    });
  });
  const refuseNext = (name) => page.evaluate((error) => window.refusals.push(error), name);
  const shared = () => page.evaluate(() => window.shared);
  page.on("download", () => expect("a download").toBe("no download"));
  await app.restore([RECORD]);

  // The tap has gone stale while the file was written, and the sheet takes no JSON.
  await refuseNext("NotAllowedError");
  await app.row("バックアップを書き出す").click();
  await app.tap("保存・共有する");
  await expect.poll(shared).toEqual([expect.stringMatching(/\.json\.txt$/)]);

  await app.open("/study/t/export");
  await refuseNext("AbortError");
  await app.tap("CSVを書き出す");
  await app.tap("まとめを書き出す");
  await expect.poll(shared).toEqual([expect.stringMatching(/まとめ\.txt$/)]);
  await expect(page.getByRole("alert")).toHaveCount(0);
  await refuseNext("DataError");
  await app.tap("CSVを書き出す");
  await app.sees("書き出しに失敗しました");
});
