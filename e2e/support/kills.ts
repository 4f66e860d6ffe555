import { execFileSync } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { chromium } from "@playwright/test";
import { seededDraw } from "@/lib/study/random";
import { App } from "./app";
import { storedDatabase } from "./database";
import { test as base, expect, watchForFaults } from "./test";

/** How many kills each kind of moment gets. */
export const KILLS = Number(process.env.KILLS ?? 2);

/** `start()` opens a browser on the test's one profile, and `kill` ends it as a flat battery would. */
export const test = base.extend({
  start: async ({ baseURL, launchOptions }, provide, testInfo) => {
    testInfo.setTimeout(120_000 + KILLS * 60_000);
    const draw = seededDraw(2027, testInfo.title);
    let context;
    await provide(async () => {
      context = await chromium.launchPersistentContext(testInfo.outputPath("profile"), {
        ...launchOptions,
        baseURL,
      });
      const faults = watchForFaults(context);
      const { processInfo } = await (
        await context.browser().newBrowserCDPSession()
      ).send("SystemInfo.getProcessInfo");
      // The browser has a process group of its own, so its renderers die in the same instant.
      const { id } = processInfo.find(({ type }) => type === "browser");
      const group = Number(execFileSync("ps", ["-o", "pgid=", "-p", String(id)]));
      const app = new App(context.pages()[0]);
      return {
        app,
        page: app.page,
        draw,
        async kill(withinMs) {
          const closed = context.waitForEvent("close");
          await sleep(draw(withinMs));
          process.kill(-group, "SIGKILL");
          await closed;
          expect(faults).toEqual([]);
        },
      };
    });
    await context.close();
  },
});

export async function soundDatabase(page) {
  const stored = await storedDatabase(page);
  expect(await stored.sql.getAllAsync("PRAGMA integrity_check")).toEqual([
    { integrity_check: "ok" },
  ]);
  return stored;
}

/** Resolves when a statement that contains `words` is on its way to SQLite. Call it before the page loads. */
export async function statementSent(page, words) {
  await page.addInitScript((wanted) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.data?.source?.includes(wanted)) console.log(wanted);
      return postMessage.call(this, message, ...rest);
    };
  }, words);
  return {
    sent: page.waitForEvent("console", {
      predicate: (message) => message.text() === words,
      timeout: 60_000,
    }),
  };
}
