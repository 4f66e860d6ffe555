import type { StudyRecord } from "@/lib/methods/table";
import { findingsOf, reportOf, type StudyReport } from "@/lib/records/results";
import { sum } from "@/lib/stats/arrays";
import { decimal, pFigure } from "@/lib/study/figures";
import { say, type Message, type MessageKey, type Wording } from "@/lib/study/message";
import { headcount } from "@/lib/study/people";
import { EMPTY_BODY, type Chart, type ReportBody } from "@/lib/study/report";
import { toTheDay } from "@/lib/study/times";
import { searchKey } from "@/lib/study/typed-text";
import { heldAt } from "./answers";

const FEWEST_FOR_CHANCE = 5;
const TESTED_FOR_DIFFERENCE: MessageKey[] = ["verdict.significant", "verdict.notSignificant"];

/** A study with its own results. */
export interface Row {
  record: StudyRecord;
  report: StudyReport;
  heldAt: string;
}

export const rowOf = (record: StudyRecord): Row => ({
  record,
  report: reportOf(record, findingsOf(record, { withBreakdown: false })),
  heldAt: heldAt(record),
});

export type RowOrder = "date" | "name";

/** Numbers compare by their value, so that 5% comes before 10%. */
const nameOrderKey = (name: string) =>
  searchKey(name).replace(
    /(\d+)(?:\.(\d+))?/g,
    (_, whole: string, fraction = "") => whole.padStart(12, "0") + String(fraction).padEnd(6, "0"),
  );

export function inOrder<Item extends Omit<Row, "report">>(
  rows: readonly Item[],
  order: RowOrder,
): Item[] {
  const keyed = rows.map((row) => {
    const keys = [row.heldAt, nameOrderKey(row.record.study.name)];
    return { row, key: (order === "date" ? keys : keys.reverse()).join("\0") };
  });
  return keyed.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key)).map(({ row }) => row);
}

/** Whether its results doubt how it was run. Being small or unfinished is not that. */
export const isDoubted = ({ report }: Row) =>
  report.cautions.some(({ key }) => !/\.(tooFew|interim)/.test(key));

function countCell({ lead }: StudyReport): Wording {
  if (!lead?.share) return "";
  const { count, outOf, share } = lead;
  return share.sample === undefined
    ? say("overview.count", { count, outOf })
    : say("overview.countFor", { count, outOf, sample: share.sample });
}

function cellsOf(row: Row, index: number): Wording[] {
  const { study, responses } = row.record;
  const { verdict, interim } = row.report;
  const label = interim ? say("overview.interim", { verdict: verdict.label }) : verdict.label;
  return [
    say("overview.numbered", { n: index + 1, name: study.name }),
    isDoubted(row) ? say("overview.doubted", { verdict: label }) : label,
    countCell(row.report),
    verdict.p === undefined ? "" : pFigure(verdict.p),
    headcount(responses),
    say(`method.${study.method}.name`),
    toTheDay(row.heldAt),
  ];
}

function byChance(rows: readonly Row[]): Message[] {
  const tested = rows.filter(({ report }) =>
    TESTED_FOR_DIFFERENCE.includes(report.verdict.label.key),
  );
  if (tested.length < FEWEST_FOR_CHANCE) return [];
  const values = {
    n: tested.length,
    found: tested.filter(({ report }) => report.verdict.found).length,
    expected: Number(decimal(sum(tested.map(({ record }) => record.study.alpha)))),
  };
  return [say("overview.byChance", values)];
}

function intervalCharts(rows: readonly Row[]): Chart[] {
  const shares = rows.flatMap(({ record, report }, index) => {
    const share = report.lead?.share;
    if (!share) return [];
    const name = say("overview.numbered", { n: index + 1, name: record.study.name });
    const { sample } = share;
    return {
      share,
      label: sample === undefined ? name : say("overview.shareOf", { name, sample }),
    };
  });
  if (shares.length === 0) return [];
  const kind = shares.some(({ share }) => share.sample !== undefined) ? "chosen" : "correct";
  return [
    {
      kind: "intervals",
      hint: "overview-intervals",
      title: say(`overview.chart.${kind}`),
      axis: { title: say("overview.chart.axis"), min: 0, max: 100 },
      rows: shares,
      key: { estimate: say("overview.chart.estimate"), chance: say("overview.chart.chance") },
    },
  ];
}

export function rowsReport(rows: readonly Row[], unread: readonly string[]): ReportBody {
  // The verdict comes early, since a narrow screen scrolls to the last columns.
  const columns = (["study", "verdict", "count", "p", "people", "method", "date"] as const).map(
    (column) => say(`overview.column.${column}`),
  );
  return {
    ...EMPTY_BODY,
    conclusion: [
      say("overview.chosen", { n: rows.length }),
      ...byChance(rows),
      ...(rows.some(isDoubted) ? [say("overview.doubtedKey")] : []),
    ],
    cautions: unread.map((name) => say("overview.unread", { name })),
    tables: [{ title: say("overview.verdicts"), columns, rows: rows.map(cellsOf), textColumns: 3 }],
    charts: intervalCharts(rows),
  };
}
