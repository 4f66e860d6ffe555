import { trayOf } from "@/lib/study/trays";
import { ballotView } from "./ballots";
import type { DiscriminationView } from "@/lib/methods/discrimination";
import { ballotLabel, isTakenByTablet, standingBallot, type Answered } from "./keying";
import type { PanelResponse } from "@/lib/methods/table";

/** A tray as whoever keys in the ballots sees it: codes, and no sample or right answer. */
export interface PaperRow {
  tray: number;
  view: DiscriminationView;
  mark: number | null;
  /** Empty where none was typed for the ballot or for its person's others. */
  name: string;
  comment: string;
  /** What the tray has besides its ballot: the tablet's answer alone, a second answer, or an excluded one. */
  besides: "tablet" | "another" | "excluded" | null;
}

function markOf({ codes }: DiscriminationView, { answers }: PanelResponse): number {
  const chosen = "chosenCode" in answers ? answers.chosenCode : null;
  return chosen === null ? codes.length : codes.indexOf(chosen);
}

function besidesBallot(responses: PanelResponse[], tray: number): PaperRow["besides"] {
  if (isTakenByTablet(responses, tray)) return "tablet";
  const ofTray = responses.filter((response) => response.tray === tray);
  if (ofTray.filter(({ excluded }) => !excluded).length > 1) return "another";
  return ofTray.some(({ excluded }) => excluded) ? "excluded" : null;
}

/**
 * Of the responses it needs only those of the tray's person. A ballot without a name is stored
 * under the `unnamed` label, which nobody typed.
 */
export function paperRow(record: Answered, tray: number, unnamed = ""): PaperRow {
  const { study, responses } = record;
  const view = ballotView(study, trayOf(study, tray));
  const ballot = standingBallot(responses, tray);
  const label = ballotLabel(record, tray, unnamed);
  return {
    tray,
    view,
    mark: ballot ? markOf(view, ballot) : null,
    name: label === unnamed ? "" : label,
    comment: ballot?.comment ?? "",
    besides: besidesBallot(responses, tray),
  };
}
