import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNameEntry } from "@/lib/hooks/use-name-entry";
import { useAppDispatch } from "@/lib/hooks/use-store";
import { useStudyAndRoster } from "@/lib/hooks/use-study-and-roster";
import { traysThatFit } from "@/lib/records/answers";
import { labelFault } from "@/lib/records/identity";
import { sheetsOf, wouldExceedRounds } from "@/lib/records/rounds";
import { moveResponse, reassignAnswer, reassignPerson } from "@/lib/state/response-thunks";
import { say } from "@/lib/study/message";
import { shownLabel } from "@/lib/study/panelist-labels";
import { nameKey } from "@/lib/study/people";
import { AppText } from "../basics/app-text";
import { Prompt } from "../basics/prompt";
import { Toggle } from "../basics/toggle";
import { LeaveGuard } from "../form/leave-guard";
import { NameField } from "../people/name-field";
import { SamePersonPrompt } from "../people/same-person-prompt";
import type { ResponsePromptProps } from "./exclude-prompt";
import { TrayChoice } from "./tray-choice";

/** Names the person, unless the leader chooses to move the one answer. It can also move that to another tray. */
export function RelabelPrompt({ record, response, onClose }: ResponsePromptProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const held = useStudyAndRoster(record);
  const name = useNameEntry(response.panelistLabel);
  const [alone, setAlone] = useState(false);
  const [tray, setTray] = useState<number | null>(null);
  const [tried, setTried] = useState(false);
  const [doubting, setDoubting] = useState(false);
  const { personId } = response;
  const label = shownLabel(response);
  const answers = record.responses.filter((other) => other.personId === personId).length;
  const isRenamed = name.label !== response.panelistLabel;
  const needsLabel = isRenamed && (record.study.rounds > 1 || (answers > 1 && !alone));
  const isBlank = needsLabel && nameKey(name.label) === "";
  const fault = tried && isBlank ? say("problem.required") : labelFault(held, name.label);

  async function store(text: string) {
    const reassign = alone ? reassignAnswer : reassignPerson;
    if (isRenamed && !(await dispatch(reassign(response, text)))) return;
    if (tray === null || (await dispatch(moveResponse(response, tray)))) onClose();
  }

  async function save() {
    setTried(true);
    if (fault || isBlank) return;
    const moved = alone ? Number(!response.excluded) : sheetsOf(held, personId);
    if (wouldExceedRounds(held, name.label, { from: personId, moved })) setDoubting(true);
    else await store(name.label);
  }

  if (doubting)
    return (
      <SamePersonPrompt
        label={name.label}
        held={held}
        onChosen={store}
        onClose={() => setDoubting(false)}
      />
    );
  return (
    <>
      <Prompt
        title={t("responses.relabelSpoken", { label })}
        onClose={onClose}
        action={{ label: t("common.save"), onPress: save }}
      >
        <AppText aria-live="polite">
          {t(alone || answers === 1 ? "responses.movesAnswer" : "responses.namesPerson", {
            label,
            n: answers,
          })}
        </AppText>
        {answers > 1 && <Toggle label={t("responses.alone")} on={alone} onChange={setAlone} />}
        <NameField
          held={held}
          entry={name}
          label={t("panel.labelRequired")}
          fault={fault}
          onSubmitEditing={() => void save()}
        />
        <TrayChoice
          label={t("responses.moveToTray")}
          trays={traysThatFit(record, response)}
          value={tray}
          onChange={setTray}
        />
      </Prompt>
      <LeaveGuard unsaved={isRenamed} />
    </>
  );
}
