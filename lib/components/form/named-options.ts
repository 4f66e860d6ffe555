import { phraseOf } from "@/lib/i18n";
import type { MessageKey } from "@/lib/study/message";

type OptionName<Key = MessageKey> = Key extends `option.${infer Name}` ? Name : never;

/** Options whose labels stand in the strings under their own values. */
export function namedOptions<Value extends OptionName>(...values: Value[]) {
  return values.map((value) => ({ value, label: phraseOf(`option.${value}`) }));
}
