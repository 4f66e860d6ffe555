import { phraseOf } from "@/lib/i18n";
import type { MessageKey } from "@/lib/study/message";
import { numberedSteps, type Step } from "./choice-item";

/** The degree words outwards from the middle, for scales that reach 1, 2 and 3 steps each way. */
const DEGREES: MessageKey[][] = [
  ["degree.more"],
  ["degree.slightly", "degree.quite"],
  ["degree.slightly", "degree.quite", "degree.very"],
];

/** Steps from −reach on the left to +reach on the right, in words. */
export function bipolarSteps(reach: number, left: string, right: string, middle: string): Step[] {
  return numberedSteps({ min: -reach, max: reach }).map(({ mark }) => {
    if (mark === 0) return { mark, text: middle };
    const text = phraseOf(DEGREES[reach - 1][Math.abs(mark) - 1]);
    return { mark, text, spoken: `${text} ${mark < 0 ? left : right}` };
  });
}
