import { correctRecord, readyStudy, tastingRecord } from "@/test/support/studies";
import { fillSheet } from "./support/sheets";
import { expect, test } from "./support/test";

const TWO = { 試料A: "現行品", 試料B: "減塩品" };
const THREE = { ...TWO, 試料C: "他社品" };
const CRITERION = { 評価項目: "好ましさ" };
const CHOICE_COLUMNS =
  "tray order codes chosen_code chosen_sample correct comment submitted_at source";

/** Name, fields, options to choose, then the CSV's own columns and its rows for each response. */
const METHODS = [
  ["3点試験法", TWO, ["カップごとに変える"], CHOICE_COLUMNS, 1],
  ["1対2点試験法", TWO, ["常に「現行品」を使う", "類似していることを示す"], CHOICE_COLUMNS, 1],
  [
    "2点識別法",
    { ...TWO, 比べる特性: "塩味" },
    ["片側（どちらが強いか予想がある）", "現行品"],
    CHOICE_COLUMNS,
    1,
  ],
  ["2点嗜好法", TWO, ["認める"], CHOICE_COLUMNS, 1],
  ["順位法", { ...THREE, ...CRITERION }, [], "tray code sample rank", 3],
  [
    "採点法",
    { ...TWO, ...CRITERION, 最低点: "−３", 最高点: "３" },
    ["ランダム"],
    "tray code sample attribute value",
    2,
  ],
  [
    "一対比較法",
    { ...THREE, ...CRITERION },
    ["両方の順序（浦の変法）", "5段階"],
    "tray first_code first_sample second_code second_sample score",
    6,
  ],
  ["配偶法", THREE, [], "tray reference reference_sample chosen_code chosen_sample correct", 3],
  [
    "SD法",
    {
      ...TWO,
      形容詞対1の左端: "軽い",
      形容詞対1の右端: "重い",
      形容詞対2の左端: "弱い",
      形容詞対2の右端: "強い",
    },
    [],
    "tray code sample attribute value",
    4,
  ],
  [
    "QDA法",
    { ...TWO, 特性1: "塩味", 特性2: "甘味", 特性3: "酸味" },
    ["1%"],
    "code attribute value",
    6,
  ],
  [
    "コンジョイント分析",
    {
      要因1: "容量",
      要因1の水準1: "小",
      要因1の水準2: "大",
      要因2: "色",
      要因2の水準1: "赤",
      要因2の水準2: "青",
    },
    [],
    "tray code profile rating 容量 色",
    4,
  ],
];

for (const [method, fields, options, columns, rowsEach] of METHODS) {
  test(`${method} runs from setup to export`, async ({ app, page }) => {
    await app.beginStudy(method);
    await app.fill({ 試験名: "比較", ...fields, 予定人数: 3 });
    await app.tap("詳細設定");
    await app.fill({ パネリストへの注意書き: "水で口をすすいでください。" });
    for (const option of options) await app.radio(option).click();
    await app.saveStudy();
    await app.row("結果").click();
    await app.sees("回答が足りません");
    await app.tap("戻る");

    await app.startSession();
    const trays = [];
    for (const panelist of [0, 1, 2]) {
      const cups = await app.runPanelist(async () => {
        await app.sees("水で口をすすいでください。");
        expect(await page.content()).not.toMatch(/現行品|減塩品|他社品/);
        await fillSheet(app, panelist);
      });
      trays.push(cups);
    }
    await app.endSession();

    await app.row("結果").click();
    await app.sees("集計 3人（予定 3人、除外 0件）");
    const headline = await page.getByRole("heading", { level: 2 }).first().innerText();
    await app.tap("書き出し");
    const csv = await app.downloadCsv();
    expect(csv.columns.join(" ")).toBe(`study panelist ${columns}`);
    expect(csv.rows.map(({ panelist }) => panelist)).toEqual(
      ["P01", "P02", "P03"].flatMap((label) => Array(rowsEach).fill(label)),
    );
    if (columns === CHOICE_COLUMNS) {
      const chosen = trays.map((cups, panelist) => {
        const coded = cups.filter(([code]) => code !== "R");
        return coded[panelist % (options.includes("認める") ? 3 : coded.length)] ?? ["", ""];
      });
      expect(csv.rows.map((row) => row.codes)).toEqual(
        trays.map((cups) => cups.map(([code]) => code).join(" ")),
      );
      expect(csv.rows.map((row) => [row.chosen_code, row.chosen_sample])).toEqual(
        chosen.map(([code, letter]) => [code, TWO[`試料${letter}`] ?? ""]),
      );
    }
    expect((await app.download(app.button("まとめを書き出す"))).text).toContain(headline);
  });
}

async function exportedAfter(app, study, answer) {
  await app.show(tastingRecord(study, 0));
  await app.startSession();
  await app.runPanelist(answer);
  await app.endSession();
  await app.row("書き出し").click();
  return (await app.downloadCsv()).rows;
}

test("in paired comparison, the side that a panelist favours is the sample that gains", async ({
  app,
}) => {
  const rows = await exportedAfter(
    app,
    readyStudy("paired_comparison", { samples: 3 }),
    async (cups) => {
      const [favourite] = cups.find(([, letter]) => letter === "B");
      for (const number of [1, 2, 3]) {
        await app.sees(`${number} / 3 ページ`);
        const favoured = app.radio(`非常に ${favourite}`);
        await ((await favoured.isVisible()) ? favoured : app.radio("同じ")).click();
        if (number < 3) await app.tap("次へ");
      }
    },
  );
  for (const row of rows)
    expect(row.score).toBe(
      row.first_sample === "減塩品" ? "3" : row.second_sample === "減塩品" ? "-3" : "0",
    );
});

