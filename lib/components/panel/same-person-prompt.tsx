import { useTranslation } from "react-i18next";
import type { PanelResponse } from "@/lib/methods/table";
import { countedFor, namesakeLabel } from "@/lib/study/panelist-labels";
import { Prompt } from "../basics/prompt";

interface Props {
  label: string;
  responses: readonly PanelResponse[];
  /** Gets the label as it is for the same person, or one of their own for another. */
  onChosen: (label: string) => unknown;
  onClose: () => void;
}

/** For a label that is used more often than planned: two people who share one would be counted as one. */
export function SamePersonPrompt({ label, responses, onChosen, onClose }: Props) {
  const { t } = useTranslation();
  const namesake = namesakeLabel(label, responses);
  return (
    <Prompt
      title={t("samePerson.title")}
      body={t("samePerson.body", {
        label: label.trim(),
        n: countedFor(label, responses),
        namesake,
      })}
      onClose={onClose}
      alternative={{ label: t("samePerson.other"), onPress: () => onChosen(namesake) }}
      action={{ label: t("samePerson.same"), onPress: () => onChosen(label) }}
    />
  );
}
