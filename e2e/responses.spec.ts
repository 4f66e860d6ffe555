import { correctRecord, readyStudy } from "@/test/support/studies";
import { storedDatabase } from "./support/database";
import { expect, test } from "./support/test";

test("including an answer again can be undone, and its reason is not lost", async ({ app }) => {
  const record = correctRecord(readyStudy("triangle"), 2, 3);
  Object.assign(record.responses[1], { excluded: true, excludeReason: "かぜ気味" });
  await app.show(record, "responses");
  await app.tap("P02の回答を集計に戻す");
  await expect(app.text("除外の理由")).toBeHidden();
  await app.tap("取り消す");
  await app.sees("除外の理由：かぜ気味");
  await app.tap("P02の回答を集計に戻す");
  await app.tap("P02の回答を除外");
  await expect(app.field("理由")).toHaveValue("かぜ気味");
});

test("a label can be corrected, and one that is already somebody's is asked about", async ({
  app,
  page,
}) => {
  await app.show(correctRecord(readyStudy("triangle"), 2, 3), "responses");
  for (const [label, answer] of [["P01"], ["P02", "別の人"], ["P03", "同じ人"]]) {
    await app.tap(`${label}の名前を直す`);
    await app.fill({ パネリストの番号や名前: " 佐藤 " });
    await app.tap("保存");
    if (answer) await app.tap(answer);
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  const { responses } = await storedDatabase(page);
  expect(responses.map(({ panelistLabel }) => panelistLabel)).toEqual(["佐藤", "佐藤(2)", "佐藤"]);
});
