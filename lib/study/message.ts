import type strings from "@/locales/ja.json";

type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<typeof strings>;

/** Something to say, in no language yet. */
export interface Message {
  key: MessageKey;
  values?: Record<string, Wording>;
}

/** Strings and numbers are users' text or finished figures, and are shown as they are. */
export type Wording = Message | string | number;

export function say(key: MessageKey, values?: Message["values"]): Message {
  return { key, values };
}
