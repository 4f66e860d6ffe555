import type { StudyRecord } from "@/lib/methods/table";
import { recipientOf, takenIn, type StudyAndRoster, type Who } from "@/lib/records/identity";
import { peopleById } from "@/lib/records/roster";
import { pendingHandouts, sheetsOf } from "@/lib/records/rounds";
import { unusedMark } from "@/lib/study/panelist-labels";
import { derivedId, groupsOf, isCounted, peopleIn } from "@/lib/study/people";
import type { Handout } from "@/lib/study/shapes";
import { familyOf } from "@/lib/study/shares";
import { ownTrays, unansweredTrays } from "@/lib/study/trays";

// Which ballot is whose. The deal is stored as ballots go out, so that later answers cannot shift it.

/**
 * A handout for each open tray that has none. With rounds they go first to whoever has begun, then
 * to the `named`, and then a run each to new people, who get a mark.
 */
export function newHandouts(held: StudyAndRoster, named: readonly string[] = []): Handout[] {
  const { study, responses } = held.record;
  const handedOut = new Set(study.handouts.map(({ tray }) => tray));
  const open = unansweredTrays(held.record, ownTrays(study)).filter(
    ({ number }) => !handedOut.has(number),
  );
  if (open.length === 0) return [];

  const begun = study.rounds > 1 ? peopleIn(responses).filter(({ label }) => label !== "") : [];
  const waiting = [...new Set([...begun.map(({ id }) => id), ...named])];
  const marks = new Set(study.handouts.map(({ mark }) => mark));
  const isLabelTaken = takenIn(held);
  // The same on every tablet, so that a run which is keyed on two is one person's.
  const idOf = (mark: string) => derivedId(`${familyOf(study.id)} ${study.seed} ${mark}`);
  const isTaken = (mark: string) =>
    marks.has(mark) || isLabelTaken(mark) || peopleById(held.roster).has(idOf(mark));

  const dealt: Handout[] = [];
  while (dealt.length < open.length) {
    const tray = open[dealt.length].number;
    const known = waiting.shift();
    if (known === undefined && study.rounds === 1) {
      dealt.push({ tray, personId: null, mark: "" });
      continue;
    }
    const count = study.rounds - (known === undefined ? 0 : sheetsOf(held, known));
    if (count <= 0) continue;
    const mark = unusedMark(isTaken, Math.ceil(tray / study.rounds));
    marks.add(mark);
    for (const { number } of open.slice(dealt.length, dealt.length + count))
      dealt.push({ tray: number, personId: known ?? idOf(mark), mark });
  }
  return dealt;
}

export function withHandouts(record: StudyRecord, added: readonly Handout[]): StudyRecord {
  if (added.length === 0) return record;
  return { ...record, study: { ...record.study, handouts: [...record.study.handouts, ...added] } };
}

export function withBallotsCurrent(record: StudyRecord): StudyRecord {
  return { ...record, study: { ...record.study, ballotsOutdated: false } };
}

/** From here on the tablet does not offer these trays. */
export function withBallotsPrinted(held: StudyAndRoster): StudyRecord {
  return withBallotsCurrent(withHandouts(held.record, newHandouts(held)));
}

/** Gives the trays of the ballots that are still out back to the tablet. */
export function withBallotsRecalled(record: StudyRecord): StudyRecord {
  const pending = pendingHandouts(record);
  const handouts = record.study.handouts.filter((handout) => !pending.includes(handout));
  return withBallotsCurrent({ ...record, study: { ...record.study, handouts } });
}

/** Deals the open trays anew, to these people of the roster. */
export function withBallotsDealtTo(held: StudyAndRoster, named: readonly string[]): StudyRecord {
  const recalled = withBallotsRecalled(held.record);
  const record = withHandouts(recalled, newHandouts({ ...held, record: recalled }, named));
  const ballotsOutdated = pendingHandouts(held.record).length > 0;
  return { ...record, study: { ...record.study, ballotsOutdated } };
}

export interface Turn extends Who {
  tray: number;
  /** Which of that person's rounds it is, from 1. */
  round: number;
}

/** Whose each tray is, by its counted answer or else by the handouts. */
export function turnsOf(held: StudyAndRoster, handouts: readonly Handout[]): Map<number, Turn> {
  const counted = held.record.responses.filter(isCounted);
  const served = new Set(counted.map(({ tray }) => tray));
  const onPaper = [
    ...counted.filter(({ source }) => source === "paper"),
    ...handouts.flatMap((handout) => {
      const who = served.has(handout.tray) ? undefined : recipientOf(held, handout);
      return who ? [{ ...who, tray: handout.tray }] : [];
    }),
  ].sort((a, b) => a.tray - b.tray);
  const inOrder = [...counted.filter(({ source }) => source === "tablet"), ...onPaper];
  return new Map(
    groupsOf(inOrder, ({ personId }) => personId).flatMap((own) =>
      own.map(({ tray, personId, panelistLabel }, index): [number, Turn] => [
        tray,
        { tray, personId, panelistLabel, round: index + 1 },
      ]),
    ),
  );
}

/** Whose each tray is, or would be if the rest of the ballots were printed now. */
export const plannedTurns = (held: StudyAndRoster) =>
  turnsOf(held, [...held.record.study.handouts, ...newHandouts(held)]);

/** By tray, who is to have the ballots that are out. */
export function recipientsOf(held: StudyAndRoster): Map<number, string | undefined> {
  return new Map(
    pendingHandouts(held.record).map((handout) => [
      handout.tray,
      recipientOf(held, handout)?.panelistLabel,
    ]),
  );
}
