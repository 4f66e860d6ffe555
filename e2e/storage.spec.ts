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
      context = await chromium.launchPersistentContext(outputDir, {
        ...launchOptions(),
        baseURL,
        serviceWorkers: "allow",
      });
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
  await app.tap("復元する");
  await app.sees("空き容量が足りず、復元できません");
});

test("with no room at all, a restart costs a lockout, and then the PIN still leads to a backup", async ({
  startFull,
}) => {
  const app = await startFull(() => 1);
  await app.page.clock.install();
  await app.open();
  await app.typePin();
  await app.sees("入力を停止しています");
  await app.sees("空き容量が足りません");
  await app.page.clock.fastForward(30_000);
  await app.unlock();
  await app.endSession();
  expect(await backUp(app)).toEqual(["large", "t"]);
});

/** Closes every file of the database from the `nth` call of `method` on, as Safari may do under a live page. */
function closeFilesAt(page, moment) {
  return page
    .workers()
    .at(-1)
    .evaluate(([method, nth]) => {
      const { prototype } = globalThis.FileSystemSyncAccessHandle;
      let calls = 0;
      for (const name of ["read", "write", "flush", "truncate", "getSize"]) {
        const original = prototype[name];
        prototype[name] = function (...args) {
          if (name === method) calls++;
          if (calls >= nth) this.close();
          return original.apply(this, args);
        };
      }
    }, moment);
}

test("files that close before or during a submit lose no sheet", async ({ app, page, faults }) => {
  // Beforehand, as the journal opens, with the database written, and just after the commit.
  const moments = [
    ["getSize", 1],
    ["write", 1],
    ["flush", 4],
    ["truncate", 1],
  ];
  let workers = 0;
  await app.show(TRIANGLE);
  await app.startSession();
  page.on("worker", () => workers++);
  for (const [index, moment] of moments.entries()) {
    await app.tap("回答を始める");
    await page.getByRole("radio").first().click();
    await closeFilesAt(page, moment);
    await app.submit();
    expect(workers).toBeGreaterThan(index);
    await app.unlock();
  }
  const { sql, responses } = await storedDatabase(page);
  expect(responses.map(({ tray }) => tray)).toEqual(moments.map((_, index) => index + 1));
  expect(await sql.getAllAsync("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  // The worker prints some of these errors itself.
  faults.splice(0, Infinity, ...faults.filter((fault) => !fault.includes("already closed")));
});
