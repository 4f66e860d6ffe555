import equal from "fast-deep-equal";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLeaveGuard } from "@/lib/hooks/use-leave-guard";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { changesTrays, settle, studyProblems } from "@/lib/methods/setup";
import type { PanelResponse, Study } from "@/lib/methods/table";
import { saveStudy } from "@/lib/state/study-thunks";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Page } from "../basics/page";
import { Prompt } from "../basics/prompt";
import { FieldError } from "../form/field";
import { ProblemsContext } from "../form/form-context";
import { StudyFields } from "./study-fields";

interface Props {
  original: Study;
  responses: readonly PanelResponse[];
  isNew?: boolean;
  onSaved: () => void;
  /** Offered where responses have locked the study. */
  onDuplicate?: () => void;
}

export function StudyForm({ original, responses, isNew, onSaved, onDuplicate }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [study, setStudy] = useState(original);
  const [checked, setChecked] = useState(!isNew);
  const [question, setQuestion] = useState<"draft" | "trays" | null>(null);
  const [saved, setSaved] = useState(false);
  const guard = useLeaveGuard(!saved && !equal(study, original));

  // Leaving waits for a render, by which time the guard has stood down.
  useEffect(() => {
    if (saved) onSaved();
  }, [saved, onSaved]);

  const locked = responses.length > 0;
  const problems = studyProblems(study, locked);
  const shown = checked ? problems : problems.filter(({ refused }) => refused);
  const settled = () => settle(study, responses, new Date().toISOString());

  async function store() {
    setQuestion(null);
    setSaved(await dispatch(saveStudy(settled())));
  }

  async function save() {
    setChecked(true);
    if (problems.some(({ refused }) => refused)) return;
    if (!isNew && changesTrays(original, settled())) setQuestion("trays");
    else if (problems.length > 0) setQuestion("draft");
    else await store();
  }

  return (
    <Page
      title={t(isNew ? "setup.newTitle" : "setup.editTitle")}
      footer={
        <>
          <FieldError
            text={
              checked && shown.length > 0 ? t("setup.problemCount", { n: shown.length }) : undefined
            }
          />
          <Button label={t("common.save")} onPress={save} />
        </>
      }
    >
      {locked && (
        <Callout tone="accent" text={t("setup.locked")}>
          <Button
            look="outlined"
            icon="content-copy"
            label={t("setup.duplicateToChange")}
            onPress={() => onDuplicate?.()}
          />
        </Callout>
      )}
      <ProblemsContext value={shown}>
        <StudyFields study={study} locked={locked} onChange={setStudy} />
      </ProblemsContext>
      {question && (
        <Prompt
          title={t(`setup.${question}.title`)}
          body={t(`setup.${question}.body`)}
          closeLabel={t("setup.keepEditing")}
          onClose={() => setQuestion(null)}
          action={{
            label: t(problems.length > 0 ? "setup.saveDraft" : "setup.saveAnyway"),
            onPress: store,
          }}
        />
      )}
      {guard.asking && (
        <Prompt
          title={t("setup.unsaved.title")}
          body={t("setup.unsaved.body")}
          closeLabel={t("setup.keepEditing")}
          onClose={guard.stay}
          action={{ label: t("setup.discard"), danger: true, onPress: guard.leave }}
        />
      )}
    </Page>
  );
}
