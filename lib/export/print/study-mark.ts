import { range } from "@/lib/stats/arrays";
import { seededDraw } from "@/lib/study/random";

/** Not letters or digits, which could be read as a sample, a code or a word. Every Japanese font has these. */
const SHAPES = [..."●○▲△■□◆◇★☆"];

/**
 * Three shapes that tell one study's cups and papers from another's. They are the same on every cup,
 * so they say nothing of a sample, and on every tablet, since a share or a copy keeps what they come from.
 */
export function studyMark({ seed, createdAt }: { seed: number; createdAt: string }): string {
  const draw = seededDraw(seed, `mark ${createdAt}`);
  return range(3)
    .map(() => SHAPES[draw(SHAPES.length)])
    .join("");
}
