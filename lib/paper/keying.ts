import { groupByPerson, personKey } from "@/lib/study/people";
import { trimmed } from "@/lib/study/typed-text";
import { takesBallots, turnOf } from "./ballots";
import {
  insist,
  takesAnswers,
  withAnswer,
  withoutResponse,
  withResponseChanged,
} from "@/lib/records/lifecycle";
import type { PanelResponse, StudyRecord } from "@/lib/methods/table";

const PAPER_SESSION = "paper";

/** What is keyed in from one ballot. A name or comment that is left out stays as it is. */
export interface Ballot {
  tray: number;
  /** As on the tablet's sheet: a cup's position, or the one past them for no preference. */
  mark: number;
  name?: string;
  comment?: string;
}

export type Answered = Pick<StudyRecord, "study" | "responses">;

const isCountedBallot = ({ source, excluded }: PanelResponse) => source === "paper" && !excluded;

/**
 * The one response of a tray that paper entry may change. An excluded one stays on record as it is,
 * since a new ballot for its tray comes from new cups.
 */
export function standingBallot(responses: readonly PanelResponse[], tray: number) {
  return responses.filter((response) => response.tray === tray && isCountedBallot(response)).at(-1);
}

export function isTakenByTablet(responses: readonly PanelResponse[], tray: number): boolean {
  return (
    standingBallot(responses, tray) === undefined &&
    responses.some((response) => response.tray === tray && !response.excluded)
  );
}

function ballotsOfRun({ study, responses }: Answered, tray: number): PanelResponse[] {
  const { person } = turnOf(study, tray);
  return responses.filter(
    (response) => isCountedBallot(response) && turnOf(study, response.tray).person === person,
  );
}

/** The label that a tray's ballot has, or else would get: the commonest among its person's ballots. */
export function ballotLabel(record: Answered, tray: number, unnamed: string): string {
  const run = ballotsOfRun(record, tray);
  const commonest = groupByPerson(run, ({ panelistLabel }) => panelistLabel)
    .sort((a, b) => b.length - a.length)
    .at(0);
  return (standingBallot(run, tray) ?? commonest?.[0])?.panelistLabel || unnamed;
}

/** Whether giving this name to a tray's person would give somebody more trays than were planned. */
export function isNameTaken(record: StudyRecord, tray: number, name: string): boolean {
  const { study, responses } = record;
  const key = personKey(name);
  if (key === "" || key === personKey(ballotLabel(record, tray, ""))) return false;
  const { person } = turnOf(study, tray);
  const run = ballotsOfRun(record, tray);
  const elsewhere = responses.filter(
    (response) =>
      !response.excluded && !run.includes(response) && personKey(response.panelistLabel) === key,
  );
  const onPaper = study.trays.filter(
    ({ number }) => turnOf(study, number).person === person && !isTakenByTablet(responses, number),
  );
  return elsewhere.length + onPaper.length > study.rounds;
}

interface Circumstances {
  /** For the response, if the tray has no ballot yet. */
  id: string;
  /** The label to store where no name is typed. */
  unnamed: string;
  now: string;
}

/** Stores or corrects a tray's ballot. A name goes to all the ballots of its person. */
export function withBallot(
  record: StudyRecord,
  { tray, mark, name, comment }: Ballot,
  { id, unnamed, now }: Circumstances,
): StudyRecord {
  insist(takesBallots(record.study), "the method has no ballots");
  insist(!isTakenByTablet(record.responses, tray), "the tray was answered on the tablet");
  const standing = standingBallot(record.responses, tray);
  const labelBefore = ballotLabel(record, tray, unnamed);
  const panelistLabel = trimmed(name ?? labelBefore) || unnamed;
  const renamed = ballotsOfRun(record, tray)
    .filter((other) => name !== undefined && (other.panelistLabel || unnamed) === labelBefore)
    .reduce((changed, other) => withResponseChanged(changed, other.id, { panelistLabel }), record);
  return withAnswer(
    renamed,
    { id: PAPER_SESSION, startedAt: now },
    {
      id: standing?.id ?? id,
      source: "paper",
      tray,
      panelistLabel,
      marks: [[mark]],
      comment: comment ?? standing?.comment ?? "",
      submittedAt: standing?.submittedAt ?? now,
    },
  );
}

export function withoutBallot(record: StudyRecord, tray: number): StudyRecord {
  insist(takesAnswers(record.study), "the study takes no answers");
  const standing = standingBallot(record.responses, tray);
  return standing ? withoutResponse(record, standing.id) : record;
}
