import type { DiscriminationView } from "@/lib/methods/discrimination";
import type { DiscriminationConfig } from "@/lib/methods/discrimination/config";
import { codingOf } from "@/lib/methods/discrimination/deal";
import {
  LIKE_REFERENCE,
  ODD,
  PREFERRED,
  STRONGER,
  type Task,
} from "@/lib/methods/discrimination/tasks";
import type { IconName } from "../../basics/icon";
import type { MethodComponents } from "../parts";
import {
  CommonFields,
  DirectionFields,
  NoPreferenceField,
  PurposeFields,
  ReferenceField,
} from "./form";
import { Planner } from "./planner";
import { QuestionsField } from "./questions-field";
import { DiscriminationSheet } from "./sheet";

type Components = MethodComponents<DiscriminationConfig, DiscriminationView>;

function components(
  task: Task,
  icon: IconName,
  { Fields, MoreFields }: Pick<Components, "Fields" | "MoreFields">,
): Components {
  return {
    icon,
    family: "twoSamples",
    Fields,
    Planner: (props) => <Planner task={task} {...props} />,
    MoreFields: (props) => (
      <>
        {MoreFields && <MoreFields {...props} />}
        <CommonFields task={task} {...props} />
      </>
    ),
    usesSampleCodes: (study) => codingOf(study) === "shared",
    Sheet: DiscriminationSheet,
  };
}

export const triangle = components(ODD, "triangle-outline", { Fields: PurposeFields });
export const duoTrio = components(LIKE_REFERENCE, "source-fork", {
  Fields: PurposeFields,
  MoreFields: ReferenceField,
});
export const pairedDifference = components(STRONGER, "scale-unbalanced", {
  Fields: (props) => (
    <>
      <DirectionFields {...props} />
      <QuestionsField {...props} />
    </>
  ),
});
export const pairedPreference = components(PREFERRED, "heart-outline", {
  Fields: QuestionsField,
  MoreFields: NoPreferenceField,
});
