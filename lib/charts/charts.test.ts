import { array, constantFrom, integer, oneof, record, string } from "fast-check";
import { phrase } from "@/lib/i18n";
import { range, sum } from "@/lib/stats/arrays";
import { binomialChances } from "@/lib/stats/binomial";
import { say } from "@/lib/study/message";
import { forAll } from "@/test/support/properties";
import { drawChart } from ".";
import { ticksOf } from "./axis";
import { swatchOf } from "./series";
import { drawStandalone } from "./standalone";
import { boundsOf, collide, textWidth, wrap } from "./text";

const CANVAS = { width: 600, height: 500, size: 16, words: phrase };
const axisOf = (min, max) => ({ title: say("results.title"), min, max });
const labelsOf = ({ shapes }) => shapes.filter(({ kind }) => kind === "label");
const textsOf = (drawing) => labelsOf(drawing).map(({ text }) => text);
const labelOf = (drawing, text) => labelsOf(drawing).find((each) => each.text === text);
const spanOf = (run) => [Math.min, Math.max].map((end) => end(...run.map(([x]) => x)));

describe("text", () => {
  test("direction marks and combining marks take no width", () => {
    expect(textWidth("\u2068か\u3099\u2069", 10)).toBe(10);
  });

  test.each([
    ["low salt sauce", 7, ["low salt", "sauce"]],
    ["あいう、えお", 3, ["あい", "う、え", "お"]],
    ["塩分0.75%", 4, ["塩分", "0.75%"]],
    ["WWWWW", 2, ["WW", "WW", "W"]],
  ])("%s breaks where a reader expects", (text, width, lines) => {
    expect(wrap(text, width, 1)).toEqual(lines);
  });
});

test.each([
  [{ min: 0, max: 24 }, 500, 0, "0 5 10 15 20"],
  [{ min: 0, max: 24 }, 100, 0, "0 10 20"],
  [{ min: 0, max: 1 }, 500, 0, "0 1"],
  [{ min: -0.3, max: 0.3 }, 500, 2, "−0.3 −0.2 −0.1 0.0 0.1 0.2 0.3"],
])("the ticks of %j over %i points", (axis, length, decimals, texts) => {
  const ticks = ticksOf(axis, length, () => 30, decimals);
  expect(ticks.map(({ text }) => text).join(" ")).toBe(texts);
});

describe("bars", () => {
  const drawn = (right, threshold = 14) =>
    drawChart(
      {
        kind: "bars",
        title: "",
        axis: axisOf(0, 30),
        rows: [
          { label: "right", values: [right] },
          { label: "wrong", values: [30 - right] },
        ],
        digits: [0],
        marker: { value: threshold, label: say("results.interim") },
      },
      CANVAS,
    );
  const barsOf = ({ shapes }) => shapes.filter(({ closed }) => closed);

  test("are as long as their values, which sit at their ends", () => {
    const drawing = drawn(21);
    const [right, wrong] = barsOf(drawing);
    const [[start, rightEnd], [, wrongEnd]] = [right, wrong].map(({ runs }) => spanOf(runs[0]));
    expect((rightEnd - start) / (wrongEnd - start)).toBeCloseTo(21 / 9);
    expect(labelOf(drawing, "21").x - rightEnd).toBeCloseTo(6.4);
    expect(labelOf(drawing, "9").x - wrongEnd).toBeCloseTo(6.4);
  });

  test("a threshold never strikes a value through", () => {
    for (const right of range(31)) {
      for (const threshold of [1, 2, 14, 30]) {
        const drawing = drawn(right, threshold);
        const [x] = drawing.shapes.find(({ dash }) => dash).runs[0][0];
        const value = boundsOf(labelsOf(drawing).find(({ bold }) => bold));
        expect(x < value.left || x > value.right).toBe(true);
      }
    }
  });
});

