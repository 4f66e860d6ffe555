import * as z from "zod/mini";
import { descendingOrder } from "@/lib/stats/arrays";
import { joinNames } from "@/lib/study/bidi";
import { decimal } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { Method, Served } from "@/lib/study/method";
import { checkNames, checkOptionalText } from "@/lib/study/problems";
import type { Report, Table } from "@/lib/study/report";
import { sampleLetter } from "@/lib/study/samples";
import { idShape, listShape, type StudyWith } from "@/lib/study/shapes";
import { honestDifferences, judgedCells, testCells } from "../shared/anova-report";
import { profileReport } from "../shared/profile-report";
import {
  judgeScales,
  ratingMethod,
  ratingsCsv,
  type RatingAnswers,
  type RatingView,
  type Scale,
} from "../shared/ratings";

export const QDA_ATTRIBUTES: Bounds = { min: 3, max: 20 };
const LINE: Bounds = { min: 0, max: 100 };

const configShape = z.object({
  attributes: listShape(
    z.object({ id: idShape, name: z.string(), leftAnchor: z.string(), rightAnchor: z.string() }),
    QDA_ATTRIBUTES,
  ),
});

export type QdaConfig = z.infer<typeof configShape>;

export const blankAttribute = (id: string) => ({ id, name: "", leftAnchor: "", rightAnchor: "" });

const scalesOf = ({ attributes }: QdaConfig): Scale[] =>
  attributes.map(({ id, name, leftAnchor, rightAnchor }) => ({
    id,
    name,
    low: leftAnchor,
    high: rightAnchor,
  }));

/** `A > C, D / B > D`: short enough for the 45 pairs of ten samples. */
function pairList(means: number[], hsd: number): string {
  const letters = means.map((_, sample) => sampleLetter(sample));
  return descendingOrder(means)
    .flatMap((higher) => {
      const lower = letters.filter((_, sample) => means[higher] - means[sample] > hsd);
      return lower.length > 0 ? [`${letters[higher]} > ${lower.join(", ")}`] : [];
    })
    .join(" / ");
}

function report(study: StudyWith<QdaConfig>, counted: Served<RatingAnswers>[]): Report {
  const { alpha } = study;
  const results = judgeScales(scalesOf(study.config), counted, alpha);
  const differing = results.filter(({ analysis }) => analysis.p <= alpha);
  const hsds = honestDifferences(
    differing.map(({ analysis }) => analysis),
    alpha,
  );
  const pairs: Table = {
    title: say("qda.pairs"),
    hint: "result-pairs",
    columns: [say("profile.scale"), say("comparison.pairs"), say("qda.hsd")],
    rows: differing.map(({ scale: { name }, analysis, found }, row) => [
      found ? name : say("qda.tentative", { name }),
      pairList(analysis.means, hsds[row]) || say("qda.noPairs"),
      decimal(hsds[row]),
    ]),
    textColumns: 2,
  };
  const profile = profileReport(study, results, {
    section: "qda",
    kind: "radar",
    bounds: LINE,
    digits: 1,
    model: "twoWay",
    aside: say("qda.panelistP"),
    cells: (analysis) => [...judgedCells(analysis), testCells(analysis.twoWay.panelist)[1]],
  });
  return pairs.rows.length > 0 ? { ...profile, tables: [...profile.tables, pairs] } : profile;
}

export const qda: Method<QdaConfig, RatingAnswers, RatingView> = {
  ...ratingMethod(scalesOf, () => LINE),
  hint: "method-qda",
  configShape,
  defaultConfig: { attributes: ["a1", "a2", "a3"].map(blankAttribute) },
  check: ({ attributes }) => [
    ...checkNames(
      "attributes",
      attributes.map(({ name }) => name),
      QDA_ATTRIBUTES,
    ),
    ...attributes.flatMap(({ leftAnchor, rightAnchor }, index) => [
      ...checkOptionalText(`attributes.${index}.leftAnchor`, leftAnchor),
      ...checkOptionalText(`attributes.${index}.rightAnchor`, rightAnchor),
    ]),
  ],
  describe: ({ config }) => [
    {
      label: say("field.attributes"),
      value: joinNames(config.attributes.map(({ name }) => name)),
    },
  ],
  report,
  columns: ["code", "attribute", "value"],
  rows: ({ config }, { response, tray }) =>
    tray.cups.flatMap(({ code }) =>
      config.attributes.map(({ id, name }) => [code, name, response.answers.values[id][code]]),
    ),
  csvWithSamples: ratingsCsv(scalesOf),
};
