import { joinNames } from "@/lib/study/bidi";
import { withDealtCodes } from "@/lib/study/codes";
import { say } from "@/lib/study/message";
import type { Method } from "@/lib/study/method";
import { dealOneCupEach } from "@/lib/study/orders";
import { checkNames } from "@/lib/study/problems";
import { marksByCode, marksFit } from "../shared/marks-by-code";
import {
  answersShape,
  blankFactor,
  configShape,
  FACTORS,
  levelCountsOf,
  LEVELS,
  RATINGS,
  ratingsOf,
  type ConjointAnswers,
  type ConjointConfig,
} from "./config";
import { conjointDesign, isOrthogonal, type Profile } from "./design";
import { report } from "./report";

/** A page for each profile, whose one mark is its rating. */
export interface ConjointView {
  cards: { code: string; features: { factor: string; level: string }[] }[];
}

const featuresOf = ({ factors }: ConjointConfig, profile: Profile) =>
  factors.map(({ name, levels }, factor) => ({
    factor: name,
    level: levels[profile[factor]].text,
  }));

export const conjoint: Method<ConjointConfig, ConjointAnswers, ConjointView> = {
  hint: "method-conjoint",
  configShape,
  answersShape,
  defaultConfig: { factors: ["f1", "f2"].map(blankFactor), profiles: [] },
  sampleCount: { min: 4, max: 25 },
  codesPerSample: 1,
  hasNoCups: true,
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
      value: joinNames(levels.map(({ text }) => text)),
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
  lastColumns: ({ config }) => config.factors.map(({ name }) => name),
  rows: ({ samples, config }, { response, tray }) =>
    tray.cups.map(({ code, sample }) => [
      tray.number,
      code,
      samples[sample].label,
      response.answers.ratings[code],
      ...featuresOf(config, config.profiles[sample]).map(({ level }) => level),
    ]),
};
