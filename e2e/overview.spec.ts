import { overviewPage } from "@/lib/export/print/report-page";
import { overviewOf } from "@/lib/overview";
import { rowOf } from "@/lib/overview/rows";
import { PANEL, panelStudies } from "@/test/support/standing-panel";
import { correctRecord, NOW, readyStudy } from "@/test/support/studies";
import { violationsOn } from "./support/axe";
import { printedNumbers } from "./support/pdf";
import { expect, test } from "./support/test";

const lesson = (seed, name, correct, n) =>
  correctRecord(readyStudy("triangle", { seed, name, targetPanelists: n }), correct, n);

test("two classes are found on the list, pooled, printed and exported", async ({ app, page }) => {
  await app.restore([lesson(1, "1組", 18, 38), lesson(2, "2組", 17, 40), lesson(3, "予備", 2, 6)]);
  await app.visit("/");
  await app.tap("複数の試験を集計");
  await expect(app.button("集計する")).toBeDisabled();
  await page.getByRole("searchbox").or(page.getByRole("textbox")).fill("組");
  await app.tap("すべて選択");
  expect(await violationsOn(page)).toEqual([]);
  await app.tap("集計する");
  await app.sees("78人中35人が正答しました（p = 0.022");
  await app.sees("合算に入れていない試験があります：予備");
  expect(await violationsOn(page)).toEqual([]);
  expect((await app.downloadCsv()).rows).toHaveLength(78);
  await app.tap("報告書");
  await expect(page.locator("iframe")).toHaveAttribute("srcdoc", /承認.+合算.+78人中35人/s);
});

test("sixty studies fit the screen's width, and a pass mark names who reached it", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  const records = panelStudies(60);
  await app.restore(records, PANEL);
  await app.open(`/overview?ids=${records.map(({ study }) => study.id).join()}`);
  await app.sees("名簿の14人・延べ840回答");
  await app.radio("60%").click();
  await app.sees("正答率60%以上の合格者");
  await app.tap("すべて表示");
  await expect(page.getByRole("table")).toHaveCount(7);
  await expect(page.getByText("表は横にスクロールできます")).toHaveCount(0);
});

test("twelve studies and fourteen people print on two pages", async ({ page }) => {
  for (const alike of [false, true]) {
    const rows = panelStudies(12, { alike }).map(rowOf);
    const overview = overviewOf({ rows, unread: [], others: [] }, PANEL, "date").whole(75);
    expect(await printedNumbers(page, overviewPage(overview, NOW).html)).toHaveLength(2);
  }
});
