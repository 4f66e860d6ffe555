import type { StudyRecord } from "@/lib/methods/table";
import { MAX_TRAYS } from "@/lib/study/limits";
import type { Desk, Session } from "@/lib/study/shapes";
import { servesTray } from "@/lib/study/shares";
import { insist } from "./insist";
import { takesAnswers, withCurrentState } from "./lifecycle";

export const EMPTY_DESK: Desk = { tray: null, label: null, unfinished: false };
const UNUSED = { desk: EMPTY_DESK, booth: { people: null, openedTrays: [] } };

export type SessionStart = Pick<Session, "id" | "startedAt">;

export function upserted<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}

/** A session is stored only once something has happened in it. */
export function sessionOf(
  { study, sessions }: StudyRecord,
  { id, startedAt }: SessionStart,
): Session {
  return (
    sessions.find((session) => session.id === id) ?? {
      id,
      studyId: study.id,
      startedAt,
      endedAt: null,
      openedTrays: [],
      ...UNUSED,
    }
  );
}

export function withSession(
  record: StudyRecord,
  start: SessionStart,
  change: (session: Session) => Partial<Session>,
): StudyRecord {
  insist(takesAnswers(record.study), "the study takes no answers");
  const session = sessionOf(record, start);
  const sessions = upserted(record.sessions, { ...session, ...change(session) });
  return withCurrentState({ ...record, sessions });
}

/** The tray may be the one after the last, which is stored only with its answer. */
export function withTrayOpened(record: StudyRecord, start: SessionStart, tray: number) {
  const { study } = record;
  insist(tray >= 1 && tray <= Math.min(study.trays.length + 1, MAX_TRAYS), "no such tray");
  insist(servesTray(study, tray), "another tablet's tray");
  return withSession(record, start, ({ openedTrays }) => ({
    openedTrays: [...openedTrays.filter((other) => other !== tray), tray],
  }));
}

/** Without what was typed at its desk, which may be a name. */
export const cleared = (session: Session): Session => ({ ...session, ...UNUSED });

export function withSessionEnded(record: StudyRecord, sessionId: string, now: string): StudyRecord {
  const sessions = record.sessions.map((session) =>
    session.id === sessionId ? { ...cleared(session), endedAt: now } : session,
  );
  return { ...record, sessions };
}
