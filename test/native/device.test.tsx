// The real store on the real device layer, with no screens: files, printing and secure storage.
import { getDocumentAsync } from "expo-document-picker";
import { Directory } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Alert, Platform } from "react-native";
import Toast from "react-native-simple-toast";
import { pickFiles } from "@/lib/device/files";
import { sendFile } from "@/lib/device/send-file";
import { StorageFull } from "@/lib/device/storage-full";
import { servingPage } from "@/lib/export/print/serving-page";
import { restoreFromFiles } from "@/lib/state/restore-thunks";
import { exportResponses } from "@/lib/state/export-thunks";
import { admitLeader, endSession, startSession } from "@/lib/state/panel-thunks";
import { setPin } from "@/lib/state/pin-thunks";
import { print } from "@/lib/state/print-thunks";
import { createStudy, deleteStudy, openStudy } from "@/lib/state/study-thunks";
import { readyStudy, tastingRecord } from "../support/studies";
import { tablet, usedBytes, wipeTablet } from "./tablet";

const record = tastingRecord(readyStudy("triangle", { id: "t", name: "a/[1]" }), 3);
const FILE = { name: "backup.json", type: "json", contents: new TextEncoder().encode("{}") };
const isAndroid = Platform.OS === "android";

let store;
const run = (thunk) => store.dispatch(thunk);
const toasts = () => Toast.show.mock.calls.map(([text]) => text);
const filesIn = (folder) => [...tablet.files.keys()].filter((uri) => uri.startsWith(folder));

async function launch() {
  const launcher = jest.requireActual("@/lib/state/launch").createLauncher();
  await new Promise(launcher.subscribe);
  await new Promise(setImmediate);
  store = launcher.outcome();
}

function answerAlerts(label) {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_, __, buttons, { onDismiss }) =>
      (buttons.find(({ text }) => text === label)?.onPress ?? onDismiss)(),
    );
}

beforeEach(async () => {
  jest.clearAllMocks();
  answerAlerts("ほかのアプリに送る");
  await wipeTablet();
  await launch();
  await run(createStudy(record.study));
});

describe("sharing", () => {
  test("a file goes to the share sheet, and leaves the cache with its study", async () => {
    await run(exportResponses(record, false));
    expect(shareAsync).toHaveBeenCalledWith(
      "cache/exports/a_1_回答.csv",
      expect.objectContaining({ mimeType: "text/csv", anchor: expect.anything() }),
    );
    expect(String(Buffer.from(tablet.files.get("cache/exports/a_1_回答.csv")))).toMatch(
      /^\uFEFFstudy,/,
    );
    expect(Alert.alert).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    // The sheet does not say whether it was cancelled.
    expect(toasts()).toEqual([]);
    await run(deleteStudy("t"));
    expect(filesIn("cache")).toEqual([]);
  });

  test("a sheet that will not open is reported", async () => {
    shareAsync.mockRejectedValueOnce(new Error("No activity"));
    await run(exportResponses(record, false));
    expect(toasts()).toEqual(["書き出しに失敗しました"]);
  });

  test("bytes that only partly fit go out whole, in the reserve's room", async () => {
    tablet.capacity = usedBytes() + 1;
    await sendFile(FILE);
    expect(tablet.files.get("cache/exports/backup.json")).toEqual(FILE.contents);
  });

  test("with no reserve left they do not go out, and no part stays", async () => {
    tablet.files.clear();
    tablet.capacity = 1;
    await expect(sendFile(FILE)).rejects.toThrow(StorageFull);
    expect([shareAsync.mock.calls, filesIn("cache")]).toEqual([[], []]);
  });

  test("a full disk still lets a file out, and says so once not even the reserve helps", async () => {
    tablet.capacity = usedBytes();
    expect(await run(exportResponses(record, false))).toBe(true);
    tablet.capacity = 0;
    expect(await run(exportResponses(record, false))).toBe(false);
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(toasts()).toEqual([expect.stringContaining("空き容量が足りず、書き出せません")]);
  });
});

describe("saving a backup", () => {
  const BACKUP = { ...FILE, wantsProof: true };
  const FOLDER = isAndroid ? "content://Documents" : "file://Documents";
  beforeEach(() => answerAlerts("フォルダに保存"));

  test("in a folder it is known to be saved, beside any of its name, and the next picker starts there", async () => {
    const picker = jest.spyOn(Directory, "pickDirectoryAsync");
    expect(await sendFile(BACKUP)).toBe("saved");
    expect(tablet.files.get(`${FOLDER}/backup.json`)).toEqual(FILE.contents);
    expect([toasts(), filesIn("cache")]).toEqual([["フォルダに保存しました"], []]);
    expect(await sendFile(BACKUP)).toBe("saved");
    expect(picker).toHaveBeenLastCalledWith(FOLDER);
    expect(filesIn(FOLDER)).toEqual([`${FOLDER}/backup.json`, `${FOLDER}/backup (1).json`]);
  });

  test("sent to another app it is not", async () => {
    answerAlerts("ほかのアプリに送る");
    expect(await sendFile(BACKUP)).toBe("unconfirmed");
  });

  test.each(["キャンセル", "a tap outside", "フォルダに保存"])(
    "backing out after %s writes nothing",
    async (answer) => {
      answerAlerts(answer);
      tablet.cancels = true;
      expect(await sendFile(BACKUP)).toBe("cancelled");
      expect([toasts(), filesIn("cache"), filesIn(FOLDER)]).toEqual([[], [], []]);
    },
  );

  test("a failed write leaves no file", async () => {
    tablet.capacity = 0;
    await expect(sendFile(BACKUP)).rejects.toThrow(StorageFull);
    expect(filesIn(FOLDER)).toEqual([]);
  });
});

