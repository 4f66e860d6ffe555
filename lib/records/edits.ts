import equal from "fast-deep-equal";
import type { PanelResponse } from "@/lib/methods/table";

type Side = keyof PanelResponse["edits"];

/** What can change in a stored response. Sides change apart, so a label mended here does not keep out an exclusion made elsewhere. */
export const SIDES: Record<Side, (response: PanelResponse) => Partial<PanelResponse>> = {
  person: ({ personId, panelistLabel }) => ({ personId, panelistLabel }),
  exclusion: ({ excluded, excludeReason, tastedTray }) => ({ excluded, excludeReason, tastedTray }),
  content: ({ tray, presentation, answers, comment }) => ({ tray, presentation, answers, comment }),
};
const SIDE_NAMES = Object.keys(SIDES) as Side[];

const countOf = ({ edits }: PanelResponse, side: Side) => edits[side]?.count ?? 0;

/** `after`, remembering the sides on which it has left `before`. */
export function editedHere(before: PanelResponse, after: PanelResponse): PanelResponse {
  const edits = { ...before.edits };
  for (const side of SIDE_NAMES) {
    if (!equal(SIDES[side](before), SIDES[side](after)))
      edits[side] = { count: countOf(before, side) + 1, here: true };
  }
  return { ...after, edits };
}

export function wasEditedHere({ edits }: PanelResponse): boolean {
  return SIDE_NAMES.some((side) => edits[side]?.here);
}

/** Another tablet's response, whose edits were therefore not made on this one. */
export function editedElsewhere(response: PanelResponse): PanelResponse {
  const edits: PanelResponse["edits"] = {};
  for (const side of SIDE_NAMES) {
    if (response.edits[side]) edits[side] = { count: countOf(response, side), here: false };
  }
  return { ...response, edits };
}

function isLater(theirs: PanelResponse, ours: PanelResponse, side: Side): boolean {
  if (ours.edits[side]?.here || !theirs.edits[side]) return false;
  const lead = countOf(theirs, side) - countOf(ours, side);
  // Between two tablets' edits any fixed rule will do, as long as the order of files does not decide.
  return (
    lead > 0 ||
    (lead === 0 && JSON.stringify(SIDES[side](theirs)) > JSON.stringify(SIDES[side](ours)))
  );
}

/** Two copies of one response made one: each side as it was edited here, or else as it was edited last. */
export function reconciled(ours: PanelResponse, theirs: PanelResponse): PanelResponse {
  return SIDE_NAMES.filter((side) => isLater(theirs, ours, side)).reduce(
    (response, side) => ({
      ...response,
      ...SIDES[side](theirs),
      edits: { ...response.edits, [side]: theirs.edits[side] },
    }),
    ours,
  );
}

/** The sides on which `theirs` says something that `ours` has not taken in or moved on from. */
export function sidesAhead(theirs: PanelResponse, ours: PanelResponse): Side[] {
  return SIDE_NAMES.filter((side) => {
    const lead = countOf(theirs, side) - countOf(ours, side);
    // A person's name and id also change with the roster, which counts no edit.
    const mayDiffer = lead > 0 || (lead === 0 && side !== "person");
    return mayDiffer && !equal(SIDES[side](theirs), SIDES[side](ours));
  });
}

/** Whether the other tablet excluded or corrected it, and an edit made here stands against that. */
export function isOverruled(theirs: PanelResponse, ours: PanelResponse): boolean {
  const meet = (side: Side) => ours.edits[side]?.here === true && theirs.edits[side] !== undefined;
  return (
    (meet("exclusion") && theirs.excluded !== ours.excluded) ||
    (meet("content") && !equal(SIDES.content(theirs), SIDES.content(ours)))
  );
}

export const editCount = (response: PanelResponse) =>
  countOf(response, "exclusion") + countOf(response, "content");
