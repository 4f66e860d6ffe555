import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { StudyRecord } from "@/lib/methods/table";
import { answersMissing, progressOf, wasSeenBefore } from "@/lib/records/history";
import { closeStudy, reopenStudy } from "@/lib/state/study-thunks";
import { tabletsStillOut } from "@/lib/tablets/shares";
import { AppText } from "../basics/app-text";
import { Button } from "../basics/button";
import { Callout } from "../basics/callout";
import { Prompt } from "../basics/prompt";

/** Closes a running study, after asking if answers are still to come, or reopens a closed one. */
export function CloseButton({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const { study } = record;
  if (study.state === "closed")
    return (
      <Button
        look="outlined"
        label={t("detail.reopen")}
        onPress={() => dispatch(reopenStudy(study.id))}
      />
    );

  const { counted: n, planned } = progressOf(record);
  const missing = answersMissing(record);
  const stillOut = tabletsStillOut(record);
  const dismiss = () => setAsking(false);
  const close = () => dispatch(closeStudy(study.id)).then(dismiss);
  return (
    <>
      <Button
        look="outlined"
        label={t("detail.close")}
        onPress={missing > 0 || stillOut.length > 0 ? () => setAsking(true) : close}
      />
      {asking && (
        <Prompt
          title={t(missing > 0 ? "detail.closeEarly.title" : "detail.closeEarly.outTitle")}
          closeLabel={t("detail.closeEarly.goOn")}
          onClose={dismiss}
          action={{ label: t("detail.closeEarly.confirm"), danger: true, onPress: close }}
        >
          {missing > 0 && (
            <AppText>
              {t("detail.closeEarly.body", { n, planned, missing })}
              {wasSeenBefore(study) && t("detail.closeEarly.seen")}
            </AppText>
          )}
          {stillOut.length > 0 && (
            <Callout text={t("detail.closeEarly.out", { tablets: stillOut.join(", ") })} />
          )}
        </Prompt>
      )}
    </>
  );
}
