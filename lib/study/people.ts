import { searchKey } from "./typed-text";

/** Labels with the same key are one person. An empty key is nobody in particular. */
export function personKey(label: string): string {
  // Most labels are like P07, and need none of the costly folding.
  if (/^\w*$/.test(label)) return label.toLowerCase();
  return searchKey(label).replace(/\s+/g, "");
}

/** Each person's items, in order of first appearance. Every blank label is a person of its own. */
export function groupByPerson<Item>(
  items: readonly Item[],
  labelOf: (item: Item) => string,
): Item[][] {
  const people = new Map<string | number, Item[]>();
  items.forEach((item, index) => {
    const key = personKey(labelOf(item)) || index;
    const own = people.get(key);
    if (own) own.push(item);
    else people.set(key, [item]);
  });
  return [...people.values()];
}

export const byPerson = <Item extends { response: { panelistLabel: string } }>(
  items: readonly Item[],
) => groupByPerson(items, ({ response }) => response.panelistLabel);
