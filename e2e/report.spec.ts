import { reportPage } from "@/lib/export/print/report-page";
import { range } from "@/lib/stats/arrays";
import { labelledRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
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

test("a discrimination test's report is one page, however crowded", async ({ page }) => {
  for (const method of ["triangle", "duo_trio", "paired_difference", "paired_preference"]) {
    const { html } = reportPage(crowded(method), "record", NOW);
    expect(await printedNumbers(page, html), method).toHaveLength(1);
  }
});

test("nothing in any report is wider than the paper, or cut off by its chart's edge", async ({
  page,
}) => {
  for (const record of [...SHOWCASE, ...AT_THE_LIMITS]) {
    await page.setContent(reportPage(record, "namedHandout", NOW).html);
    const overhanging = await page.evaluate(() =>
      [...document.body.querySelectorAll("*")]
        .filter((element) => {
          const own = element.getBoundingClientRect();
          const room = (element.ownerSVGElement ?? document.body).getBoundingClientRect();
          return own.left < room.left - 1 || own.right > room.right + 1;
        })
        .map((element) => element.outerHTML.slice(0, 100)),
    );
    expect(overhanging, record.study.id).toEqual([]);
  }
});
