import { useTranslation } from "react-i18next";
import { blankAttribute, QDA_ATTRIBUTES, type QdaConfig } from "@/lib/methods/qda";
import type { RatingView } from "@/lib/methods/shared/ratings";
import { unusedId } from "@/lib/study/samples";
import { layout } from "../../basics/layout";
import { Entry } from "../../form/entry";
import { Field } from "../../form/field";
import { ListEditor } from "../../form/list-editor";
import type { FormProps, MethodComponents, SheetProps } from "../parts";
import { AnchorEntries } from "../shared/anchor-entries";
import { Instruction } from "../shared/instruction";
import { LineItem } from "./line-item";

function QdaFields({ study: { config }, onChange }: FormProps<QdaConfig>) {
  const { t } = useTranslation();
  const nameOf = (index: number) => t("setup.attribute", { n: index + 1 });
  return (
    <Field label={t("field.attributes")} hint="setup-attributes" help={t("setup.anchorsHelp")}>
      <ListEditor
        field="attributes"
        items={config.attributes}
        bounds={QDA_ATTRIBUTES}
        onChange={(attributes) => onChange({ attributes })}
        blank={() => blankAttribute(unusedId("a", config.attributes))}
        addLabel={t("setup.addAttribute")}
        nameOf={nameOf}
      >
        {(attribute, index, change) => (
          <>
            <Entry
              field={`attributes.${index}`}
              label={nameOf(index)}
              placeholder={t("setup.attributePlaceholder")}
              initial={attribute.name}
              onChange={(name) => change({ name })}
              style={layout.column}
            />
            <AnchorEntries
              name={nameOf(index)}
              anchors={attribute}
              fields={{
                leftAnchor: `attributes.${index}.leftAnchor`,
                rightAnchor: `attributes.${index}.rightAnchor`,
              }}
              placeholders={{ leftAnchor: t("sheet.qda.low"), rightAnchor: t("sheet.qda.high") }}
              onChange={change}
            />
          </>
        )}
      </ListEditor>
    </Field>
  );
}

function QdaSheet({ view: { scales, bounds }, marks, onMark }: SheetProps<RatingView>) {
  const { t } = useTranslation();
  const [weak, strong] = [t("sheet.qda.low"), t("sheet.qda.high")];
  return (
    <>
      <Instruction text={t("sheet.qda.instruction")} />
      {scales.map(({ id, name, low, high }, item) => (
        <LineItem
          key={id}
          name={name}
          low={low || weak}
          high={high || strong}
          bounds={bounds}
          item={item}
          mark={marks[item]}
          onMark={onMark}
        />
      ))}
    </>
  );
}

export const qda: MethodComponents<QdaConfig, RatingView> = {
  icon: "spider-web",
  family: "profiles",
  Fields: QdaFields,
  Sheet: QdaSheet,
  pinnedCode: ({ codes }, page) => codes[page],
};