test.each([
  ["upper", 8, [7, 8]],
  ["lower", 4, [4, 5]],
])(
  "the %s threshold of a chance chart falls just short of the count needed, %i",
  (tail, count, between) => {
    const label = say("results.interim");
    const chart = {
      kind: "chance",
      axis: axisOf(0, 12),
      chances: binomialChances(12, 1 / 3),
      key: label,
      observed: { count: 9, label },
      needed: { count, tail, label },
    };
    const { shapes } = drawChart(chart, CANVAS);
    const centres = shapes
      .find(({ runs }) => runs?.length === 13)
      .runs.map((run) => sum(spanOf(run)) / 2);
    const placeOf = (isLine) => shapes.find(isLine).runs[0][0][0];
    expect(placeOf(({ dash }) => dash)).toBeCloseTo(sum(between.map((at) => centres[at])) / 2);
    expect(placeOf(({ stroke }) => stroke === "accent")).toBeCloseTo(centres[9]);
  },
);

test("a yardstick is drawn to the scale of the points, back from the highest", () => {
  const points = [-0.5, 0.75, -0.25].map((value, index) => ({ label: `s${index}`, value }));
  const yardstick = { length: 1, label: say("results.interim") };
  const chart = { kind: "numberLine", axis: axisOf(-1, 1), points, digits: 2, yardstick };
  const { shapes } = drawChart(chart, CANVAS);
  const centres = shapes.find(({ closed }) => closed).runs.map(([[x]]) => x);
  const [from, to] = spanOf(shapes.find(({ weight }) => weight === 2).runs[0]);
  expect(to).toBeCloseTo(centres[0]);
  expect(from).toBeCloseTo(centres[1]);
});

test("a radar keeps to the height that it is given, and numbers only names that do not fit", () => {
  const radar = (name) => ({
    kind: "radar",
    axis: axisOf(0, 100),
    scales: range(6).map((spoke) => ({ name: `${name}${spoke}` })),
    series: [{ values: [0, 20, 40, 60, 80, 100] }],
  });
  const short = drawChart(radar("甘味"), { ...CANVAS, width: 1100 });
  expect(short.height).toBeLessThanOrEqual(CANVAS.height);
  expect(textsOf(short)).not.toContain("①");
  expect(textsOf(drawChart(radar("長".repeat(20)), CANVAS))).toContain("⑥");
});

test("ten series differ without their colours", () => {
  const looks = range(10).map((series) =>
    swatchOf(series, 16).shapes.map(({ runs, dash, fill }) => [runs, dash, fill === "surface"]),
  );
  expect(new Set(looks.map((look) => JSON.stringify(look))).size).toBe(10);
});

