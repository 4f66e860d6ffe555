import equal from "fast-deep-equal";
import type { PanelResponse } from "@/lib/methods/table";
import type { StudyAndRoster } from "@/lib/records/identity";
import { morePeopleCautions } from "@/lib/records/results";
import { peopleById } from "@/lib/records/roster";
import { groupsOf } from "@/lib/study/people";
import { doubledTrays } from "@/lib/study/trays";
import { byId } from "./arrivals";
import { withMerged, type Encounters } from "./merge";
import { idsOfBallot } from "./twins";

export function withAllMerged(
  ours: StudyAndRoster,
  copies: readonly StudyAndRoster[],
  taken?: ReadonlySet<string>,
) {
  let held = ours;
  const met: Encounters = { overruled: [], sameBallots: [], disputes: [] };
  for (const copy of copies) {
    const merged = withMerged(held, copy, taken);
    held = { record: merged.record, roster: merged.roster };
    met.overruled.push(...merged.met.overruled);
    met.sameBallots.push(...merged.met.sameBallots);
    met.disputes.push(...merged.met.disputes);
  }
  return { ...held, met };
}

const labelOf = ({ panelistLabel }: PanelResponse) => panelistLabel;
const shown = ({ twins: _, edits: __, ...rest }: PanelResponse) => rest;

/** What a merge would do, for the leader to see first. */
export function mergePreview(
  ours: StudyAndRoster,
  copies: readonly StudyAndRoster[],
  taken?: ReadonlySet<string>,
) {
  const { record, roster, met } = withAllMerged(ours, copies, taken);
  const { study, responses } = record;
  const [before, after] = [byId(ours.record.responses), new Set(responses.flatMap(idsOfBallot))];
  const offered = byId(copies.flatMap((copy) => copy.record.responses));
  const added = responses.filter(({ id }) => !before.has(id));
  // Somebody whose earlier answers came from the same file is no news.
  const peopleHere = new Set(
    responses.filter(({ id }) => !offered.has(id)).map(({ personId }) => personId),
  );
  const newPeople = groupsOf(added, ({ personId }) => personId).map(([first]) => first);
  const isNamed = ({ personId }: PanelResponse) => peopleById(roster).has(personId);
  return {
    changesAnything:
      responses !== ours.record.responses ||
      study.deletedResponses.length > ours.record.study.deletedResponses.length,
    total: responses.length,
    added: added.length,
    addedExcluded: added.filter(({ excluded }) => excluded).length,
    changed: responses.filter((response) => {
      const earlier = before.get(response.id);
      return earlier && !equal(shown(earlier), shown(response));
    }).length,
    removed: ours.record.responses.filter(({ id }) => !after.has(id)).length,
    keptOut: [...offered.keys()].filter((id) => !after.has(id)).length,
    sameBallots: met.sameBallots.length + met.disputes.length,
    disputes: met.disputes,
    overruled: [...new Set(met.overruled.map(({ tray }) => tray))].sort((a, b) => a - b),
    samePeople: newPeople
      .filter((one) => isNamed(one) && peopleHere.has(one.personId))
      .map(labelOf),
    relabelled: newPeople
      .filter((one) => !isNamed(one) && offered.get(one.id)?.panelistLabel !== one.panelistLabel)
      .map(labelOf),
    doubledTrays: doubledTrays(responses),
    cautions: morePeopleCautions(study, responses),
  };
}

export type MergePreview = ReturnType<typeof mergePreview>;