describe("picking", () => {
  test("picked files are read, and their copies go with the next deletion", async () => {
    tablet.fileToPick = ["あ", "b"];
    const read = async ({ name, size, bytes }) => [name, size, [...(await bytes())]];
    expect(await Promise.all((await pickFiles()).map(read))).toEqual([
      ["1.json", 3, [0xe3, 0x81, 0x82]],
      ["2.json", 1, [0x62]],
    ]);
    expect(filesIn("cache")).toHaveLength(isAndroid ? 0 : 2);
    await run(deleteStudy("t"));
    expect([filesIn("cache"), filesIn("tmp")]).toEqual([[], []]);
    expect(filesIn("content://Download")).toHaveLength(isAndroid ? 2 : 0);
  });

  test("cancelling says nothing, and a failure says that nothing changed", async () => {
    tablet.cancels = true;
    expect([await run(restoreFromFiles({ progress: jest.fn() })), toasts()]).toEqual([
      undefined,
      [],
    ]);
    getDocumentAsync.mockRejectedValueOnce(new Error("Failed to read the document"));
    await run(restoreFromFiles({ progress: jest.fn() }));
    expect(toasts()).toEqual(["復元に失敗しました。データは変更されていません"]);
  });
});

describe("printing", () => {
  const printServing = () => run(print(() => servingPage(record)));

  test("a page goes to the printer as A4", async () => {
    await printServing();
    const [{ html, width, height }] = printAsync.mock.calls[0];
    expect(html).toContain("a/[1]");
    expect([width, height].map(Math.round)).toEqual([595, 842]);
  });

  test("the system's font size does not scale it, and it gets its margins once", async () => {
    await printServing();
    const [{ html, margins, textZoom }] = printAsync.mock.calls[0];
    expect(textZoom).toBe(100);
    // Android reads only the style's margins, and iOS adds the option's to them.
    const inStyle = parseFloat([...html.matchAll(/@page {[^}]*margin: (\w+)/g)].at(-1)[1]);
    const added = isAndroid ? 0 : (margins.top * 25.4) / 72;
    expect(inStyle + added).toBeCloseTo(14);
  });

  test("cancelling says nothing, and a failure is reported", async () => {
    tablet.cancels = true;
    await printServing();
    expect(toasts()).toEqual([]);
    printAsync.mockRejectedValueOnce(new Error("No print service"));
    await printServing();
    expect(toasts()).toEqual(["印刷に失敗しました"]);
  });
});

test("a block of the reserve that did not fit is taken once there is room", async () => {
  const whole = usedBytes();
  tablet.files.clear();
  tablet.capacity = whole - 1000;
  await launch();
  tablet.capacity = Infinity;
  await launch();
  expect(usedBytes()).toBe(whole);
});

describe("secure storage", () => {
  const lock = () => store.getState().panel.lock;

  beforeEach(async () => {
    await run(setPin("2580"));
    await run(openStudy("t"));
  });

  test("the lock and the wrong tries outlive a restart", async () => {
    await run(startSession("t"));
    expect(await run(admitLeader("0000"))).toBe("wrong");
    await launch();
    expect([lock().studyId, store.getState().pin.failures]).toEqual(["t", 1]);
    expect(await run(admitLeader("2580"))).toBe("right");
  });

  test("a store that fails judges no PIN", async () => {
    await run(startSession("t"));
    tablet.keychainFails = true;
    expect(await run(admitLeader("2580"))).toBe("failed");
    expect(toasts()).toEqual([expect.stringContaining("保存に失敗しました")]);
  });

  test("no session starts on a lock that a restart would lose", async () => {
    tablet.capacity = 0;
    expect([await run(startSession("t")), lock()]).toEqual([false, null]);
    expect(toasts()).toEqual([expect.stringContaining("空き容量")]);
  });

  test("on a full disk, tries are still stored and the session ends for good", async () => {
    await run(startSession("t"));
    tablet.capacity = usedBytes();
    await run(admitLeader("0000"));
    await launch();
    expect(store.getState().pin.failures).toBe(1);
    tablet.capacity = usedBytes();
    expect(await run(admitLeader("2580"))).toBe("right");
    await run(endSession());
    await launch();
    expect(lock()).toBeNull();
  });
});
