import { signed } from "@/lib/study/figures";
import { isWholeWithin } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import type { Method } from "@/lib/study/method";
import { checkText } from "@/lib/study/problems";
import type { Tray } from "@/lib/study/shapes";
import { judgementsOf } from "./analysis";
import {
  answersShape,
  configShape,
  reachOf,
  type PairedComparisonAnswers,
  type PairedComparisonConfig,
} from "./config";
import { dealTrays } from "./deal";
import { report } from "./report";

/** A page for each pair of codes, whose one mark is the score. */
export interface PairedComparisonView {
  criterion: string;
  reach: number;
  pairs: { first: string; second: string }[];
}

const codePairs = ({ cups, pairs }: Tray) =>
  pairs.map(([first, second]) => ({ first: cups[first].code, second: cups[second].code }));

export const pairedComparison: Method<
  PairedComparisonConfig,
  PairedComparisonAnswers,
  PairedComparisonView
> = {
  hint: "method-paired-comparison",
  configShape,
  answersShape,
  defaultConfig: { criterion: "", variant: "no_order", scale: 7 },
  sampleCount: { min: 3, max: 10 },
  codesPerSample: 1,
  minimumResponses: 2,

  check: ({ criterion }) => checkText("criterion", criterion),
  describe: ({ config }) => [
    { label: say("field.criterion"), value: config.criterion },
    { label: say("field.variant"), value: say(`option.${config.variant}`) },
    { label: say("field.pairScale"), value: say("option.points", { n: config.scale }) },
  ],
  deal: dealTrays,

  sheet: (config, tray) => ({
    view: { criterion: config.criterion, reach: reachOf(config), pairs: codePairs(tray) },
    pageSizes: tray.pairs.map(() => 1),
  }),
  collect: (_, tray, pages) => ({
    pairs: codePairs(tray).map((pair, page) => ({ ...pair, score: pages[page][0] })),
  }),
  fits(config, tray, { pairs }) {
    const bounds = { min: -reachOf(config), max: reachOf(config) };
    return (
      pairs.length === tray.pairs.length &&
      codePairs(tray).every(
        ({ first, second }, index) =>
          pairs[index].first === first &&
          pairs[index].second === second &&
          isWholeWithin(pairs[index].score, bounds),
      )
    );
  },

  report,
  recap: ({ samples }, served) =>
    judgementsOf(served).map(({ first, second, score }) =>
      say("recap.pair", {
        first: samples[first].label,
        second: samples[second].label,
        score: signed(score),
      }),
    ),
  columns: ["tray", "first_code", "first_sample", "second_code", "second_sample", "score"],
  rows: ({ samples }, served) =>
    judgementsOf(served).map(({ first, second, score }, index) => {
      const codes = served.response.answers.pairs[index];
      return [
        served.tray.number,
        codes.first,
        samples[first].label,
        codes.second,
        samples[second].label,
        score,
      ];
    }),
};
