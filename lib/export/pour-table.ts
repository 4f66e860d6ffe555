import { phraseOf } from "@/lib/i18n";
import type { Study } from "@/lib/methods/table";
import { say, type Message } from "@/lib/study/message";
import type { Table } from "@/lib/study/report";
import { letteredLabel } from "@/lib/study/samples";
import type { Tray } from "@/lib/study/shapes";
import { holderOf, isPart, sharesInForce } from "@/lib/study/shares";
import { ownTrays, pourCounts, type PourCount } from "@/lib/study/trays";

/** The first tablet's serving sheet has every tray; another tablet's has its own. */
export function traysToPour(study: Study): Tray[] {
  return isPart(study) ? ownTrays(study) : study.trays;
}

/** Which tablet serves a tray, where a serving sheet has the trays of several. */
export function holderMark(study: Study, tray: number): Message | undefined {
  const isShared = !isPart(study) && sharesInForce(study).length > 0;
  return isShared ? say("serving.holder", { n: holderOf(study, tray) }) : undefined;
}

/** A code that one cup alone carries needs no count beside it. */
function codeList({ byCode }: PourCount): string {
  return byCode
    .map(({ code, cups }) => (cups === 1 ? code : phraseOf("serving.codeCups", { code, cups })))
    .join(", ");
}

/** The key from codes to samples, with the cups to pour of each: on screen, on paper and in the summary. */
export function pourTable(study: Study): Table {
  return {
    title: say("serving.pour"),
    hint: "serving",
    columns: [say("field.samples"), say("serving.codes"), say("serving.cups")],
    rows: pourCounts({ ...study, trays: traysToPour(study) }).map((count, sample) => [
      letteredLabel(sample, count.label),
      codeList(count),
      count.total,
    ]),
    textColumns: 2,
  };
}
