import { say } from "@/lib/study/message";
import type { Method } from "@/lib/study/method";
import { dealOneCupEach } from "@/lib/study/orders";
import { checkText } from "@/lib/study/problems";
import { marksByCode, marksFit } from "../shared/marks-by-code";
import {
  answersShape,
  configShape,
  ranksOf,
  type RankingAnswers,
  type RankingConfig,
} from "./config";
import { report } from "./report";

/** One page, whose items are the ranks of `codes`. */
export interface RankingView {
  criterion: string;
  codes: string[];
}

export const ranking: Method<RankingConfig, RankingAnswers, RankingView> = {
  hint: "method-ranking",
  configShape,
  answersShape,
  defaultConfig: { criterion: "" },
  sampleCount: { min: 3, max: 10 },
  codesPerSample: 1,
  minimumResponses: 2,

  check: ({ criterion }) => checkText("criterion", criterion),
  describe: ({ config }) => [{ label: say("field.criterion"), value: config.criterion }],
  deal: dealOneCupEach,

  sheet: ({ criterion }, { cups }) => ({
    view: { criterion, codes: cups.map((cup) => cup.code) },
    pageSizes: [cups.length],
    exclusive: true,
  }),
  collect: (_, tray, [ranks]) => ({ rankByCode: marksByCode(tray, ranks) }),
  fits: (_, tray, { rankByCode }) =>
    marksFit(tray, rankByCode, { min: 1, max: tray.cups.length }) &&
    new Set(Object.values(rankByCode)).size === tray.cups.length,

  report,
  recap: ({ samples }, served) =>
    ranksOf(served).map((rank, sample) =>
      say("recap.entry", { name: samples[sample].label, value: say("sheet.rank", { rank }) }),
    ),
  columns: ["tray", "code", "sample", "rank"],
  rows: ({ samples }, { response, tray }) =>
    tray.cups.map(({ code, sample }) => [
      tray.number,
      code,
      samples[sample].label,
      response.answers.rankByCode[code],
    ]),
};
