import { MAX_TRAYS } from "@/lib/study/limits";
import type { CommonResponse, Desk, Session, StudyState } from "@/lib/study/shapes";
import { servesTray, withTrayHome } from "@/lib/study/shares";
import { plannedTrays } from "@/lib/study/trays";
import { trimmed } from "@/lib/study/typed-text";
import { editedHere } from "./edits";
import { studyProblems } from "./readiness";
import { buildResponse, responseFits, type SheetEntry } from "./responses";
import { asStudy, methodOf, type Study, type StudyRecord } from "@/lib/methods/table";
import { changesTrays, withTrays } from "./tray-plan";

// What can happen to a study; ballots, shares and merges build on these steps. Each gives the record
// as it is to be stored, with what it did not touch left as it was, or throws where that is not allowed.

const EMPTY_DESK: Desk = { tray: null, label: null };

export type SessionStart = Pick<Session, "id" | "startedAt">;
export type ResponseChanges = Partial<
  Pick<CommonResponse, "panelistLabel" | "comment" | "excluded" | "excludeReason">
>;

export function insist(allowed: boolean, rule: string): asserts allowed {
  if (!allowed) throw new Error(`Refused: ${rule}`);
}

function upserted<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

function stateOf({ study, sessions }: StudyRecord): StudyState {
  if (study.trays.length === 0) return "draft";
  if (study.closedAt !== null) return "closed";
  return sessions.length > 0 ? "running" : "ready";
}

export function withCurrentState(record: StudyRecord): StudyRecord {
  const state = stateOf(record);
  return state === record.study.state ? record : { ...record, study: { ...record.study, state } };
}

export function takesAnswers({ state }: Study): boolean {
  return state === "ready" || state === "running";
}

/** Whether all that gives the responses their meaning is past changing. */
export function isDesignLocked({ study, responses }: StudyRecord): boolean {
  return responses.length > 0 || study.shares.length > 0;
}

function tidied(study: Study): Study {
  const trim = (_: string, value: unknown) => (typeof value === "string" ? trimmed(value) : value);
  return JSON.parse(JSON.stringify({ ...study, trays: [] }, trim)) as Study;
}

function withOpenFields({ study, responses }: StudyRecord, form: Study): Study {
  const { name, targetPanelists, note, remarks } = form;
  const firstTarget = responses.length > 0 ? study.firstTarget : targetPanelists;
  const edited = { ...study, name, targetPanelists, firstTarget, note, remarks };
  const count = Math.max(
    plannedTrays(edited),
    ...responses.map(({ tray }) => tray),
    ...study.shares.flatMap(({ trays }) => trays),
  );
  return withTrays({ ...edited, trays: study.trays.slice(0, count) }, count);
}

function redesigned({ id, createdAt, closedAt, deletedResponses }: Study, form: Study): Study {
  const study = asStudy({
    ...form,
    ...methodOf(form.method).deriveSamples?.(form),
    id,
    createdAt,
    closedAt,
    deletedResponses,
    firstTarget: form.targetPanelists,
  });
  return studyProblems(study, false).length > 0 ? study : withTrays(study, plannedTrays(study));
}

/** Saves a setup form. Where the design is locked, only what is still editable is taken from it. */
export function withSetup(record: StudyRecord, form: Study, now: string): StudyRecord {
  const locked = isDesignLocked(record);
  insist(!studyProblems(form, locked).some(({ refused }) => refused), "a setup past a limit");
  const typed = tidied(form);
  const study = locked ? withOpenFields(record, typed) : redesigned(record.study, typed);
  // Trays that were dealt anew have never been opened.
  const sessions = changesTrays(record.study, study)
    ? record.sessions.map((session) => ({ ...session, openedTrays: [] }))
    : record.sessions;
  return withCurrentState({ ...record, sessions, study: { ...study, updatedAt: now } });
}

export function newRecord(form: Study, now: string): StudyRecord {
  const study = { ...form, closedAt: null, trays: [] };
  return withSetup({ study, sessions: [], responses: [] }, form, now);
}

