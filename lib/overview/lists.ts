import { joinNames } from "@/lib/study/bidi";
import { say, type Wording } from "@/lib/study/message";

const MOST_NAMES = 30;

/** Names in a sentence, which only counts those past the first few dozen. */
export function nameList(all: readonly string[]): Wording {
  const names = joinNames(all.slice(0, MOST_NAMES));
  const more = all.length - MOST_NAMES;
  return more > 0 ? say("overview.andMore", { names, more }) : names;
}
