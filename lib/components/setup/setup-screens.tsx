import { useState } from "react";
import { newId, newSeed } from "@/lib/device/crypto";
import { useAppSelector } from "@/lib/hooks/use-store";
import { blankStudy, duplicateOf } from "@/lib/records/drafts";
import type { MethodId, Study } from "@/lib/methods/table";
import { namedCopy } from "@/lib/state/study-thunks";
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

export function EditStudyScreen({ record }: StudyScreenProps) {
  const { study } = record;
  // The copy is stored only when it is saved, so backing out leaves nothing behind.
  const [copy, setCopy] = useState<{ original: Study; typed: Study } | null>(null);
  const { id } = copy?.original ?? study;

  function duplicate(form: Study) {
    const origin = newOrigin();
    const original = namedCopy(study, origin);
    const name = form.name === study.name ? original.name : form.name;
    setCopy({ original, typed: duplicateOf(form, name, origin) });
  }

  if (copy) return <StudyForm key={id} {...copy} />;
  return (
    <StudyForm
      key={id}
      original={study}
      stored={record}

      onDuplicate={duplicate}
    />
  );
}
