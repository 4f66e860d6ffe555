import { defaultConfig } from "@/lib/methods/discrimination/config";
import { LIKE_REFERENCE, ODD, STRONGER } from "@/lib/methods/discrimination/tasks";

/** The one-sided tests, by sensR's names. */
export const TASKS = { triangle: ODD, duotrio: LIKE_REFERENCE, twoAFC: STRONGER };

export const FOR_DIFFERENCE = { ...defaultConfig, sidedness: "one", expectedSample: 0 };

export const forSimilarity = (pd) => ({
  ...defaultConfig,
  purpose: "similarity",
  similarityLimit: 100 * pd,
});
