import { readFileSync } from "node:fs";
import { oldDatabase, plantDatabase } from "./support/old-database";
import { expect, test } from "./support/test";

test("a triangle test that 1.0.0 began is answered and judged", async ({ app, page }) => {
  const { studies } = JSON.parse(readFileSync("test/released/1.0.0/backup.json", "utf8"));
  const { study, responses } = studies.find((record) => record.study.method === "triangle");
  const counted = responses.filter(({ excluded }) => !excluded).length;
  await app.open();
  await plantDatabase(page, await oldDatabase("1.0.0"));
  await app.open(`/study/${study.id}`);
  await app.startSession();
  await app.runPanelist((cups) => app.pickOdd(cups));
  await app.endSession();
  await app.row("結果").click();
  await app.sees(`集計 ${counted + 1}人`);
  await expect(app.figure("p値（片側）")).toHaveText(/^p = /);
});
