import * as z from "zod/mini";
import { conjointAnalysis } from "@/lib/stats/part-worths";
import { withDealtCodes } from "@/lib/study/codes";
import { percent, signed } from "@/lib/study/figures";
import type { Bounds } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { Method, Served } from "@/lib/study/method";
import { dealOneCupEach } from "@/lib/study/orders";
import { checkNames } from "@/lib/study/problems";
import type { Report, Table } from "@/lib/study/report";
import {
  idShape,
  indexShape,
  listShape,
  numbersByCodeShape,
  type StudyWith,
} from "@/lib/study/shapes";
import { marksByCode, marksFit, unblinder } from "../shared/marks-by-code";
import { conjointDesign, isOrthogonal, type Profile } from "./design";

export const FACTORS: Bounds = { min: 2, max: 6 };
export const LEVELS: Bounds = { min: 2, max: 5 };
export const RATINGS: Bounds = { min: 1, max: 9 };

const configShape = z.object({
  factors: listShape(
    z.object({
      id: idShape,
      name: z.string(),
      levels: listShape(z.object({ id: idShape, text: z.string() }), LEVELS),
    }),
    FACTORS,
  ),
  /** The level indexes of each of the study's samples, which in conjoint are the profiles. */
  profiles: z.array(z.array(indexShape)),
});
const answersShape = z.object({ ratings: numbersByCodeShape });

export type ConjointConfig = z.infer<typeof configShape>;
type ConjointAnswers = z.infer<typeof answersShape>;

/** A page for each profile, whose one mark is its rating. */
export interface ConjointView {
  cards: { code: string; features: { factor: string; level: string }[] }[];
}

export const blankLevel = (id: string) => ({ id, text: "" });
export const blankFactor = (id: string) => ({ id, name: "", levels: ["l1", "l2"].map(blankLevel) });
export const levelCountsOf = ({ factors }: ConjointConfig) =>
  factors.map(({ levels }) => levels.length);

const featuresOf = ({ factors }: ConjointConfig, profile: Profile) =>
  factors.map(({ name, levels }, factor) => ({
    factor: name,
    level: levels[profile[factor]].text,
  }));

const ratingsOf = ({ response, tray }: Served<ConjointAnswers>) =>
  unblinder(tray)(response.answers.ratings);

function report({ config }: StudyWith<ConjointConfig>, counted: Served<ConjointAnswers>[]): Report {
  const { factors } = config;
  const { partWorths, importance } = conjointAnalysis(
    levelCountsOf(config),
    config.profiles,
    counted.map(ratingsOf),
  );
  const table: Table = {
    title: say("conjoint.partWorths"),
    hint: "result-part-worths",
    columns: [say("conjoint.factor"), say("conjoint.level"), say("conjoint.partWorths")],
    rows: factors.flatMap(({ name, levels }, factor) =>
      levels.map(({ text }, level) => [name, text, signed(partWorths[factor][level], 2)]),
    ),
    textColumns: 2,
  };
  const common = { cautions: [], figures: [], tables: [table] };
  if (importance === null) {
    const verdict = { found: false, label: say("verdict.noImportance") };
    return { ...common, verdict, conclusion: [say("conjoint.flat")], charts: [] };
  }

  const most = Math.max(...importance);
  const leaders = factors
    .filter((_, factor) => most - importance[factor] < 1e-9)
    .map(({ name }) => name);
  return {
    ...common,
    verdict: { found: true, label: say("verdict.estimated") },
    conclusion: [
      say("conjoint.mostImportant", { factor: leaders.join(" / "), share: percent(most / 100, 1) }),
      say("conjoint.descriptive"),
    ],
    charts: [
      {
        kind: "bars",
        title: say("conjoint.chart"),
        hint: "result-part-worths",
        axis: { title: say("conjoint.axis"), min: 0, max: 100 },
        rows: factors.map(({ name }, factor) => ({ label: name, values: [importance[factor]] })),
        digits: [1],
        unit: "%",
      },
    ],
  };
}

export const conjoint: Method<ConjointConfig, ConjointAnswers, ConjointView> = {
  hint: "method-conjoint",
  configShape,
  answersShape,
  defaultConfig: { factors: ["f1", "f2"].map(blankFactor), profiles: [] },
  sampleCount: { min: 4, max: 25 },
  codesPerSample: 1,
  minimumResponses: 1,

  check: ({ factors }) => [
    ...checkNames(
      "factors",
      factors.map(({ name }) => name),
      FACTORS,
    ),
    ...factors.flatMap(({ levels }, index) =>
      checkNames(
        `factors.${index}.levels`,
        levels.map(({ text }) => text),
        LEVELS,
      ),
    ),
  ],
  deriveSamples({ config, seed }) {
    const profiles = conjointDesign(levelCountsOf(config));
    const samples = profiles.map((profile, index) => ({
      id: `p${index + 1}`,
      label: featuresOf(config, profile)
        .map(({ level }) => level)
        .join(" / "),
      codes: [],
    }));
    return { config: { ...config, profiles }, samples: withDealtCodes(samples, 1, seed) };
  },
  isAnalysable: ({ config, samples }) =>
    config.profiles.length === samples.length &&
    isOrthogonal(levelCountsOf(config), config.profiles),
  describe: ({ config }) =>
    config.factors.map(({ name, levels }) => ({
      label: say("design.factor", { name }),
      value: levels.map(({ text }) => text).join(" / "),
    })),
  deal: dealOneCupEach,

  sheet: (config, { cups }) => ({
    view: {
      cards: cups.map(({ code, sample }) => ({
        code,
        features: featuresOf(config, config.profiles[sample]),
      })),
    },
    pageSizes: cups.map(() => 1),
  }),
  collect: (_, tray, pages) => ({ ratings: marksByCode(tray, pages.flat()) }),
  fits: (_, tray, { ratings }) => marksFit(tray, ratings, RATINGS),

  report,
  recap: ({ samples }, served) =>
    ratingsOf(served).map((value, sample) =>
      say("recap.entry", { name: samples[sample].label, value }),
    ),
  columns: ["tray", "code", "profile", "rating"],
  rows: ({ samples }, { response, tray }) =>
    tray.cups.map(({ code, sample }) => [
      tray.number,
      code,
      samples[sample].label,
      response.answers.ratings[code],
    ]),
};
