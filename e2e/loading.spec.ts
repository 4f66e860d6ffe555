import { range } from "@/lib/stats/arrays";
import { readyStudy, tastingRecord } from "@/test/support/studies";
import { expect, test } from "./support/test";

const named = (name, seed = 1) => tastingRecord(readyStudy("triangle", { seed, name }), 0);

/** The families that the browser drew an element's text in. */
async function fontsOf(locator) {
  const session = await locator.page().context().newCDPSession(locator.page());
  await locator.evaluate((element) => element.setAttribute("data-inspected", ""));
  await session.send("DOM.enable");
  await session.send("CSS.enable");
  const { root } = await session.send("DOM.getDocument");
  const node = await session.send("DOM.querySelector", {
    nodeId: root.nodeId,
    selector: "[data-inspected]",
  });
  const { fonts } = await session.send("CSS.getPlatformFontsForNode", node);
  return [...new Set(fonts.map((font) => (font.isCustomFont ? font.familyName : "the system's")))];
}

test("the first screen needs 4 MB at most, and a late part that fails is tried again", async ({
  app,
  page,
  context,
  faults,
}) => {
  const sizes = [];
  await context.route(/late-parts|sw\.js/, (route) => route.abort());
  context.on("response", (response) => sizes.push(Number(response.headers()["content-length"])));
  await app.open();
  await expect(app.button("最初の試験を作成")).toBeVisible();
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4e6);

  await app.tap("最初の試験を作成");
  await app.row("3点試験法").click();
  await app.fill({ 試験名: "書きかけ" });
  await app.tap("試験名の説明");
  await app.sees("読み込みに失敗しました");
  await context.unrouteAll();
  await app.tap("試験名の説明");
  await page.getByRole("dialog").getByRole("button", { name: "閉じる" }).click();
  await expect(app.field("試験名")).toHaveValue("書きかけ");
  expect(faults.splice(0).filter((fault) => !/ERR_FAILED|fetching the script/.test(fault))).toEqual(
    [],
  );
});

test.describe(() => {
  test.use({ serviceWorkers: "allow" });

  test("with no network, a name in rare kanji gets the full face", async ({
    app,
    page,
    context,
  }) => {
    await app.restore([named("檸檬と薔薇の醤")]);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await app.open();
    await expect.poll(() => fontsOf(app.exactText("檸檬と薔薇の醤"))).toEqual(["BIZ UDPGothic"]);
  });
});

test("a search that is typed before the whole list has been read is kept, and finds the oldest", async ({
  app,
  page,
}) => {
  await app.restore([named("最古", 99), ...range(25).map((seed) => named(`試験${seed}`, seed))]);
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    const typed = new Promise((resolve) => addEventListener("input", resolve));
    Worker.prototype.postMessage = function (...message) {
      if (document.querySelector('[role="searchbox"]'))
        void typed.then(() => postMessage.apply(this, message));
      else postMessage.apply(this, message);
    };
  });
  await app.open();
  await page.getByRole("searchbox").fill("最古");
  await expect(app.row("最古")).toBeVisible();
});
