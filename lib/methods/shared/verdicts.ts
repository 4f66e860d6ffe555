import { NEGLIGIBLE, type Agreement } from "@/lib/stats/anova";
import { descendingOrder, indexPairs, range } from "@/lib/stats/arrays";
import { decimal } from "@/lib/study/figures";
import { say, type Message, type Wording } from "@/lib/study/message";
import type { BarChart, Report, Table } from "@/lib/study/report";
import type { Sample } from "@/lib/study/shapes";

const MOST_RIVALS_NAMED = 3;

export function significanceVerdict(p: number, alpha: number): Report["verdict"] {
  const found = p <= alpha;
  return { found, p, label: say(found ? "verdict.significant" : "verdict.notSignificant") };
}

export interface Gap {
  higher: number;
  lower: number;
  size: number;
}

/** The pairs of values further apart than `threshold`, widest first. */
export function gapsBeyond(values: readonly number[], threshold: number): Gap[] {
  return indexPairs(values.length)
    .map(([i, j]) => (values[i] >= values[j] ? [i, j] : [j, i]))
    .map(([higher, lower]) => ({ higher, lower, size: values[higher] - values[lower] }))
    .filter(({ size }) => size > threshold)
    .sort((a, b) => b.size - a.size);
}

/** The positions of the values within `reach` of the highest: by default, of those that tie for it. */
export function nearTop(values: readonly number[], reach = NEGLIGIBLE): number[] {
  const top = Math.max(...values);
  return range(values.length).filter((index) => top - values[index] <= reach);
}

/** Names for a place in quotation marks, each of which gets its own. */
export function quotedNames(names: readonly string[]): Wording {
  return names.reduce<Wording>(
    (earlier, name, index) => (index === 0 ? name : say("comparison.nextName", { earlier, name })),
    "",
  );
}

function labelsOf(samples: readonly Sample[], positions: readonly number[]): Wording {
  return quotedNames(positions.map((sample) => samples[sample].label));
}

/** A bar for each value, the longest first. */
export function sortedBars(
  values: readonly number[],
  labelOf: (index: number) => BarChart["rows"][number]["label"],
): BarChart["rows"] {
  return descendingOrder(values).map((index) => ({
    label: labelOf(index),
    values: [values[index]],
  }));
}

export function pairsTable(
  samples: readonly Sample[],
  gaps: readonly Gap[],
  digits: number,
): Table {
  return {
    title: say("comparison.pairs"),
    hint: "result-pairs",
    columns: [say("comparison.higher"), say("comparison.lower"), say("comparison.gap")],
    rows: gaps.map(({ higher, lower, size }) => [
      samples[higher].label,
      samples[lower].label,
      decimal(size, digits),
    ]),
    textColumns: 2,
  };
}

export interface Comparison {
  criterion: string;
  verdict: Report["verdict"];
  /** The test's figures, and whatever explains them. */
  evidence: Message[];
  /** Each sample's mean or scale value: the higher, the more of the criterion. */
  values: readonly number[];
  /** The least difference between two values that counts. */
  threshold: number;
  agreement: Agreement;
}

/** The values of a sentence that says how many people put the top one of `names` above the bottom one. */
export function agreementValues(
  { top, bottom, agreeing, people }: Agreement,
  names: readonly string[],
) {
  return { top: names[top], bottom: names[bottom], agreeing, people };
}

export const sampleLabels = (samples: readonly Sample[]) => samples.map(({ label }) => label);

/** Names the highest sample with those that it is not shown to exceed. */
function closeRace(samples: readonly Sample[], values: readonly number[], threshold: number) {
  const tied = nearTop(values);
  const top = labelsOf(samples, tied);
  if (tied.length > 1) return say("comparison.tiedTop", { top });
  const rivals = nearTop(values, threshold).filter((sample) => sample !== tied[0]);
  return rivals.length > MOST_RIVALS_NAMED
    ? say("comparison.manyRivals", { top, n: rivals.length })
    : say("comparison.rivals", { top, rivals: labelsOf(samples, rivals) });
}

/** The conclusion of a test across all samples. Its headline names a sample only if that one exceeds every other. */
export function samplesConclusion(
  samples: readonly Sample[],
  { criterion, verdict, evidence, values, threshold, agreement }: Comparison,
): Pick<Report, "verdict" | "conclusion"> {
  if (!verdict.found) {
    const headline = say("comparison.notShown", { criterion });
    return { verdict, conclusion: [headline, ...evidence, say("result.notProofOfSameness")] };
  }
  const differ = say("comparison.differ", { criterion });
  const top = labelsOf(samples, nearTop(values));
  const n = gapsBeyond(values, threshold).length;
  const opening =
    nearTop(values, threshold).length === 1
      ? [say("comparison.clearTop", { criterion, top })]
      : [differ, closeRace(samples, values, threshold)];
  const agreed = say("comparison.agreement", agreementValues(agreement, sampleLabels(samples)));
  const pairs = n > 0 ? say("comparison.pairCount", { n }) : say("comparison.noPairs");
  return {
    verdict,
    conclusion: [...opening, agreed, ...evidence, ...(samples.length > 2 ? [pairs] : [])],
  };
}
