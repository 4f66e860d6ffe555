import type { CommonResponse } from "./shapes";
import { searchKey } from "./typed-text";

type Labelled = Pick<CommonResponse, "panelistLabel">;

export function isLabelUsed(label: string, responses: readonly Labelled[]): boolean {
  const key = searchKey(label);
  return key !== "" && responses.some((response) => searchKey(response.panelistLabel) === key);
}

export function unusedLabel(responses: readonly Labelled[]): string {
  for (let number = responses.length + 1; ; number++) {
    const label = `P${String(number).padStart(2, "0")}`;
    if (!isLabelUsed(label, responses)) return label;
  }
}

/** The label is optional; the tray's number stands in, so that exported rows can still be told apart. */
export function shownLabel({
  panelistLabel,
  tray,
}: Labelled & Pick<CommonResponse, "tray">): string {
  return panelistLabel === "" ? `#${tray}` : panelistLabel;
}
