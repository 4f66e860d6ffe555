import { LABEL_LENGTH } from "./limits";
import { groupByPerson, personKey } from "./people";
import type { CommonResponse } from "./shapes";
import { HOME_TABLET } from "./shares";
import { withSuffix } from "./typed-text";

type Labelled = Pick<CommonResponse, "panelistLabel" | "excluded">;

/** Everyone who has answered, with the number of their answers that count. */
export function peopleIn(responses: readonly Labelled[]) {
  return groupByPerson(responses, ({ panelistLabel }) => panelistLabel).map((own) => ({
    label: own[0].panelistLabel,
    counted: own.filter(({ excluded }) => !excluded).length,
  }));
}

export function countedFor(label: string, responses: readonly Labelled[]): number {
  const key = personKey(label);
  return responses.filter(
    ({ panelistLabel, excluded }) => !excluded && key !== "" && personKey(panelistLabel) === key,
  ).length;
}

function firstUnused(
  responses: readonly Labelled[],
  from: number,
  labelOf: (number: number) => string,
) {
  const taken = new Set(responses.map(({ panelistLabel }) => personKey(panelistLabel)));
  let number = from;
  while (taken.has(personKey(labelOf(number)))) number++;
  return labelOf(number);
}

const prefixOf = (tablet: number) => (tablet === HOME_TABLET ? "P" : `${tablet}-P`);

/** `P07`, or `2-P07` on the second of several tablets. */
export function unusedLabel(responses: readonly Labelled[], tablet: number): string {
  const from = peopleIn(responses).length + 1;
  return firstUnused(
    responses,
    from,
    (number) => prefixOf(tablet) + String(number).padStart(2, "0"),
  );
}

/** Whether that tablet could have suggested it, so that it need not mean the same person on another. */
export function isSuggestedOn(tablet: number, label: string): boolean {
  return new RegExp(`^${prefixOf(tablet)}\\d{2,3}$`, "i").test(personKey(label));
}

/** `佐藤(2)`, for somebody else of the same name. */
export function namesakeLabel(label: string, responses: readonly Labelled[]): string {
  return firstUnused(responses, 2, (number) =>
    withSuffix(label.trim(), `(${number})`, LABEL_LENGTH),
  );
}

/** The label is optional; the tray's number stands in, so that exported rows can still be told apart. */
export function shownLabel({
  panelistLabel,
  tray,
}: Pick<CommonResponse, "panelistLabel" | "tray">): string {
  return panelistLabel === "" ? `#${tray}` : panelistLabel;
}
