import { LABEL_LENGTH } from "@/lib/study/limits";
import { isSuggestedOn } from "@/lib/study/panelist-labels";
import { groupByPerson, personKey } from "@/lib/study/people";
import { seededDraw } from "@/lib/study/random";
import { HOME_TABLET } from "@/lib/study/shares";
import { withSuffix } from "@/lib/study/typed-text";
import { turnOf } from "@/lib/paper/ballots";
import { editedElsewhere } from "@/lib/records/edits";
import type { PanelResponse, Study, StudyRecord } from "@/lib/methods/table";

const TAG_LENGTH = 4;

export const byId = (responses: readonly PanelResponse[]) =>
  new Map(responses.map((response) => [response.id, response]));
export const labelOf = ({ panelistLabel }: PanelResponse) => panelistLabel;

/** Whether the app gave the response its label, at the desk or as the mark on a run of ballots. */
function hasAutomaticLabel({ panelistLabel, source, tray }: PanelResponse, study: Study): boolean {
  const isMark =
    source === "paper" &&
    study.rounds > 1 &&
    Number(/\d+$/.exec(panelistLabel)?.[0]) === turnOf(study, tray).person;
  return isMark || isSuggestedOn(study.tablet, panelistLabel);
}

/** Whether an automatic label from that tablet may be somebody else's here. */
function mayBeAnother(label: string, ours: StudyRecord, { tablet }: Study): boolean {
  // Every whole copy of a study suggests P01. A share's labels repeat only if two tablets opened its file.
  if (tablet === HOME_TABLET) return true;
  const trays = ours.study.shares.flatMap((share) => (share.tablet === tablet ? share.trays : []));
  return ours.responses.some(
    ({ tray, panelistLabel }) =>
      trays.includes(tray) && personKey(panelistLabel) === personKey(label),
  );
}

/** The label here of a person in the file, going by those of their responses that have arrived before. */
function knownLabel(own: PanelResponse[], known: Map<string, PanelResponse>, isAutomatic: boolean) {
  const met = own.flatMap(({ id, edits }) => (edits.label ? [] : (known.get(id) ?? [])));
  // A number that was given a name is that person's from then on. A changed name is a slip mended in one answer.
  const named = isAutomatic && groupByPerson(met, labelOf).length === 1 ? met[0] : undefined;
  return (met.find(({ edits }) => !edits.label) ?? named)?.panelistLabel;
}

/** The file's responses as this tablet would hold them, each person under the label that they have or get here. */
export function arriving(ours: StudyRecord, theirs: StudyRecord): PanelResponse[] {
  const known = byId(ours.responses);
  const offered = byId(theirs.responses);
  const others = { ...ours, responses: ours.responses.filter(({ id }) => !offered.has(id)) };
  return groupByPerson(theirs.responses, labelOf).flatMap((own) => {
    const [{ id, panelistLabel: label }] = own;
    const isAutomatic = hasAutomaticLabel(own[0], theirs.study);
    const tag = seededDraw(
      0,
      id,
    )(36 ** TAG_LENGTH)
      .toString(36)
      .padStart(TAG_LENGTH, "0");
    const apart =
      isAutomatic && mayBeAnother(label, others, theirs.study)
        ? withSuffix(label, `-${tag}`, LABEL_LENGTH)
        : label;
    const chosen = knownLabel(own, known, isAutomatic) ?? apart;
    return own.map((response) => ({
      ...editedElsewhere(response),
      studyId: ours.study.id,
      ...(personKey(chosen) !== personKey(label) && { panelistLabel: chosen }),
    }));
  });
}
