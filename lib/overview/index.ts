import type { HintId } from "@/assets/hints";
import type { Study } from "@/lib/methods/table";
import type { StudyReport } from "@/lib/records/results";
import { peopleById, type Roster } from "@/lib/records/roster";
import { say, type Message } from "@/lib/study/message";
import type { ReportBody } from "@/lib/study/report";
import { toTheDay } from "@/lib/study/times";
import { answersOnce, heldAt, type Chosen } from "./answers";
import { peopleReport, personReport } from "./people";
import { pooledReport } from "./pooled";
import { inOrder, rowsReport, type Row, type RowOrder } from "./rows";

/** What was read for the page. */
export interface Selection {
  rows: readonly Row[];
  /** The names of the chosen studies that are damaged. */
  unread: readonly string[];
  /** Studies that were not chosen, and may belong in the pool. */
  others: readonly Study[];
}

export interface Part {
  id: "rows" | "pooled" | "people" | "person";
  title: Message;
  hint?: HintId;
  report: ReportBody | StudyReport;
}

export interface Overview extends Chosen {
  title: Message;
  parts: Part[];
}

/** Several studies as one report. There must be at least one row. */
export function overviewOf(
  { rows, unread, others }: Selection,
  roster: Roster,
  order: RowOrder = "date",
  passMark: number | null = null,
): Overview {
  const shown = inOrder(rows, order);
  const records = shown.map(({ record }) => record);
  const tests = answersOnce(records, roster);
  const people = peopleReport(tests, roster, ({ record }) => records.indexOf(record) + 1, passMark);
  const days = rows.map((row) => row.heldAt).sort();
  const [min, max] = [days[0], days[days.length - 1]].map(toTheDay);
  const parts: Part[] = [
    { id: "rows", title: say("overview.part.rows"), report: rowsReport(shown, unread) },
    {
      id: "pooled",
      title: say("overview.part.pooled"),
      hint: "overview-pooled",
      report: pooledReport(shown, tests, others),
    },
  ];
  if (people)
    parts.push({
      id: "people",
      title: say("overview.part.people"),
      hint: "overview-people",
      report: people,
    });
  const period = min === max ? min : say("design.range", { min, max });
  return { title: say("overview.documentTitle", { period }), parts, records, roster };
}

/** One person's record over time, or null where none of their studies has a right answer. */
export function personPart({ records, roster }: Chosen, personId: string): Part | null {
  const dated = records.map((record) => ({ record, heldAt: heldAt(record) }));
  const tests = answersOnce(
    inOrder(dated, "date").map(({ record }) => record),
    roster,
  );
  const person = peopleById(roster).get(personId);
  const report = person && personReport(tests, person);
  return report
    ? { id: "person", title: say("overview.part.person"), hint: "overview-people", report }
    : null;
}
