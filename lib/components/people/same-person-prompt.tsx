import { useTranslation } from "react-i18next";
import { finderOf, takenIn, type StudyAndRoster } from "@/lib/records/identity";
import { sheetsOf } from "@/lib/records/rounds";
import { namesakeLabel } from "@/lib/study/panelist-labels";
import { Prompt } from "../basics/prompt";

interface Props {
  label: string;
  held: StudyAndRoster;
  /** Gets the label as it is for the same person, or one of their own for another. */
  onChosen: (label: string) => unknown;
  onClose: () => void;
}

/** For a label that is used more often than planned: two people who share one would be counted as one. */
export function SamePersonPrompt({ label, held, onChosen, onClose }: Props) {
  const { t } = useTranslation();
  const namesake = namesakeLabel(takenIn(held), label);
  return (
    <Prompt
      title={t("samePerson.title")}
      body={t("samePerson.body", {
        label: label.trim(),
        n: sheetsOf(held, finderOf(held)(label)?.personId ?? ""),
        namesake,
      })}
      onClose={onClose}
      alternative={{ label: t("samePerson.other"), onPress: () => onChosen(namesake) }}
      action={{ label: t("samePerson.same"), onPress: () => onChosen(label) }}
    />
  );
}
