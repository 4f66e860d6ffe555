import { useTranslation } from "react-i18next";
import { ADJECTIVE_PAIRS, blankAdjectivePair, type SdConfig } from "@/lib/methods/sd";
import type { RatingView } from "@/lib/methods/shared/ratings";
import { unusedId } from "@/lib/study/samples";
import { Field } from "../../form/field";
import { ListEditor } from "../../form/list-editor";
import type { FormProps, MethodComponents, SheetProps } from "../parts";
import { AnchorEntries } from "../shared/anchor-entries";
import { bipolarSteps } from "../shared/bipolar-steps";
import { ChoiceItem } from "../shared/choice-item";
import { Instruction } from "../shared/instruction";

function SdFields({ study: { config }, onChange }: FormProps<SdConfig>) {
  const { t } = useTranslation();
  const nameOf = (index: number) => t("setup.adjectivePair", { n: index + 1 });
  return (
    <Field label={t("field.adjectives")} hint="setup-adjectives">
      <ListEditor
        field="attributes"
        items={config.attributes}
        bounds={ADJECTIVE_PAIRS}
        onChange={(attributes) => onChange({ attributes })}
        blank={() => blankAdjectivePair(unusedId("a", config.attributes))}
        addLabel={t("setup.addAdjectivePair")}
        nameOf={nameOf}
      >
        {(pair, index, change) => (
          <AnchorEntries
            name={nameOf(index)}
            anchors={pair}
            fields={{
              leftAnchor: `attributes.${index}`,
              rightAnchor: `attributes.${index}.rightAnchor`,
            }}
            placeholders={{
              leftAnchor: t("setup.leftAdjective"),
              rightAnchor: t("setup.rightAdjective"),
            }}
            onChange={change}
          />
        )}
      </ListEditor>
    </Field>
  );
}

function SdSheet({ view: { scales, bounds }, marks, onMark }: SheetProps<RatingView>) {
  const { t } = useTranslation();
  return (
    <>
      <Instruction text={t("sheet.sd.instruction")} />
      {scales.map(({ id, name, low, high }, item) => (
        <ChoiceItem
          key={id}
          worded
          label={name}
          low={low}
          high={high}
          steps={bipolarSteps(bounds.max, low, high, t("degree.neither"))}
          item={item}
          mark={marks[item]}
          onMark={onMark}
        />
      ))}
    </>
  );
}

export const sd: MethodComponents<SdConfig, RatingView> = {
  icon: "chart-timeline-variant",
  family: "profiles",
  Fields: SdFields,
  Sheet: SdSheet,
  pinnedCode: ({ codes }, page) => codes[page],
};
