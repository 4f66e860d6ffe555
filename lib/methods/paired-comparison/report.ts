import { decimal } from "@/lib/study/figures";
import { say } from "@/lib/study/message";
import type { Served } from "@/lib/study/method";
import type { Figure, Report } from "@/lib/study/report";
import type { StudyWith } from "@/lib/study/shapes";
import { anovaTable, exceedsError, sampleEffectReport } from "../shared/anova-report";
import { analyseComparisons } from "./analysis";
import type { PairedComparisonAnswers, PairedComparisonConfig } from "./config";

const SOURCES = ["main", "mainByPanelist", "combination", "order", "orderByPanelist"] as const;

export function report(
  study: StudyWith<PairedComparisonConfig>,
  counted: Served<PairedComparisonAnswers>[],
): Report {
  const { config, samples, alpha } = study;
  const { textbook, people } = analyseComparisons(study, counted);
  const { preferences, effects, error, total } = textbook;
  const found = people.p <= alpha;
  const divided = !found && exceedsError(effects.mainByPanelist, alpha);
  // Beside a zero error term the table has no F that could disagree with the verdict.
  const disagrees = error.ss > 0 && exceedsError(effects.main, alpha) !== found;
  const { hsd, ...judged } = sampleEffectReport(study, {
    criterion: config.criterion,
    analysis: people,
    section: "pairedComparison",
    remarks: [
      ...(divided ? [say("pairedComparison.divided")] : []),
      ...(disagrees ? [say("pairedComparison.why")] : []),
    ],
  });

  const textbookYardstick: Figure = {
    label: say("pairedComparison.textbookYardstick"),
    value: error.ss > 0 ? decimal(textbook.yardstick) : say("anova.zeroErrorCell"),
    hint: "result-preference-scale",
  };
  const sources = SOURCES.flatMap((source): Parameters<typeof anovaTable>[0] => {
    const effect = effects[source];
    return effect ? [[say(`pairedComparison.${source}`), effect]] : [];
  });
  // To the next half step, so that the points spread over the line.
  const reach = Math.max(1, Math.ceil(2 * Math.max(...preferences.map(Math.abs)))) / 2;
  return {
    ...judged,
    cautions: [],
    charts: [
      {
        kind: "numberLine",
        title: say("pairedComparison.chart"),
        hint: "result-preference-scale",
        axis: { title: say("pairedComparison.axis"), min: -reach, max: reach },
        points: samples.map(({ label }, sample) => ({ label, value: preferences[sample] })),
        digits: 2,
        yardstick: {
          length: hsd,
          label: say("pairedComparison.yardstick", { length: decimal(hsd) }),
        },
      },
    ],
    figures: [...judged.figures, textbookYardstick],
    tables: [...judged.tables, anovaTable(sources, error, total)],
  };
}
