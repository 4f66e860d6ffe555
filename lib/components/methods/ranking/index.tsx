import { useTranslation } from "react-i18next";
import type { RankingView } from "@/lib/methods/ranking";
import type { RankingConfig } from "@/lib/methods/ranking/config";
import { repeatedItems } from "@/lib/study/sheet";
import type { MethodComponents, SheetProps } from "../parts";
import { ChoiceItem, numberedSteps } from "../shared/choice-item";
import { CriterionField } from "../shared/criterion-field";
import { Instruction } from "../shared/instruction";

function RankingSheet({ view: { criterion, codes }, marks, onMark }: SheetProps<RankingView>) {
  const { t } = useTranslation();
  const ranks = numberedSteps({ min: 1, max: codes.length }, (rank) => t("sheet.rank", { rank }));
  const clashes = repeatedItems(marks);
  return (
    <>
      <Instruction
        text={t("sheet.ranking.instruction", { criterion })}
        help={t("sheet.ranking.help")}
      />
      {codes.map((code, item) => (
        <ChoiceItem
          key={code}
          title={code}
          label={code}
          steps={ranks}
          clashes={clashes[item]}
          item={item}
          mark={marks[item]}
          onMark={onMark}
        />
      ))}
    </>
  );
}

export const ranking: MethodComponents<RankingConfig, RankingView> = {
  icon: "podium",
  family: "severalSamples",
  Fields: CriterionField,
  Sheet: RankingSheet,
};
