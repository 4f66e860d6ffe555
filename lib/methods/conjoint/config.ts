import * as z from "zod/mini";
import type { Bounds } from "@/lib/study/limits";
import type { Served } from "@/lib/study/method";
import { idShape, indexShape, listShape, numbersByCodeShape } from "@/lib/study/shapes";
import { unblinded } from "../shared/marks-by-code";

export const FACTORS: Bounds = { min: 2, max: 6 };
export const LEVELS: Bounds = { min: 2, max: 5 };
export const RATINGS: Bounds = { min: 1, max: 9 };

export const configShape = z.object({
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
export const answersShape = z.object({ ratings: numbersByCodeShape });

export type ConjointConfig = z.infer<typeof configShape>;
export type ConjointAnswers = z.infer<typeof answersShape>;

export const blankLevel = (id: string) => ({ id, text: "" });
export const blankFactor = (id: string) => ({ id, name: "", levels: ["l1", "l2"].map(blankLevel) });
export const levelCountsOf = ({ factors }: ConjointConfig) =>
  factors.map(({ levels }) => levels.length);

export const ratingsOf = ({ response, tray }: Served<ConjointAnswers>) =>
  unblinded(tray, [response.answers.ratings]);
