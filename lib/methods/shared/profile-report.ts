import type { PanelAnova } from "@/lib/stats/anova";
import { decimal, percent } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { LineChart, Report, Table } from "@/lib/study/report";
import { letteredLabel } from "@/lib/study/samples";
import type { CommonStudy } from "@/lib/study/shapes";
import { exceedsError } from "./anova-report";
import { jointVerdict, VERDICT_COLUMNS, verdictCells, whyNoF } from "./many-tests";
import type { ScaleResult } from "./ratings";
import { agreementValues, sampleLabels } from "./verdicts";

// What SD and QDA report alike: each sample's profile across many scales.

const MOST_SCALES_NAMED = 5;
/** Of more than that, only the clearest few are spelled out. */
const CLEAREST = 3;

interface ProfileLayout {
  /** The section of the strings that names the chart, its axis and the table. */
  section: "sd" | "qda";
  kind: LineChart["kind"];
  bounds: Bounds;
  digits: number;
  /** The model of the table's F and p. */
  model: "oneWay" | "twoWay";
  /** The heading of the p that follows those two, and all three cells. */
  aside: Message;
  cells: (analysis: PanelAnova) => Wording[];
}

function conclusionOf(
  study: CommonStudy,
  results: readonly ScaleResult[],
  { section, model }: ProfileLayout,
): Message[] {
  const named = results.filter(({ found }) => found);
  const values = {
    n: named.length,
    all: results.length,
    alpha: percent(study.alpha),
  };
  const disagrees = ({ analysis, found }: ScaleResult) =>
    exceedsError(analysis[model].sample, study.alpha) !== found;
  const why = [...whyNoF(results), ...(results.some(disagrees) ? [say(`${section}.why`)] : [])];
  if (named.length === 0)
    return [say("profile.notShown", values), ...why, say("result.notProofOfSameness")];
  const tooMany = named.length > MOST_SCALES_NAMED;
  const spelledOut = tooMany
    ? [...named].sort((a, b) => a.analysis.p - b.analysis.p).slice(0, CLEAREST)
    : named;
  return [
    say("profile.differ", values),
    ...(tooMany ? [say("profile.clearest")] : []),
    ...spelledOut.map(({ scale: { name, low, high }, analysis }) =>
      say(section === "sd" ? "sd.agreement" : "manyTests.agreement", {
        ...agreementValues(analysis.agreement, sampleLabels(study.samples)),
        name,
        low,
        high,
      }),
    ),
    ...why,
  ];
}

function meansTable(
  { samples }: CommonStudy,
  results: readonly ScaleResult[],
  digits: number,
): Table {
  return {
    title: say("profile.means"),
    columns: [
      say("profile.scale"),
      ...samples.map(({ label }, sample) => letteredLabel(sample, label)),
    ],
    rows: results.map(({ scale, analysis: { means, standardDeviations } }) => [
      scale.name,
      ...means.map(
        (mean, sample) =>
          `${decimal(mean, digits)} ± ${decimal(standardDeviations[sample], digits)}`,
      ),
    ]),
  };
}

export function profileReport(
  study: CommonStudy,
  results: readonly ScaleResult[],
  layout: ProfileLayout,
): Report {
  const { section, kind, bounds, digits, model, aside, cells } = layout;
  const { sample, error } = results[0].analysis[model];
  const tests: Table = {
    title: say(`${section}.anova`, { df1: sample.df, df2: error.df }),
    hint: "result-anova",
    columns: [say("profile.scale"), say("anova.f"), say("anova.p"), aside, ...VERDICT_COLUMNS],
    rows: results.map((result) => [
      result.scale.name,
      ...cells(result.analysis),
      ...verdictCells(result),
    ]),
  };
  return {
    verdict: jointVerdict(results, study.alpha),
    conclusion: conclusionOf(study, results, layout),
    cautions: [],
    charts: [
      {
        kind,
        title: say(`${section}.chart`),
        axis: { title: say(`${section}.axis`), ...bounds },
        scales: results.map(({ scale }) => scale),
        series: study.samples.map(({ label }, position) => ({
          label: letteredLabel(position, label),
          values: results.map(({ analysis }) => analysis.means[position]),
        })),
      },
    ],
    figures: [],
    tables: [meansTable(study, results, digits), tests],
  };
}
