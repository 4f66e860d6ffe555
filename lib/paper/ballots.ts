import { say, type Message, type Wording } from "@/lib/study/message";
import type { Tray } from "@/lib/study/shapes";
import { ownTrays, trayStatuses } from "@/lib/study/trays";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import { methodOf, type Study, type StudyRecord } from "@/lib/methods/table";

type Rounds = Pick<Study, "rounds">;

export const takesBallots = ({ method }: Study) => methodOf(method).takesBallots === true;
export const hasCups = ({ method }: Study) => !methodOf(method).hasNoCups;

/** What the tablet's sheet would show for the tray, so with no sample in it. */
export function ballotView(study: Study, tray: Tray): DiscriminationView {
  const { view } = methodOf(study.method).sheet(study.config, tray);
  if (!("task" in view)) throw new TypeError("The method has no ballots");
  return view;
}

/** On paper each person takes a run of consecutive trays. Both numbers count from 1. */
export function turnOf({ rounds }: Rounds, tray: number) {
  return { person: Math.ceil(tray / rounds), round: ((tray - 1) % rounds) + 1 };
}

/** Tells apart the people who answer on paper, and is unlike the labels that the tablet suggests. */
export function personMark(study: Rounds, tray: number): Message {
  return say("ballots.person", { n: String(turnOf(study, tray).person).padStart(2, "0") });
}

/** The label of a ballot with no name. Blank labels are different people, so rounds need the mark. */
export function unnamedLabel(study: Rounds, tray: number): Wording {
  return study.rounds > 1 ? personMark(study, tray) : "";
}

/** The trays with no counted answer, of this tablet's unless others are given. */
export function unansweredTrays(record: StudyRecord, among = ownTrays(record.study)): Tray[] {
  const statuses = trayStatuses(record);
  return among.filter(({ number }) => statuses[number - 1] !== "served");
}
