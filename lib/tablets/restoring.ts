import equal from "fast-deep-equal";
import type { PanelResponse, Study, StudyRecord } from "@/lib/methods/table";
import { editedHere, sidesAhead } from "@/lib/records/edits";
import { withEvent } from "@/lib/records/history";
import { withNames, type StudyAndRoster } from "@/lib/records/identity";
import { takesAnswers, withCurrentState } from "@/lib/records/lifecycle";
import { withTrays } from "@/lib/records/tray-plan";
import { isPart, servesTray } from "@/lib/study/shares";
import { lastTrayOf, ownTrays } from "@/lib/study/trays";
import { byId, labeller, linkedTo, rosterOf, withArrivals } from "./arrivals";
import { DESIGN, inOrderGiven, joinedSessions, sameDesign } from "./merge";
import { idsOfBallot } from "./twins";

// What a restore makes of a study in a file, given one of its family that is here.

/** A share as it was handed out, before any answer. */
export const isNewShare = ({ study, responses }: StudyRecord) =>
  isPart(study) && responses.length + study.deletedResponses.length === 0;

function hasSetupOf(here: Study, file: Study): boolean {
  if (here.updatedAt !== file.updatedAt) return here.updatedAt > file.updatedAt;
  const fields = ["remarks", "note", "targetPanelists", ...DESIGN] as const;
  return fields.every((field) => equal(here[field], file[field]));
}

function hasAnswersOf(here: StudyRecord, file: StudyRecord): boolean {
  const held = byId(here.responses);
  const known = new Set([...here.responses.flatMap(idsOfBallot), ...here.study.deletedResponses]);
  const broughtBack = new Set(
    here.study.history.flatMap((event) => (event.kind === "restored" ? [event.response] : [])),
  );
  return (
    file.study.deletedResponses.every((id) => !held.has(id) || broughtBack.has(id)) &&
    file.responses.every((response) => {
      const own = held.get(response.id);
      return own ? sidesAhead(response, own).length === 0 : known.has(response.id);
    })
  );
}

/** Whether the study here is the file's in the same or a later state, so that the file adds nothing. */
export function isSameOrLater(here: StudyRecord, file: StudyRecord): boolean {
  // A share that is opened again must lead to the answers so far, or its trays would be served twice.
  if (isNewShare(file)) {
    const holdsShare =
      here.study.tablet === file.study.tablet
        ? ownTrays(file.study).every(({ number }) => servesTray(here.study, number))
        : !isPart(here.study);
    return holdsShare && sameDesign(here.study, file.study);
  }
  const isMergedPart = isPart(file.study) && !isPart(here.study);
  const isSameHolder =
    here.study.tablet === file.study.tablet && hasSetupOf(here.study, file.study);
  return (isMergedPart || isSameHolder) && hasAnswersOf(here, file);
}

/** The study here that a file of one study brings answers for, if it does. One that is open goes first. */
export function homeOfAnswers(relatives: readonly StudyRecord[], file: StudyRecord) {
  const homes = relatives.filter(({ study }) => !isPart(study) && sameDesign(study, file.study));
  const isAnswers = isPart(file.study)
    ? !isNewShare(file)
    : homes.every((home) => !hasAnswersOf(home, file));
  if (!isAnswers) return undefined;
  const closed = homes.find((home) => isPart(file.study) && !hasAnswersOf(home, file));
  return homes.find(({ study }) => takesAnswers(study)) ?? closed;
}

/** The file's answers that were deleted here, and could come back. */
export function deletedHere(here: StudyRecord, file: StudyRecord): PanelResponse[] {
  const deleted = new Set(here.study.deletedResponses);
  const answers = file.responses.filter(({ id }) => deleted.has(id));
  return answers.length > 0 && sameDesign(here.study, file.study) ? answers : [];
}

/** Counted as an edit made here, so that a file which knows of the deletion does not repeat it. */
export function withBroughtBack(
  ours: StudyAndRoster,
  file: StudyAndRoster,
  at: string,
): StudyAndRoster {
  const theirs = linkedTo(ours, file);
  const back = { ...theirs.record, responses: deletedHere(ours.record, theirs.record) };
  const roster = withArrivals(ours.roster, rosterOf(back, theirs.roster));
  const { study, responses } = withNames(ours.record, roster);
  const labelled = labeller({ record: ours.record, roster });
  const added = withNames(back, roster).responses.map((response) => {
    const here = labelled({ ...response, studyId: study.id });
    return editedHere({ ...here, excluded: !here.excluded }, here);
  });
  const ids = new Set(added.flatMap(idsOfBallot));
  const record = withCurrentState({
    study: added.reduce(
      (changed, { id }) => withEvent(changed, { kind: "restored", at, response: id }),
      {
        ...withTrays(study, Math.max(0, ...added.map(lastTrayOf))),
        deletedResponses: study.deletedResponses.filter((id) => !ids.has(id)),
      },
    ),
    sessions: joinedSessions(ours.record, back),
    responses: [...responses, ...added].sort(inOrderGiven),
  });
  return { record, roster };
}

export function asCopy(
  { study, sessions, responses }: StudyRecord,
  id: string,
  name: string,
): StudyRecord {
  return {
    study: { ...study, id, name },
    sessions: sessions.map((session) => ({ ...session, studyId: id })),
    responses: responses.map((response) => ({ ...response, studyId: id })),
  };
}
