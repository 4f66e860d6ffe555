import { getDocumentAsync } from "expo-document-picker";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { printAsync } from "expo-print";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { BackHandler, Platform } from "react-native";
import Toast from "react-native-simple-toast";
import { METHOD_IDS } from "@/lib/methods/table";
import { backupText } from "@/lib/storage/backup-file";
import { NOW, readyStudy, tastingRecord } from "../support/studies";
import { tablet, wipeTablet } from "./tablet";

const PATIENCE = { timeout: 20_000 };
const see = (text) => screen.findByText(text, {}, PATIENCE);
const press = (element) => act(async () => fireEvent.press(element));
const tap = async (text) => press((await screen.findAllByText(text, {}, PATIENCE)).at(-1));
const visit = (path) => act(async () => router.navigate(path));

async function launch(initialUrl = "/") {
  renderRouter("./app", { initialUrl });
  await act(async () => undefined);
}

async function restart(initialUrl) {
  screen.unmount();
  tablet.process = null;
  await launch(initialUrl);
}

async function typePin(pin = "2580") {
  for (const digit of pin) await press(await screen.findByLabelText(digit, {}, PATIENCE));
}

async function startSession() {
  await tap("セッションを開始");
  await typePin();
  await typePin();
  await see("実施者用の画面");
}

async function restore(records) {
  tablet.files.set("cache/DocumentPicker/picked", backupText(records, NOW));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "cache/DocumentPicker/picked" }] });
  await launch("/settings");
  await tap("バックアップから復元");
  await see("復元が終わりました");
  await tap("閉じる");
}

beforeEach(async () => {
  jest.useRealTimers();
  jest.clearAllMocks();
  jest.spyOn(console, "error");
  await wipeTablet();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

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

test("files go to the share sheet and the printer, and leave the cache with their study", async () => {
  await restore([tastingRecord(readyStudy("triangle", { id: "t", name: "a/[1]" }), 3)]);
  await visit("/study/t/serving");
  await tap("印刷・PDF");
  expect(printAsync.mock.calls[0][0].html).toContain("提示表：a/[1]");
  await press(screen.getByLabelText("用意するカップの説明"));
  const hint = /提示表は印刷しておくと便利です/;
  fireEvent(await see(hint), Platform.OS === "ios" ? "accessibilityEscape" : "requestClose");
  expect(screen.queryByText(hint)).toBeNull();

  await visit("/study/t/export");
  await tap("CSVを書き出す");
  expect(shareAsync).toHaveBeenCalledWith(
    "cache/exports/a_1_回答.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect(tablet.files.get("cache/exports/a_1_回答.csv")).toMatch(/^\uFEFFstudy,/);
  tablet.diskIsFull = true;
  await tap("まとめを書き出す");
  expect(Toast.show.mock.calls).toEqual([["書き出しに失敗しました", Toast.LONG]]);

  await visit("/study/t");
  await press(await screen.findByLabelText("削除"));
  await tap("削除する");
  expect([...tablet.files.keys()].filter((uri) => uri.startsWith("cache"))).toEqual([]);
});

test("a study that breaks the leader's screen names nothing, and does not trap the tablet", async () => {
  await restore([tastingRecord(readyStudy("triangle", { id: "t" }), 0)]);
  await tablet.database.execAsync(
    "UPDATE studies SET body = json_set(body, '$.trays[0].cups[0].sample', 9)",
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
