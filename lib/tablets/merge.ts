import equal from "fast-deep-equal";
import { groupByPerson, personKey } from "@/lib/study/people";
import { isPart } from "@/lib/study/shares";
import { doubledTrays } from "@/lib/study/trays";
import { arriving, byId, labelOf } from "./arrivals";
import { reconciled, wasEditedHere } from "@/lib/records/edits";
import { insist, isDesignLocked, withCurrentState, takesAnswers } from "@/lib/records/lifecycle";
import { morePeopleCautions } from "@/lib/records/results";
import type { PanelResponse, Study, StudyRecord } from "@/lib/methods/table";
import { withTrays } from "@/lib/records/tray-plan";

/** The id that a study shares with its restored copies. */
export function familyOf(id: string): string {
  return id.split("~")[0];
}

/** Whether an answer to one means the same in the other. */
export function sameDesign(ours: Study, theirs: Study): boolean {
  const shared = Math.min(ours.trays.length, theirs.trays.length);
  const meaningOf = ({ method, samples, config, alpha, orderMode, seed, rounds, trays }: Study) => [
    method,
    samples,
    config,
    alpha,
    orderMode,
    seed,
    rounds,
    trays.slice(0, shared),
  ];
  return shared > 0 && equal(meaningOf(ours), meaningOf(theirs));
}

const inOrderGiven = (a: PanelResponse, b: PanelResponse) =>
  Date.parse(a.submittedAt) - Date.parse(b.submittedAt) ||
  a.tray - b.tray ||
  (a.id < b.id ? -1 : 1);

/** Adds another copy's answers. Doing it again, or with an older copy, changes nothing. */
export function withMerged(ours: StudyRecord, theirs: StudyRecord): StudyRecord {
  const { study } = ours;
  insist(takesAnswers(study) && !isPart(study), "the study takes no answers");
  insist(
    familyOf(study.id) === familyOf(theirs.study.id) && sameDesign(study, theirs.study),
    "another study",
  );

  const held = byId(ours.responses);
  const deleted = new Set(study.deletedResponses);
  for (const id of theirs.study.deletedResponses) {
    const response = held.get(id);
    if (response && wasEditedHere(response)) continue;
    deleted.add(id);
    held.delete(id);
  }
  for (const response of arriving({ ...ours, responses: [...held.values()] }, theirs)) {
    const present = held.get(response.id);
    if (!deleted.has(response.id))
      held.set(response.id, present ? reconciled(present, response) : response);
  }

  const merged = [...held.values()];
  const responses = equal(merged, ours.responses) ? ours.responses : merged.sort(inOrderGiven);
  const sessions = theirs.sessions
    .filter(({ id }) => !ours.sessions.some((session) => session.id === id))
    .map((session) => ({ ...session, studyId: study.id }));
  return withCurrentState({
    study: {
      ...withTrays(study, Math.max(0, ...responses.map(({ tray }) => tray))),
      firstTarget:
        isDesignLocked(ours) || !isDesignLocked(theirs)
          ? study.firstTarget
          : theirs.study.firstTarget,
      deletedResponses: [...deleted],
    },
    sessions: [...ours.sessions, ...sessions],
    responses,
  });
}

/** What a merge would do, for the leader to see first. */
export function mergePreview(ours: StudyRecord, copies: readonly StudyRecord[]) {
  const { study, responses } = copies.reduce(withMerged, ours);
  const [before, after] = [byId(ours.responses), byId(responses)];
  const offered = byId(copies.flatMap((copy) => copy.responses));
  const added = responses.filter(({ id }) => !before.has(id));
  // Somebody whose earlier answers came from the same file is no news.
  const namesHere = new Set(
    ours.responses
      .filter(({ id }) => !offered.has(id))
      .map(labelOf)
      .map(personKey),
  );
  const newPeople = groupByPerson(added, labelOf).map(([first]) => first);
  return {
    changesAnything:
      responses !== ours.responses ||
      study.deletedResponses.length > ours.study.deletedResponses.length,
    added: added.length,
    addedExcluded: added.filter(({ excluded }) => excluded).length,
    changed: responses.filter(
      (response) => before.has(response.id) && before.get(response.id) !== response,
    ).length,
    removed: ours.responses.filter(({ id }) => !after.has(id)).length,
    keptOut: [...offered.keys()].filter((id) => !after.has(id)).length,
    samePeople: newPeople
      .map(labelOf)
      .filter((label) => label !== "" && namesHere.has(personKey(label))),
    relabelled: newPeople
      .filter(({ id, panelistLabel }) => offered.get(id)?.panelistLabel !== panelistLabel)
      .map(labelOf),
    doubledTrays: doubledTrays(responses),
    cautions: morePeopleCautions(study, responses),
  };
}

export type MergePreview = ReturnType<typeof mergePreview>;