describe("whatever the labels, values, width and text size", () => {
  const unit = constantFrom(..."味あー。（）Wi1 %א🍙");
  const name = oneof(
    ...[
      [1, 4],
      [1, 12],
      [40, 40],
    ].map(([minLength, maxLength]) =>
      string({ unit, minLength, maxLength }).map((text) => text.trim() || "味"),
    ),
  );
  const short = string({ unit: constantFrom(..."味あW1"), minLength: 1, maxLength: 6 });
  const names = (minLength, maxLength) =>
    oneof(...[name, short].map((each) => array(each, { minLength, maxLength, size: "max" })));
  const fractions = array(
    integer({ min: -2, max: 22 }).map((step) => Math.min(1, Math.max(0, step / 20))),
    { minLength: 200, maxLength: 200 },
  );
  const canvas = record({
    width: integer({ min: 280, max: 1120 }),
    height: integer({ min: 200, max: 900 }),
    size: integer({ min: 11, max: 44 }),
  });
  const on = ({ min, max }, fraction) => min + fraction * (max - min);

  const lines = (kind, axis) => (labels, at) => ({
    kind,
    axis,
    scales: labels.map((text) => ({ name: text, low: text, high: labels[0] })),
    series: range(10).map((series) => ({
      values: labels.map((_, scale) => on(axis, at[20 * series + scale])),
    })),
  });
  const bars = (axis, digits) => (labels, at) => ({
    kind: "bars",
    axis,
    digits,
    series: digits.length > 1 ? [say("results.title"), say("serving.summary")] : undefined,
    rows: labels.map((label, row) => ({
      label,
      values: digits.map((_, series) => on(axis, at[2 * row + series])),
    })),
    marker: { value: on(axis, at[99]), label: say("chart.tapLegend") },
  });
  const numberLine = (labels, at) => {
    const axis = axisOf(-3 * at[98] - 0.1, 3 * at[98] + 0.1);
    const points = labels.map((label, index) => ({ label, value: on(axis, at[index]) }));
    const yardstick = { length: 8 * at[99], label: say("chart.tapLegend") };
    return { kind: "numberLine", axis, points, digits: 2, yardstick };
  };

  const chance = ([label], at) => {
    const n = 2 + Math.round(248 * at[0] ** 3);
    const [count, needed] = [at[1], at[2]].map((fraction) => Math.round(fraction * n));
    return {
      kind: "chance",
      axis: axisOf(0, n),
      chances: binomialChances(n, 1 / 3),
      key: say("chart.tapLegend"),
      observed: { count, label },
      needed: {
        count: needed,
        tail: at[3] < 0.5 ? "upper" : "lower",
        label: say("chart.tapLegend"),
      },
    };
  };

  test.each([
    ["chance", names(1, 1), chance],
    ["counts", names(2, 10), bars(axisOf(0, 2000), [0])],
    ["scores below zero", names(2, 10), bars(axisOf(-10, 10), [2])],
    ["scores from one", names(2, 10), bars(axisOf(1, 9), [2])],
    ["two series", names(2, 10), bars(axisOf(0, 200), [0, 1])],
    ["a number line", names(3, 10), numberLine],
    ["a profile", names(2, 20), lines("profile", axisOf(-3, 3))],
    ["a radar", names(3, 20), lines("radar", axisOf(0, 100))],
  ])("%s: nothing leaves the box, no texts collide and no name is cut", (_, labels, chartOf) => {
    forAll(labels, fractions, canvas, (texts, at, room) => {
      const drawing = drawChart(chartOf(texts, at), { ...room, words: phrase });
      const corners = drawing.shapes.flatMap((shape) => {
        if (shape.kind === "path") return shape.runs.flat();
        const { left, right, top, bottom } = boundsOf(shape);
        return [
          [left, top],
          [right, bottom],
        ];
      });
      const within = (value, end) => value > -0.01 && value < end + 0.01;
      expect(
        corners.filter(([x, y]) => !within(x, room.width) || !within(y, drawing.height)),
      ).toEqual([]);
      expect(collide(labelsOf(drawing))).toBe(false);
      const written = textsOf(drawing).join("").replaceAll(" ", "");
      expect(texts.filter((text) => !written.includes(text.replaceAll(" ", "")))).toEqual([]);
    });
  });
});

describe("a chart by itself", () => {
  const share = { value: 0.5, interval: [0.25, 0.75], chance: 1 / 3 };
  const intervals = {
    kind: "intervals",
    title: "題",
    axis: axisOf(0, 100),
    rows: ["短", "長".repeat(60)].map((label) => ({ label, share })),
    key: { estimate: "結果", chance: "偶然" },
  };
  const radar = {
    kind: "radar",
    title: "題",
    axis: axisOf(0, 100),
    scales: ["塩味", "甘味", "酸味"].map((name) => ({ name, low: "", high: "" })),
    series: ["現行品", "減塩品"].map((label) => ({ label, values: [20, 40, 60] })),
  };

  test.each([
    [intervals, ["結果", "偶然"]],
    [radar, ["現行品", "減塩品"]],
  ])("has its ground, subject, title and legend, all in view (%#)", (chart, legend) => {
    const drawing = drawStandalone(chart, "試験", CANVAS);
    expect(drawing.shapes[0].fill).toBe("surface");
    expect(textsOf(drawing)).toEqual(expect.arrayContaining(["試験", "題", ...legend]));
    expect(collide(labelsOf(drawing))).toBe(false);
    const isOut = ({ left, right, top, bottom }) =>
      left < 0 || top < 0 || right > drawing.width || bottom > drawing.height;
    expect(labelsOf(drawing).map(boundsOf).filter(isOut)).toEqual([]);
  });

  test("an interval is drawn to its axis", () => {
    const drawing = drawChart(intervals, CANVAS);
    const [zero, hundred] = ["0", "100"].map((text) => labelOf(drawing, text).x);
    const [run] = drawing.shapes.find(({ weight }) => weight === 1.5).runs;
    const limits = spanOf(run).map((x) => (x - zero) / (hundred - zero));
    expect(limits).toEqual(share.interval.map((limit) => expect.closeTo(limit)));
  });
});
