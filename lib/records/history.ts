import equal from "fast-deep-equal";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { isCounted } from "@/lib/study/people";
import type { Report } from "@/lib/study/report";
import { verdictShape, type StudyEvent } from "@/lib/study/shapes";
import { plannedTrays } from "@/lib/study/trays";

// Stopping or going on according to the results makes a false verdict likelier, so what happened is kept.

export type EventOf<Kind> = Extract<StudyEvent, { kind: Kind }>;

export function withEvent(study: Study, event: StudyEvent): Study {
  return { ...study, history: [...study.history, event] };
}

export function eventsOf<Kind extends StudyEvent["kind"]>({ history }: Study, kind: Kind) {
  return history.filter((event): event is EventOf<Kind> => event.kind === kind);
}

export function wasSeenBefore({ history }: Study, event?: StudyEvent): boolean {
  const earlier = event ? history.slice(0, history.indexOf(event)) : history;
  return earlier.some(({ kind }) => kind === "seen");
}

export function progressOf({ study, responses }: StudyRecord) {
  return { counted: responses.filter(isCounted).length, planned: plannedTrays(study) };
}

export const isComplete = ({ counted, planned }: ReturnType<typeof progressOf>) =>
  counted >= planned;

/** The planned answers still to come. A tray that is counted twice makes up for no other. */
export function answersMissing({ study, responses }: StudyRecord): number {
  const served = new Set(responses.filter(isCounted).map(({ tray }) => tray));
  return Math.max(0, plannedTrays(study) - served.size);
}

export function answersGiven({ study, responses }: StudyRecord): number {
  return responses.length + eventsOf(study, "deleted").length - eventsOf(study, "restored").length;
}

/** Notes that a verdict was shown, and keeps the first that came of closing and the first of the whole plan. */
export function withVerdictSeen(
  record: StudyRecord,
  { label, p }: Report["verdict"],
  at: string,
): StudyRecord {
  const verdict = verdictShape.safeParse(label.key).data;
  if (!verdict) return record;
  let { study } = record;
  if (!wasSeenBefore(study)) study = withEvent(study, { kind: "seen", at });

  const [progress, kept] = [progressOf(record), eventsOf(study, "result")];
  const isFirst = isComplete(progress)
    ? !kept.some(isComplete)
    : study.state === "closed" && kept.length === 0;
  if (isFirst) {
    const given = answersGiven(record);
    study = withEvent(study, { kind: "result", at, ...progress, given, verdict, p: p ?? null });
  }
  return study === record.study ? record : { ...record, study };
}

/** Both histories as one, in order of time and with each event once. */
export function joinedHistories(ours: StudyEvent[], theirs: readonly StudyEvent[]): StudyEvent[] {
  const news = theirs.filter((event) => !ours.some((known) => equal(known, event)));
  const timeOf = ({ at }: StudyEvent) => (at === null ? 0 : Date.parse(at));
  return news.length === 0 ? ours : [...ours, ...news].sort((a, b) => timeOf(a) - timeOf(b));
}
