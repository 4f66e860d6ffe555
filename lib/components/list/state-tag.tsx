import { phraseOf } from "@/lib/i18n";
import type { StudyState } from "@/lib/study/shapes";
import { Tag, type Tone } from "../basics/callout";

const TONES: Record<StudyState, Tone> = {
  draft: "caution",
  ready: "accent",
  running: "accent",
  closed: "quiet",
};

export function StateTag({ state }: { state: StudyState }) {
  return <Tag tone={TONES[state]} text={phraseOf(`state.${state}`)} />;
}
