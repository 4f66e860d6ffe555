import { phrase } from "@/lib/i18n";
import { NAME_LENGTH } from "@/lib/study/limits";
import { say } from "@/lib/study/message";
import { withSuffix } from "@/lib/study/typed-text";

const LONGEST_FAMILY = 90;
const LONGEST_SUFFIX = 10;

export const copyId = (family: string, number: number) =>
  `${family.slice(0, LONGEST_FAMILY)}~${number}`;
const suffixOf = (number: number) =>
  phrase(say("backup.copySuffix", { number: number > 1 ? number : "" }));
export const copyName = (name: string, number: number) =>
  withSuffix(name, suffixOf(number), NAME_LENGTH);

/** The start of a name, which its copies keep however long their suffix. */
export const stemOf = (name: string) =>
  `~${[...name].slice(0, NAME_LENGTH - LONGEST_SUFFIX).join("")}`;

/** The names under which a study counts as being here: its own, and its original's if it is a copy. */
export function aliasesOf(name: string): string[] {
  const suffix = suffixOf(Number(/(\d*)\D$/.exec(name)?.[1]));
  return name.endsWith(suffix) ? [name, stemOf(name.slice(0, -suffix.length))] : [name];
}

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
