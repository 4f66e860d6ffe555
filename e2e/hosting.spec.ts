import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { appendFileSync, cpSync, mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sirv from "sirv";
import { App } from "./support/app";
import { test as base, expect } from "./support/test";

/** The build, copied out of the checkout and served as plain files with no fallback route. */
const test = base.extend({
  site: async ({ browserName: _ }, provide) => {
    const folder = mkdtempSync(join(tmpdir(), "site-"));
    cpSync("dist", folder, { recursive: true });
    const server = createServer(sirv(folder, { dev: true })).listen(0, "127.0.0.1");
    await once(server, "listening");
    const stop = () => server.close().closeAllConnections();
    await provide({ folder, stop, url: `http://localhost:${server.address().port}` });
    stop();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test.use({ serviceWorkers: "allow" });

const cached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test("acceptance 10: after one visit, a whole test runs from a cold start with no network", async ({
  app: first,
  context,
  site,
}) => {
  await first.open();
  await cached(first.page);
  await first.page.close();
  site.stop();
  await context.setOffline(true);
  const app = new App(await context.newPage());

  await app.open("/methods");
  await app.tap("3点試験法の説明");
  await app.sees("偶然に当たる確率を1/3として");
  await app.createTriangle(3);
  await app.startSession();
  for (let panelist = 0; panelist < 3; panelist++)
    await app.runPanelist((cups) => app.pickOdd(cups));
  await app.endSession();
  await app.row("結果").click();
  await expect(app.figure("p値（片側）")).toHaveText("p = 0.037");
  await app.tap("書き出し");
  expect((await app.downloadCsv()).rows).toHaveLength(3);
});

test("a new version waits, and does not interrupt a sheet", async ({ app, page, site }) => {
  await app.open();
  await cached(page);
  await app.createTriangle();
  await app.startSession();
  await app.tap("回答を始める");
  await page.getByRole("radio").first().click();

  appendFileSync(join(site.folder, "sw.js"), "\n// The next version.");
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe("installed");
  await expect(page.getByRole("radio").first()).toBeChecked();
  await app.submit();
});

base(
  "a second tab explains itself, and takes over when the first closes",
  async ({ app, context }) => {
    await app.createTriangle();
    const second = new App(await context.newPage());
    await second.open();
    await second.sees("別のタブで開いています");
    await app.page.close();
    await expect(second.row("しょうゆの比較")).toBeVisible();
  },
);

base("an address that is not secure is explained", async ({ app, page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, "isSecureContext", { value: false }),
  );
  await app.open();
  await app.sees("このアドレスでは使えません");
});

base(
  "a database that will not open is explained, and is all there on a retry",
  async ({ app, page }) => {
    await app.createTriangle();
    await page.addInitScript(() => {
      if (sessionStorage.failed) return;
      sessionStorage.failed = true;
      Worker.prototype.postMessage = () => {
        throw new Error("Storage unavailable");
      };
    });
    await app.open();
    await app.sees("データを開けませんでした");
    await app.tap("もう一度試す");
    await expect(app.row("しょうゆの比較")).toBeVisible();
  },
);

base("a taken port is an error", ({ baseURL }) => {
  const { port } = new URL(baseURL);
  const { status, stderr } = spawnSync(process.execPath, ["scripts/serve.mjs"], {
    env: { ...process.env, PORT: port },
    encoding: "utf8",
    timeout: 30_000,
  });
  expect([status, stderr]).toEqual([1, expect.stringContaining(`Port ${port} is taken`)]);
});
