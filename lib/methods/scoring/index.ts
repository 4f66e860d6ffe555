import * as z from "zod/mini";
import { decimal } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { Method, Served } from "@/lib/study/method";
import { checkNumber, checkText, incomplete, type Problem } from "@/lib/study/problems";
import type { Report } from "@/lib/study/report";
import { wholeNumberShape, type StudyWith } from "@/lib/study/shapes";
import { anovaTable, sampleEffectReport } from "../shared/anova-report";
import {
  analyseScales,
  ratingMethod,
  type RatingAnswers,
  type RatingView,
  type Scale,
} from "../shared/ratings";
import { sortedBars } from "../shared/verdicts";

const SCALE_ENDS: Bounds = { min: -100, max: 100 };

const configShape = z.object({
  criterion: z.string(),
  min: wholeNumberShape(SCALE_ENDS),
  max: wholeNumberShape(SCALE_ENDS),
});

export type ScoringConfig = z.infer<typeof configShape>;

const scalesOf = ({ criterion }: ScoringConfig): Scale[] => [
  { id: "score", name: criterion, low: "", high: "" },
];

function check({ criterion, min, max }: ScoringConfig): Problem[] {
  return [
    ...checkText("criterion", criterion),
    ...checkNumber("min", min, SCALE_ENDS),
    ...checkNumber("max", max, SCALE_ENDS),
    ...(max <= min ? [incomplete("max", say("problem.scaleOrder"))] : []),
  ];
}

function report(study: StudyWith<ScoringConfig>, counted: Served<RatingAnswers>[]): Report {
  const { config, samples } = study;
  const [analysis] = analyseScales(scalesOf(config), counted);
  const { means, standardDeviations, twoWay, total } = analysis;
  const { verdict, conclusion, figures, tables } = sampleEffectReport(study, {
    criterion: config.criterion,
    analysis,
    section: "scoring",
  });
  return {
    verdict,
    conclusion,
    figures,
    cautions: [],
    charts: [
      {
        kind: "bars",
        title: say("scoring.chart"),
        axis: {
          title: say("scoring.axis"),
          min: Math.min(0, config.min),
          max: config.max,
        },
        rows: sortedBars(means, (sample) => samples[sample].label),
        digits: [2],
      },
    ],
    tables: [
      ...tables,
      {
        title: say("scoring.spread"),
        columns: [say("field.samples"), say("scoring.mean"), say("scoring.standardDeviation")],
        rows: samples.map(({ label }, sample) => [
          label,
          decimal(means[sample]),
          decimal(standardDeviations[sample]),
        ]),
      },
      anovaTable(
        [
          [say("field.samples"), twoWay.sample],
          [say("result.panelist"), twoWay.panelist],
        ],
        twoWay.error,
        total,
      ),
    ],
  };
}

export const scoring: Method<ScoringConfig, RatingAnswers, RatingView> = {
  ...ratingMethod(scalesOf, ({ min, max }) => ({ min, max })),
  hint: "method-scoring",
  configShape,
  defaultConfig: { criterion: "", min: 1, max: 9 },
  check,
  describe: ({ config }) => [
    { label: say("field.criterion"), value: config.criterion },
    {
      label: say("field.scoreRange"),
      value: say("design.range", { min: config.min, max: config.max }),
    },
  ],
  report,
};
