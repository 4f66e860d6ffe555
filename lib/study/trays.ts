import { sum } from "@/lib/stats/arrays";
import { MAX_TRAYS } from "./limits";
import type { CommonResponse, CommonStudy, Cup, Tray } from "./shapes";

/** `repour`: served, but every response to it was excluded. */
export type TrayStatus = "free" | "repour" | "served";

type TrayUse = Pick<CommonResponse, "tray" | "excluded">;

export function cupsInOrder(tray: Tray): Cup[] {
  return [...tray.references, ...tray.cups];
}

export function codesInOrder(tray: Tray): string[] {
  return cupsInOrder(tray).map((cup) => cup.code);
}

export function trayStatuses(trayCount: number, responses: readonly TrayUse[]): TrayStatus[] {
  const statuses = new Array<TrayStatus>(trayCount).fill("free");
  for (const { tray, excluded } of responses) {
    if (!excluded) statuses[tray - 1] = "served";
    else if (statuses[tray - 1] === "free") statuses[tray - 1] = "repour";
  }
  return statuses;
}

/**
 * The number of the tray to offer next, or null at the limit. Gaps within the target are
 * filled before any tray is added, so that the orders stay balanced despite drop-outs.
 */
export function offeredTray(
  statuses: readonly TrayStatus[],
  target: number,
  lastShown: number,
): number | null {
  const planned = statuses.slice(0, target);
  for (const wanted of ["free", "repour"] as const) {
    const later = planned.indexOf(wanted, lastShown);
    const found = later >= 0 ? later : planned.indexOf(wanted);
    if (found >= 0) return found + 1;
  }
  const spare = statuses.findIndex((status) => status !== "served");
  if (spare >= 0) return spare + 1;
  return statuses.length < MAX_TRAYS ? statuses.length + 1 : null;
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
