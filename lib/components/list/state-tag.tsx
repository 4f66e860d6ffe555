import { phrase } from "@/lib/i18n";
import { say } from "@/lib/study/message";
import type { StudyState } from "@/lib/study/shapes";
import { Tag, type Tone } from "../basics/callout";

const TONES: Record<StudyState, Tone> = {
  draft: "caution",
  ready: "accent",
  running: "accent",
  closed: "quiet",
};

export function StateTag({ state }: { state: StudyState }) {
  return <Tag tone={TONES[state]} text={phrase(say(`state.${state}`))} />;
}
