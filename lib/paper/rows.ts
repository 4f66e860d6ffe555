import type { PanelResponse } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { groupsOf, isCounted } from "@/lib/study/people";
import { ownTrays } from "@/lib/study/trays";
import { ballotView, marksOn } from "./ballots";
import { newHandouts, turnsOf } from "./handouts";
import { isClosedTo, isTakenByTablet, peopleClosedTo, standingBallot } from "./keying";

/** A tray as whoever keys in the ballots sees it: codes, and no sample or right answer. */
export interface PaperRow {
  tray: number;
  codes: string[];
  /** One for each question; null until the ballot is keyed. */
  marks: number[] | null;
  personId: string | undefined;
  /** The mark that its ballot was dealt under, or the name that it has instead. */
  label: string;
  isNamed: boolean;
  takesName: boolean;
  comment: string;
  /** Why it takes no ballot: the tablet answered it, or it was keyed before the lock. */
  taken: "tablet" | "earlier" | null;
  /** A second answer that the tray has, or an excluded one. */
  besides: "another" | "excluded" | null;
}

function besidesBallot(own: readonly PanelResponse[]): PaperRow["besides"] {
  if (own.filter(isCounted).length > 1) return "another";
  return own.every(isCounted) ? null : "excluded";
}

/** `sessionId` is that of the lock, if an assistant is keying. */
export function paperRows(held: StudyAndRoster, sessionId?: string): PaperRow[] {
  const { study, responses } = held.record;
  const handouts = [...study.handouts, ...newHandouts(held)];
  const turns = turnsOf(held, handouts);
  const dealtMarks = new Set(handouts.map(({ mark }) => mark));
  const byTray = new Map(groupsOf(responses, ({ tray }) => tray).map((own) => [own[0].tray, own]));
  const closed = peopleClosedTo(sessionId, responses);
  const view = ballotView(study, study.trays[0]);

  return ownTrays(study).map(({ number: tray, cups }) => {
    const own = byTray.get(tray) ?? [];
    const standing = standingBallot(own, tray);
    const taken = isTakenByTablet(own, tray)
      ? "tablet"
      : isClosedTo(sessionId, standing)
        ? "earlier"
        : null;
    const [ballot, who] = taken ? [] : [standing, standing ?? turns.get(tray)];
    const codes = cups.map(({ code }) => code);
    const label = who?.panelistLabel ?? "";
    return {
      tray,
      codes,
      marks: ballot ? marksOn({ ...view, codes }, ballot) : null,
      personId: who?.personId,
      label,
      isNamed: label !== "" && !dealtMarks.has(label),
      takesName: !closed.has(who?.personId ?? ""),
      comment: ballot?.comment ?? "",
      taken,
      besides: taken ? null : besidesBallot(own),
    };
  });
}
