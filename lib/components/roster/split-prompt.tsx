import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { personNamed, roomFault } from "@/lib/records/roster";
import { reassignPerson } from "@/lib/state/response-thunks";
import { readCountsAroundSplit } from "@/lib/state/roster-thunks";
import type { StudyAttended } from "@/lib/storage/repositories";
import { say } from "@/lib/study/message";
import { namesakeLabel } from "@/lib/study/panelist-labels";
import { checkText } from "@/lib/study/problems";
import type { Person } from "@/lib/study/shapes";
import { Prompt } from "../basics/prompt";
import { EntryPrompt } from "../form/entry-prompt";

interface Props {
  person: Person;
  study: StudyAttended;
  onClose: () => void;
}

/** Gives one study's answers to somebody else, after asking if that changes its count of people. */
export function SplitPrompt({ person, study, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const roster = useAppSelector((state) => state.roster);
  const [doubt, setDoubt] = useState<{ name: string; before: number; after: number } | null>(null);
  const split = (name: string) =>
    dispatch(reassignPerson({ studyId: study.id, personId: person.id }, name));

  function faultOf(name: string) {
    const bearer = personNamed(roster, name);
    if (bearer === person) return say("people.sameName");
    return checkText("name", name).at(0)?.message ?? roomFault(roster, bearer ? 0 : 1);
  }

  async function accept(name: string) {
    const counts = await dispatch(readCountsAroundSplit(study.id, person.id, name));
    if (!counts) return false;
    const [before, after] = counts;
    if (before === after) return split(name);
    setDoubt({ name, before, after });
    return false;
  }

  return doubt ? (
    <Prompt
      title={t("people.splitChangesTitle")}
      body={t("people.splitChanges", doubt)}
      onClose={onClose}
      action={{ label: t("people.confirmSplit"), onPress: () => split(doubt.name).then(onClose) }}
    />
  ) : (
    <EntryPrompt
      title={t("people.splitTitle")}
      body={t("people.splitBody", { name: person.name, study: study.name })}
      label={t("people.name")}
      initial={namesakeLabel((label) => personNamed(roster, label) !== undefined, person.name)}
      actionLabel={t("people.confirmSplit")}
      faultOf={faultOf}
      onAccept={accept}
      onClose={onClose}
    />
  );
}
