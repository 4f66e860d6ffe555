import { panelAnova } from "@/lib/stats/anova";
import { zeros } from "@/lib/stats/arrays";
import { scheffeAnalysis, type Judgement } from "@/lib/stats/scheffe";
import type { Served } from "@/lib/study/method";
import type { StudyWith } from "@/lib/study/shapes";
import { personMeans } from "../shared/person-means";
import type { PairedComparisonAnswers, PairedComparisonConfig } from "./config";
import { comparedPairs } from "./deal";

export function judgementsOf({ response, tray }: Served<PairedComparisonAnswers>): Judgement[] {
  return tray.pairs.map(([first, second], index) => ({
    first: tray.cups[first].sample,
    second: tray.cups[second].sample,
    score: response.answers.pairs[index].score,
  }));
}

/** Scheffé's table as a textbook gives it, and the analysis of people's own scale values that judges the samples. */
export function analyseComparisons(
  study: StudyWith<PairedComparisonConfig>,
  counted: readonly Served<PairedComparisonAnswers>[],
) {
  const k = study.samples.length;
  const bothOrders = study.config.variant === "order_effect";
  const pairs = comparedPairs(study);
  const scores = personMeans(counted, (served) => {
    const byPair = zeros(k * k);
    for (const { first, second, score } of judgementsOf(served)) {
      byPair[first * k + second] = score;
      // In Nakaya's variant a pair changes sides from sheet to sheet.
      if (!bothOrders) byPair[second * k + first] = -score;
    }
    return pairs.map(([first, second]) => byPair[first * k + second]);
  });
  const textbook = scheffeAnalysis(
    scores.map((own) =>
      pairs.map(([first, second], pair) => ({ first, second, score: own[pair] })),
    ),
    k,
    bothOrders,
    study.alpha,
  );
  return { textbook, people: panelAnova(textbook.ownPreferences) };
}
