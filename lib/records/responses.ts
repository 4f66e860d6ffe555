import equal from "fast-deep-equal";
import { LABEL_LENGTH, REMARK_LENGTH } from "@/lib/study/limits";
import { lengthFault } from "@/lib/study/problems";
import type { CommonResponse } from "@/lib/study/shapes";
import { codesInOrder, findTray, trayOf } from "@/lib/study/trays";
import { trimmed } from "@/lib/study/typed-text";
import { methodOf, type PanelResponse, type Study } from "@/lib/methods/table";

/** A finished sheet or ballot. */
export interface SheetEntry extends Pick<
  CommonResponse,
  "id" | "sessionId" | "source" | "tray" | "personId" | "panelistLabel" | "comment" | "submittedAt"
> {
  /** marks[page][item], as the method's sheet defines them. */
  marks: number[][];
}

/** The one test that a response passes to be stored, whether it comes from a sheet, paper or a file. */
export function responseFits(study: Study, response: PanelResponse): boolean {
  const tray = findTray(study, response.tray);
  return (
    tray !== undefined &&
    response.studyId === study.id &&
    (response.tastedTray === null || findTray(study, response.tastedTray) !== undefined) &&
    !lengthFault(response.panelistLabel, LABEL_LENGTH) &&
    !lengthFault(response.comment, REMARK_LENGTH) &&
    !lengthFault(response.excludeReason, REMARK_LENGTH) &&
    equal(response.presentation, codesInOrder(tray)) &&
    methodOf(study.method).fits(study.config, tray, response.answers)
  );
}

/** Throws unless the entry is a whole and possible answer to its tray. */
export function buildResponse(study: Study, { marks, ...entry }: SheetEntry): PanelResponse {
  const method = methodOf(study.method);
  const tray = trayOf(study, entry.tray);
  const response = {
    ...entry,
    studyId: study.id,
    presentation: codesInOrder(tray),
    answers: method.collect(study.config, tray, marks),
    comment: trimmed(entry.comment),
    excluded: false,
    excludeReason: "",
    tastedTray: null,
    edits: {},
    twins: [],
  };
  const pageSizes = marks.map((page) => page.length);
  if (
    !equal(pageSizes, method.sheet(study.config, tray).pageSizes) ||
    !responseFits(study, response)
  )
    throw new RangeError("The answers do not fit their tray");
  return response;
}
