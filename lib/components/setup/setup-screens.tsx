import { router } from "expo-router";
import { useCallback, useState } from "react";
import { newId, newSeed } from "@/lib/device/crypto";
import { useAppSelector } from "@/lib/hooks/use-store";
import { blankStudy } from "@/lib/methods/setup";
import type { MethodId } from "@/lib/methods/table";
import type { StudyScreenProps } from "../shell/study-route";
import { StudyForm } from "./study-form";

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
    blankStudy(
      method,
      { id: newId(), seed: newSeed(), now: new Date().toISOString() },
      { alpha: defaultAlpha, targetPanelists: defaultPanelists },
    ),
  );
  return <StudyForm isNew original={study} responses={[]} onSaved={useShowStudy(study.id)} />;
}

export function EditStudyScreen({ record: { study, responses } }: StudyScreenProps) {
  return (
    <StudyForm
      key={study.id}
      original={study}
      responses={responses}
      onSaved={useShowStudy(study.id)}
    />
  );
}
