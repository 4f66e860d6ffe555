import { phrase } from "@/lib/i18n";
import type { Study } from "@/lib/methods/table";
import { say } from "@/lib/study/message";
import type { Table } from "@/lib/study/report";
import { letteredLabel } from "@/lib/study/samples";
import { pourCounts, type PourCount } from "@/lib/study/trays";

/** A code that one cup alone carries needs no count beside it. */
function codeList({ byCode }: PourCount): string {
  return byCode
    .map(({ code, cups }) => (cups === 1 ? code : phrase(say("serving.codeCups", { code, cups }))))
    .join(", ");
}

/** The key from codes to samples, with the cups to pour of each: on screen, on paper and in the summary. */
export function pourTable(study: Study): Table {
  return {
    title: say("serving.pour"),
    hint: "serving",
    columns: [say("field.samples"), say("serving.codes"), say("serving.cups")],
    rows: pourCounts(study).map((count, sample) => [
      letteredLabel(sample, count.label),
      codeList(count),
      count.total,
    ]),
    textColumns: 2,
  };
}
