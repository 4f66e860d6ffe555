import type { Effect, PanelAnova } from "@/lib/stats/anova";
import { decimal, percent } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { LineChart, Report, Table } from "@/lib/study/report";
import { sampleLetter } from "@/lib/study/samples";
import type { CommonStudy } from "@/lib/study/shapes";
import type { Scale } from "./ratings";
import { fTest, isSignificant, significanceVerdict, zeroErrorConclusion } from "./verdicts";

// What SD and QDA report alike: each sample's profile across many scales.

const MOST_SCALES_NAMED = 5;
const LONGEST_HEADING = 6;

export function profileConclusion(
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

export function profileSeries(
  { samples }: CommonStudy,
  analyses: readonly PanelAnova[],
): LineChart["series"] {
  return samples.map(({ label }, sample) => ({
    label: `${sampleLetter(sample)} ${label}`,
    values: analyses.map(({ means }) => means[sample]),
  }));
}

export function meansTable(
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
      ...samples.map(({ label }, sample) => sampleLetter(sample) + (labelsFit ? ` ${label}` : "")),
    ],
    rows: scales.map(({ name }, index) => [
      name,
      ...analyses[index].means.map((mean) => decimal(mean, digits)),
    ]),
  };
}

export function verdictCell(effect: Effect, alpha: number) {
  if (fTest(effect) === null) return say("verdict.untestable");
  return significanceVerdict(isSignificant(effect, alpha)).label;
}
