import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { StudyRecord } from "@/lib/methods/table";
import { countedIn } from "@/lib/state/selectors";
import { setStudyClosed } from "@/lib/state/study-thunks";
import { plannedTrays } from "@/lib/study/trays";
import { Button } from "../basics/button";
import { Prompt } from "../basics/prompt";

/** Closes a running study, after asking if it is short of its plan, or reopens a closed one. */
export function CloseButton({ record }: { record: StudyRecord }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const { study } = record;
  const isClosed = study.state === "closed";
  const [n, planned] = [countedIn(record), plannedTrays(study)];
  const toggle = () => dispatch(setStudyClosed(study.id, !isClosed));
  const dismiss = () => setAsking(false);

  return (
    <>
      <Button
        look="outlined"
        label={t(isClosed ? "detail.reopen" : "detail.close")}
        onPress={!isClosed && n < planned ? () => setAsking(true) : toggle}
      />
      {asking && (
        <Prompt
          title={t("detail.closeEarly.title")}
          body={t("detail.closeEarly.body", { n, planned, missing: planned - n })}
          closeLabel={t("detail.closeEarly.goOn")}
          onClose={dismiss}
          action={{
            label: t("detail.closeEarly.confirm"),
            danger: true,
            onPress: () => toggle().then(dismiss),
          }}
        />
      )}
    </>
  );
}
