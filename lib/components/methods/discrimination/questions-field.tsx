import { useContext } from "react";
import { useTranslation } from "react-i18next";
import {
  ADDED_QUESTIONS,
  type AddedQuestion,
  type DiscriminationConfig,
} from "@/lib/methods/discrimination/config";
import { unusedId } from "@/lib/study/samples";
import { layout } from "../../basics/layout";
import { Entry } from "../../form/entry";
import { Field } from "../../form/field";
import { ReadOnlyContext } from "../../form/form-context";
import { ListEditor } from "../../form/list-editor";
import { Options } from "../../form/option-field";
import type { FormProps } from "../parts";

/** One quiet button, until a question is added. */
export function QuestionsField({ study, onChange }: FormProps<DiscriminationConfig>) {
  const { t } = useTranslation();
  const readOnly = useContext(ReadOnlyContext);
  const { addedQuestions } = study.config;
  const nameOf = (index: number) => t("added.numbered", { n: index + 2 });
  const editor = (
    <ListEditor
      field="questions"
      items={addedQuestions}
      bounds={ADDED_QUESTIONS}
      onChange={(questions) => onChange({ addedQuestions: questions })}
      blank={(): AddedQuestion => ({
        id: unusedId("q", addedQuestions),
        task: "stronger",
        attribute: "",
      })}
      addLabel={t("added.add")}
      nameOf={nameOf}
    >
      {({ task, attribute }, index, change) => (
        <>
          <Entry
            field={`questions.${index + 1}`}
            label={nameOf(index)}
            placeholder={t(`added.placeholder.${task}`)}
            initial={attribute}
            onChange={(text) => change({ attribute: text })}
            style={layout.column}
          />
          <Options
            label={t("added.asks", { name: nameOf(index) })}
            options={(["stronger", "preferred"] as const).map((value) => ({
              value,
              label: t(`added.task.${value}`),
            }))}
            value={task}
            onChange={(value) => change({ task: value })}
          />
        </>
      )}
    </ListEditor>
  );
  if (addedQuestions.length === 0) return readOnly ? null : editor;
  return (
    <Field label={t("added.table")} hint="setup-questions">
      {editor}
    </Field>
  );
}
