import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppSelector } from "@/lib/hooks/use-store";
import { listFault, namesIn } from "@/lib/records/roster";
import { addNames } from "@/lib/state/roster-thunks";
import { EntryPrompt } from "../form/entry-prompt";

export function AddNamesPrompt({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const roster = useAppSelector((state) => state.roster);
  return (
    <EntryPrompt
      multiline
      title={t("people.add")}
      body={t("people.addBody")}
      label={t("people.name")}
      initial=""
      actionLabel={t("people.confirmAdd")}
      faultOf={(text) => listFault(roster, namesIn(text))}
      onAccept={(text) => dispatch(addNames(namesIn(text)))}
      onClose={onClose}
    />
  );
}
