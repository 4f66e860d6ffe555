import { onPages } from "@/lib/methods/discrimination";
import type { PanelResponse, StudyRecord } from "@/lib/methods/table";
import { withAnswer, withoutResponse } from "@/lib/records/answers";
import {
  recipientOf,
  withAnswerReassigned,
  withPersonReassigned,
  type StudyAndRoster,
} from "@/lib/records/identity";
import { insist } from "@/lib/records/insist";
import { takesAnswers } from "@/lib/records/lifecycle";
import { isCounted } from "@/lib/study/people";
import { trimmed } from "@/lib/study/typed-text";
import { trayOf } from "@/lib/study/trays";
import { ballotView, marksOn, takesBallots } from "./ballots";
import { newHandouts, withHandouts } from "./handouts";

const PAPER_SESSION = "paper";

/** What is keyed in from one ballot. A name or comment that is left out stays as it is. */
export interface Ballot {
  tray: number;
  /** For each question a cup's position, the one past them for no preference, or null to leave it. */
  marks: readonly (number | null)[];
  name?: string;
  /** Whether the name is for this ballot alone, and not for its person. */
  alone?: boolean;
  comment?: string;
}

/**
 * The one response of a tray that paper entry may change. An excluded one stays on record as it is,
 * since a new ballot for its tray comes from new cups.
 */
export function standingBallot(responses: readonly PanelResponse[], tray: number) {
  return responses
    .filter(
      (response) => response.tray === tray && response.source === "paper" && isCounted(response),
    )
    .at(-1);
}

export function isTakenByTablet(responses: readonly PanelResponse[], tray: number): boolean {
  return (
    standingBallot(responses, tray) === undefined &&
    responses.some((response) => response.tray === tray && isCounted(response))
  );
}

/** A ballot that this tablet never printed is dealt as it is keyed, with the rest of its person's. */
function withRunDealt(held: StudyAndRoster, tray: number): StudyAndRoster {
  if (held.record.study.handouts.some((handout) => handout.tray === tray)) return held;
  const dealt = newHandouts(held).filter(({ personId }) => personId !== null);
  const owner = dealt.find((handout) => handout.tray === tray)?.personId;
  const run = dealt.filter(({ personId }) => personId === owner);
  return { ...held, record: withHandouts(held.record, run) };
}

interface Circumstances {
  newId: () => string;
  now: string;
  /** Given for an assistant under the lock, who may change only what was keyed in that session. */
  sessionId?: string;
}

export const isClosedTo = (sessionId: string | undefined, ballot: PanelResponse | undefined) =>
  sessionId !== undefined && ballot !== undefined && ballot.sessionId !== sessionId;

/** Those whom an assistant cannot name, since a name is for all of a person's answers. */
export const peopleClosedTo = (
  sessionId: string | undefined,
  responses: readonly PanelResponse[],
) => new Set(responses.filter((one) => isClosedTo(sessionId, one)).map(({ personId }) => personId));

/** Stores or corrects a tray's ballot. */
export function withBallot(
  before: StudyAndRoster,
  { tray, marks, name, alone, comment }: Ballot,
  { newId, now, sessionId }: Circumstances,
): StudyAndRoster {
  const { study, responses } = before.record;
  insist(takesBallots(study), "the method has no ballots");
  insist(tray <= study.trays.length, "no such tray");
  insist(!isTakenByTablet(responses, tray), "the tray was answered on the tablet");
  const held = withRunDealt(before, tray);
  const standing = standingBallot(responses, tray);
  insist(!isClosedTo(sessionId, standing), "a ballot from before the lock");
  const keyed = standing ? marksOn(ballotView(study, trayOf(study, tray)), standing) : [];
  const whole = marks.flatMap((mark, question) => mark ?? keyed.at(question) ?? []);
  const handout = held.record.study.handouts.find((candidate) => candidate.tray === tray);
  const { personId, panelistLabel } = standing ??
    (handout && recipientOf(held, handout)) ?? { personId: newId(), panelistLabel: "" };
  const id = standing?.id ?? newId();
  const record = withAnswer(
    held.record,
    { id: standing?.sessionId ?? sessionId ?? PAPER_SESSION, startedAt: now },
    {
      id,
      source: "paper",
      tray,
      personId,
      panelistLabel,
      marks: onPages(whole),
      comment: comment ?? standing?.comment ?? "",
      submittedAt: standing?.submittedAt ?? now,
    },
  );

  // Blank labels are different people, so with rounds a ballot that loses its name goes back to its mark.
  const label =
    trimmed(name ?? panelistLabel) || (study.rounds > 1 ? (handout?.mark ?? panelistLabel) : "");
  if (label === panelistLabel) return { ...held, record };
  insist(!peopleClosedTo(sessionId, responses).has(personId), "a person from before the lock");
  return alone
    ? withAnswerReassigned({ ...held, record }, id, label, newId())
    : withPersonReassigned({ ...held, record }, personId, label, newId());
}

export function withoutBallot(
  record: StudyRecord,
  tray: number,
  { now, sessionId }: Omit<Circumstances, "newId">,
): StudyRecord {
  insist(takesAnswers(record.study), "the study takes no answers");
  const standing = standingBallot(record.responses, tray);
  insist(!isClosedTo(sessionId, standing), "a ballot from before the lock");
  return standing ? withoutResponse(record, standing.id, now) : record;
}
