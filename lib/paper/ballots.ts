import { marksOf, type DiscriminationView } from "@/lib/methods/discrimination";
import { methodOf, type PanelResponse, type Study } from "@/lib/methods/table";
import type { Tray } from "@/lib/study/shapes";

export const takesBallots = ({ method }: Study) => methodOf(method).takesBallots === true;
export const hasCups = ({ method }: Study) => !methodOf(method).hasNoCups;

/** What the tablet's sheet would show for the tray, so with no sample in it. */
export function ballotView(study: Study, tray: Tray): DiscriminationView {
  const { view } = methodOf(study.method).sheet(study.config, tray);
  if (!("task" in view)) throw new TypeError("The method has no ballots");
  return view;
}

/** What is circled on a ballot, for each of its questions. */
export function marksOn(view: DiscriminationView, { answers }: PanelResponse): number[] {
  return "chosenCode" in answers ? marksOf(view, answers) : [];
}
