import type { StudyRecord } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { isActive } from "@/lib/records/roster";
import { insist } from "@/lib/records/insist";
import { takesAnswers, withCurrentState } from "@/lib/records/lifecycle";
import { isWholeWithin, TABLETS } from "@/lib/study/limits";
import { HOME_TABLET, holderOf, isPart, sharesInForce, splitTrays } from "@/lib/study/shares";
import { numbersOf, plannedTrays, unansweredTrays } from "@/lib/study/trays";

export function traysToSplit(record: StudyRecord): number[] {
  const { study } = record;
  return numbersOf(unansweredTrays(record, study.trays.slice(0, plannedTrays(study))));
}

/** The trays of a tablet's share whose answers have not come back. */
function traysOutOn(record: StudyRecord, tablet: number): number[] {
  const open = numbersOf(unansweredTrays(record, record.study.trays));
  return open.filter((number) => holderOf(record.study, number) === tablet);
}

export function tabletsStillOut(record: StudyRecord): number[] {
  const tablets = sharesInForce(record.study).map(({ tablet }) => tablet);
  return tablets.filter((tablet) => traysOutOn(record, tablet).length > 0);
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

/**
 * What another tablet is given: the design and its trays that still need an answer, but nobody's
 * answers. It knows of the other shares, in case it has to take over.
 */
export function partFor(record: StudyRecord, tablet: number): StudyRecord {
  const trays = traysOutOn(record, tablet);
  insist(tablet !== HOME_TABLET && trays.length > 0, "that tablet has nothing to serve");
  const others = record.study.shares.filter((share) => share.tablet !== tablet);
  const study = {
    ...record.study,
    tablet,
    shares: [...others, { tablet, trays, takenBack: false }],
    closedAt: null,
    deletedResponses: [],
    history: record.study.history.filter((event) => !("response" in event)),
  };
  return withCurrentState({ study, sessions: [], responses: [] });
}

/** A part with the active roster, which the other tablet is to keep though nobody has answered there yet. */
export function shareFor({ record, roster }: StudyAndRoster, tablet: number): StudyAndRoster {
  const listed = roster.filter(isActive).map((one) => ({ ...one, standing: "listed" as const }));
  return { record: partFor(record, tablet), roster: listed };
}

/** Makes a part the first tablet, in place of one that is lost, whose trays it takes on. */
export function withTakenOver(record: StudyRecord): StudyRecord {
  const { study } = record;
  insist(isPart(study), "the first tablet has nothing to take over");
  return withShareTakenBack({ ...record, study: { ...study, tablet: HOME_TABLET } }, study.tablet);
}
