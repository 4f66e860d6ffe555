import { chromium } from "@playwright/test";
import { backupText } from "@/lib/storage/backup-file";
import { largestQda, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { launchOptions } from "../scripts/chromium.cjs";
import { App } from "./support/app";
import { storedDatabase } from "./support/database";
import { expect, test as base } from "./support/test";

const TRIANGLE = tastingRecord(readyStudy("triangle", { id: "t" }), 0);
const LARGE = tastingRecord(largestQda({ id: "large", name: "大きな試験" }), 200);

const test = base.extend({
  /**
   * Starts the browser on a profile on disk, in which a session is running. `quotaFor` gets the bytes in use.
   * The quota is set before the app opens, because IndexedDB and open files go on using room that they were promised.
   */
  startFull: async ({ baseURL }, provide, { outputDir }) => {
    let context;
    async function start() {
      await context?.close();
      context = await chromium.launchPersistentContext(outputDir, { ...launchOptions(), baseURL });
      return new App(context.pages()[0]);
    }
    const first = await start();
    await first.restore([LARGE, TRIANGLE]);
    await first.open("/study/t");
    await first.startSession();
    await first.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await expect
      .poll(() => first.page.evaluate(async () => (await caches.match("/reserve/15"))?.ok))
      .toBe(true);

    await provide(async (quotaFor) => {
      const app = await start();
      const session = await context.newCDPSession(app.page);
      const { usage } = await session.send("Storage.getUsageAndQuota", { origin: baseURL });
      const quotaSize = quotaFor(usage);
      await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize });
      return app;
    });
    await context.close();
  },
});

async function backUp(app) {
  await app.tap("戻る");
  await app.tap("設定");
  const { text } = await app.download(app.row("バックアップを書き出す"));
  return JSON.parse(text).studies.map(({ study }) => study.id);
}

test("with the quota used up, the leader is told, gets out, backs up, and deletes to make room", async ({
  startFull,
}) => {
  const app = await startFull((usage) => usage);
  await app.open();
  await app.typePin("0000");
  await app.sees("あと4回試せます");
  await app.unlock();
  await app.endSession();
  expect(await backUp(app)).toEqual(["large", "t"]);

  await app.open("/study/large");
  await app.tap("削除");
  await app.tap("削除する");
  await expect(app.row("しょうゆの比較")).toBeVisible();
  await app.createTriangle();
  const { sql, responses } = await storedDatabase(app.page);
  expect(await sql.getAllAsync("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  expect(responses).toEqual([]);

  await app.open("/settings");
  const larger = [1, 2].map((n) => tastingRecord(largestQda({ id: `more${n}` }), 200));
  await app.chooseBackup(backupText(larger, NOW));
  await app.sees("空き容量が足りず、復元できません");
});

/** Closes every file of the database as the `nth` is next used, as Safari may do to a page in the background. */
function closeFilesAt(page, nth) {
  return page
    .workers()
    .at(-1)
    .evaluate((remaining) => {
      const { prototype } = globalThis.FileSystemSyncAccessHandle;
      for (const name of ["read", "write", "flush", "truncate", "getSize"]) {
        const original = prototype[name];
        prototype[name] = function (...args) {
          if (--remaining <= 0) this.close();
          return original.apply(this, args);
        };
      }
    }, nth);
}

test("files that close before or during a submit lose no sheet", async ({ app, page, faults }) => {
  const moments = [1, 8, 16, 24];
  let workers = 0;
  await app.show(TRIANGLE);
  await app.startSession();
  page.on("worker", () => workers++);
  for (const [index, nth] of moments.entries()) {
    await app.tap("回答を始める");
    await page.getByRole("radio").first().click();
    await closeFilesAt(page, nth);
    await app.submit();
    expect(workers).toBeGreaterThan(index);
    await app.unlock();
  }
  const { sql, responses } = await storedDatabase(page);
  expect(responses.map(({ tray }) => tray)).toEqual(moments.map((_, index) => index + 1));
  expect(await sql.getAllAsync("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  // The worker leaves some of its rejections unhandled.
  faults.splice(0, Infinity, ...faults.filter((fault) => !fault.includes("already closed")));
});
