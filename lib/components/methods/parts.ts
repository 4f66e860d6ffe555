import type { ReactNode } from "react";
import type { CommonStudy, StudyWith } from "@/lib/study/shapes";
import type { PageMarks } from "@/lib/study/sheet";
import type { IconName } from "../basics/icon";

// Functions are declared as methods here, which lets one table hold components for different settings.

export interface FormProps<Config> {
  study: StudyWith<Config>;
  onChange(this: void, changes: Partial<Config>): void;
}

export interface PlannerProps<Config> {
  study: StudyWith<Config>;
  /** Whether the rounds are past changing. */
  locked: boolean;
  /** Puts a number of people, or of rounds, into the form. */
  onPlan(this: void, plan: Partial<Pick<CommonStudy, "targetPanelists" | "rounds">>): void;
}

/** A sheet gets the blind view alone, so it has no sample to leak. */
export interface SheetProps<View> {
  view: View;
  page: number;
  marks: PageMarks;
  onMark(this: void, item: number, mark: number): void;
}

export interface MethodComponents<Config, View> {
  icon: IconName;
  family: "twoSamples" | "severalSamples" | "profiles";
  /** Below the samples. */
  Fields?(this: void, props: FormProps<Config>): ReactNode;
  /** Below the panel size. */
  Planner?(this: void, props: PlannerProps<Config>): ReactNode;
  /** Under "more settings". */
  MoreFields?(this: void, props: FormProps<Config>): ReactNode;
  usesSampleCodes?(study: StudyWith<Config>): boolean;
  Sheet(this: void, props: SheetProps<View>): ReactNode;
  /** The code that a long page is about, which stays in view while its questions scroll. */
  pinnedCode?(this: void, view: View, page: number): string;
}
