import { range } from "@/lib/stats/arrays";
import { seededDraw, shuffled } from "./random";
import type { CommonStudy, Tray } from "./shapes";

// Every function here gives the same first orders whatever the count, which is
// why raising a study's target changes no tray.

type Ordering = Pick<CommonStudy, "orderMode" | "seed">;

/** Row `index` of a Williams design. An odd size needs its rows mirrored too, 2k in all. */
function williamsRow(size: number, index: number): number[] {
  const row = range(size).map((place) => {
    const offset = place % 2 === 1 ? (place + 1) / 2 : size - place / 2;
    return (offset + index) % size;
  });
  return size % 2 === 1 && Math.floor(index / size) % 2 === 1 ? row.reverse() : row;
}

/** `count` orders of `size` items: Williams rows in cycle, or seeded shuffles. */
export function itemOrders(
  { orderMode, seed }: Ordering,
  size: number,
  count: number,
  purpose: string,
) {
  const draw = seededDraw(seed, purpose);
  if (orderMode === "random") return range(count).map(() => shuffled(range(size), draw));
  const items = shuffled(range(size), draw);
  return range(count).map((index) => williamsRow(size, index).map((symbol) => items[symbol]));
}

/** `count` picks from a fixed set: each once per shuffled block, or each drawn at random. */
export function blockOrders<Order>(
  { orderMode, seed }: Ordering,
  orders: readonly Order[],
  count: number,
) {
  const draw = seededDraw(seed, "blocks");
  if (orderMode === "random") return range(count).map(() => orders[draw(orders.length)]);
  return range(Math.ceil(count / orders.length))
    .flatMap(() => shuffled(orders, draw))
    .slice(0, count);
}

/** Trays that hold one cup of every sample. */
export function dealOneCupEach(study: CommonStudy, count: number): Tray[] {
  return itemOrders(study, study.samples.length, count, "samples").map((order, index) => ({
    number: index + 1,
    references: [],
    cups: order.map((sample) => ({ code: study.samples[sample].codes[0], sample })),
    pairs: [],
  }));
}
