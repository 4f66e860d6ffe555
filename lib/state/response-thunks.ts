import type { PanelResponse } from "@/lib/methods/table";
import {
  withExcluded,
  withIncluded,
  withMovedToTray,
  withoutResponse,
} from "@/lib/records/answers";
import { withAnswerReassigned, withPersonReassigned } from "@/lib/records/identity";
import { changeStudy, changeStudyAndRoster } from "./changes";

export const excludeResponse = (
  { studyId, id }: PanelResponse,
  reason: string,
  tastedTray: number | null = null,
) => changeStudy(studyId, (record) => withExcluded(record, id, reason, tastedTray));

/** `insteadOf` are excluded in the same write, for the given reason. */
export const includeResponse = (
  { studyId, id }: PanelResponse,
  { insteadOf, reason }: { insteadOf: readonly PanelResponse[]; reason: string } = {
    insteadOf: [],
    reason: "",
  },
) =>
  changeStudy(studyId, (record) =>
    insteadOf.reduce(
      (changed, other) => withExcluded(changed, other.id, reason),
      withIncluded(record, id),
    ),
  );

export const deleteResponse = ({ studyId, id }: PanelResponse) =>
  changeStudy(studyId, (record, now) => withoutResponse(record, id, now), { failure: "delete" });

export const moveResponse = ({ studyId, id }: PanelResponse, tray: number) =>
  changeStudy(studyId, (record) => withMovedToTray(record, id, tray));

export const reassignAnswer = ({ studyId, id }: PanelResponse, label: string) =>
  changeStudyAndRoster(studyId, (held, _, newId) => withAnswerReassigned(held, id, label, newId()));

export const reassignPerson = (
  { studyId, personId }: Pick<PanelResponse, "studyId" | "personId">,
  label: string,
) =>
  changeStudyAndRoster(studyId, (held, _, newId) =>
    withPersonReassigned(held, personId, label, newId()),
  );
