import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { backupText } from "@/lib/storage/backup-file";
import { NOW } from "../support/studies";
import { tablet, wipeTablet } from "./tablet";

const PATIENCE = { timeout: 20_000 };
export const see = (text) => screen.findByText(text, {}, PATIENCE);
export const press = (element) => act(async () => fireEvent.press(element));
export const tap = async (text) => press((await screen.findAllByText(text, {}, PATIENCE)).at(-1));
export const visit = (path) => act(async () => router.navigate(path));

export async function launch(initialUrl = "/") {
  renderRouter("./app", { initialUrl });
  await act(async () => undefined);
}

export async function restart(initialUrl) {
  screen.unmount();
  tablet.process = null;
  await launch(initialUrl);
}

export async function typePin(pin = "2580") {
  for (const digit of pin) await press(await screen.findByLabelText(digit, {}, PATIENCE));
}

export async function startSession() {
  await tap("セッションを開始");
  await typePin();
  await typePin();
  await see("実施者用の画面");
}

export async function restore(records) {
  tablet.fileToPick = backupText(records, NOW);
  await launch("/settings");
  await tap("バックアップから復元");
  await see("復元が終わりました");
  await tap("閉じる");
}

/** Starts each test of the file on a new tablet, and fails one that logs an error. */
export function onFreshTablet() {
  beforeEach(async () => {
    jest.useRealTimers();
    jest.clearAllMocks();
    jest.spyOn(console, "error");
    await wipeTablet();
  });

  afterEach(() => expect(console.error).not.toHaveBeenCalled());
}
