import type { PanelAnova } from "@/lib/stats/anova";
import { decimal, percent } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { LineChart, Report, Table } from "@/lib/study/report";
import { letteredLabel, sampleLetter } from "@/lib/study/samples";
import type { CommonStudy } from "@/lib/study/shapes";
import { exceedsError } from "./anova-report";
import {
  jointVerdict,
  VERDICT_COLUMNS,
  verdictCells,
  whyAnyOverturned,
  zeroErrorCautions,
} from "./many-tests";
import type { ScaleResult } from "./ratings";
import { nearTop, quotedNames } from "./verdicts";

// What SD and QDA report alike: each sample's profile across many scales.

const MOST_SCALES_NAMED = 5;
const LONGEST_HEADING = 6;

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

/** Names the sample that is shown to exceed every other on a scale, where one is. */
function topSample(
  { samples }: CommonStudy,
  section: ProfileLayout["section"],
  { scale: { name, high }, analysis, hsd }: ScaleResult,
): Message[] {
  const top = nearTop(analysis.means, analysis.unanimous ? undefined : hsd);
  const shown = top.length === 1 && (!analysis.unanimous || samples.length === 2);
  return shown ? [say(`${section}.top`, { name, high, top: samples[top[0]].label })] : [];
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
    names: quotedNames(named.map(({ scale }) => scale.name)),
  };
  const disagrees = ({ analysis, pHolm }: ScaleResult) =>
    exceedsError(analysis[model].sample, study.alpha) !== pHolm <= study.alpha;
  const why = [
    ...(results.some(disagrees) ? [say(`${section}.why`)] : []),
    ...whyAnyOverturned(results),
  ];
  if (named.length === 0)
    return [say("profile.notShown", values), ...why, say("result.notProofOfSameness")];
  const scales =
    named.length > MOST_SCALES_NAMED
      ? [say("profile.seeTable", values)]
      : [
          say("profile.names", values),
          ...named.flatMap((result) => topSample(study, section, result)),
        ];
  return [say("profile.differ", values), ...scales, ...why];
}

function meansTable(
  { samples }: CommonStudy,
  results: readonly ScaleResult[],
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
    cautions: zeroErrorCautions(results),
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
