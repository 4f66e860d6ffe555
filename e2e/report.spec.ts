import { readFile } from "node:fs/promises";
import { overviewPage, reportPage } from "@/lib/export/print/report-page";
import { overviewOf } from "@/lib/overview";
import { rowOf } from "@/lib/overview/rows";
import { range } from "@/lib/stats/arrays";
import {
  labelledRecord,
  NOW,
  readyStudy,
  tastingRecord,
  votedRecord,
} from "@/test/support/studies";
import { printedNumbers } from "./support/pdf";
import { AT_THE_LIMITS, SHOWCASE } from "./support/showcase";
import { expect, test } from "./support/test";

const showcased = (method) => SHOWCASE.find(({ study }) => study.method === method);

test("a landscape screen shows the verdict and the whole radar, and one tap prints the report", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.show(showcased("qda"), "results");
  await expect(app.exactText("有意")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("img", { name: /レーダーチャート/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("checkbox", { name: /^A / })).toBeInViewport({ ratio: 1 });

  await app.tap("報告書");
  await expect(page.locator("iframe")).toHaveAttribute(
    "srcdoc",
    /しょうゆの風味プロファイル.+承認/s,
  );
});

/** Long names, rounds, codes for each cup, the longest remarks, exclusions, and short of its target. */
function crowded(method) {
  const study = readyStudy(method, {
    name: "長".repeat(60),
    samples: ["現".repeat(40), "新".repeat(40)],
    rounds: 3,
    targetPanelists: 20,
    note: "注".repeat(500),
    remarks: "備".repeat(500),
    config: { codes: "perCup" },
  });
  const record = labelledRecord(tastingRecord(study, 36), (index) => `P${index % 12}`);
  for (const index of range(4)) {
    const excludeReason = `${index}`.padEnd(20, "由");
    Object.assign(record.responses[index], { excluded: true, excludeReason, source: "paper" });
  }
  return record;
}

test("a discrimination test's report is one page, and a crowded one keeps its type", async ({
  page,
}) => {
  for (const method of ["triangle", "duo_trio", "paired_difference", "paired_preference"]) {
    const printed = (record) => printedNumbers(page, reportPage(record, "record", NOW).html);
    const usual = await printed(showcased(method));
    const full = await printed(crowded(method));
    expect(usual, method).toHaveLength(1);
    expect(full.length, method).toBeLessThanOrEqual(2);
    const sizes = (pages) => pages.flat().map(({ points }) => points);
    expect(Math.min(...sizes(full)), method).toBe(Math.min(...sizes(usual)));
  }
});

test("nothing in any report is wider than the paper, or cut off by its chart's edge", async ({
  page,
}) => {
  const records = [...SHOWCASE, ...AT_THE_LIMITS, crowded("paired_preference")];
  const together = overviewOf(
    { rows: records.map(rowOf), unread: [], others: [] },
    [],
    "date",
  ).whole(null);
  const printouts = [
    overviewPage(together, NOW),
    ...records.map((record) => reportPage(record, "namedHandout", NOW)),
  ];
  for (const [index, { html }] of printouts.entries()) {
    await page.setContent(html);
    const overhanging = await page.evaluate(() =>
      [...document.body.querySelectorAll("*")]
        .filter((element) => {
          const own = element.getBoundingClientRect();
          const room = (element.ownerSVGElement ?? document.body).getBoundingClientRect();
          return own.left < room.left - 1 || own.right > room.right + 1;
        })
        .map((element) => element.outerHTML.slice(0, 100)),
    );
    expect(overhanging, `printout ${index}`).toEqual([]);
  }
});

test("a chart is saved as a picture on white, even in the dark and after leaving its screen", async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.show(showcased("qda"), "results");
  await page.evaluate(() => {
    const load = document.fonts.load.bind(document.fonts);
    const arrived = new Promise((resolve) => (window.letFontsArrive = resolve));
    document.fonts.load = (...font) => (
      (window.awaitsFont = true),
      arrived.then(() => load(...font))
    );
  });
  await app.tap(/を画像で保存$/);
  await page.waitForFunction("window.awaitsFont");
  await app.tap("戻る");
  await app.sees("試験の条件");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.evaluate("letFontsArrive()"),
  ]);
  expect(download.suggestedFilename()).toMatch(/^しょうゆの風味プロファイル_.+\.png$/);
  const picture = await page.evaluate(
    async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const pen = new OffscreenCanvas(image.width, image.height).getContext("2d");
      pen.drawImage(image, 0, 0);
      const pixels = new Uint32Array(pen.getImageData(0, 0, image.width, image.height).data.buffer);
      const white = pixels.filter((pixel) => pixel === 0xffffffff).length / pixels.length;
      return { width: image.width, white };
    },
    await readFile(await download.path(), "base64"),
  );
  expect(picture.width).toBe(1600);
  expect(picture.white).toBeGreaterThan(0.8);
  expect(picture.white).toBeLessThan(0.99);
});

test("the export screen says what a blank choice is, where there can be one", async ({ app }) => {
  const study = readyStudy("paired_preference", { config: { allowNoPreference: true } });
  await app.show(votedRecord(study, 1, 0, 1), "export");
  await app.sees("空欄の回答は「どちらでもない」です");
  expect((await app.downloadCsv()).rows.map((row) => row.chosen_sample)).toEqual(["現行品", ""]);
});
