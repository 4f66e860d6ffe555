import type { Effect, PanelAnova } from "@/lib/stats/anova";
import { decimal, percent } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { say, type Message } from "@/lib/study/message";
import type { LineChart, Report, Table } from "@/lib/study/report";
import { letteredLabel, sampleLetter } from "@/lib/study/samples";
import type { CommonStudy } from "@/lib/study/shapes";
import { testCells } from "./anova-report";
import type { Scale } from "./ratings";
import { fTest, isSignificant, significanceVerdict, zeroErrorConclusion } from "./verdicts";

// What SD and QDA report alike: each sample's profile across many scales.

const MOST_SCALES_NAMED = 5;
const LONGEST_HEADING = 6;

function profileConclusion(
  { alpha }: CommonStudy,
  scales: readonly Scale[],
  effects: readonly Effect[],
): Pick<Report, "verdict" | "conclusion" | "cautions"> {
  const untestable = effects.filter((effect) => fTest(effect) === null).length;
  if (untestable === scales.length) {
    return { ...zeroErrorConclusion(effects), cautions: [] };
  }
  const names = scales
    .filter((_, index) => isSignificant(effects[index], alpha))
    .map((scale) => scale.name);
  const found = names.length > 0;
  const values = {
    n: names.length,
    all: scales.length,
    alpha: percent(alpha),
    names: names.join(" / "),
  };
  return {
    verdict: significanceVerdict(found),
    conclusion: found
      ? [
          say("profile.differ", values),
          say(names.length > MOST_SCALES_NAMED ? "profile.seeTable" : "profile.names", values),
        ]
      : [say("profile.notShown", values), say("result.notProofOfSameness")],
    cautions: untestable > 0 ? [say("profile.someUntestable", { n: untestable })] : [],
  };
}

function meansTable(
  { samples }: CommonStudy,
  scales: readonly Scale[],
  analyses: readonly PanelAnova[],
  digits: number,
): Table {
  const labelsFit = samples.every(({ label }) => label.length <= LONGEST_HEADING);
  return {
    title: say("profile.means"),
    columns: [
      say("profile.scale"),
      ...samples.map(({ label }, sample) =>
        labelsFit ? letteredLabel(sample, label) : sampleLetter(sample),
      ),
    ],
    rows: scales.map(({ name }, index) => [
      name,
      ...analyses[index].means.map((mean) => decimal(mean, digits)),
    ]),
  };
}

function verdictCell(effect: Effect, alpha: number) {
  if (fTest(effect) === null) return say("verdict.untestable");
  return significanceVerdict(isSignificant(effect, alpha)).label;
}

interface ProfileLayout {
  /** The section of the strings that names the chart, its axis and the table. */
  section: "sd" | "qda";
  kind: LineChart["kind"];
  bounds: Bounds;
  digits: number;
  /** The model whose sample effect gives the verdict. */
  model: "oneWay" | "twoWay";
  /** A second p-value, shown beside the verdict. */
  aside: { heading: Message; effect: (analysis: PanelAnova) => Effect };
}

export function profileReport(
  study: CommonStudy,
  scales: Scale[],
  analyses: PanelAnova[],
  { section, kind, bounds, digits, model, aside }: ProfileLayout,
): Report {
  const effects = analyses.map((analysis) => analysis[model].sample);
  const series = study.samples.map(({ label }, sample) => ({
    label: letteredLabel(sample, label),
    values: analyses.map(({ means }) => means[sample]),
  }));
  const tests: Table = {
    title: say(`${section}.anova`, { df1: effects[0].df, df2: analyses[0][model].error.df }),
    hint: "result-anova",
    columns: [
      say("profile.scale"),
      say("anova.f"),
      say("anova.p"),
      say("profile.verdict"),
      aside.heading,
    ],
    rows: effects.map((effect, index) => [
      scales[index].name,
      ...testCells(effect),
      verdictCell(effect, study.alpha),
      testCells(aside.effect(analyses[index]))[1],
    ]),
  };
  return {
    ...profileConclusion(study, scales, effects),
    charts: [
      {
        kind,
        title: say(`${section}.chart`),
        axis: { title: say(`${section}.axis`), ...bounds },
        scales,
        series,
      },
    ],
    figures: [],
    tables: [meansTable(study, scales, analyses, digits), tests],
  };
}