export function withClosed(record: StudyRecord, closed: boolean, now: string): StudyRecord {
  const { study } = record;
  insist(study.state === (closed ? "running" : "closed"), "closing or reopening out of turn");
  return withCurrentState({
    ...record,
    study: { ...study, closedAt: closed ? now : null, updatedAt: now },
  });
}

/** Changes a session, which is begun if this is the first thing to happen in it. */
function inSession(
  record: StudyRecord,
  start: SessionStart,
  change: (session: Session) => Partial<Session>,
): StudyRecord {
  insist(takesAnswers(record.study), "the study takes no answers");
  const session = record.sessions.find(({ id }) => id === start.id) ?? {
    id: start.id,
    studyId: record.study.id,
    startedAt: start.startedAt,
    endedAt: null,
    openedTrays: [],
    desk: EMPTY_DESK,
  };
  const sessions = upserted(record.sessions, { ...session, ...change(session) });
  return withCurrentState({ ...record, sessions });
}

export function deskOf({ sessions }: StudyRecord, sessionId: string): Desk {
  return sessions.find(({ id }) => id === sessionId)?.desk ?? EMPTY_DESK;
}

export function withDesk(record: StudyRecord, start: SessionStart, changes: Partial<Desk>) {
  return inSession(record, start, ({ desk }) => ({ desk: { ...desk, ...changes } }));
}

/** The tray may be the one after the last, which is then dealt. */
export function withSheetOpened(record: StudyRecord, start: SessionStart, tray: number) {
  const { study } = record;
  insist(tray >= 1 && tray <= Math.min(study.trays.length + 1, MAX_TRAYS), "no such tray");
  insist(servesTray(study, tray), "another tablet's tray");
  return inSession({ ...record, study: withTrays(study, tray) }, start, ({ openedTrays }) => ({
    openedTrays: [...openedTrays.filter((other) => other !== tray), tray],
  }));
}

export function withSessionEnded(record: StudyRecord, sessionId: string, now: string): StudyRecord {
  const sessions = record.sessions.map((session) =>
    session.id === sessionId ? { ...session, endedAt: now, desk: EMPTY_DESK } : session,
  );
  return { ...record, sessions };
}

/** Stores an answer and clears the desk for the next. The same id again replaces it, so a retry never counts twice. */
export function withAnswer(
  record: StudyRecord,
  start: SessionStart,
  entry: Omit<SheetEntry, "sessionId">,
): StudyRecord {
  const { study, responses } = record;
  insist(servesTray(study, entry.tray), "another tablet's tray");
  const built = buildResponse(study, { ...entry, sessionId: start.id });
  const before = responses.find(({ id }) => id === entry.id);
  const response = before ? editedHere(before, built) : built;
  const firstTarget = responses.length > 0 ? study.firstTarget : study.targetPanelists;
  return inSession(
    { ...record, study: { ...study, firstTarget }, responses: upserted(responses, response) },
    start,
    () => ({ desk: EMPTY_DESK }),
  );
}

export function withResponseChanged(
  record: StudyRecord,
  id: string,
  changes: ResponseChanges,
): StudyRecord {
  const before = record.responses.find((response) => response.id === id);
  insist(before !== undefined, "no such response");
  const response = editedHere(before, { ...before, ...changes });
  insist(responseFits(record.study, response), "a response past a limit");
  const study = changes.excluded ? withTrayHome(record.study, response.tray) : record.study;
  return { ...record, study, responses: upserted(record.responses, response) };
}

export function withoutResponse(record: StudyRecord, id: string): StudyRecord {
  const { study, responses } = record;
  const tray = responses.find((response) => response.id === id)?.tray;
  insist(tray !== undefined, "no such response");
  return {
    ...record,
    study: { ...withTrayHome(study, tray), deletedResponses: [...study.deletedResponses, id] },
    responses: responses.filter((response) => response.id !== id),
  };
}
