import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Wording } from "@/lib/study/message";
import ja from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof ja };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "ja",
  resources: { ja: { translation: ja } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Puts a message from the lower layers into Japanese. */
export function phrase(wording: Wording): string {
  if (typeof wording !== "object") return String(wording);
  // i18next fills placeholders one after another, so a sample named "{{b}}" would be filled in too.
  const template = String(i18n.getResource("ja", "translation", wording.key) ?? wording.key);
  return template.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) =>
    phrase(wording.values?.[name] ?? placeholder),
  );
}
