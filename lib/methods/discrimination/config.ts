import * as z from "zod/mini";
import type { StudyWith } from "@/lib/study/shapes";

/** Shares of true discriminators (pd), in percent. */
export const PD_CHOICES = [20, 30, 40, 50] as const;

const eitherSampleShape = z.nullable(z.literal([0, 1]));

/** One shape for the four tests; each reads only the settings that apply to it. */
export const configShape = z.object({
  directionAttribute: z.string(),
  sidedness: z.enum(["one", "two"]),
  expectedSample: eitherSampleShape,
  allowNoPreference: z.boolean(),
  constantReference: eitherSampleShape,
  purpose: z.enum(["difference", "similarity"]),
  similarityLimit: z.literal(PD_CHOICES),
  plannedEffect: z.literal(PD_CHOICES),
  codes: z.enum(["shared", "perCup"]),
});

/** A null code is "no preference". */
export const answersShape = z.object({ chosenCode: z.nullable(z.string()) });

export type DiscriminationConfig = z.infer<typeof configShape>;
export type DiscriminationAnswers = z.infer<typeof answersShape>;
export type DiscriminationStudy = StudyWith<DiscriminationConfig>;

export const defaultConfig: DiscriminationConfig = {
  directionAttribute: "",
  sidedness: "two",
  expectedSample: null,
  allowNoPreference: false,
  constantReference: null,
  purpose: "difference",
  similarityLimit: 30,
  plannedEffect: 30,
  codes: "shared",
};
