import type { HintId } from "@/assets/hints";
import type { Study } from "@/lib/methods/table";
import type { StudyReport } from "@/lib/records/results";
import type { Roster } from "@/lib/records/roster";
import { say, type Message } from "@/lib/study/message";
import type { ReportBody } from "@/lib/study/report";
import { toTheDay } from "@/lib/study/times";
import { answersOnce, type Chosen } from "./answers";
import { peopleReport } from "./people";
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
  id: "rows" | "pooled" | "people";
  title: Message;
  hint?: HintId;
  report: ReportBody | StudyReport;
}

const HINTS: Partial<Record<Part["id"], HintId>> = {
  pooled: "overview-pooled",
  people: "overview-people",
};

function partOf(id: Part["id"], report: Part["report"]): Part {
  return { id, title: say(`overview.part.${id}`), hint: HINTS[id], report };
}

export interface Overview extends Chosen {
  title: Message;
  parts: Part[];
}

/** Several studies as one report. There must be a row. */
export function overviewOf({ rows, unread, others }: Selection, roster: Roster, order: RowOrder) {
  const shown = inOrder(rows, order);
  const records = shown.map(({ record }) => record);
  const days = rows.map((row) => row.heldAt).sort();
  const [min, max] = [days[0], days[days.length - 1]].map(toTheDay);
  const period = min === max ? min : say("design.range", { min, max });
  const title = say("overview.documentTitle", { period });
  const opening = partOf("rows", rowsReport(shown, unread));

  // The later parts go through every answer again, so they wait until they are asked for.
  let later: { pooled: Part; people: ReturnType<typeof peopleReport> } | undefined;
  function laterParts() {
    const tests = answersOnce(records, roster);
    return {
      pooled: partOf("pooled", pooledReport(shown, tests, others)),
      people: peopleReport(tests, roster, ({ record }) => records.indexOf(record) + 1),
    };
  }

  function whole(passMark: number | null): Overview {
    const { pooled, people } = (later ??= laterParts());
    const ofPeople = people ? [partOf("people", people(passMark))] : [];
    return { title, records, roster, parts: [opening, pooled, ...ofPeople] };
  }
  return { title, opening, whole };
}
