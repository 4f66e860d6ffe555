import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { expectedRounds } from "@/lib/records/desk";
import type { PanelResponse, StudyRecord } from "@/lib/methods/table";
import { relabelResponse } from "@/lib/state/study-thunks";
import { countedFor, shownLabel } from "@/lib/study/panelist-labels";
import { personKey } from "@/lib/study/people";
import { checkOptionalText, checkText } from "@/lib/study/problems";
import { EntryPrompt } from "../form/entry-prompt";
import { SamePersonPrompt } from "../panel/same-person-prompt";

interface Props {
  record: StudyRecord;
  response: PanelResponse;
  onClose: () => void;
}

export function RelabelPrompt({ record, response, onClose }: Props) {
  const { study, responses } = record;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [doubted, setDoubted] = useState<string | null>(null);
  const store = (label: string) => dispatch(relabelResponse(response, label));

  async function accept(label: string) {
    const isNew = personKey(label) !== personKey(response.panelistLabel);
    if (!isNew || countedFor(label, responses) < expectedRounds(record)) return store(label);
    setDoubted(label);
    return false;
  }

  if (doubted !== null) {
    return (
      <SamePersonPrompt
        label={doubted}
        responses={responses}
        onChosen={async (label) => (await store(label)) && onClose()}
        onClose={onClose}
      />
    );
  }
  return (
    <EntryPrompt
      title={t("responses.relabelSpoken", { label: shownLabel(response) })}
      body={t("responses.relabelBody")}
      label={t("panel.labelRequired")}
      initial={response.panelistLabel}
      actionLabel={t("common.save")}
      check={(label) => (study.rounds > 1 ? checkText : checkOptionalText)("label", label)}
      onAccept={accept}
      onClose={onClose}
    />
  );
}
