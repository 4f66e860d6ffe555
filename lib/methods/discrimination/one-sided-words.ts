import { percent, percentBeside, pStatement } from "@/lib/study/figures";
import { say, type Message } from "@/lib/study/message";
import type { Report } from "@/lib/study/report";
import { significanceVerdict } from "../shared/verdicts";
import type { CorrectAnalysis } from "./analysis";
import type { DiscriminationStudy } from "./config";
import type { Task } from "./tasks";

// How unlikely a count below chance must be for the pouring to be doubted, and a verdict withheld.
const DOUBTFUL = 0.05;
const IMPLAUSIBLE = 0.01;

export interface Words {
  verdict: Report["verdict"];
  headline: Message;
  /** What the count says of the size of the difference. */
  size: Message[];
}

const isAsLowAs = (p: number, { belowChance }: CorrectAnalysis) =>
  belowChance !== null && belowChance.p <= p;

export function lowCountCautions(task: Task, analysis: CorrectAnalysis): Message[] {
  const check = task.name === "stronger" ? "checkDirection" : "checkPouring";
  return isAsLowAs(DOUBTFUL, analysis) ? [say(`discrimination.${check}`)] : [];
}

function names({ config, samples }: DiscriminationStudy) {
  const expected = config.expectedSample ?? 0;
  return {
    a: samples[0].label,
    b: samples[1].label,
    winner: samples[expected].label,
    loser: samples[1 - expected].label,
    attribute: config.directionAttribute,
  };
}

function sizeForPanel({ significant, pd, level, belowChance }: CorrectAnalysis): Message[] {
  const values = {
    pd: percent(pd.value),
    low: percentBeside(pd.interval[0], 0),
    high: percentBeside(belowChance?.pdLimit ?? pd.interval[1], 1),
    level: percent(level),
  };
  if (significant) return [say("discrimination.pdEstimate", values)];
  return [say(belowChance ? "discrimination.pdLimitAtChance" : "discrimination.pdLimit", values)];
}

/** `wrong` is the count of wrong answers, with its unit. */
export function differenceWords(
  task: Task,
  study: DiscriminationStudy,
  analysis: CorrectAnalysis,
  { alone, wrong }: { alone: boolean; wrong: Message },
): Words {
  const { significant, belowChance } = analysis;
  const values = { ...names(study), wrong };
  const isPaired = task.name === "stronger";
  const claim = isPaired ? "stronger" : "different";
  const shown = significant ? "shown" : "notShown";
  const wentOtherWay = isPaired && belowChance !== null;
  const lowCount = say(`discrimination.${wentOtherWay ? "otherWay" : "belowChance"}`, values);
  return {
    verdict: significanceVerdict(analysis.p, study.alpha),
    headline: say(`claim.${alone ? "person" : "panel"}.${claim}.${shown}`, values),
    size: [
      ...(belowChance ? [lowCount] : []),
      ...(significant ? [] : [say("result.notProofOfSameness")]),
      ...(alone ? [say("discrimination.onePerson")] : []),
      ...(alone || wentOtherWay ? [] : sizeForPanel(analysis)),
    ],
  };
}

/** For a paired test whose total is significant only because people's steady choices were counted again and again. */
export function dividedWords(study: DiscriminationStudy, p: number): Words {
  const values = { ...names(study), p: pStatement(p) };
  return {
    verdict: significanceVerdict(p, study.alpha),
    headline: say("claim.panel.stronger.notShown", values),
    size: [say("divided.choices", values), say("result.notProofOfSameness")],
  };
}

const NOT_SHOWN_SIMILAR = { found: false, label: say("verdict.notShownSimilar") };

export function similarityWords(study: DiscriminationStudy, analysis: CorrectAnalysis): Words {
  const { significant, pd, level, belowChance } = analysis;
  if (isAsLowAs(IMPLAUSIBLE, analysis)) {
    return {
      verdict: { found: false, label: say("verdict.needsChecking") },
      headline: say("discrimination.withheld"),
      size: [say("discrimination.belowChance")],
    };
  }
  const limit = study.config.similarityLimit;
  const high = percentBeside(belowChance?.pdLimit ?? pd.interval[1], limit / 100);
  const values = { ...names(study), limit, high, level: percent(level) };
  const shown = significant ? "shown" : "notShown";
  return {
    verdict: {
      ...(significant ? { found: true, label: say("verdict.similar") } : NOT_SHOWN_SIMILAR),
      p: analysis.p,
    },
    headline: say(`claim.panel.similar.${shown}`, values),
    size: belowChance
      ? [say("discrimination.belowChance"), say(`discrimination.lowCountLimit.${shown}`, values)]
      : [say(`discrimination.againstLimit.${shown}`, values)],
  };
}

/** All that one person's trials can show is whether that person tells the samples apart. */
export function onePersonSimilarityWords({ headline, size }: Words): Words {
  return {
    verdict: NOT_SHOWN_SIMILAR,
    headline: say("discrimination.onePersonSimilarity"),
    size: [headline, ...size],
  };
}
