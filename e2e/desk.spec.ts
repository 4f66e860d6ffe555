import { correctRecord, labelledRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { storedDatabase } from "./support/database";
import { expect, test } from "./support/test";

const LABEL = "パネリストの番号や名前（任意）";
const stored = async (page) =>
  (await storedDatabase(page)).responses.map(
    ({ tray, panelistLabel }) => `${tray} ${panelistLabel}`,
  );

async function atDesk(app, record = correctRecord(readyStudy("triangle"), 0, 0)) {
  await app.show(record);
  await app.startSession();
}

async function answer(app) {
  await expect(app.button("回答を送信")).toBeVisible();
  await app.page.getByRole("radio").first().click();
  await app.submit();
  await app.unlock();
}

async function expectDesk(app, tray, label) {
  await expect(app.heading(`トレイ ${tray}`)).toBeVisible();
  await expect(app.page.getByRole("textbox")).toHaveValue(label);
}

test("the tray picked and the name typed outlive the idle lock, a restart and an abandoned sheet", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await atDesk(app);
  await app.tap("別のトレイを選ぶ");
  await app.radio("トレイ 3").click();
  await app.fill({ [LABEL]: "佐藤" });
  await page.clock.runFor(61_000);
  await app.unlock();
  await expectDesk(app, 3, "佐藤");

  await app.tap("回答を始める");
  await app.tap("回答を中断（実施者用）");
  await app.unlock();
  await expectDesk(app, 3, "佐藤");
  await app.tap("回答を始める");
  await app.tap("同じ人・同じトレイ");
  await expect(app.button("回答を送信")).toBeVisible();
  await page.reload();
  await app.unlock();
  await expectDesk(app, 3, "佐藤");

  await app.tap("回答を始める");
  await app.tap("同じ人・同じトレイ");
  await answer(app);
  await expectDesk(app, 4, "P02");
  expect(await stored(page)).toEqual(["3 佐藤"]);
});

test("after an abandoned sheet the next person gets another name and tray, and its tray is marked whenever it returns", async ({
  app,
  page,
}) => {
  await atDesk(app, correctRecord(readyStudy("triangle", { targetPanelists: 3 }), 1, 1));
  await app.fill({ [LABEL]: "鈴木" });
  await app.tap("回答を始める");
  await app.tap("回答を中断（実施者用）");
  await app.unlock();
  await expectDesk(app, 2, "鈴木");
  await app.tap("回答を始める");
  await page.getByRole("dialog").getByRole("button", { name: "次の人・次のトレイ" }).click();
  await expectDesk(app, 3, "P02");

  await app.tap("別のトレイを選ぶ");
  await expect(app.radio("トレイ 1")).toBeDisabled();
  await expect(app.radio("トレイ 2（要再提示）")).toBeEnabled();
  await app.radio("トレイ 3").click();
  await expect(app.heading("トレイ 3")).toBeVisible();
  await app.tap("回答を始める");
  await answer(app);
  await expectDesk(app, 2, "P03");
  await app.sees("一度提示しています");
  await app.endSession();
  await app.row("提示表").click();
  await expect(page.getByText("要再提示", { exact: true })).toHaveCount(1);
});

test("with rounds, one tap names whoever has some left, and nobody is taken for a newcomer", async ({
  app,
  page,
}) => {
  const begun = correctRecord(readyStudy("triangle", { targetPanelists: 2, rounds: 2 }), 1, 2);
  await atDesk(
    app,
    labelledRecord(begun, (index) => ["佐藤", "鈴木"][index]),
  );
  await expect(app.button("回答を始める")).toBeDisabled();
  await app.radio("鈴木（2/2回目）").click();
  await app.tap("回答を始める");
  await answer(app);
  await expect(page.getByRole("radio")).toHaveText([/佐藤（2\/2回目）/, /初めての人/]);
  expect((await stored(page)).at(-1)).toBe("3 鈴木");
});

test("a name used more often than planned is asked about, and a namesake gets a label of their own", async ({
  app,
  page,
}) => {
  await atDesk(
    app,
    labelledRecord(correctRecord(readyStudy("triangle"), 1, 1), () => "サトウ"),
  );
  for (const choice of ["別の人", "同じ人"]) {
    await app.fill({ [LABEL]: "さとう" });
    await app.tap("回答を始める");
    await app.tap(choice);
    await answer(app);
  }
  expect(await stored(page)).toEqual(["1 サトウ", "2 さとう(2)", "3 サトウ"]);
});

test("the tray picker opens at the current tray", async ({ app }) => {
  await atDesk(app, correctRecord(readyStudy("triangle", { targetPanelists: 200 }), 50, 180));
  await app.tap("別のトレイを選ぶ");
  await expect(app.radio("トレイ 181")).toBeInViewport({ ratio: 1 });
  await expect(app.radio("トレイ 1")).not.toBeInViewport();
});

test("in a method without rounds, a second pass takes one tap a name once somebody has come back", async ({
  app,
}) => {
  const begun = tastingRecord(readyStudy("qda", { targetPanelists: 4 }), 3);
  await atDesk(
    app,
    labelledRecord(begun, (index) => ["佐藤", "鈴木", "佐藤"][index]),
  );
  await expect(app.button("回答を始める")).toBeDisabled();
  await app.radio("鈴木（2/2回目）").click();
  await app.tap("回答を始める");
  await expect(app.button("次へ")).toBeVisible();
});
