import { sum } from "./arrays";
import { binomialChances } from "./binomial";
import { totalChances } from "./distributions";
import { chanceOfAtLeast } from "./divided-panels";

/** What guessing gives over trials of several kinds, each with its own chance of being right. */
export function guessing(chances: readonly number[]) {
  const kinds = [...new Set(chances)].map((chance) => ({
    chance,
    trials: chances.filter((other) => other === chance).length,
  }));
  const totals = totalChances(
    kinds.map(({ chance, trials }) =>
      binomialChances(trials, chance).map((share, score) => ({ score, chance: share })),
    ),
  );
  return {
    expected: sum(kinds.map(({ chance, trials }) => chance * trials)),
    atLeast: (right: number) => chanceOfAtLeast(totals, right),
  };
}
