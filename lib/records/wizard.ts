import type { MessageKey } from "@/lib/study/message";
import type { DiscriminationConfig } from "@/lib/methods/discrimination/config";
import type { MethodId } from "@/lib/methods/table";

type Tail<Key, Prefix extends string> = Key extends `${Prefix}${infer Rest}` ? Rest : never;

/** Settings with which the advice opens setup. */
export const PRESETS = {
  similarity: { purpose: "similarity" },
  similarityToFamiliar: { purpose: "similarity", constantReference: 0 },
} as const satisfies Record<string, Partial<DiscriminationConfig>>;

export type Preset = keyof typeof PRESETS;
export type Choice = Tail<MessageKey, "wizard.choice.">;

export interface Question {
  topic: Tail<MessageKey, "wizard.question.">;
  branches: [Choice, Step][];
}

export interface Advice {
  method: MethodId;
  alternative: MethodId;
  preset?: Preset;
}

export type Step = Question | Advice;

const advise = (method: MethodId, alternative: MethodId, preset?: Preset): Advice => ({
  method,
  alternative,
  preset,
});
const ask = (topic: Question["topic"], ...branches: Question["branches"]): Question => ({
  topic,
  branches,
});
const reference = (yes: Step, no: Step) =>
  ask("reference", ["reference", yes], ["noReference", no]);
const trained = (yes: Step, no: Step) => ask("trained", ["trained", yes], ["untrained", no]);
const intensity = (yes: Step, no: Step) =>
  ask("intensity", ["intensity", yes], ["noIntensity", no]);

const difference = ask(
  "samples",
  [
    "two",
    reference(
      advise("duo_trio", "triangle"),
      trained(
        intensity(advise("paired_difference", "scoring"), advise("triangle", "duo_trio")),
        advise("triangle", "duo_trio"),
      ),
    ),
  ],
  [
    "threeToEight",
    reference(
      advise("matching", "ranking"),
      trained(
        intensity(advise("scoring", "qda"), advise("paired_comparison", "ranking")),
        advise("ranking", "paired_comparison"),
      ),
    ),
  ],
  [
    "nineOrTen",
    trained(
      intensity(advise("scoring", "qda"), advise("ranking", "scoring")),
      advise("ranking", "scoring"),
    ),
  ],
);

const withoutReference = advise("triangle", "duo_trio", "similarity");

/** A trained panel knows the present product, which then makes the best constant reference. */
const unnoticed = ask(
  "attribute",
  [
    "oneAttribute",
    reference(
      advise("duo_trio", "paired_difference", "similarity"),
      advise("paired_difference", "triangle", "similarity"),
    ),
  ],
  [
    "anyAttribute",
    trained(
      reference(advise("duo_trio", "triangle", "similarityToFamiliar"), withoutReference),
      reference(advise("duo_trio", "triangle", "similarity"), withoutReference),
    ),
  ],
);

const preference = ask(
  "samples",
  [
    "two",
    intensity(advise("scoring", "paired_preference"), advise("paired_preference", "scoring")),
  ],
  [
    "threeToEight",
    intensity(advise("scoring", "paired_comparison"), advise("ranking", "paired_comparison")),
  ],
  ["nineOrTen", intensity(advise("scoring", "ranking"), advise("ranking", "scoring"))],
);

const description = ask(
  "samples",
  [
    "two",
    trained(
      intensity(advise("qda", "paired_difference"), advise("sd", "qda")),
      advise("sd", "scoring"),
    ),
  ],
  [
    "threeToTen",
    trained(intensity(advise("qda", "scoring"), advise("sd", "qda")), advise("sd", "ranking")),
  ],
);

const design = ask(
  "samples",
  ["combinations", trained(advise("conjoint", "qda"), advise("conjoint", "sd"))],
  ["two", trained(advise("qda", "paired_difference"), advise("paired_preference", "sd"))],
  ["threeToTen", trained(advise("qda", "scoring"), advise("scoring", "sd"))],
);

/** A question appears on a path only where its answer can change the advice. */
export const WIZARD: Question = ask(
  "goal",
  ["difference", difference],
  ["unnoticed", unnoticed],
  ["preference", preference],
  ["description", description],
  ["design", design],
);

export function stepAfter(choices: readonly Choice[]): Step {
  return choices.reduce<Step>(
    (step, choice) =>
      "branches" in step ? (step.branches.find(([name]) => name === choice)?.[1] ?? step) : step,
    WIZARD,
  );
}
