import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { openDatabaseAsync } from "expo-sqlite";
import { BackHandler, Platform } from "react-native";
import { METHOD_IDS } from "@/lib/methods/table";
import { readyStudy, tastingRecord } from "../support/studies";
import { tablet } from "./tablet";
import {
  launch,
  onFreshTablet,
  press,
  restart,
  restore,
  see,
  startSession,
  tap,
  typePin,
  visit,
} from "./user";

onFreshTablet();

test("a triangle test runs from an empty app to p = 0.019, and survives restarts", async () => {
  const onBack = jest.spyOn(BackHandler, "addEventListener");
  await launch();
  await tap("最初の試験を作成");
  await tap("3点試験法");
  for (const [label, text] of Object.entries({
    試験名: "しょうゆ",
    試料A: "現行品",
    試料B: "減塩品",
    予定人数: "１２",
  })) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  await tap("保存");
  await startSession();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  if (Platform.OS === "android") expect(onBack.mock.calls.at(-1)[1]()).toBe(true);

  const orders = [];
  for (let panelist = 0; panelist < 12; panelist++) {
    if (panelist === 4) {
      await tap("回答を始める");
      await see("回答を送信");
      await restart("/settings");
      await see("タブレットを実施者に返してください");
      await typePin();
      await tap("次の人・次のトレイ");
    }
    await tap("中身を表示");
    const letters = screen.getAllByText(/^[AB] /).map((cup) => cup.props.children[0]);
    orders.push(letters.join(""));
    await tap("回答を始める");
    expect(
      screen.queryByText(/しょうゆ|現行品|減塩品/, { includeHiddenElements: true }),
    ).toBeNull();
    const odd = letters.findIndex(
      (letter) => letters.indexOf(letter) === letters.lastIndexOf(letter),
    );
    await press(screen.getAllByRole("radio")[(odd + (panelist < 8 ? 0 : 1)) % 3]);
    await tap("回答を送信");
    await see("ご協力ありがとうございました");
    if (panelist === 0) {
      await typePin("0000");
      await see(/PINが違います/);
    }
    await typePin();
  }
  await tap("セッションを終了");
  await see("12/12件");
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(orders.sort().join(" ")).toBe("AAB AAB ABA ABA ABB ABB BAA BAA BAB BAB BBA BBA");

  await restart();
  await tap("しょうゆ");
  await tap("結果");
  expect(await see("有意")).toBeTruthy();
  expect(await see("p = 0.019")).toBeTruthy();
});

test("every method's form and results render", async () => {
  const records = METHOD_IDS.map((method) => tastingRecord(readyStudy(method, { id: method }), 4));
  await restore(records);
  for (const method of METHOD_IDS) {
    await visit(`/study/${method}/results`);
    expect(await see("統計量")).toBeTruthy();
    await visit(`/study/${method}/edit`);
    expect(await see("複製して変更")).toBeTruthy();
    await act(async () => router.dismissAll());
  }
});

test("a QDA line starts unmarked, and a screen reader can set it", async () => {
  await restore([tastingRecord(readyStudy("qda", { id: "qda" }), 0)]);
  await visit("/study/qda");
  await startSession();
  await tap("回答を始める");
  expect(screen.getByLabelText("塩味")).toHaveAccessibilityValue({ text: "未回答" });
  fireEvent(screen.getByLabelText("塩味"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(screen.getByLabelText("塩味")).toHaveAccessibilityValue({ now: 55 });
});

test("a hint closes on Back or the escape gesture", async () => {
  await launch("/methods");
  await press(await screen.findByLabelText("3点試験法の説明"));
  const hint = /偶然に当たる確率を1\/3として/;
  fireEvent(await see(hint), Platform.OS === "ios" ? "accessibilityEscape" : "requestClose");
  expect(screen.queryByText(hint)).toBeNull();
});

test("a study that breaks the leader's screen names nothing, and does not trap the tablet", async () => {
  await restore([tastingRecord(readyStudy("triangle", { id: "t" }), 0)]);
  await tablet.database.execAsync(
    "UPDATE trays SET body = json_set(body, '$[0].cups[0].sample', 9)",
  );
  await visit("/study/t");
  await startSession();
  console.error.mockImplementation(() => undefined);
  await tap("中身を表示");
  await see("画面を表示できませんでした");
  console.error.mockReset();
  expect(screen.queryByText(/しょうゆ|現行品|減塩品|Error/)).toBeNull();
  expect(screen.queryByLabelText("戻る")).toBeNull();
  await tap("セッションを終了");
  expect(await see("セッションを開始")).toBeTruthy();
});

test("a lock that cannot be read is explained, never opened, and can be tried again", async () => {
  tablet.keychainFails = true;
  await launch();
  await see("ロックの状態を確認できません");
  expect(screen.queryByText("最初の試験を作成")).toBeNull();
  tablet.keychainFails = false;
  await tap("もう一度試す");
  expect(await see("最初の試験を作成")).toBeTruthy();
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("a root that mounts again, as in a recreated Android activity, opens no second database", async () => {
  await launch();
  await see("最初の試験を作成");
  screen.unmount();
  await launch();
  await see("最初の試験を作成");
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("a database from a newer version is explained", async () => {
  await tablet.database.execAsync("PRAGMA user_version = 99");
  await launch();
  expect(await see("アプリの更新が必要です")).toBeTruthy();
});
