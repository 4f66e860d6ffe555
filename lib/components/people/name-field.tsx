import { useTranslation } from "react-i18next";
import type { NameEntry } from "@/lib/hooks/use-name-entry";
import { phrase } from "@/lib/i18n";
import { candidatesFor } from "@/lib/records/candidates";
import type { StudyAndRoster } from "@/lib/records/identity";
import type { Message } from "@/lib/study/message";
import { TextField, type EntryProps } from "../form/entry";
import { NameChoices } from "./name-choices";

/** A dialog has room for no more, and typing narrows them down. */
const MOST_CHOICES = 15;

interface Props extends Pick<EntryProps, "label" | "onSubmitEditing"> {
  held: StudyAndRoster;
  entry: NameEntry;
  help?: string;
  fault: Message | undefined;
}

/** For a dialog: a name to type, with the names to pick under it. */
export function NameField({ held, entry, fault, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <TextField key={entry.key} {...field} {...entry.field} error={fault && phrase(fault)} />
      <NameChoices
        title={t("panel.pickName")}
        label={entry.label}
        candidates={candidatesFor(held, entry.query).slice(0, MOST_CHOICES)}
        onPick={entry.pick}
      />
    </>
  );
}