test("in SD, the left adjective is the negative end, and going back keeps the answers", async ({
  app,
}) => {
  const rows = await exportedAfter(app, readyStudy("sd", { samples: 2 }), async () => {
    for (const number of [1, 2]) {
      for (const choice of ["非常に 軽い", "やや とがった", "かなり 上品な"])
        await app.radio(choice).click();
      await app.sees("未回答があと1件あります");
      await app.radio("やや 弱い").click();
      if (number === 1) await app.tap("次へ");
    }
    await app.tap("前へ");
    await expect(app.radio("非常に 軽い")).toBeChecked();
    await app.tap("次へ");
  });
  expect(rows.map(({ value }) => value).join()).toBe("-3,1,2,-1,-3,1,2,-1");
});

test("a QDA line is set by touch, drag or keys, and reaches both ends", async ({ app, page }) => {
  const rows = await exportedAfter(app, readyStudy("qda", { samples: 2 }), async () => {
    const line = (index) => page.getByRole("slider").nth(index);
    await expect(line(0)).toHaveAttribute("aria-valuetext", "未回答");
    const { x, y, width } = await line(0).boundingBox();
    await page.mouse.move(x + 100, y + 28);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 28, { steps: 8 });
    await page.mouse.up();
    await line(1).click({ position: { x: 4, y: 28 } });
    await line(2).click({ position: { x: width - 4, y: 28 } });
    await line(3).click({ position: { x: 20 + (width - 40) / 4, y: 28 } });
    await line(4).press("ArrowRight");
    await app.tap("次へ");
    await fillSheet(app);
  });
  expect(rows.slice(0, 5).map(({ value }) => value)).toEqual(["50", "0", "100", "25", "51"]);
});

test("a pair's added questions are set up, asked on a second page, and exported", async ({
  app,
  page,
}) => {
  await app.beginStudy("2点嗜好法");
  await app.fill({ 試験名: "比較", ...TWO });
  await app.tap("質問を追加");
  await app.fill({ 質問2: "甘味" });
  await app.tap("質問を追加");
  await app.fill({ 質問3: "香り" });
  await app.radio("好きな方").last().click();
  await app.saveStudy();
  await app.startSession();
  await app.runPanelist(async (cups) => {
    const [a, b] = ["A", "B"].map((sample) => cups.find(([, letter]) => letter === sample)[0]);
    expect(await page.content()).not.toMatch(/甘味|香り/);
    await app.radio(a).click();
    await app.tap("次へ");
    const question = (name) => page.getByRole("radiogroup", { name });
    await question("「甘味」が強い方").getByRole("radio", { name: b }).click();
    await app.sees("未回答があと1件あります");
    await question("「香り」が好きな方").getByRole("radio", { name: a }).click();
  });
  await app.endSession();
  await app.row("書き出し").click();
  expect((await app.downloadCsv()).rows).toMatchObject([
    { chosen_sample: "現行品", q2_stronger_甘味: "減塩品", q3_preferred_香り: "現行品" },
  ]);
});

test("setup gives the power of the panel typed, and one size that a tap takes", async ({ app }) => {
  await app.beginStudy("3点試験法");
  await app.fill({ 予定人数: "３０" });
  await app.sees("30人での検出力は71%で、目安の80%に届きません");
  await app.sees("おすすめは42人です");
  await app.radio("類似していることを示す").click();
  await app.fill({ 予定人数: 42 });
  await app.sees("30%とした場合（有意水準5%）");
  await app.sees("42人での検出力は79.5%で、目安の80%に届きません");
  await app.tap("48人にする");
  await expect(app.field("予定人数")).toHaveValue("48");
  await app.sees("おすすめの人数です");

  await app.sees(/^コード \d/);
  await app.fill({ "1人あたりの回数": 4 });
  await app.tap("18人にする");
  await app.sees(/18人×4回での検出力は8\d%です/);
  await expect(app.text(/^コード \d/)).toBeHidden();

  await app.fill({ "1人あたりの回数": 1 });
  await app.tap("手法を変更");
  await app.tap("1対2点試験法");
  await app.tap("詳細設定");
  await app.radio("20%").click();
  await app.radio("1%").click();
  await app.sees("上限の200人までには、おすすめできる人数がありません");
});

test("markup and formulas stay text on screen, in the CSV and on paper", async ({ app, page }) => {
  const name = '<b>"a,b"/[1]';
  await app.show(
    correctRecord(readyStudy("triangle", { name, samples: ["=1+1", "減塩品"] }), 8, 12),
    "serving",
  );
  const csv = await app.downloadCsv("CSVで共有");
  expect(csv.name).toBe("b_a,b_1_提示表.csv");
  expect(csv.rows).toContainEqual(expect.objectContaining({ study: name, sample: "'=1+1" }));

  await page.evaluate(() =>
    new MutationObserver(
      () => (window.printed ??= document.querySelector("iframe")?.srcdoc),
    ).observe(document.body, { childList: true }),
  );
  await app.tap("印刷・PDF");
  const paper = await page.context().newPage();
  await paper.setContent(await page.evaluate(() => window.printed));
  await expect(paper.getByRole("heading", { level: 1 })).toHaveText(`提示表：${name}`);
  await expect(paper.getByRole("cell", { name: "A =1+1", exact: true })).toBeVisible();
});
