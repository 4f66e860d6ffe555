import type { Effect } from "@/lib/stats/anova";
import { indexPairs } from "@/lib/stats/arrays";
import { decimal } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Report, Table } from "@/lib/study/report";
import type { Sample } from "@/lib/study/shapes";

export function significanceVerdict(found: boolean): Report["verdict"] {
  return { found, label: say(found ? "verdict.significant" : "verdict.notSignificant") };
}

/** The F and p of an effect, or null where a zero error term leaves nothing to test against. */
export function fTest({ f, p }: Effect): { f: number; p: number } | null {
  return f === null || p === null || !Number.isFinite(f) ? null : { f, p };
}

export function isSignificant(effect: Effect, alpha: number): boolean {
  return (fTest(effect)?.p ?? 1) <= alpha;
}

export function zeroErrorConclusion(
  effects: readonly Effect[],
): Pick<Report, "verdict" | "conclusion"> {
  const samplesDiffer = effects.some((effect) => effect.ss > 0);
  return {
    verdict: { found: false, label: say("verdict.untestable") },
    conclusion: [
      say(samplesDiffer ? "anova.unanimous" : "anova.noDifferenceGiven"),
      say("anova.zeroError"),
    ],
  };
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

/** The conclusion of a test across all samples, with the pairs that differ where it is significant. */
export function samplesConclusion(
  {
    criterion,
    evidence,
    significant,
  }: { criterion: string; evidence: Message; significant: boolean },
  samples: readonly Sample[],
  gaps: readonly Gap[],
  digits: number,
): Pick<Report, "verdict" | "conclusion" | "tables"> {
  const verdict = significanceVerdict(significant);
  if (!significant) {
    const conclusion = [
      say("result.samplesNotShown", { criterion }),
      evidence,
      say("result.notProofOfSameness"),
    ];
    return { verdict, conclusion, tables: [] };
  }
  const pairs: Table = {
    title: say("result.pairs"),
    hint: "result-pairs",
    columns: [say("result.higher"), say("result.lower"), say("result.gap")],
    rows: gaps.map(({ higher, lower, size }) => [
      samples[higher].label,
      samples[lower].label,
      decimal(size, digits),
    ]),
    textColumns: 2,
  };
  return {
    verdict,
    conclusion: [
      say("result.samplesDiffer", { criterion }),
      evidence,
      gaps.length > 0 ? say("result.pairCount", { n: gaps.length }) : say("result.noPairs"),
    ],
    tables: gaps.length > 0 ? [pairs] : [],
  };
}
