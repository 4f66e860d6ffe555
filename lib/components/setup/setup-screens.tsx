import { useState } from "react";
import { newId, newSeed } from "@/lib/device/crypto";
import { useAppSelector } from "@/lib/hooks/use-store";
import { blankStudy, duplicateOf } from "@/lib/records/drafts";
import type { MethodId, Study } from "@/lib/methods/table";
import { phraseOf } from "@/lib/i18n";
import { NAME_LENGTH } from "@/lib/study/limits";
import { withSuffix } from "@/lib/study/typed-text";
import type { StudyScreenProps } from "../shell/study-route";
import { StudyForm } from "./study-form";

const newOrigin = () => ({ id: newId(), seed: newSeed(), now: new Date().toISOString() });

export function NewStudyScreen({ method, preset }: { method: MethodId; preset?: object }) {
  const { defaultAlpha, defaultPanelists } = useAppSelector((state) => state.settings);
  const [study] = useState(() =>
    blankStudy(
      method,
      newOrigin(),
      { alpha: defaultAlpha, targetPanelists: defaultPanelists },
      preset,
    ),
  );
  return <StudyForm original={study} />;
}

/** A copy is stored only when it is saved, so backing out leaves nothing behind. `typed` has edits to carry over. */
export function CopyStudyScreen({
  record: { study },
  typed = study,
}: StudyScreenProps & { typed?: Study }) {
  const [copy] = useState(() => {
    const origin = newOrigin();
    const name = withSuffix(study.name, phraseOf("list.copySuffix"), NAME_LENGTH);
    const edited = duplicateOf(typed, typed.name === study.name ? name : typed.name, origin);
    const remarks = typed.remarks === study.remarks ? "" : typed.remarks;
    return { original: duplicateOf(study, name, origin), typed: { ...edited, remarks } };
  });
  return <StudyForm {...copy} />;
}

export function EditStudyScreen({ record }: StudyScreenProps) {
  const [toCopy, setToCopy] = useState<Study | null>(null);
  if (toCopy) return <CopyStudyScreen record={record} typed={toCopy} />;
  return (
    <StudyForm
      key={record.study.id}
      original={record.study}
      stored={record}
      onDuplicate={setToCopy}
    />
  );
}
