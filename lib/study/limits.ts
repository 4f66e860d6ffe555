export interface Bounds {
  min: number;
  max: number;
}

export const NAME_LENGTH = 60;
export const LABEL_LENGTH = 40;
export const REMARK_LENGTH = 500;
export const MAX_TRAYS = 250;
export const MAX_NAMES = 2000;
export const PANELISTS: Bounds = { min: 1, max: 200 };
/** Of a draft whose target is still to be decided. */
export const NO_TARGET = 0;
export const ROUNDS: Bounds = { min: 1, max: 10 };
export const TABLETS: Bounds = { min: 2, max: 10 };
export const SEEDS: Bounds = { min: 0, max: 999_999_999 };
export const ALPHAS = [0.05, 0.01] as const;

export function isWholeWithin(value: unknown, { min, max }: Bounds): boolean {
  return typeof value === "number" && Number.isInteger(value) && value >= min && value <= max;
}
