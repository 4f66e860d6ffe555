import * as z from "zod/mini";
import type { Bounds } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { Method, Served } from "@/lib/study/method";
import { checkCount, checkDistinct, checkText, type Problem } from "@/lib/study/problems";
import type { Report } from "@/lib/study/report";
import { idShape, listShape, type StudyWith } from "@/lib/study/shapes";
import { testCells } from "../shared/anova-report";
import {
  meansTable,
  profileConclusion,
  profileSeries,
  verdictCell,
} from "../shared/profile-report";
import {
  analyseScales,
  ratingMethod,
  type RatingAnswers,
  type RatingView,
  type Scale,
} from "../shared/ratings";

export const ADJECTIVE_PAIRS: Bounds = { min: 2, max: 20 };
const CATEGORIES: Bounds = { min: -3, max: 3 };

const configShape = z.object({
  attributes: listShape(
    z.object({ id: idShape, leftAnchor: z.string(), rightAnchor: z.string() }),
    ADJECTIVE_PAIRS,
  ),
});

export type SdConfig = z.infer<typeof configShape>;

export const blankAdjectivePair = (id: string) => ({ id, leftAnchor: "", rightAnchor: "" });

const scalesOf = ({ attributes }: SdConfig): Scale[] =>
  attributes.map(({ id, leftAnchor, rightAnchor }) => ({
    id,
    name: `${leftAnchor} – ${rightAnchor}`,
    low: leftAnchor,
    high: rightAnchor,
  }));

function check(config: SdConfig): Problem[] {
  const scales = scalesOf(config);
  return [
    ...checkCount("attributes", scales.length, ADJECTIVE_PAIRS),
    ...scales.flatMap(({ low, high }, index) => [
      ...checkText(`attributes.${index}`, low),
      ...checkText(`attributes.${index}.rightAnchor`, high),
    ]),
    ...checkDistinct(
      "attributes",
      scales.map(({ name, low }) => (low === "" ? "" : name)),
    ),
  ];
}

function report(study: StudyWith<SdConfig>, counted: Served<RatingAnswers>[]): Report {
  const scales = scalesOf(study.config);
  const analyses = analyseScales(scales, counted);
  return {
    ...profileConclusion(
      study,
      scales,
      analyses.map(({ oneWay }) => oneWay.sample),
    ),
    charts: [
      {
        kind: "profile",
        title: say("sd.chart"),
        axis: { title: say("sd.axis"), ...CATEGORIES },
        scales,
        series: profileSeries(study, analyses),
      },
    ],
    figures: [],
    tables: [
      meansTable(study, scales, analyses, 2),
      {
        title: say("sd.anova", {
          df1: analyses[0].oneWay.sample.df,
          df2: analyses[0].oneWay.error.df,
        }),
        hint: "result-anova",
        columns: [
          say("profile.scale"),
          say("anova.f"),
          say("anova.p"),
          say("profile.verdict"),
          say("sd.adjustedP"),
        ],
        rows: analyses.map(({ oneWay, twoWay }, index) => [
          scales[index].name,
          ...testCells(oneWay.sample),
          verdictCell(oneWay.sample, study.alpha),
          testCells(twoWay.sample)[1],
        ]),
      },
    ],
  };
}

export const sd: Method<SdConfig, RatingAnswers, RatingView> = {
  ...ratingMethod(scalesOf, () => CATEGORIES),
  hint: "method-sd",
  configShape,
  defaultConfig: { attributes: ["a1", "a2"].map(blankAdjectivePair) },
  check,
  describe: ({ config }) => [
    {
      label: say("field.adjectives"),
      value: scalesOf(config)
        .map(({ name }) => name)
        .join(" / "),
    },
  ],
  report,
};
