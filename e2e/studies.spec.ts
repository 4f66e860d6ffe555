import { correctRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { failNextStatement } from "./support/database";
import { expect, test } from "./support/test";

const TWO_STUDIES = [
  correctRecord(readyStudy("triangle", { name: "プリンA" }), 2, 3),
  tastingRecord(readyStudy("sd", { name: "緑茶" }), 2),
];

test("the list shows method, state, date and count, and search finds samples and ignores width and kana", async ({
  app,
  page,
}) => {
  await app.restore(TWO_STUDIES);
  await app.visit("/");
  await expect(app.row("プリンA")).toHaveText(/実施中.*3点試験法.*2027-01-06.*3\/12件/);
  await page.getByRole("searchbox").fill("ぷりんａ");
  await expect(app.row("緑茶")).toBeHidden();
  await expect(app.row("プリンA")).toBeVisible();
  await page.getByRole("searchbox").fill("他社品");
  await expect(app.row("プリンA")).toBeHidden();
  await expect(app.row("緑茶")).toBeVisible();
  await page.getByRole("searchbox").fill("ようかん");
  await app.sees("該当する試験がありません");
});

test("a swipe offers duplicate and delete, without opening the study", async ({ app, page }) => {
  async function swipeAndTap(name, action) {
    const { x, y, width, height } = await app.row(name).first().boundingBox();
    await page.mouse.move(x + width - 50, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width - 350, y + height / 2, { steps: 10 });
    await page.mouse.up();
    await page.getByText(action, { exact: true }).first().click();
  }
  await app.restore(TWO_STUDIES);
  await app.visit("/");
  await swipeAndTap("緑茶", "複製");
  await expect(app.field("試験名")).toHaveValue("緑茶（コピー）");
  await app.fill({ 予定人数: 6 });
  await app.tap("戻る");
  await app.tap("破棄する");
  await app.visit("/");
  await expect(app.row("緑茶")).toHaveCount(1);
  await page.getByRole("searchbox").fill("実施中");
  await swipeAndTap("緑茶", "複製");
  await app.saveStudy();
  await app.tap("戻る");
  await expect(app.row("緑茶（コピー）")).toHaveText(/準備完了.*0\/12件/);
  await swipeAndTap("緑茶（コピー）", "削除");
  await app.tap("削除する");
  await expect(app.row("緑茶（コピー）")).toBeHidden();
  await app.row("緑茶").click();
  await expect(app.button("セッションを開始")).toBeVisible();
});

test("errors stand beside their fields; what is missing saves as a draft, and what is past a limit does not", async ({
  app,
  page,
}) => {
  await app.beginStudy("3点試験法");
  await app.fill({ 試験名: "途中の試験", 試料A: "現行品", 予定人数: 201 });
  await app.tap("保存");
  await app.sees("1〜200の整数で入力してください");
  await expect(app.field("試料B")).toHaveAttribute("aria-invalid", "true");
  await expect(page.getByRole("dialog")).toBeHidden();

  await app.fill({ 予定人数: " ３０ " });
  await app.tap("保存");
  await app.tap("下書きとして保存");
  await expect(app.button("セッションを開始")).toBeDisabled();
  await app.row("試験の設定").click();
  await app.fill({ 試料B: "減塩品" });
  await app.saveStudy();
  await app.tap("戻る");
  await expect(app.row("途中の試験")).toHaveText(/準備完了.*0\/30件/);
});

test("leaving with unsaved changes asks first, by the arrow or the browser's Back", async ({
  app,
  page,
}) => {
  await app.beginStudy("順位法");
  await app.fill({ 試験名: "書きかけ" });
  for (const leave of [() => app.tap("戻る"), () => page.goBack()]) {
    await leave();
    await app.tap("入力を続ける");
    await expect(app.field("試験名")).toHaveValue("書きかけ");
  }
  await app.tap("戻る");
  await app.tap("破棄する");
  await expect(app.heading("手法を選ぶ")).toBeVisible();
});

test("a save that changes trays asks first, one that adds trays or mends a name does not, and a failed one keeps the form", async ({
  app,
  page,
}) => {
  await app.createTriangle(6);
  await app.row("試験の設定").click();
  await app.fill({ 予定人数: 12, 試料B: "減塩の品" });
  await failNextStatement(page, "INSERT INTO studies");
  await app.tap("保存");
  await app.sees("保存に失敗しました");
  await app.saveStudy();
  await app.row("試験の設定").click();
  await app.tap("試料Aのコードを作り直す");
  await app.tap("保存");
  await app.sees("トレイの内容が変わります");
  await app.tap("変更して保存");
  await app.row("提示表").click();
  await expect(
    page.getByRole("row", { name: /^A 現行品 \d{3}（9個）, \d{3}（9個） 18$/ }),
  ).toBeVisible();
});

test("rows can be added up to the limit, and removing one keeps the others' text", async ({
  app,
}) => {
  await app.beginStudy("配偶法");
  for (let added = 0; added < 5; added++) await app.tap("試料を追加");
  await expect(app.button("上限の8個です")).toBeDisabled();
  await app.fill({ 試料A: "一", 試料B: "二", 試料C: "三" });
  await app.tap("試料Bを削除");
  await expect(app.field("試料B")).toHaveValue("三");
});

test("results are interim until the study is closed, closing early asks first, and it can be reopened", async ({
  app,
}) => {
  await app.show(TWO_STUDIES[0], "results");
  await expect(app.exactText("途中経過")).toBeVisible();
  await expect(app.button("試験を終了")).toBeHidden();
  await app.visit("/study/triangle-1");
  await app.tap("試験を終了");
  await app.sees(/回答は3件です.*途中の結果を見て/);
  await app.tap("終了する");
  await app.visit("/");
  await expect(app.row("プリンA")).toHaveText(/終了.*有意でない/);
  await app.row("プリンA").click();
  await app.row("結果").click();
  await app.sees("達しないまま");
  await expect(app.exactText("途中経過")).toBeHidden();
  await app.tap("戻る");
  await app.tap("試験を再開");
  await expect(app.button("セッションを開始")).toBeEnabled();
});

test("a failed export toasts", async ({ app, page }) => {
  await app.show(TWO_STUDIES[0], "export");
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error("Out of memory");
    };
  });
  await app.tap("CSVを書き出す");
  await expect(page.getByRole("alert")).toHaveText("書き出しに失敗しました");
});

test("what was typed into a locked setup is carried over to the duplicate", async ({ app }) => {
  await app.show(TWO_STUDIES[0], "edit");
  await app.fill({ 試験名: "プリンB", 予定人数: 24 });
  await app.tap("複製して変更");
  await expect(app.field("試料A")).toBeEditable();
  await expect(app.field("試験名")).toHaveValue("プリンB");
  await app.tap("戻る");
  await app.tap("入力を続ける");
  await app.saveStudy();
  await app.sees("0/24件");
});

test("the wizard opens a similarity test for a change that should go unnoticed, and another method keeps it", async ({
  app,
}) => {
  await app.open("/wizard");
  for (const answer of [
    "変えても気づかれないか",
    "何が変わるか分からない",
    "訓練は受けていない",
    "標準試料は示さない",
  ])
    await app.row(answer).click();
  await app.tap("この手法を使う");
  await app.tap("手法を変更");
  await app.tap("1対2点試験法");
  await app.fill({ 試験名: "仕入れ先の変更", 試料A: "現行品", 試料B: "変更品" });
  await app.saveStudy();
  await expect(app.figure("手法")).toHaveText("1対2点試験法");
  await expect(app.figure("試験の目的")).toContainText("類似していることを示す");
});
