import { useTranslation } from "react-i18next";
import type { StudyState } from "@/lib/study/shapes";
import { Tag, type Tone } from "../basics/callout";

const TONES: Record<StudyState, Tone> = {
  draft: "caution",
  ready: "accent",
  running: "accent",
  closed: "quiet",
};

export function StateTag({ state }: { state: StudyState }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[state]} text={t(`state.${state}`)} />;
}
