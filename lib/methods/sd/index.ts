import * as z from "zod/mini";
import { joinNames } from "@/lib/study/bidi";
import type { Bounds } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { Method, Served } from "@/lib/study/method";
import { checkCount, checkDistinct, checkText, type Problem } from "@/lib/study/problems";
import type { Report } from "@/lib/study/report";
import { idShape, listShape, type StudyWith } from "@/lib/study/shapes";
import { judgedCells, testCells } from "../shared/anova-report";
import { profileReport } from "../shared/profile-report";
import {
  judgeScales,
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
  return profileReport(study, judgeScales(scalesOf(study.config), counted, study.alpha), {
    section: "sd",
    kind: "profile",
    bounds: CATEGORIES,
    digits: 2,
    model: "oneWay",
    aside: say("sd.adjustedP"),
    cells: (analysis) => [...testCells(analysis.oneWay.sample), judgedCells(analysis)[1]],
  });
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
      value: joinNames(scalesOf(config).map(({ name }) => name)),
    },
  ],
  report,
};
