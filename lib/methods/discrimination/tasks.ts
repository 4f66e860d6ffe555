import { DUO_TRIO, TRIANGLE, TWO_ALTERNATIVE, type Protocol } from "@/lib/stats/thurstone";
import type { HintId } from "@/assets/hints";
import { say } from "@/lib/study/message";
import type { DesignFact } from "@/lib/study/method";
import { checkText, incomplete, type Problem } from "@/lib/study/problems";
import type { Tray } from "@/lib/study/shapes";
import type { DiscriminationConfig, DiscriminationStudy } from "./config";

export interface Order {
  reference?: number;
  cups: number[];
}

/** What sets one of the four discrimination tests apart from the others. */
export interface Task {
  name: "stronger" | "preferred" | "odd" | "likeReference";
  hint: HintId;
  protocol: Protocol;
  codesPerSample: number;
  orders(config: DiscriminationConfig): Order[];
  /** Upper for a difference, lower for similarity, both where no answer is right or wrong. */
  tail(config: DiscriminationConfig): "upper" | "lower" | "both";
  /** The sample that a right answer picks; null where no answer is right or wrong. */
  rightSample(config: DiscriminationConfig, tray: Tray): number | null;
  check?(config: DiscriminationConfig): Problem[];
  describe(study: DiscriminationStudy): DesignFact[];
}

const BOTH_WAYS: Order[] = [{ cups: [0, 1] }, { cups: [1, 0] }];

const tailForPurpose = ({ purpose }: DiscriminationConfig) =>
  purpose === "similarity" ? "lower" : "upper";

function describePurpose({ purpose, similarityLimit }: DiscriminationConfig): DesignFact {
  const value =
    purpose === "similarity"
      ? say("design.similarity", { limit: similarityLimit })
      : say("option.difference");
  return { label: say("field.purpose"), value };
}

const isOneSided = ({ purpose, sidedness }: DiscriminationConfig) =>
  purpose === "similarity" || sidedness === "one";

function describeDirection({ config, samples }: DiscriminationStudy): DesignFact[] {
  const label = say("field.sidedness");
  if (!isOneSided(config) || config.expectedSample === null)
    return [{ label, value: say("option.twoSided") }];
  const sample = samples[config.expectedSample].label;
  return config.purpose === "similarity"
    ? [describePurpose(config), { label: say("field.possiblyStronger"), value: sample }]
    : [{ label, value: say("design.oneSided", { sample }) }];
}

export const STRONGER: Task = {
  name: "stronger",
  hint: "method-paired-difference",
  protocol: TWO_ALTERNATIVE,
  codesPerSample: 1,
  orders: () => BOTH_WAYS,
  tail: (config) => (isOneSided(config) ? tailForPurpose(config) : "both"),
  rightSample: (config) => (isOneSided(config) ? config.expectedSample : null),
  check: (config) => [
    ...checkText("directionAttribute", config.directionAttribute),
    ...(isOneSided(config) && config.expectedSample === null
      ? [incomplete("expectedSample", say("problem.expectedSample"))]
      : []),
  ],
  describe: (study) => [
    { label: say("field.attribute"), value: study.config.directionAttribute },
    ...describeDirection(study),
  ],
};

export const PREFERRED: Task = {
  name: "preferred",
  hint: "method-paired-preference",
  protocol: TWO_ALTERNATIVE,
  codesPerSample: 1,
  orders: () => BOTH_WAYS,
  tail: () => "both",
  rightSample: () => null,
  describe: ({ config }) => [
    {
      label: say("field.noPreference"),
      value: say(config.allowNoPreference ? "option.allow" : "option.forbid"),
    },
  ],
};

export const ODD: Task = {
  name: "odd",
  hint: "method-triangle",
  protocol: TRIANGLE,
  codesPerSample: 2,
  orders: () => [
    { cups: [0, 0, 1] },
    { cups: [0, 1, 0] },
    { cups: [1, 0, 0] },
    { cups: [1, 1, 0] },
    { cups: [1, 0, 1] },
    { cups: [0, 1, 1] },
  ],
  tail: tailForPurpose,
  rightSample: (_, { cups }) => (cups.filter((cup) => cup.sample === 0).length === 1 ? 0 : 1),
  describe: ({ config }) => [describePurpose(config)],
};

export const LIKE_REFERENCE: Task = {
  name: "likeReference",
  hint: "method-duo-trio",
  protocol: DUO_TRIO,
  codesPerSample: 1,
  orders: ({ constantReference }) =>
    (typeof constantReference === "number" ? [constantReference] : [0, 1]).flatMap((reference) =>
      BOTH_WAYS.map(({ cups }) => ({ reference, cups })),
    ),
  tail: tailForPurpose,
  rightSample: (_, tray) => tray.references[0].sample,
  check: ({ constantReference }) =>
    constantReference === "undecided"
      ? [incomplete("constantReference", say("problem.constantReference"))]
      : [],
  describe: ({ config, samples }) => [
    describePurpose(config),
    {
      label: say("field.reference"),
      value:
        typeof config.constantReference === "number"
          ? say("option.constantReference", { sample: samples[config.constantReference].label })
          : say(config.constantReference ? "design.undecided" : "option.balancedReference"),
    },
  ],
};

export function takesNoPreference(task: Task, config: DiscriminationConfig): boolean {
  return task.name === "preferred" && config.allowNoPreference;
}

export function isPaired({ name }: Task): boolean {
  return name === "stronger" || name === "preferred";
}
