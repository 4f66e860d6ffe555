import { phrase } from "@/lib/i18n";
import type { Wording } from "@/lib/study/message";

/** HTML in which all text is already escaped. */
export interface Markup {
  html: string;
}

type Part = Markup | Wording | false | undefined | Part[];

function htmlOf(part: Part): string {
  if (part === false || part === undefined) return "";
  if (Array.isArray(part)) return part.map(htmlOf).join("");
  if (typeof part === "object" && "html" in part) return part.html;
  return phrase(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag. Whatever is put into it stays text unless it is Markup itself; lists are joined. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: literals.map((literal, index) => literal + htmlOf(parts.at(index))).join("") };
}
