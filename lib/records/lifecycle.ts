import equal from "fast-deep-equal";
import { asStudy, methodOf, type Study, type StudyRecord } from "@/lib/methods/table";
import type { StudyState } from "@/lib/study/shapes";
import { lastTrayOf, plannedTrays } from "@/lib/study/trays";
import { trimmed } from "@/lib/study/typed-text";
import { answersGiven, progressOf, withEvent } from "./history";
import { insist } from "./insist";
import { studyProblems } from "./readiness";
import { changesTrays, withTrays } from "./tray-plan";

// A study's setup and state. Each step, here and in the files that build on these, gives the record
// as it is to be stored, with what it did not touch left as it was.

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
  const edited = { ...study, name, targetPanelists, note, remarks };
  const count = Math.max(
    plannedTrays(edited),
    ...responses.map(lastTrayOf),
    ...study.shares.flatMap(({ trays }) => trays),
  );
  return withTrays({ ...edited, trays: study.trays.slice(0, count) }, count);
}

function redesigned(stored: Study, form: Study): Study {
  const { id, createdAt, closedAt, deletedResponses, history, handouts, ballotsOutdated } = stored;
  const study = asStudy({
    ...form,
    ...methodOf(form.method).deriveSamples?.(form),
    ...{ id, createdAt, closedAt, deletedResponses, history, handouts, ballotsOutdated },
  });
  return studyProblems(study, false).length > 0 ? study : withTrays(study, plannedTrays(study));
}

/** Whether ballots that were handed out for `before` say something that is no longer so. */
export function outdatesBallots(before: Study, after: Study): boolean {
  if (before.handouts.length === 0) return false;
  const printed = ({ method, config, trays, rounds, note }: Study) => [
    methodOf(method).sheet(config, trays[0]).view,
    rounds,
    note,
  ];
  return changesTrays(before, after) || !equal(printed(before), printed(after));
}

/** Ballots stay with their trays and people for as long as those are what was printed. */
function withHandoutsChecked(before: Study, after: Study): Study {
  const areVoid = changesTrays(before, after) || before.rounds !== after.rounds;
  return {
    ...after,
    handouts: areVoid ? [] : after.handouts.filter(({ tray }) => tray <= after.trays.length),
    ballotsOutdated: before.ballotsOutdated || outdatesBallots(before, after),
  };
}

/** Saves a setup form. Where the design is locked, only what is still editable is taken from it. */
export function withSetup(record: StudyRecord, form: Study, now: string): StudyRecord {
  const locked = isDesignLocked(record);
  insist(!studyProblems(form, locked).some(({ refused }) => refused), "a setup past a limit");
  const typed = tidied(form);
  const before = record.study;
  let study = withHandoutsChecked(
    before,
    locked ? withOpenFields(record, typed) : redesigned(before, typed),
  );
  const [from, to] = [before.targetPanelists, study.targetPanelists];
  if (from !== to && answersGiven(record) > 0)
    study = withEvent(study, { kind: "target", at: now, from, to });
  // Trays that were dealt anew have never been opened.
  const sessions = changesTrays(before, study)
    ? record.sessions.map((session) => ({ ...session, openedTrays: [] }))
    : record.sessions;
  return withCurrentState({ ...record, sessions, study: { ...study, updatedAt: now } });
}

export function newRecord(form: Study, now: string): StudyRecord {
  const study = { ...form, closedAt: null, trays: [] };
  return withSetup({ study, sessions: [], responses: [] }, form, now);
}

export function withClosed(record: StudyRecord, closed: boolean, at: string): StudyRecord {
  insist(
    record.study.state === (closed ? "running" : "closed"),
    "closing or reopening out of turn",
  );
  const study = withEvent(
    record.study,
    closed ? { kind: "closed", at, ...progressOf(record) } : { kind: "reopened", at },
  );
  return withCurrentState({
    ...record,
    study: { ...study, closedAt: closed ? at : null, updatedAt: at },
  });
}
