import { sum } from "@/lib/stats/arrays";
import { MAX_TRAYS } from "./limits";
import { isCounted } from "./people";
import type { CommonResponse, CommonStudy, Cup, Session, Tray } from "./shapes";
import { isPart, servesTray, type Sharing } from "./shares";

/**
 * `opened`: somebody may have tasted it, but it has no response. `excluded`: it has only excluded
 * ones. `paper`: its ballot was handed out. `elsewhere`: another tablet is to serve it.
 */
export type TrayStatus = "free" | "opened" | "excluded" | "paper" | "elsewhere" | "served";

type TrayUse = Pick<CommonResponse, "tray" | "excluded" | "tastedTray">;

interface TrayHistory {
  study: Pick<CommonStudy, "trays" | "handouts"> & Sharing;
  sessions: readonly Pick<Session, "openedTrays">[];
  responses: readonly TrayUse[];
}

/** The highest tray that a response names, which the study must go on holding. */
export const lastTrayOf = ({ tray, tastedTray }: TrayUse) => Math.max(tray, tastedTray ?? 0);

export function plannedTrays(study: Pick<CommonStudy, "targetPanelists" | "rounds">): number {
  return study.targetPanelists * study.rounds;
}

/** What this tablet's progress is counted against: the whole plan, or a part's own trays. */
export function expectedAnswers(study: CommonStudy): number {
  return isPart(study) ? ownTrays(study).length : plannedTrays(study);
}

export function ownTrays(study: CommonStudy): Tray[] {
  return study.trays.filter(({ number }) => servesTray(study, number));
}

export function findTray({ trays }: Pick<CommonStudy, "trays">, number: number): Tray | undefined {
  return number >= 1 ? trays.at(number - 1) : undefined;
}

export function trayOf(study: Pick<CommonStudy, "trays">, number: number): Tray {
  const tray = findTray(study, number);
  if (!tray) throw new RangeError("The study has no such tray");
  return tray;
}

export function cupsInOrder(tray: Tray): Cup[] {
  return [...tray.references, ...tray.cups];
}

export function codesInOrder(tray: Tray): string[] {
  return cupsInOrder(tray).map((cup) => cup.code);
}

/** The status of each tray, in the order of the study's trays. */
export function trayStatuses({ study, sessions, responses }: TrayHistory): TrayStatus[] {
  const opened = new Set(sessions.flatMap(({ openedTrays }) => openedTrays));
  const onPaper = new Set(study.handouts.map(({ tray }) => tray));
  const counted = new Set(responses.filter(isCounted).map(({ tray }) => tray));
  const spoilt = new Set(responses.map(({ tray, tastedTray }) => tastedTray ?? tray));
  return study.trays.map(({ number }) => {
    if (counted.has(number)) return "served";
    if (!servesTray(study, number)) return "elsewhere";
    if (spoilt.has(number)) return "excluded";
    if (onPaper.has(number)) return "paper";
    return opened.has(number) ? "opened" : "free";
  });
}

/** Those of the trays that have no counted answer. */
export function unansweredTrays(
  { responses }: Pick<TrayHistory, "responses">,
  among: readonly Tray[],
): Tray[] {
  const counted = new Set(responses.filter(isCounted).map(({ tray }) => tray));
  return among.filter(({ number }) => !counted.has(number));
}

export const numbersOf = (trays: readonly Tray[]) => trays.map(({ number }) => number);

/** Somebody may have tasted from its cups, and it still needs an answer. */
export function needsPouringAgain(status: TrayStatus | undefined) {
  return status === "opened" || status === "excluded";
}

/** The tray of this tablet's whose sheet was opened last, or 0. */
export function lastOpenedTray({ study, sessions }: Omit<TrayHistory, "responses">): number {
  const opened = sessions.flatMap(({ openedTrays }) => openedTrays);
  return opened.filter((number) => servesTray(study, number)).at(-1) ?? 0;
}

/**
 * The number of the tray to offer next, or null where there is none. Gaps within the plan are
 * filled before any tray is added, so that the orders stay balanced despite drop-outs.
 */
export function offeredTray(
  statuses: readonly TrayStatus[],
  planned: number,
  lastOpened: number,
): number | null {
  const having = (...wanted: TrayStatus[]) =>
    statuses.flatMap((status, index) => (wanted.includes(status) ? [index + 1] : []));
  for (const numbers of [having("free", "opened"), having("excluded")]) {
    const gaps = numbers.filter((number) => number <= planned);
    if (gaps.length > 0) return gaps.find((number) => number > lastOpened) ?? gaps[0];
  }
  const mayAdd = statuses.length < MAX_TRAYS && !statuses.includes("elsewhere");
  const added = mayAdd ? statuses.length + 1 : null;
  return having("free", "opened", "excluded").at(0) ?? added;
}

/** The trays that have more than one counted response. */
export function doubledTrays(responses: TrayHistory["responses"]): number[] {
  const counted = responses.filter(isCounted).map(({ tray }) => tray);
  const repeats = counted.filter((tray, index) => counted.indexOf(tray) < index);
  return [...new Set(repeats)].sort((a, b) => a - b);
}

export interface PourCount {
  label: string;
  total: number;
  byCode: { code: string; cups: number }[];
}

/** How many cups of each sample to pour, and under which codes. */
export function pourCounts({
  samples,
  trays,
}: Pick<CommonStudy, "samples" | "trays">): PourCount[] {
  const tallies = samples.map(() => new Map<string, number>());
  for (const { code, sample } of trays.flatMap(cupsInOrder)) {
    tallies[sample].set(code, (tallies[sample].get(code) ?? 0) + 1);
  }
  return samples.map(({ label }, sample) => {
    const byCode = [...tallies[sample]].map(([code, cups]) => ({ code, cups }));
    byCode.sort((a, b) => (a.code < b.code ? -1 : 1));
    return { label, byCode, total: sum(byCode.map(({ cups }) => cups)) };
  });
}
