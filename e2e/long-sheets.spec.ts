import { range } from "@/lib/stats/arrays";
import { adjectivePairs, readyStudy, tastingRecord } from "@/test/support/studies";
import { violationsOn } from "./support/axe";
import { expect, test } from "./support/test";

async function openSheet(app, study) {
  await app.show(tastingRecord(study, 0));
  await app.startSession();
  await app.tap("回答を始める");
}

test("a long sheet keeps its code in view, breaks no word, and leads to the item that was missed", async ({
  app,
  page,
}) => {
  const attributes = adjectivePairs(range(12).map((scale) => [`弱${scale}`, `強${scale}`]));
  const study = readyStudy("sd", { samples: 2, config: { attributes } });
  await openSheet(app, study);
  const scale = (index) => page.getByRole("radiogroup").nth(index);
  const middle = (index) =>
    scale(index).getByRole("radio", { name: "どちらでもない", exact: true });
  for (const index of range(12)) if (index !== 1) await middle(index).press("Space");
  await expect(scale(1)).not.toBeInViewport();
  await expect(app.exactText(study.trays[0].cups[0].code)).toBeInViewport({ ratio: 1 });

  await app.tap("未回答の項目へ");
  await expect(scale(1)).toBeInViewport({ ratio: 1 });
  for (const width of [390, 820]) {
    await page.setViewportSize({ width, height: 1180 });
    for (const piece of ["どちら", "でも", "ない"])
      await expect
        .poll(async () => (await middle(1).getByText(piece, { exact: true }).boundingBox()).height)
        .toBeLessThan(30);
  }
  await middle(1).click();
  await app.tap("次へ");
  await expect(app.exactText(study.trays[0].cups[1].code)).toBeInViewport({ ratio: 1 });
  await expect(scale(0)).toBeInViewport();
});

test("a score from −100 to 100 starts unmarked, and reaches any value by touch and buttons or by keys", async ({
  app,
  page,
}) => {
  await openSheet(app, readyStudy("scoring", { samples: 2, config: { min: -100, max: 100 } }));
  const line = page.getByRole("slider");
  await expect(line).toHaveAttribute("aria-valuetext", "未回答");
  await expect(app.button("1点上げる")).toBeDisabled();
  await line.click({ position: { x: 4, y: 28 } });
  await expect(app.button("1点下げる")).toBeDisabled();
  await app.button("1点上げる").click({ clickCount: 3 });
  await app.sees("−97");
  expect(await violationsOn(page)).toEqual([]);
  await app.tap("次へ");
  for (const key of ["End", "PageDown", "ArrowLeft"]) await line.press(key);
  await app.submit();
  await app.unlock();
  await app.endSession();
  await app.row("書き出し").click();
  expect((await app.downloadCsv()).rows.map(({ value }) => value)).toEqual(["-97", "89"]);
});

test("QDA offers a second CSV that names the samples", async ({ app }) => {
  await app.show(tastingRecord(readyStudy("qda"), 2), "export");
  const { name, columns } = await app.downloadCsv("試料名つきのCSVを書き出す");
  expect([name, columns.join()]).toEqual([
    "しょうゆの比較_回答_試料名つき.csv",
    "study,panelist,tray,code,sample,attribute,value",
  ]);
});
