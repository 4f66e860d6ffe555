import { unparse } from "papaparse";
import { answersOnce, type Chosen } from "@/lib/overview/answers";
import { servedOf } from "@/lib/records/results";
import { askedOf } from "@/lib/methods/discrimination/questions";
import {
  methodOf,
  type Answers,
  type ConfigOf,
  type PanelResponse,
  type Study,
} from "@/lib/methods/table";
import type { Cell, CsvLayout } from "@/lib/study/method";
import { shownLabel } from "@/lib/study/panelist-labels";
import { cupsInOrder } from "@/lib/study/trays";

const TEST_NAMES = { upper: "difference", lower: "similarity", both: "two_sided" };
const FORMULA_START = /^[=+\-@＝＋－−＠\t\r]/;

/** With a BOM and CRLF, which Japanese Excel needs. Only strings are escaped, so −3 stays a number. */
function csvText(rows: Cell[][]): string {
  return `\uFEFF${unparse(rows, { newline: "\r\n", escapeFormulae: FORMULA_START })}\r\n`;
}

export function responsesCsv(
  study: Study,
  responses: readonly PanelResponse[],
  withExcluded: boolean,
  layout: CsvLayout<ConfigOf, Answers> = methodOf(study.method),
): string {
  const { columns } = layout;
  const rows: Cell[][] = [
    [
      "study",
      "panelist",
      ...columns,
      ...(withExcluded ? ["excluded", "exclude_reason"] : []),
      ...(layout.lastColumns?.(study) ?? []),
    ],
  ];
  for (const response of responses) {
    if (response.excluded && !withExcluded) continue;
    const who: Cell[] = [study.name, shownLabel(response)];
    const exclusion = withExcluded
      ? [Number(response.excluded), response.excluded ? response.excludeReason : ""]
      : [];
    for (const cells of layout.rows(study, servedOf(study, response)))
      rows.push(who.concat(cells.slice(0, columns.length), exclusion, cells.slice(columns.length)));
  }
  return csvText(rows);
}

/** A row for each counted answer to a discrimination test's first question. */
export function overviewCsv({ records, roster }: Chosen): string {
  // The four tests share their columns.
  const { columns } = methodOf("triangle");
  const design = ["study", "study_id", "method", "test", "attribute", "sample_a", "sample_b"];
  return csvText([
    [...design, "panelist", "person_id", "named", ...columns, "source"],
    ...answersOnce(records, roster).flatMap(({ study, task, answers }) =>
      answers.map(({ served, personId, person }) => [
        study.name,
        study.id,
        study.method,
        TEST_NAMES[task.tail(study.config)],
        askedOf(task, study.config)[0].attribute,
        ...study.samples.map(({ label }) => label),
        shownLabel(served.response),
        personId,
        Number(person !== undefined),
        ...methodOf(study.method).rows(study, served)[0].slice(0, columns.length),
        served.response.source,
      ]),
    ),
  ]);
}

export function servingCsv({ name, trays, samples }: Study): string {
  return csvText([
    ["study", "tray", "position", "code", "sample"],
    ...trays.flatMap((tray) =>
      cupsInOrder(tray).map(({ code, sample }, place) => [
        name,
        tray.number,
        place + 1,
        code,
        samples[sample].label,
      ]),
    ),
  ]);
}
