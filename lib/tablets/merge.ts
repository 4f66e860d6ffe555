import equal from "fast-deep-equal";
import type { PanelResponse, Study, StudyRecord } from "@/lib/methods/table";
import { editedElsewhere, isOverruled, reconciled, wasEditedHere } from "@/lib/records/edits";
import { joinedHistories } from "@/lib/records/history";
import { withNames, type StudyAndRoster } from "@/lib/records/identity";
import { insist } from "@/lib/records/insist";
import { takesAnswers, withCurrentState } from "@/lib/records/lifecycle";
import { cleared } from "@/lib/records/sessions";
import { withTrays } from "@/lib/records/tray-plan";
import { familyOf, isPart } from "@/lib/study/shares";
import { lastTrayOf } from "@/lib/study/trays";
import { byId, labeller, linkedTo, rosterOf, withArrivals } from "./arrivals";
import { areDisputed, asOneBallot, idsOfBallot, isSecondTasting, twinsOf } from "./twins";

export const DESIGN = [
  "method",
  "samples",
  "config",
  "alpha",
  "orderMode",
  "seed",
  "rounds",
] as const;

/** Whether an answer to one means the same in the other. */
export function sameDesign(ours: Study, theirs: Study): boolean {
  const shared = Math.min(ours.trays.length, theirs.trays.length);
  return (
    shared > 0 &&
    DESIGN.every((field) => equal(ours[field], theirs[field])) &&
    equal(ours.trays.slice(0, shared), theirs.trays.slice(0, shared))
  );
}

/** A file's sessions come without what was typed at their desks. */
export function joinedSessions({ study, sessions }: StudyRecord, theirs: StudyRecord) {
  const missing = theirs.sessions.filter(({ id }) => !sessions.some((own) => own.id === id));
  return [...sessions, ...missing.map((session) => ({ ...cleared(session), studyId: study.id }))];
}

export const inOrderGiven = (a: PanelResponse, b: PanelResponse) =>
  Date.parse(a.submittedAt) - Date.parse(b.submittedAt) ||
  a.tray - b.tray ||
  (a.id < b.id ? -1 : 1);

/** One ballot, as it was keyed here and on another tablet. */
export interface Twins {
  ours: PanelResponse;
  theirs: PanelResponse;
}

/** What a merge met that the leader must be told of, or asked. */
export interface Encounters {
  /** Responses that keep an edit made here against the file's exclusion, correction or deletion. */
  overruled: PanelResponse[];
  sameBallots: Twins[];
  disputes: Twins[];
}

function mergedResponses(ours: StudyRecord, theirs: StudyRecord, taken: ReadonlySet<string>) {
  const held = byId(ours.responses);
  const deleted = new Set(ours.study.deletedResponses);
  const met: Encounters = { overruled: [], sameBallots: [], disputes: [] };
  for (const id of theirs.study.deletedResponses) {
    const own = held.get(id);
    if (own && wasEditedHere(own)) met.overruled.push(own);
    else for (const gone of own ? idsOfBallot(own) : [id]) deleted.add(gone);
    if (deleted.has(id)) held.delete(id);
  }

  const arriving = theirs.responses.filter(
    (other) => held.has(other.id) || !idsOfBallot(other).some((id) => deleted.has(id)),
  );
  const twins = twinsOf([...held.values()], arriving);
  for (const other of arriving) {
    const [own, twin] = [held.get(other.id), twins.get(other.id)];
    const takesTheirs = twin !== undefined && areDisputed(twin, other) && taken.has(other.id);
    if (own && isOverruled(other, own)) met.overruled.push(own);
    if (twin)
      met[areDisputed(twin, other) ? "disputes" : "sameBallots"].push({
        ours: twin,
        theirs: other,
      });

    if (twin && !(takesTheirs && isSecondTasting(twin, other)))
      held.set(twin.id, asOneBallot(twin, other, takesTheirs));
    else held.set(other.id, own ? reconciled(own, other) : other);
  }
  return { responses: [...held.values()], deleted, met };
}

/** Of a part, whose plan and state are not the study's, only what became of its answers. */
function eventsToTake({ study }: StudyRecord, deleted: ReadonlySet<string>) {
  return study.history.filter((event) =>
    event.kind === "deleted" ? deleted.has(event.response) : !isPart(study),
  );
}

/**
 * Adds another copy's answers and people. Doing it again, or with an older copy, changes nothing.
 * A disputed ballot stays as it was keyed here, unless the file's is among the `taken`.
 */
export function withMerged(
  ours: StudyAndRoster,
  file: StudyAndRoster,
  taken: ReadonlySet<string> = new Set(),
): StudyAndRoster & { met: Encounters } {
  const { study } = ours.record;
  insist(takesAnswers(study) && !isPart(study), "the study takes no answers");
  insist(
    familyOf(study.id) === familyOf(file.record.study.id) && sameDesign(study, file.record.study),
    "another study",
  );

  const theirs = linkedTo(ours, file);
  const roster = withArrivals(ours.roster, rosterOf(theirs.record, theirs.roster));
  const here = withNames(ours.record, roster);
  const labelled = labeller({ record: here, roster });
  const arriving = withNames(theirs.record, roster).responses.map((response) =>
    labelled({ ...editedElsewhere(response), studyId: study.id }),
  );
  const { responses, deleted, met } = mergedResponses(
    here,
    { ...theirs.record, responses: arriving },
    taken,
  );

  const record = withCurrentState({
    study: {
      ...withTrays(study, Math.max(0, ...responses.map(lastTrayOf))),
      deletedResponses: [...deleted],
      history: joinedHistories(study.history, eventsToTake(theirs.record, deleted)),
    },
    sessions: joinedSessions(here, theirs.record),
    responses: equal(responses, ours.record.responses)
      ? ours.record.responses
      : responses.sort(inOrderGiven),
  });
  return { record, roster, met };
}
