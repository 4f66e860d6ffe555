import { range } from "@/lib/stats/arrays";
import { anySeed, forAll } from "@/test/support/properties";
import { itemOrders } from "./orders";

const tally = (keys) =>
  keys.reduce((counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1), new Map());

test.each([2, 3, 4, 5, 6, 7, 8, 9, 10])(
  "Williams orders of %d samples balance position and carry-over",
  (k) => {
    const repeats = k % 2 === 0 ? 1 : 2;
    forAll(anySeed, (seed) => {
      const orders = itemOrders({ orderMode: "balanced", seed }, k, repeats * k, "samples");
      const positions = tally(
        orders.flatMap((order) => order.map((sample, place) => `${sample}@${place}`)),
      );
      const followers = tally(
        orders.flatMap((order) =>
          order.slice(1).map((sample, place) => `${order[place]}>${sample}`),
        ),
      );
      expect([...positions.values()]).toEqual(range(k * k).map(() => repeats));
      expect([...followers.values()]).toEqual(range(k * (k - 1)).map(() => repeats));
    });
  },
);

test("random orders are even, and follow the seed", () => {
  const deal = (seed) => itemOrders({ orderMode: "random", seed }, 3, 6000, "samples").map(String);
  const counts = [...tally(deal(7)).values()];
  expect(counts).toHaveLength(6);
  for (const count of counts) expect(Math.abs(count - 1000)).toBeLessThan(110);
  expect(deal(7)).toEqual(deal(7));
  expect(deal(8)).not.toEqual(deal(7));
});
