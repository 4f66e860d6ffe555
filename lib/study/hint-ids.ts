/** Each has a file of the same name in assets/hints. */
export type HintId =
  | `method-${"paired-difference" | "paired-preference" | "triangle" | "duo-trio"}`
  | `method-${"ranking" | "scoring" | "paired-comparison" | "matching" | "sd" | "qda" | "conjoint"}`
  | `setup-${"name" | "samples" | "target" | "alpha" | "order" | "seed" | "note"}`
  | `setup-${"attribute" | "sidedness" | "no-preference" | "reference" | "codes"}`
  | `setup-${"purpose" | "similarity-limit" | "effect"}`
  | `setup-${"criterion" | "score-range" | "variant" | "pair-scale"}`
  | `setup-${"adjectives" | "attributes" | "factors"}`
  | `result-${"responses" | "count" | "p" | "critical" | "interval" | "pd" | "d-prime" | "orders"}`
  | `result-${"friedman" | "anova" | "pairs" | "preference-scale" | "matches" | "part-worths"}`
  | `panel-${"session" | "forgotten-pin"}`
  | "serving";
