import { correctRecord, listed, namedRecord, readyStudy } from "@/test/support/studies";
import { storedDatabase } from "./support/database";
import { expect, test } from "./support/test";

const answeredBy = (id, name, names) =>
  namedRecord(
    correctRecord(readyStudy("triangle", { id, name }), 2, names.length),
    (index) => names[index],
  );

test("a person is renamed, joined, split, retired and erased from their page", async ({
  app,
  page,
}) => {
  const hostile = "<b>佐藤</b>";
  await app.restore(
    [answeredBy("a", "月曜", ["佐藤", "佐籐", "鈴木"]), answeredBy("b", "火曜", ["佐藤", "鈴木"])],
    ["佐藤", "佐籐", "鈴木"].map((name) => listed(name)),
  );
  await app.visit("/");
  await app.tap("名簿");
  await expect(app.row("佐藤")).toHaveText(/2試験.*2027-01-06/);
  await app.row("佐藤").click();
  await app.sees("2回中2回正答しました");
  await expect(app.row("月曜 ")).toHaveText(/正答 1\/1/);

  await app.row("名前を変更").click();
  await app.fill({ 名前: hostile });
  await app.tap("保存");
  await expect(app.heading(hostile)).toBeVisible();

  await app.row("別の名前とまとめる").click();
  await app.row("佐籐").click();
  await app.sees(/人数が減り.*月曜/s);
  await app.tap("まとめる");

  await app.tap("火曜の回答を別の人に分ける");
  await app.fill({ 名前: "鈴木" });
  await app.tap("分ける");
  await app.sees("2人が1人になり");
  await app.tap("分ける");
  await expect(app.button("火曜の回答を別の人に分ける")).toBeHidden();

  await app.row("休止にする").click();
  await expect(app.row("休止をやめる")).toBeVisible();
  await app.row("名前を消去").click();
  await app.tap("消去する");
  await expect(app.row("匿名-")).toHaveText(/1試験/);
  const { bytes, responses } = await storedDatabase(page);
  expect([bytes.includes("佐藤"), bytes.includes("佐籐"), responses.length]).toEqual([
    false,
    false,
    5,
  ]);
});
