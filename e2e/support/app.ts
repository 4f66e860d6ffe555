import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { parse } from "papaparse";
import { backupText } from "@/lib/storage/backup-file";
import { NOW } from "@/test/support/studies";

export const PIN = "2580";

function spaceClicksApart() {
  let clicks = 0;
  addEventListener(
    "click",
    (event) => Object.defineProperty(event, "timeStamp", { value: 1000 * ++clicks }),
    true,
  );
}

/** Drives the app by what a user sees. Screens further down the stack stay in the page, hidden. */
export class App {
  /** Tests click faster than any hand, so the app is told that each click came a second later, unless `hurried`. */
  constructor(page, { hurried = false } = {}) {
    this.page = page;
    this.paced = hurried || page.addInitScript(spaceClicksApart);
  }

  button = (name) => this.page.getByRole("button", { name, exact: typeof name === "string" });
  /** A row, whose name goes on with its description. */
  row = (start) =>
    this.page.getByRole("button", {
      name: new RegExp(`^${start.replace(/[^\p{L}\p{N}]/gu, "\\$&")}(?!の(説明|操作))`),
    });
  radio = (name) => this.page.getByRole("radio", { name, exact: typeof name === "string" });
  field = (name) => this.page.getByRole("textbox", { name, exact: true });
  heading = (name) => this.page.getByRole("heading", { name, exact: typeof name === "string" });
  text = (text) => this.page.getByText(text, { exact: false }).filter({ visible: true }).first();
  exactText = (text) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  /** The value beside a label in a list of figures. */
  figure = (label) => this.exactText(label).locator("xpath=following-sibling::*[1]");

  tap = (name) => this.button(name).click();
  sees = (text) => expect(this.text(text)).toBeVisible();

  async open(path = "/") {
    await this.paced;
    await this.page.goto(path);
    await expect(this.page.getByRole("heading", { level: 1 })).toBeVisible();
  }

  /** Goes to an address as the browser's history does, which spares a page load once the app is open. */
  async visit(path) {
    if (["blank", path].includes(new URL(this.page.url()).pathname)) return this.open(path);
    await this.page.evaluate((address) => {
      document.querySelectorAll("h1").forEach((title) => (title.dataset.left = ""));
      history.pushState(null, "", address);
      dispatchEvent(new PopStateEvent("popstate"));
    }, path);
    await expect(this.page.locator("h1:not([data-left])").filter({ visible: true })).toBeVisible();
  }

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(String(value));
  }

  async beginStudy(methodName) {
    await this.visit("/methods");
    await this.row(methodName).click();
  }

  async saveStudy() {
    await this.tap("保存");
    await expect(this.button("セッションを開始")).toBeEnabled();
  }

  async createTriangle(target = 12) {
    await this.beginStudy("3点試験法");
    await this.fill({
      試験名: "しょうゆの比較",
      試料A: "現行品",
      試料B: "減塩品",
      予定人数: target,
    });
    await this.saveStudy();
  }

  async typePin(pin = PIN) {
    await expect(this.page.getByRole("img", { name: "0桁入力済み" })).toBeVisible();
    for (const digit of pin) await this.tap(digit);
  }

  async startSession({ pinIsSet = false } = {}) {
    await this.tap("セッションを開始");
    await this.typePin();
    if (!pinIsSet) await this.typePin();
    await expect(this.heading("実施者用の画面")).toBeVisible();
  }

  async unlock() {
    await this.typePin();
    await expect(this.heading("実施者用の画面")).toBeVisible();
  }

  /** From the leader's screen: the cups of the tray on offer, as `[code, sample letter]`. */
  async revealTray() {
    await this.tap("中身を表示");
    await expect(this.button("中身を隠す")).toBeVisible();
    const text = await this.page.getByRole("main").innerText();
    return [...text.matchAll(/^(\d{3}|[A-Z])\n([A-Z]) /gm)].map(([, code, letter]) => [
      code,
      letter,
    ]);
  }

  async submit() {
    await this.tap("回答を送信");
    await this.sees("ご協力ありがとうございました");
  }

  /** From the leader's screen and back to it. `answer` gets the tray's cups. */
  async runPanelist(answer) {
    const cups = await this.revealTray();
    await this.tap("回答を始める");
    await answer(cups);
    await this.submit();
    await this.unlock();
    return cups;
  }

  pickOdd(cups, right = true) {
    const isOdd = ([, letter]) => cups.filter((cup) => cup[1] === letter).length === 1;
    return this.radio(cups.find((cup) => isOdd(cup) === right)[0]).click();
  }

  async endSession() {
    await this.tap("セッションを終了");
    await expect(this.button("セッションを開始")).toBeVisible();
  }

  async download(control) {
    const [download] = await Promise.all([this.page.waitForEvent("download"), control.click()]);
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), "utf8"),
    };
  }

  async downloadCsv(buttonName = "CSVを書き出す") {
    const { name, text } = await this.download(this.button(buttonName));
    const { data, meta, errors } = parse(text, {
      header: true,
      skipEmptyLines: true,
      delimiter: ",",
    });
    expect(errors).toEqual([]);
    return { name, text, rows: data, columns: meta.fields };
  }

  /** From the settings screen. */
  chooseBackup = (file) => this.chooseFile(this.row("バックアップから復元"), file);

  /** Each file is its text or its path. */
  async chooseFile(control, ...files) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), control.click()]);
    await chooser.setFiles(
      files.map(
        (file) =>
          file.path ?? {
            name: "backup.json",
            mimeType: "application/json",
            buffer: Buffer.from(file),
          },
      ),
    );
  }

  async restore(records, roster = []) {
    await this.visit("/settings");
    await this.chooseBackup(backupText(records, NOW, roster));
    await this.confirmRestore();
    await this.tap("閉じる");
  }

  /** A tablet that has studies asks first. */
  async confirmRestore() {
    const [confirm, done] = [this.button("復元する"), this.text("復元が終わりました")];
    await expect(confirm.or(done)).toBeVisible({ timeout: 60_000 });
    if (await confirm.isVisible()) await confirm.click();
    await expect(done).toBeVisible({ timeout: 60_000 });
  }

  /** Puts a study into the app and opens one of its screens. */
  async show(record, screen = "") {
    await this.restore([record]);
    await this.visit(`/study/${record.study.id}/${screen}`);
  }
}
