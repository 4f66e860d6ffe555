import * as z from "zod/mini";

export const PAIR_SCALES = [3, 5, 7] as const;

export const configShape = z.object({
  criterion: z.string(),
  variant: z.enum(["order_effect", "no_order"]),
  scale: z.literal(PAIR_SCALES),
});

/** `first` and `second` are codes, and a positive score favours the first. */
export const answersShape = z.object({
  pairs: z.array(z.object({ first: z.string(), second: z.string(), score: z.number() })),
});

export type PairedComparisonConfig = z.infer<typeof configShape>;
export type PairedComparisonAnswers = z.infer<typeof answersShape>;

/** The largest score either way: 3 on the seven-point scale. */
export const reachOf = ({ scale }: PairedComparisonConfig) => (scale - 1) / 2;
