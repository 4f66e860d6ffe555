import { router } from "expo-router";
import { useCallback, useState } from "react";
import { newId, newSeed } from "@/lib/device/crypto";
import { useAppSelector } from "@/lib/hooks/use-store";
import { blankStudy } from "@/lib/methods/drafts";
import type { MethodId, Study } from "@/lib/methods/table";
import { namedCopy } from "@/lib/state/study-thunks";
import type { StudyScreenProps } from "../shell/study-route";
import { StudyForm } from "./study-form";

const newOrigin = () => ({ id: newId(), seed: newSeed(), now: new Date().toISOString() });

/** Saving lands on the study's own screen, with only the list behind it. */
function useShowStudy(id: string) {
  return useCallback(() => {
    router.dismissTo("/");
    router.push(`/study/${id}`);
  }, [id]);
}

export function NewStudyScreen({ method }: { method: MethodId }) {
  const { defaultAlpha, defaultPanelists } = useAppSelector((state) => state.settings);
  const [study] = useState(() =>
    blankStudy(method, newOrigin(), { alpha: defaultAlpha, targetPanelists: defaultPanelists }),
  );
  return <StudyForm original={study} onSaved={useShowStudy(study.id)} />;
}

export function EditStudyScreen({ record }: StudyScreenProps) {
  const { study } = record;
  // The copy is stored only when it is saved, so backing out leaves nothing behind.
  const [copy, setCopy] = useState<Study | null>(null);
  const showStudy = useShowStudy((copy ?? study).id);
  if (copy) return <StudyForm key={copy.id} original={copy} onSaved={showStudy} />;
  return (
    <StudyForm
      key={study.id}
      original={study}
      stored={record}
      onSaved={showStudy}
      onDuplicate={() => setCopy(namedCopy(study, newOrigin()))}
    />
  );
}
