import { range } from "./arrays";

/** Holm's adjusted p-values: the chance that any true null falls to α or below is at most α. */
export function holmAdjusted(ps: readonly number[]): number[] {
  const adjusted = [...ps];
  let floor = 0;
  range(ps.length)
    .sort((a, b) => ps[a] - ps[b])
    .forEach((index, step) => {
      floor = Math.max(floor, Math.min(1, (ps.length - step) * ps[index]));
      adjusted[index] = floor;
    });
  return adjusted;
}
