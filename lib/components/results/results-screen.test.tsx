import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { chartFigures } from "@/lib/export/chart-figures";
import { handoutTables } from "@/lib/export/print/report-tables";
import { phrase } from "@/lib/i18n";
import { reportOf } from "@/lib/records/results";
import { partFor, withShares } from "@/lib/tablets/shares";
import { METHOD_IDS } from "@/lib/methods/table";
import { ratedRecord } from "@/test/support/marked-panels";
import { reading } from "@/test/support/reading";
import { correctRecord, NOW, readyStudy, tastingRecord } from "@/test/support/studies";
import { ResultsScreen } from "./results-screen";

jest.mock("expo-router", () => ({ useFocusEffect: () => undefined }));

/** The screen, on a store that only runs thunks. `print()` taps 報告書 and gives the document. */
function show(record) {
  const device = { printPage: jest.fn(), now: () => NOW };
  const getState = () => null;
  const dispatch = (thunk) => thunk(dispatch, getState, { device });
  render(
    <Provider store={{ dispatch, getState, subscribe: () => () => undefined }}>
      <ResultsScreen record={record} />
    </Provider>,
  );
  return async () => {
    await act(async () => fireEvent.press(screen.getByLabelText("報告書")));
    return device.printPage.mock.lastCall[0].html;
  };
}

/** Every text on the screen, a chart's included, in the order drawn. */
const textsOf = (node) =>
  typeof node === "string"
    ? [node]
    : [node.props.content ?? [], ...(node.children ?? []).map(textsOf)].flat();

const paperTexts = (html) =>
  html
    .split("<body>")[1]
    .split(/<[^>]+>/)
    .map((text) => text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)));

/** Only the separators differ between the three. */
const bare = (texts) => texts.join("").replace(/[\s|：\u2068\u2069]/g, "");

test.each(METHOD_IDS)("%s: screen, summary and report give the same figures", async (method) => {
  const record = tastingRecord(readyStudy(method, { targetPanelists: 20 }), 13);
  Object.assign(record.responses[0], { excluded: true, excludeReason: "かぜ" });
  const { verdict, conclusion, cautions, figures, charts, tables } = reportOf(record);
  const print = show(record);
  screen.queryAllByLabelText("詳しい統計量").forEach((fold) => fireEvent.press(fold));
  const onScreen = textsOf(screen.toJSON());
  fireEvent.press(screen.getByRole("switch"));
  fireEvent.press(screen.getByText("名前も載せる"));
  const onPaper = paperTexts(await print());
  const summary = bare([reading(record)]);

  const statements = [
    ...[verdict.label, ...conclusion, ...cautions].map((sentence) => [sentence]),
    ...figures.map(({ label, value }) => [label, value]),
    ...tables.map(({ columns, rows }) => [...columns, ...rows.flat()]),
  ].map((words) => bare(words.map(phrase)));
  for (const text of [bare(onScreen), bare(onPaper), summary])
    expect(statements.filter((statement) => !text.includes(statement))).toEqual([]);

  expect(charts).not.toEqual([]);
  for (const { label, figures: values } of charts.flatMap(chartFigures)) {
    expect(summary).toContain(bare([phrase(label), values]));
    const drawn = values.match(/[−\d.%]+/g);
    for (const texts of [onScreen, onPaper]) expect(texts).toEqual(expect.arrayContaining(drawn));
  }
});

test("pd and d′ are folded on screen, and the chart of guessing is on screen and paper", async () => {
  const print = show(correctRecord(readyStudy("triangle", { targetPanelists: 38 }), 19, 38));
  const shown = () => bare(textsOf(screen.toJSON()));
  const paper = bare(paperTexts(await print()));
  for (const text of [shown(), paper])
    expect(text).toMatch(/当てずっぽうでも平均12\.7人.*今回19人.*19人以上で有意/);
  expect(shown()).not.toMatch(/pd|d′|誤答/);
  fireEvent.press(screen.getByLabelText("詳しい統計量"));
  for (const text of [shown(), paper]) expect(text).toMatch(/pd.*d′/);
});

test("answers and names reach paper only by their switches", async () => {
  const record = tastingRecord(readyStudy("triangle"), 3);
  Object.assign(record.responses[0], { panelistLabel: "山田", comment: "後味が軽い" });
  const print = show(record);
  const printed = async () => (await print()).match(/山田|後味が軽い/g) ?? [];
  expect(await printed()).toEqual([]);
  fireEvent.press(screen.getByText("回答とコメントも載せる"));
  expect(await printed()).toEqual(["後味が軽い"]);
  fireEvent.press(screen.getByText("名前も載せる"));
  expect(await printed()).toEqual(["山田", "後味が軽い"]);
  fireEvent.press(screen.getByText("回答とコメントも載せる"));
  expect(await printed()).toEqual([]);
});

test("a tablet that holds only part of the answers has no report to print", () => {
  const record = tastingRecord(readyStudy("triangle"), 0);
  show(partFor(withShares(record, 2), 2));
  expect(screen.queryByLabelText("報告書")).toBeNull();
});

test("a QDA handout gives each answer as rows of figures under the attributes", () => {
  const study = readyStudy("qda", { samples: 2 });
  const marks = [
    [1, 2, 3, 4, 5],
    [6, 7, 8, 9, 10],
  ];
  const { columns, rows } = handoutTables(ratedRecord(study, [marks]), [], false)[0];
  expect(columns.map(phrase)).toEqual([
    "トレイ",
    "試料",
    "塩味",
    "甘味",
    "うま味",
    "酸味",
    "香ばしさ",
  ]);
  expect(rows.map((row) => row.join())).toEqual(["1,現行品,1,2,3,4,5", ",減塩品,6,7,8,9,10"]);
});
