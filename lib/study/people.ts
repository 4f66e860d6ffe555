import { seededDraw } from "./random";
import type { CommonResponse } from "./shapes";
import { searchKey } from "./typed-text";

/** Labels with the same key are the same name. Spaces count only between digits. */
export function nameKey(label: string): string {
  // Most labels are like P07, and need none of the costly folding.
  if (/^\w*$/.test(label)) return label.toLowerCase();
  return searchKey(label).replace(/(\d)\s+(?=\d)|\s+/g, (_, digit?: string) =>
    digit === undefined ? "" : `${digit} `,
  );
}

/** A seat number, or P07, 2-P01 or a ballot's mark, with what may have been added to tell two apart. */
const UNNAMED_FORM = /^(\d*|((\d+-)?p|紙)\d{1,3}(-[0-9a-z]{4})*)(\(\d+\))*$/;

/** Whether typed text stands for somebody in one study only, unless the roster has it. */
export const hasUnnamedForm = (label: string) => UNNAMED_FORM.test(nameKey(label));

/** An id that every tablet works out alike from the same source, which must hold no name. */
export function derivedId(source: string): string {
  return [1, 2].map((seed) => seededDraw(seed, source)(2 ** 32).toString(36)).join("-");
}

/** The items with the same key together, in order of first appearance. */
export function groupsOf<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[][] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

export const byPerson = <Item extends { response: Pick<CommonResponse, "personId"> }>(
  items: readonly Item[],
) => groupsOf(items, ({ response }) => response.personId);

export const isCounted = ({ excluded }: Pick<CommonResponse, "excluded">) => !excluded;

export type Attended = Pick<CommonResponse, "personId" | "panelistLabel" | "excluded">;

/** Everyone who has answered, with the number of their answers that count. */
export function peopleIn(responses: readonly Attended[]) {
  return groupsOf(responses, ({ personId }) => personId).map((own) => ({
    id: own[0].personId,
    label: own[0].panelistLabel,
    counted: own.filter(isCounted).length,
  }));
}

export function headcount(responses: readonly Attended[]): number {
  return new Set(responses.filter(isCounted).map(({ personId }) => personId)).size;
}
