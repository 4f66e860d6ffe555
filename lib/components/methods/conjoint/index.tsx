import { useTranslation } from "react-i18next";
import type { ConjointView } from "@/lib/methods/conjoint";
import { RATINGS, type ConjointConfig } from "@/lib/methods/conjoint/config";
import { Divided } from "../../basics/layout";
import { FactRow } from "../../basics/rows";
import type { MethodComponents, SheetProps } from "../parts";
import { ChoiceItem, numberedSteps } from "../shared/choice-item";
import { Instruction } from "../shared/instruction";
import { ConjointFields } from "./form";

function ConjointSheet({ view: { cards }, page, marks, onMark }: SheetProps<ConjointView>) {
  const { t } = useTranslation();
  const { code, features } = cards[page];
  return (
    <>
      <Instruction text={t("sheet.conjoint.instruction")} code={code} />
      <Divided>
        {features.map(({ factor, level }) => (
          <FactRow key={factor} prominent label={factor} value={level} />
        ))}
      </Divided>
      <ChoiceItem
        label={t("sheet.answer")}
        low={t("sheet.conjoint.low")}
        high={t("sheet.conjoint.high")}
        steps={numberedSteps(RATINGS)}
        item={0}
        mark={marks[0]}
        onMark={onMark}
      />
    </>
  );
}

export const conjoint: MethodComponents<ConjointConfig, ConjointView> = {
  icon: "view-grid-plus-outline",
  family: "profiles",
  Fields: ConjointFields,
  Sheet: ConjointSheet,
};
