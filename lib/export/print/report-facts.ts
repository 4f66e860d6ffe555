import { textWidth } from "@/lib/charts/text";
import { phrase, phraseOf } from "@/lib/i18n";
import { historyLines } from "@/lib/records/history-words";
import { designFacts } from "@/lib/records/results";
import type { PanelResponse, Study, StudyRecord } from "@/lib/methods/table";
import { say } from "@/lib/study/message";
import type { DesignFact } from "@/lib/study/method";
import { letteredLabel } from "@/lib/study/samples";
import { pourCounts } from "@/lib/study/trays";
import { conductOf } from "../conduct";
import { markup, type Markup } from "./markup";

/** More codes than this, for one sample, tell a signer nothing. */
const MOST_CODES = 6;
/** In characters. A fact with a longer value has its line to itself. */
const LONGEST_PAIRED_VALUE = 20;
const MOST_REMARK_LINES = 4;

/** The method and its settings, and when and how the answers were given. */
export function designSection({ study, responses }: StudyRecord): Markup {
  const entry = ({ label, value }: DesignFact) => {
    const isLong = textWidth(phrase(value), 1) > LONGEST_PAIRED_VALUE;
    return markup`<div class="${isLong ? "long" : ""}"><dt>${label}</dt><dd>${value}</dd></div>`;
  };
  const facts = [...designFacts(study), ...conductOf(study, responses)];
  return markup`<section><h2>${say("detail.design")}</h2><dl class="facts">${facts.map(entry)}</dl></section>`;
}

export function samplesSection(study: Study): Markup {
  const entries = pourCounts(study).map(({ label, byCode }, sample) => {
    // A reference cup is marked with a letter, and is the same on every tray.
    const [letters, digits] = [true, false].map((isLetter) =>
      byCode.map(({ code }) => code).filter((code) => /\D/.test(code) === isLetter),
    );
    const many = phraseOf("report.manyCodes", { n: digits.length });
    const codes = [...letters, ...(digits.length > MOST_CODES ? [many] : digits)].join(", ");
    return markup`<li><span>${letteredLabel(sample, label)}</span><b>${codes}</b></li>`;
  });
  return markup`<section><h2>${say("report.samples")}</h2><ul class="samples">${entries}</ul></section>`;
}

/** By tray and not by name, and each reason once. */
export function exclusionsSection(responses: readonly PanelResponse[]): Markup {
  const traysByReason = new Map<string, number[]>();
  for (const { excluded, excludeReason, tray } of [...responses].sort((a, b) => a.tray - b.tray)) {
    if (excluded)
      traysByReason.set(excludeReason, [...(traysByReason.get(excludeReason) ?? []), tray]);
  }
  const lines = [...traysByReason].map(([reason, trays]) =>
    say("report.exclusion", { trays: trays.join(", "), reason }),
  );
  const items = (lines.length > 0 ? lines : [say("summary.none")]).map(
    (line) => markup`<li>${line}</li>`,
  );
  return markup`<section class="note"><h2>${say("summary.exclusions")}</h2><ul class="run-on">${items}</ul></section>`;
}

export function historySection(study: Study): Markup | false {
  const items = historyLines(study).map((line) => markup`<li>${line}</li>`);
  return (
    items.length > 0 &&
    markup`<section class="note"><h2>${say("history.title")}</h2><ul class="run-on">${items}</ul></section>`
  );
}

/** Many short lines are run together, or they would take the page. */
export function remarksSection({ remarks }: Study): Markup {
  const lines = remarks.split(/[\r\n]+/).filter((line) => line.trim() !== "");
  const items = (lines.length > 0 ? lines : [say("summary.none")]).map(
    (line) => markup`<li>${line}</li>`,
  );
  return markup`<section class="note"><h2>${say("field.remarks")}</h2><ul class="${lines.length > MOST_REMARK_LINES ? "run-on" : ""}">${items}</ul></section>`;
}
