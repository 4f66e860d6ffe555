import { useTranslation } from "react-i18next";
import type { MatchingView } from "@/lib/methods/matching";
import type { ConfigOf } from "@/lib/methods/table";
import { repeatedItems } from "@/lib/study/sheet";
import type { MethodComponents, SheetProps } from "../parts";
import { ChoiceItem } from "../shared/choice-item";
import { Instruction } from "../shared/instruction";

function MatchingSheet({ view: { references, codes }, marks, onMark }: SheetProps<MatchingView>) {
  const { t } = useTranslation();
  const steps = codes.map((text, mark) => ({ text, mark }));
  const clashes = repeatedItems(marks);
  return (
    <>
      <Instruction text={t("sheet.matching.instruction")} help={t("sheet.matching.help")} />
      {references.map((letter, item) => {
        const title = t("sheet.matching.reference", { letter });
        return (
          <ChoiceItem
            key={letter}
            title={title}
            label={title}
            steps={steps}
            clashes={clashes[item]}
            item={item}
            mark={marks[item]}
            onMark={onMark}
          />
        );
      })}
    </>
  );
}

export const matching: MethodComponents<ConfigOf<"matching">, MatchingView> = {
  icon: "link-variant",
  family: "severalSamples",
  Sheet: MatchingSheet,
};
