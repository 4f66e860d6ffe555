import { isWholeWithin, LABEL_LENGTH, type Bounds } from "./limits";
import { say, type Message } from "./message";
import { sameTextKey, textLength } from "./typed-text";

export interface Problem {
  /** The form field beside which it is shown, such as `samples.1`. */
  field: string;
  message: Message;
  /** Past a limit or unreadable, so not even a draft can hold it. */
  refused: boolean;
}

export function incomplete(field: string, message: Message): Problem {
  return { field, message, refused: false };
}

export function lengthFault(text: string, max: number): Message | undefined {
  const length = textLength(text);
  return length > max ? say("problem.tooLong", { max, length }) : undefined;
}

export function checkOptionalText(field: string, text: string, max = LABEL_LENGTH): Problem[] {
  const message = lengthFault(text, max);
  return message ? [{ field, message, refused: true }] : [];
}

export function checkText(field: string, text: string, max = LABEL_LENGTH): Problem[] {
  return textLength(text) === 0
    ? [incomplete(field, say("problem.required"))]
    : checkOptionalText(field, text, max);
}

export function checkNumber(field: string, value: number, bounds: Bounds): Problem[] {
  if (isWholeWithin(value, bounds)) return [];
  return [{ field, message: say("problem.wholeNumber", { ...bounds }), refused: true }];
}

export function checkCount(field: string, count: number, bounds: Bounds): Problem[] {
  return isWholeWithin(count, bounds)
    ? []
    : [incomplete(field, say("problem.count", { ...bounds }))];
}

export function checkDistinct(field: string, texts: readonly string[]): Problem[] {
  const keys = texts.map(sameTextKey);
  return keys.flatMap((key, index) =>
    key !== "" && keys.indexOf(key) < index
      ? [incomplete(`${field}.${index}`, say("problem.repeated"))]
      : [],
  );
}

/** A list of names that results and exports must be able to tell apart. */
export function checkNames(field: string, names: readonly string[], bounds: Bounds): Problem[] {
  return [
    ...checkCount(field, names.length, bounds),
    ...names.flatMap((name, index) => checkText(`${field}.${index}`, name)),
    ...checkDistinct(field, names),
  ];
}
