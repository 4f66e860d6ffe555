import { useTranslation } from "react-i18next";
import { phrase } from "@/lib/i18n";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import type { SheetProps } from "../parts";
import { ChoiceItem } from "../shared/choice-item";
import { Instruction } from "../shared/instruction";

export function AddedQuestions({ view, marks, onMark }: SheetProps<DiscriminationView>) {
  const { t } = useTranslation();
  const { codes, offersNoPreference, questions } = view;
  const steps = [...codes, ...(offersNoPreference ? [t("sheet.noPreference")] : [])].map(
    (text, mark) => ({ text, mark }),
  );
  return (
    <>
      <Instruction
        text={t("sheet.added")}
        help={t(offersNoPreference ? "sheet.mayAbstain" : "sheet.mustGuess")}
      />
      {questions.slice(1).map(({ instruction }, item) => (
        <ChoiceItem
          key={item}
          title={phrase(instruction)}
          label={phrase(instruction)}
          steps={steps}
          item={item}
          mark={marks[item]}
          onMark={onMark}
        />
      ))}
    </>
  );
}
