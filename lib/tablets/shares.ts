import { isWholeWithin, TABLETS } from "@/lib/study/limits";
import { HOME_TABLET, isPart, sharesInForce, splitTrays } from "@/lib/study/shares";
import { plannedTrays, trayStatuses } from "@/lib/study/trays";
import { insist, withCurrentState, takesAnswers } from "@/lib/records/lifecycle";
import type { StudyRecord } from "@/lib/methods/table";

function unanswered(record: StudyRecord, numbers: readonly number[]): number[] {
  const statuses = trayStatuses(record);
  return numbers.filter((number) => statuses[number - 1] !== "served");
}

export function traysToSplit(record: StudyRecord): number[] {
  const planned = record.study.trays.slice(0, plannedTrays(record.study));
  return unanswered(
    record,
    planned.map(({ number }) => number),
  );
}

/** What each tablet would get, this one first. A number is never given twice, so neither are its labels. */
export function plannedShares(record: StudyRecord, tablets: number) {
  const { study } = record;
  const highest = Math.max(HOME_TABLET, ...study.shares.map(({ tablet }) => tablet));
  return splitTrays(study, traysToSplit(record), tablets).map((trays, index) => ({
    tablet: index === 0 ? HOME_TABLET : highest + index,
    trays,
    takenBack: false,
  }));
}

export function withShares(record: StudyRecord, tablets: number): StudyRecord {
  const { study } = record;
  insist(takesAnswers(study) && sharesInForce(study).length === 0, "the study cannot be split now");
  insist(
    isWholeWithin(tablets, TABLETS) && tablets <= traysToSplit(record).length,
    "too many tablets",
  );
  const shares = [...study.shares, ...plannedShares(record, tablets).slice(1)];
  return { ...record, study: { ...study, shares } };
}

export function withShareTakenBack(record: StudyRecord, tablet: number): StudyRecord {
  const { study } = record;
  insist(!isPart(study), "only the first tablet takes a share back");
  const shares = study.shares.map((share) =>
    share.tablet === tablet ? { ...share, takenBack: true } : share,
  );
  return { ...record, study: { ...study, shares } };
}

/** What another tablet is given: the design and its trays that still need an answer, but nobody's answers. */
export function partFor(record: StudyRecord, tablet: number): StudyRecord {
  const share = sharesInForce(record.study).find((candidate) => candidate.tablet === tablet);
  const trays = unanswered(record, share?.trays ?? []);
  insist(trays.length > 0, "that tablet has nothing to serve");
  const shares = [{ tablet, trays, takenBack: false }];
  const study = { ...record.study, tablet, shares, closedAt: null, deletedResponses: [] };
  return withCurrentState({ study, sessions: [], responses: [] });
}
