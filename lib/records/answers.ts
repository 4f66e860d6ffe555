import type { PanelResponse, StudyRecord } from "@/lib/methods/table";
import { servesTray, withTrayHome } from "@/lib/study/shares";
import { isCounted } from "@/lib/study/people";
import type { Tray } from "@/lib/study/shapes";
import { codesInOrder, ownTrays, unansweredTrays } from "@/lib/study/trays";
import { trimmed } from "@/lib/study/typed-text";
import { editedHere } from "./edits";
import { withEvent } from "./history";
import { insist } from "./insist";
import { buildResponse, responseFits, type SheetEntry } from "./responses";
import { EMPTY_DESK, upserted, withSession, type SessionStart } from "./sessions";
import { withTrays } from "./tray-plan";

// What can happen to one of a study's responses.

function responseOf({ responses }: StudyRecord, id: string): PanelResponse {
  const response = responses.find((candidate) => candidate.id === id);
  insist(response !== undefined, "no such response");
  return response;
}

/** Stores an answer and clears the desk for the next. The same id again replaces it, so a retry never counts twice. */
export function withAnswer(
  record: StudyRecord,
  start: SessionStart,
  entry: Omit<SheetEntry, "sessionId">,
): StudyRecord {
  insist(servesTray(record.study, entry.tray), "another tablet's tray");
  insist(entry.tray <= record.study.trays.length + 1, "no such tray");
  const study = withTrays(record.study, entry.tray);
  const built = buildResponse(study, { ...entry, sessionId: start.id });
  const before = record.responses.find(({ id }) => id === entry.id);
  const response = before ? editedHere(before, { ...built, twins: before.twins }) : built;
  const responses = upserted(record.responses, response);
  return withSession({ ...record, study, responses }, start, () => ({ desk: EMPTY_DESK }));
}

export function withResponseChanged(
  record: StudyRecord,
  id: string,
  changes: Partial<PanelResponse>,
): StudyRecord {
  const before = responseOf(record, id);
  const response = editedHere(before, { ...before, ...changes });
  insist(responseFits(record.study, response), "a response past a limit");
  const study = changes.excluded ? withTrayHome(record.study, response.tray) : record.study;
  return { ...record, study, responses: upserted(record.responses, response) };
}

/** The tray's sheet was opened, but nobody had its cups. */
function untasted(record: StudyRecord, tray: number): StudyRecord {
  const sessions = record.sessions.map((session) => ({
    ...session,
    openedTrays: session.openedTrays.filter((number) => number !== tray),
  }));
  return { ...record, sessions };
}

/** In a mix-up the cups of `tastedTray` need pouring again, and those of the sheet's own tray do not. */
export function withExcluded(
  record: StudyRecord,
  id: string,
  reason: string,
  tastedTray: number | null = null,
): StudyRecord {
  const before = tastedTray === null ? record : untasted(record, responseOf(record, id).tray);
  const changes = { excluded: true, excludeReason: trimmed(reason), tastedTray };
  return withResponseChanged(before, id, changes);
}

/** The reason is kept, so that excluding it again takes no retyping. */
export const withIncluded = (record: StudyRecord, id: string) =>
  withResponseChanged(record, id, { excluded: false, tastedTray: null });

/** The other counted answers to a response's tray. */
export function rivalsOf({ responses }: StudyRecord, { id, tray }: PanelResponse): PanelResponse[] {
  return responses.filter((other) => other.id !== id && other.tray === tray && isCounted(other));
}

const onTray = (tray: Tray) => ({ tray: tray.number, presentation: codesInOrder(tray) });

/** The trays with no answer that have the cups which a response names. */
export function traysThatFit(record: StudyRecord, response: PanelResponse): Tray[] {
  const { study } = record;
  return unansweredTrays(record, ownTrays(study)).filter(
    (tray) =>
      tray.number !== response.tray && responseFits(study, { ...response, ...onTray(tray) }),
  );
}

/** For an answer that was stored under the wrong tray. It keeps its codes, and takes the samples that they have there. */
export function withMovedToTray(record: StudyRecord, id: string, number: number): StudyRecord {
  const response = responseOf(record, id);
  const tray = traysThatFit(record, response).find((candidate) => candidate.number === number);
  insist(tray !== undefined, "a tray that the answer does not fit");
  const study = withTrayHome(record.study, response.tray);
  return withResponseChanged({ ...untasted(record, response.tray), study }, id, onTray(tray));
}

export function withoutResponse(record: StudyRecord, id: string, at: string): StudyRecord {
  const { tray, twins } = responseOf(record, id);
  const study = withEvent(withTrayHome(record.study, tray), { kind: "deleted", at, response: id });
  const deletedResponses = [...study.deletedResponses, id, ...twins.map((twin) => twin.id)];
  return {
    ...record,
    study: { ...study, deletedResponses },
    responses: record.responses.filter((response) => response.id !== id),
  };
}
