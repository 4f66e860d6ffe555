import * as z from "zod/mini";
import type { Served } from "@/lib/study/method";
import { numbersByCodeShape } from "@/lib/study/shapes";
import { unblinded } from "../shared/marks-by-code";

export const configShape = z.object({ criterion: z.string() });
export const answersShape = z.object({ rankByCode: numbersByCodeShape });

export type RankingConfig = z.infer<typeof configShape>;
export type RankingAnswers = z.infer<typeof answersShape>;

export const ranksOf = ({ response, tray }: Served<RankingAnswers>) =>
  unblinded(tray, [response.answers.rankByCode]);
