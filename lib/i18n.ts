import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { isolated } from "@/lib/study/bidi";
import { say, type Message, type Wording } from "@/lib/study/message";
import ja from "@/locales/ja.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

/** In one pass: i18next fills placeholders one after another, so a sample named "{{b}}" would be filled in too. */
function fill(template: string, values: Message["values"]): string {
  return template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) =>
    phrase(values?.[name] ?? placeholder),
  );
}

const i18n = createInstance();
const format = { type: "i18nFormat" as const, parse: fill };

void i18n
  .use(initReactI18next)
  .use(format)
  .init({ lng: "ja", resources: { ja: { translation: ja } }, initAsync: false });

/** Puts a message from the lower layers into Japanese. Users' text in it cannot reorder the rest. */
export function phrase(wording: Wording): string {
  if (typeof wording !== "object") return isolated(String(wording));
  const template = String(i18n.getResource("ja", "translation", wording.key) ?? wording.key);
  return fill(template, wording.values);
}

/** Outside React, and for rows, to which `useTranslation` would add a fifth of their time. */
export const phraseOf = (...message: Parameters<typeof say>) => phrase(say(...message));
