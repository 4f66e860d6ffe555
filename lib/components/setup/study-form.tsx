import equal from "fast-deep-equal";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { isDesignLocked, outdatesBallots, withSetup } from "@/lib/records/lifecycle";
import { studyProblems } from "@/lib/records/readiness";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { changesTrays } from "@/lib/records/tray-plan";
import { createStudy, saveSetup } from "@/lib/state/study-thunks";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Page } from "../basics/page";
import { Prompt } from "../basics/prompt";
import { FieldError } from "../form/field";
import { ProblemsContext, RefusalsContext } from "../form/form-context";
import { LeaveGuard } from "../form/leave-guard";
import { showStudy } from "../shell/show-study";
import { StudyFields, usePlanBeside } from "./study-fields";

interface Props {
  original: Study;
  /** What the form starts with, where that is already a change from the original. */
  typed?: Study;
  /** Left out for a study that is not stored yet. */
  stored?: StudyRecord;
  /** Offered where responses have locked the study. */
  onDuplicate?: (form: Study) => void;
}

export function StudyForm({ original, typed = original, stored, onDuplicate }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [study, setStudy] = useState(typed);
  const [refusals, setRefusals] = useState(0);
  const checked = stored !== undefined || refusals > 0;
  const [question, setQuestion] = useState<"draft" | "trays" | "ballots" | null>(null);
  const [saved, setSaved] = useState(false);
  const wide = usePlanBeside(study);

  // Leaving waits for a render, by which time the guard has stood down.
  useEffect(() => {
    if (saved) showStudy(study.id);
  }, [saved, study.id]);

  const locked = stored !== undefined && isDesignLocked(stored);
  const problems = studyProblems(study, locked);
  const shown = checked ? problems : problems.filter(({ refused }) => refused);

  async function store() {
    setQuestion(null);
    setSaved(await dispatch(stored ? saveSetup(study) : createStudy(study)));
  }

  async function save() {
    if (problems.length > 0) setRefusals(refusals + 1);
    if (problems.some(({ refused }) => refused)) return;
    const before = stored?.study;
    const after = stored && withSetup(stored, study, study.updatedAt).study;
    if (before && after && changesTrays(before, after)) setQuestion("trays");
    else if (before && after && outdatesBallots(before, after)) setQuestion("ballots");
    else if (problems.length > 0) setQuestion("draft");
    else await store();
  }

  return (
    <Page
      wide={wide}
      title={t(stored ? "setup.editTitle" : "setup.newTitle")}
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
        <Callout
          tone="accent"
          text={t(stored.responses.length > 0 ? "setup.locked" : "setup.lockedByShares")}
        >
          <Button
            look="outlined"
            icon="content-copy"
            label={t("setup.duplicateToChange")}
            onPress={() => onDuplicate?.(study)}
          />
        </Callout>
      )}
      <ProblemsContext value={shown}>
        <RefusalsContext value={refusals}>
          <StudyFields
            study={study}
            locked={locked}
            isStored={stored !== undefined}
            onChange={setStudy}
          />
        </RefusalsContext>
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
      <LeaveGuard unsaved={!saved && !equal(study, original)} />
    </Page>
  );
}
