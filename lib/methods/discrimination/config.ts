import * as z from "zod/mini";
import type { Bounds } from "@/lib/study/limits";
import { idShape, listShape, type StudyWith } from "@/lib/study/shapes";

/** Proportions of true discriminators (pd), in percent. */
export const PD_CHOICES = [20, 30, 40, 50] as const;

export const ADDED_QUESTIONS: Bounds = { min: 0, max: 5 };

/** A further question about a paired test's two cups. A preference with no attribute is the overall one. */
const questionShape = z.object({
  id: idShape,
  task: z.enum(["stronger", "preferred"]),
  attribute: z.string(),
});

const eitherSampleShape = z.nullable(z.literal([0, 1]));

/** One shape for the four tests; each reads only the settings that apply to it. */
export const configShape = z.object({
  directionAttribute: z.string(),
  sidedness: z.enum(["one", "two"]),
  expectedSample: eitherSampleShape,
  allowNoPreference: z.boolean(),
  /** Null is a balanced reference. It is undecided from when its sample is renamed until chosen again. */
  constantReference: z.nullable(z.literal([0, 1, "undecided"])),
  purpose: z.enum(["difference", "similarity"]),
  similarityLimit: z.literal(PD_CHOICES),
  plannedEffect: z.literal(PD_CHOICES),
  codes: z.enum(["shared", "perCup"]),
  addedQuestions: listShape(questionShape, ADDED_QUESTIONS),
});

/** A null code is "no preference". */
const choiceShape = z.nullable(z.string());

export const answersShape = z.object({
  chosenCode: choiceShape,
  /** One for each added question; left out where there are none. */
  addedCodes: z.optional(z.array(choiceShape)),
});

export type AddedQuestion = z.infer<typeof questionShape>;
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
  addedQuestions: [],
};
