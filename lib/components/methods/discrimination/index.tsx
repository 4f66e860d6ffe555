import type { ComponentType } from "react";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import type { DiscriminationConfig } from "@/lib/methods/discrimination/config";
import {
  LIKE_REFERENCE,
  ODD,
  PREFERRED,
  STRONGER,
  type Task,
} from "@/lib/methods/discrimination/tasks";
import type { IconName } from "../../basics/icon";
import type { FormProps, MethodComponents } from "../parts";
import {
  CommonFields,
  DirectionFields,
  NoPreferenceField,
  PurposeField,
  ReferenceField,
} from "./form";
import { Planner } from "./planner";
import { DiscriminationSheet } from "./sheet";

function components(
  task: Task,
  icon: IconName,
  foldedFields: ComponentType<FormProps<DiscriminationConfig>>[],
): MethodComponents<DiscriminationConfig, DiscriminationView> {
  return {
    icon,
    family: "twoSamples",
    Planner: ({ study }) => <Planner task={task} study={study} />,
    MoreFields: (props) => (
      <>
        {foldedFields.map((Folded, index) => (
          <Folded key={index} {...props} />
        ))}
        <CommonFields task={task} {...props} />
      </>
    ),
    usesSampleCodes: ({ config }) => config.codes === "shared",
    Sheet: DiscriminationSheet,
  };
}

export const triangle = components(ODD, "triangle-outline", [PurposeField]);
export const duoTrio = components(LIKE_REFERENCE, "source-fork", [ReferenceField, PurposeField]);
export const pairedDifference = {
  ...components(STRONGER, "scale-unbalanced", []),
  Fields: DirectionFields,
};
export const pairedPreference = components(PREFERRED, "heart-outline", [NoPreferenceField]);
