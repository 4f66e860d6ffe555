import { expect } from "@playwright/test";
import { correctRecord, readyStudy } from "@/test/support/studies";
import { beginAs, NAMES, openBooth } from "./booth";
import { SHOWCASE } from "./showcase";

const DRAWER_SETTLES_MS = 500;

function guide(app, visit) {
  const { page } = app;
  return {
    async at(name, path) {
      await app.visit(path);
      await expect(page.getByRole("progressbar", { name: "読み込み中" })).toBeHidden();
      await visit(name);
    },
    async over(name, control) {
      await control.click();
      await expect(page.getByRole("dialog")).toBeVisible();
      await page.waitForTimeout(DRAWER_SETTLES_MS);
      await visit(name);
      await page.keyboard.press("Escape");
      await expect(page.getByRole("dialog")).toBeHidden();
    },
  };
}

/** Between them the legs bring every screen, sheet and dialog into view. Each starts on an empty app, and calls `visit(name)` at each stop. */
export const TOUR = {
  async "first steps and settings"(app, visit) {
    const { at, over } = guide(app, visit);
    await app.open();
    await app.sees("最初の試験を作成");
    await visit("empty");
    await at("methods", "/methods");
    await over("hint", app.button("3点試験法の説明"));
    await at("wizard", "/wizard");
    for (const answer of [
      "変えても気づかれないか",
      "何が変わるか分からない",
      "訓練は受けていない",
      "標準試料は示さない",
    ])
      await app.row(answer).click();
    await visit("wizard-advice");
    await at("settings", "/settings");
    await over("settings-theme", app.row("テーマ"));
    await over("settings-erase", app.row("すべてのデータを削除"));
    await at("settings-pin", "/settings/pin");
    await at("licences", "/settings/licences");
    await at("log", "/settings/log");
    await at("missing", "/study/none");

    for (const { study } of SHOWCASE)
      await at(`setup-${study.method}`, `/new?method=${study.method}`);
    await app.fill({
      試験名: "減塩しょうゆの識別",
      試料A: "現行品",
      試料B: "減塩品",
      予定人数: 42,
    });
    await visit("setup-filled");
    await app.tap("詳細設定");
    await app.fill({ 予定人数: "300", 乱数シード: "1" });
    await visit("setup-more");
  },

  async "a study's screens and every result"(app, visit) {
    const { at, over } = guide(app, visit);
    await app.restore(SHOWCASE);
    await app.visit("/");
    await app.sees("減塩しょうゆの識別");
    await visit("list");
    await over("list-menu", app.button("減塩しょうゆの識別の操作"));
    await at("detail", "/study/triangle");
    await at("locked", "/study/triangle/edit");
    await at("serving", "/study/triangle/serving");
    await at("export", "/study/triangle/export");
    await at("responses", "/study/triangle/responses");
    await over("exclude", app.button("P01の回答を除外"));
    for (const { study } of SHOWCASE)
      await at(`results-${study.method}`, `/study/${study.id}/results`);

    for (const screen of ["ballots", "labels", "entry", "tablets"])
      await at(screen, `/study/paired_difference/${screen}`);
    await app.radio("3台").click();
    await app.tap("分担する");
    await app.sees("ファイルを書き出す");
    await visit("shares");

    await app.show(
      correctRecord(readyStudy("triangle", { id: "class", targetPanelists: 40 }), 0, 0),
      "entry",
    );
    for (const [row, place] of [1, 0, 2, 2, 0].entries()) {
      const choice = app.page.getByRole("radiogroup").nth(row).getByRole("radio").nth(place);
      await choice.click();
      await expect(choice).toBeChecked();
    }
    await visit("entry-begun");
  },

  async "a standing panel"(app, visit) {
    const { at, over } = guide(app, visit);
    await app.open();
    await at("roster-empty", "/roster");
    await over("roster-add", app.button("名前を追加"));
    await openBooth(app);
    for (const name of NAMES.slice(0, 2).flatMap((one, at) => Array(at + 1).fill(one))) {
      await beginAs(app, name);
      await app.page.getByRole("radio").first().click();
      await app.submit();
    }
    await visit("booth");
    await app.row(NAMES[2]).click();
    await visit("booth-tray");
    await app.tap("回答を始める");
    await visit("booth-sheet");
    await app.tap("回答を中断（実施者用）");
    await app.unlock();
    await visit("leader-names");
    await over("people-picker", app.button("参加者を選ぶ"));
    await app.endSession();
    await at("ballots-names", "/study/triangle-1/ballots");
    await at("roster", "/roster");
    await app.row(NAMES[1]).click();
    await app.sees("参加した試験");
    await visit("person");
  },

  async "sessions with every sheet"(app, visit) {
    const { page } = app;
    const { over } = guide(app, visit);
    await app.restore(SHOWCASE);
    for (const [index, { study }] of SHOWCASE.entries()) {
      await app.visit(`/study/${study.id}`);
      await app.tap("複製");
      await app.saveStudy();
      await app.startSession({ pinIsSet: index > 0 });
      if (study.method === "triangle") {
        await app.revealTray();
        await visit("leader");
        await over("tray-picker", app.button("別のトレイを選ぶ"));
      }
      await app.tap("回答を始める");
      await page.getByRole("radio").or(page.getByRole("slider")).nth(1).click();
      await visit(`sheet-${study.method}`);
      if (study.method === "triangle") {
        await app.submit();
        await visit("hand-back");
      } else {
        await app.tap("回答を中断（実施者用）");
        if (index === 0) await visit("abandon");
      }
      await app.unlock();
      await app.endSession();
    }
    await app.tap("セッションを開始");
    await app.sees("PINを入力してください");
    await visit("start");
  },
};
