import { seededDraw, shuffled } from "@/lib/study/random";

/** Not letters or digits, which could be read as a sample, a code or a word. Every Japanese font has these. */
const SETS = ["●▲▼■◆★", "○△▽□◇☆"];

/**
 * Four shapes that tell one study's cups and papers from another's. They are the same on every cup, and on
 * every tablet. No two are alike and none stands out, since ●▲▲ would look like a triangle test's answer.
 */
export function studyMark({ seed, createdAt }: { seed: number; createdAt: string }): string {
  const draw = seededDraw(seed, `mark ${createdAt}`);
  return shuffled([...SETS[draw(SETS.length)]], draw)
    .slice(0, 4)
    .join("");
}
