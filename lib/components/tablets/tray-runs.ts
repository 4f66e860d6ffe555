import { phrase, phraseOf } from "@/lib/i18n";
import { say } from "@/lib/study/message";
import { runsOf } from "@/lib/study/shares";

/** `トレイ 1〜6, 9（7個）` */
export function trayRuns(numbers: readonly number[]): string {
  const runs = runsOf(numbers).map(([min, max]) =>
    phrase(min === max ? min : say("design.range", { min, max })),
  );
  return phraseOf("tablets.trays", { runs: runs.join(", "), n: numbers.length });
}
