import { indexPairs } from "@/lib/stats/arrays";
import { dealOneCupEach, itemOrders } from "@/lib/study/orders";
import type { StudyWith, Tray } from "@/lib/study/shapes";
import type { PairedComparisonConfig } from "./config";

type Pair = [number, number];

const swapped = ([first, second]: Pair): Pair => [second, first];

/** The pairs of samples that every sheet asks about: each once, or in both orders. */
export function comparedPairs({ samples, config }: StudyWith<PairedComparisonConfig>): Pair[] {
  const unordered = indexPairs(samples.length);
  return config.variant === "order_effect" ? [...unordered, ...unordered.map(swapped)] : unordered;
}

export function dealTrays(study: StudyWith<PairedComparisonConfig>, count: number): Tray[] {
  const bothOrders = study.config.variant === "order_effect";
  const pairs = comparedPairs(study);
  const sequences = itemOrders(study, pairs.length, count, "pairs");

  return dealOneCupEach(study, count).map((tray, index) => {
    const placeOf = (sample: number) => tray.cups.findIndex((cup) => cup.sample === sample);
    return {
      ...tray,
      pairs: sequences[index].map((pair): Pair => {
        // Shown once, a pair changes sides from tray to tray, and on each tray a sample leads about half of its pairs.
        const [a, b] = pairs[pair];
        const [first, second] = !bothOrders && (a + b + index) % 2 === 1 ? [b, a] : [a, b];
        return [placeOf(first), placeOf(second)];
      }),
    };
  });
}
