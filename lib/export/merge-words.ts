import type { MergePreview } from "@/lib/tablets/merge";
import { joinNames } from "@/lib/study/bidi";
import { say, type Message } from "@/lib/study/message";

const MOST_NAMED = 8;

const someOf = (names: string[]) =>
  names.length > MOST_NAMED
    ? say("merge.andOthers", {
        names: joinNames(names.slice(0, MOST_NAMED), ", "),
        n: names.length - MOST_NAMED,
      })
    : joinNames(names, ", ");

/** A line for what is added, and one for each other thing that the merge would do. */
export function mergeWords(preview: MergePreview): Message[] {
  const counts = (["addedExcluded", "changed", "removed", "keptOut"] as const)
    .filter((kind) => preview[kind] > 0)
    .map((kind) => say(`merge.${kind}`, { n: preview[kind] }));
  const lists = (["samePeople", "relabelled", "doubledTrays"] as const)
    .filter((kind) => preview[kind].length > 0)
    .map((kind) => say(`merge.${kind}`, { names: someOf(preview[kind].map(String)) }));
  return [say("merge.added", { n: preview.added }), ...counts, ...lists, ...preview.cautions];
}
