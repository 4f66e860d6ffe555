import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/lib/hooks/use-store";
import type { PanelResponse, StudyRecord } from "@/lib/methods/table";
import { excludeResponse } from "@/lib/state/response-thunks";
import { REMARK_LENGTH } from "@/lib/study/limits";
import { shownLabel } from "@/lib/study/panelist-labels";
import { checkText } from "@/lib/study/problems";
import { ownTrays, unansweredTrays } from "@/lib/study/trays";
import { EntryPrompt } from "../form/entry-prompt";
import { TrayChoice } from "./tray-choice";

export interface ResponsePromptProps {
  record: StudyRecord;
  response: PanelResponse;
  onClose: () => void;
}

export function ExcludePrompt({ record, response, onClose }: ResponsePromptProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [tasted, setTasted] = useState<number | null>(null);
  return (
    <EntryPrompt
      title={t("responses.excludeTitle", { label: shownLabel(response) })}
      body={t("responses.excludeBody")}
      label={t("responses.reason")}
      placeholder={t("responses.reasonPlaceholder")}
      initial={response.excludeReason}
      actionLabel={t("responses.confirmExclude")}
      faultOf={(reason) => checkText("reason", reason, REMARK_LENGTH).at(0)?.message}
      onAccept={(reason) => dispatch(excludeResponse(response, reason, tasted))}
      onClose={onClose}
    >
      <TrayChoice
        label={t("responses.tastedAnother")}
        trays={unansweredTrays(record, ownTrays(record.study))}
        value={tasted}
        onChange={setTasted}
      />
    </EntryPrompt>
  );
}
