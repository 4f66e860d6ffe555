import { expect } from "@playwright/test";
import { newRecord } from "@/lib/records/lifecycle";
import { listed, NOW, readyStudy } from "@/test/support/studies";

export const NAMES = "青木 井上 上田 遠藤 大野 加藤 木村 工藤 小林 佐藤 清水 鈴木 関口 田中".split(
  " ",
);
export const NAME_LIST = "自分の名前を押してください";

export async function handToPanel(app) {
  await app.startSession();
  await app.tap("パネリストに任せる");
  await expect(app.heading(NAME_LIST)).toBeVisible();
}

/** From an empty app to the list of names. */
export async function openBooth(app, options = {}, names = NAMES) {
  const record = newRecord(
    readyStudy("triangle", { targetPanelists: 14, rounds: 2, ...options }),
    NOW,
  );
  await app.restore(
    [record],
    names.map((name) => listed(name)),
  );
  await app.visit(`/study/${record.study.id}`);
  await handToPanel(app);
}

/** From the list of names to the sheet. Gives the tray that the person was told to take. */
export async function beginAs(app, name) {
  await app.row(name).click();
  const told = await app.heading(/を取ってください/).innerText();
  await app.tap("回答を始める");
  await expect(app.button("回答を送信")).toBeVisible();
  return Number(/\d+/.exec(told)[0]);
}
