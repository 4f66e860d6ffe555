import { printAsync } from "expo-print";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { openRepositories } from "@/lib/storage/sql-repositories";
import { tablet, wipeTablet } from "@/test/native/tablet";
import { readyStudy } from "@/test/support/studies";

const PATIENCE = { timeout: 20_000 };
const press = async (found) => {
  const element = await found;
  await act(async () => fireEvent.press(element));
};
const text = (words) => screen.findByText(words, {}, PATIENCE);
const labelled = (label) => screen.findByLabelText(label, {}, PATIENCE);

test("a tablet prints each page with its own margins, and stores a named ballot", async () => {
  await wipeTablet();
  const vault = { read: async () => null, erase: async () => undefined };
  const { studies } = await openRepositories(tablet.database, vault, () => "install");
  const study = readyStudy("triangle", { config: { codes: "perCup" } });
  await studies.save({ study, sessions: [], responses: [] });
  renderRouter("./app", { initialUrl: `/study/${study.id}/labels` });
  jest.useRealTimers();
  const visit = (path) => act(async () => router.replace(`/study/${study.id}/${path}`));

  await press(text("印刷・PDF"));
  await visit("ballots");
  await text("回答用紙 12枚");
  await press(text("印刷・PDF"));
  const inPoints = printAsync.mock.calls.map(([{ width, height, margins }]) =>
    [width, height, margins.top, margins.left].map(Math.round),
  );
  expect(inPoints).toEqual([
    [595, 842, 0, 0],
    [595, 842, 28, 34],
  ]);

  await visit("entry");
  const { code } = study.trays[1].cups[2];
  await press(labelled(code));
  await text("回答 1/12件");
  await press(labelled("トレイ 2 の名前とコメント"));
  fireEvent.changeText(await labelled("名前（任意）"), "佐藤");
  await press(text("保存"));
  await text("佐藤");
  expect((await studies.load(study.id)).responses).toMatchObject([
    { tray: 2, source: "paper", panelistLabel: "佐藤", answers: { chosenCode: code } },
  ]);
});
