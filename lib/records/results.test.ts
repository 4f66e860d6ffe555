import { constantFrom, integer } from "fast-check";
import { anySeed, forAll } from "@/test/support/properties";
import { reading } from "@/test/support/reading";
import {
  answeredRecord,
  factorsWith,
  labelledRecord,
  readyStudy,
  tastingRecord,
} from "@/test/support/studies";
import { recordFault } from "./integrity";
import { reportOf } from "./results";
import { METHOD_IDS, methodOf } from "@/lib/methods/table";

const chartOf = ({ study, responses }) => reportOf({ study, responses }).charts[0];
const barValues = (record) => chartOf(record).rows.map(({ values }) => values[0]);
const exactly = (method, options, taste) =>
  tastingRecord(readyStudy(method, options), 12, { taste, noise: 0 });

describe.each(["balanced", "random"])(
  "a panel with known tastes gives them back in %s order",
  (orderMode) => {
    const second = (sample) => [0.25, 0.75][sample];
    const zigzag = (sample) => [0.5, 1, 0, 0.25][sample];

    test.each([
      ["triangle", {}],
      ["triangle", { codes: "perCup" }],
      ["duo_trio", {}],
      ["duo_trio", { constantReference: 1 }],
      ["paired_difference", { sidedness: "one", expectedSample: 1 }],
    ])("%s %j", (method, config) =>
      expect(chartOf(exactly(method, { orderMode, config }, second)).observed.count).toBe(12),
    );

    test.each(["paired_difference", "paired_preference"])("%s, two-sided", (method) => {
      const record = exactly(method, { orderMode }, second);
      expect(barValues(record)).toEqual([0, 12]);
      expect(reading(record)).toContain("「減塩品」は「現行品」より");
    });

    test("ranking", () => {
      const record = exactly("ranking", { orderMode }, zigzag);
      expect(reading(record)).toContain(
        "減塩品（順位和 12）：48\r\n現行品（順位和 24）：36\r\n他社品（順位和 36）：24\r\nだし増量（順位和 48）：12",
      );
      expect(reading(record)).toContain("減塩品 | だし増量 | 36");
    });

    test("scoring", () =>
      expect(reading(exactly("scoring", { orderMode }, zigzag))).toContain(
        "減塩品：9.00\r\n現行品：5.00\r\n他社品：3.00\r\nだし増量：1.00",
      ));

    test.each(["no_order", "order_effect"])("paired comparison, %s", (variant) => {
      const record = exactly(
        "paired_comparison",
        { orderMode, samples: 3, config: { variant } },
        (sample) => [1 / 3, 1, 0][sample],
      );
      expect(chartOf(record).points.map(({ value }) => value)).toEqual([-1 / 3, 5 / 3, -4 / 3]);
    });

    test("matching", () =>
      expect(barValues(exactly("matching", { orderMode }, zigzag))).toEqual([0, 0, 0, 12]));

    test.each([
      ["sd", [-3, 3, 0, 3], [3, -3, 0, -3]],
      ["qda", [0, 100, 50, 100, 0], [100, 0, 50, 0, 100]],
    ])("%s", (method, first, other) => {
      const { study, responses } = exactly(method, { orderMode, samples: 2 }, (sample, scale) =>
        Math.abs(sample - [0, 1, 0.5, 1, 0][scale]),
      );
      expect(reportOf({ study, responses }).charts[0].series.map(({ values }) => values)).toEqual([
        first,
        other,
      ]);
    });

    test("conjoint", () => {
      const study = readyStudy("conjoint", {
        orderMode,
        config: { factors: factorsWith([2, 3, 3, 2]) },
      });
      const taste = (sample) =>
        (2 * study.config.profiles[sample][0] + 3 * (2 - study.config.profiles[sample][2])) / 8;
      const record = tastingRecord(study, 12, { taste, noise: 0 });
      expect(reading(record)).toContain(
        "要因2：75.0%\r\n要因0：25.0%\r\n要因1：0.0%\r\n要因3：0.0%",
      );
      expect(reading(record)).toContain("要因2 | 水準2-0 | +3.00");
    });
  },
);

test.each(METHOD_IDS)("any %s panel gives a sound record and a readable report", (method) => {
  const { min, max } = methodOf(method).sampleCount;
  const sizes = method === "conjoint" ? constantFrom(4) : integer({ min, max });
  forAll(
    anySeed,
    sizes,
    integer({ min: 0, max: 6 }),
    constantFrom(0, 0.1, 2),
    constantFrom(undefined, () => 0.5),
    constantFrom(1, 2, 6),
    (seed, samples, n, noise, taste, people) => {
      const record = labelledRecord(
        tastingRecord(readyStudy(method, { seed, samples }), n, { seed, noise, taste }),
        (sheet) => `P${sheet % people}`,
      );
      expect(recordFault(record)).toBeNull();
      expect(reading(record)).not.toMatch(/NaN|Infinity|undefined|null|\{\{|[a-z]\.[a-z]/);
    },
  );
});

test.each([
  ["scoring", "試料の間に差がつきませんでした"],
  ["paired_comparison", "試料の間に差がつきませんでした"],
  ["sd", "有意な差は認められませんでした"],
  ["qda", "有意な差は認められませんでした"],
])("%s says in words that the error term is zero", (method, noDifference) => {
  expect(reading(exactly(method, {}, () => 0.5))).toContain(noDifference);
  expect(reading(exactly(method, { samples: 3 }, (sample) => sample / 3))).toMatch(
    /判定：有意\r\n.*全員で(完全に)?一致し/s,
  );
});

test("matching takes its verdict from the exact distribution", () => {
  const twoRight = ({ references, cups }) => [
    [0, 1, 3, 2].map((item) => cups.findIndex(({ sample }) => sample === references[item].sample)),
  ];
  const text = reading(answeredRecord(readyStudy("matching", { targetPanelists: 3 }), 3, twoRight));
  for (const words of [
    "判定：有意でない",
    "p値（正確な分布）：p = 0.087",
    "z = 1.73, p = 0.042",
    "正規近似では結果が変わる",
  ])
    expect(text).toContain(words);
});

test("matching by position does no better or worse than chance", () => {
  forAll(anySeed, integer({ min: 3, max: 8 }), (seed, samples) => {
    const record = answeredRecord(
      readyStudy("matching", { seed, samples }),
      2 * samples,
      ({ cups }) => [cups.map((_, place) => place)],
    );
    expect(reading(record)).toContain("平均1.00組");
  });
});

test("in Nakaya's variant each pair is shown equally often each way round", () => {
  forAll(anySeed, constantFrom("balanced", "random"), (seed, orderMode) => {
    const { trays } = readyStudy("paired_comparison", {
      seed,
      orderMode,
      samples: 5,
      targetPanelists: 2,
    });
    expect(
      new Set(
        trays.flatMap(({ cups, pairs }) =>
          pairs.map((pair) => pair.map((place) => cups[place].sample).join()),
        ),
      ).size,
    ).toBe(20);
  });
});

test.each(METHOD_IDS)("a %s sheet holds no sample label or study name", (method) => {
  const study = readyStudy(method);
  const sheets = JSON.stringify(
    study.trays.map((tray) => methodOf(method).sheet(study.config, tray)),
  );
  for (const secret of [study.name, "sample", ...study.samples.map(({ label }) => label)])
    expect(sheets).not.toContain(secret);
});
