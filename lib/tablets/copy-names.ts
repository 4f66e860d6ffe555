const LONGEST_FAMILY = 90;

export const copyId = (family: string, number: number) =>
  `${family.slice(0, LONGEST_FAMILY)}~${number}`;

/** Gives ids or names that are not taken. It counts on from the last that it gave, so a thousand alike take no longer each. */
export function unusedNamer(taken: Set<string>, make: (stem: string, number: number) => string) {
  const last = new Map<string, number>();
  return (stem: string) => {
    let number = (last.get(stem) ?? 0) + 1;
    while (taken.has(make(stem, number))) number++;
    last.set(stem, number);
    return make(stem, number);
  };
}
