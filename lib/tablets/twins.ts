import equal from "fast-deep-equal";
import type { PanelResponse } from "@/lib/methods/table";
import { editCount, editedHere, SIDES } from "@/lib/records/edits";

// One tray's ballot is one answer, on however many tablets it was keyed.

export const idsOfBallot = ({ id, twins }: PanelResponse) => [id, ...twins.map((twin) => twin.id)];

const areKnownTwins = (ours: PanelResponse, theirs: PanelResponse) =>
  idsOfBallot(theirs).some((id) => idsOfBallot(ours).includes(id));

/** For each of the file's ballots that is here under another id, the one here. */
export function twinsOf(ours: readonly PanelResponse[], theirs: readonly PanelResponse[]) {
  const unshared = (own: readonly PanelResponse[], others: readonly PanelResponse[]) => {
    const ids = new Set(others.map(({ id }) => id));
    return own.filter(({ id, source }) => source === "paper" && !ids.has(id));
  };
  const [free, arriving] = [new Set(unshared(ours, theirs)), unshared(theirs, ours)];
  const pairs = new Map<string, PanelResponse>();
  const likeliestFirst: (typeof areKnownTwins)[] = [
    areKnownTwins,
    (own, other) => own.tray === other.tray && own.excluded === other.excluded,
    (own, other) => own.tray === other.tray,
  ];
  for (const matches of likeliestFirst) {
    for (const other of arriving.filter(({ id }) => !pairs.has(id))) {
      const own = [...free].find((candidate) => matches(candidate, other));
      if (own && free.delete(own)) pairs.set(other.id, own);
    }
  }
  return pairs;
}

/** Whether the two keyings disagree in a way that the leader has not settled yet. */
export function areDisputed(ours: PanelResponse, theirs: PanelResponse): boolean {
  const isSettled = ours.twins.some(
    ({ id, edits }) => id === theirs.id && edits >= editCount(theirs),
  );
  const gist = ({ tray, answers, excluded }: PanelResponse) => [tray, answers, excluded];
  return !isSettled && !equal(gist(ours), gist(theirs));
}

/** Whether the file's ballot, if the leader takes it, is a second tasting of a tray whose first was excluded here. */
export const isSecondTasting = (ours: PanelResponse, theirs: PanelResponse) =>
  ours.excluded && !theirs.excluded && !areKnownTwins(ours, theirs);

/** The two as one response, which gains any name or comment that only the other tablet typed. */
export function asOneBallot(ours: PanelResponse, theirs: PanelResponse, takesTheirs: boolean) {
  const { personId, panelistLabel } =
    ours.panelistLabel === "" && theirs.panelistLabel !== "" ? theirs : ours;
  const edits = new Map(ours.twins.map((twin) => [twin.id, twin.edits]));
  for (const twin of [...theirs.twins, { id: theirs.id, edits: editCount(theirs) }])
    if (twin.id !== ours.id) edits.set(twin.id, Math.max(twin.edits, edits.get(twin.id) ?? 0));
  const taken = {
    ...ours,
    ...SIDES.content(theirs),
    ...SIDES.exclusion(theirs),
    comment: ours.comment,
  };
  return {
    ...(takesTheirs ? editedHere(ours, taken) : ours),
    personId,
    panelistLabel,
    comment: ours.comment || theirs.comment,
    twins: [...edits].map(([id, count]) => ({ id, edits: count })),
  };
}
