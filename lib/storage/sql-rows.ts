import equal from "fast-deep-equal";
import type { Study, StudyRecord } from "@/lib/methods/table";
import { expectedAnswers } from "@/lib/study/trays";
import type { Parameter, SqlConnection } from "./sql-connection";

// A row's JSON body is the truth. The other columns repeat what the list and the keys need.

/** In the order that they must run. `values` is the list of placeholders. */
const STATEMENTS = {
  studies: (values: string) =>
    `INSERT INTO studies (id, name, method, state, planned_trays, sample_labels, created_at, body) VALUES ${values}
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, method = excluded.method, state = excluded.state, verdict = NULL,
       planned_trays = excluded.planned_trays, sample_labels = excluded.sample_labels, body = excluded.body`,
  trays: (values: string) => `INSERT OR REPLACE INTO trays (study_id, body) VALUES ${values}`,
  sessions: (values: string) =>
    `INSERT INTO sessions (study_id, id, body) VALUES ${values}
     ON CONFLICT (study_id, id) DO UPDATE SET body = excluded.body`,
  removals: (values: string) => `DELETE FROM responses WHERE (study_id, id) IN (VALUES ${values})`,
  responses: (values: string) =>
    `INSERT INTO responses (study_id, id, session_id, person_id, submitted_at, excluded, backed_up, body) VALUES ${values}
     ON CONFLICT (study_id, id) DO UPDATE SET
       person_id = excluded.person_id, submitted_at = excluded.submitted_at,
       excluded = excluded.excluded, backed_up = excluded.backed_up, body = excluded.body`,
};

/** Each statement is a round trip, and SQLite takes 32,766 parameters in one. */
const ROWS_PER_STATEMENT = 500;

type Rows = Record<keyof typeof STATEMENTS, Parameter[][]>;

export const noRows = (): Rows => ({
  studies: [],
  trays: [],
  sessions: [],
  removals: [],
  responses: [],
});

const withoutTrays = ({ trays: _, ...rest }: Study) => rest;

function changed<Item extends { id: string }>(items: Item[], earlier: Item[] = []): Item[] {
  const stored = new Map(earlier.map((item) => [item.id, item]));
  return items.filter((item) => !equal(item, stored.get(item.id)));
}

/** Adds the rows in which a record differs from what is stored. Sessions are never removed. */
export function addRows(
  rows: Rows,
  { study, sessions, responses }: StudyRecord,
  { before, backedUp }: { before?: StudyRecord; backedUp: boolean },
): Rows {
  const body = withoutTrays(study);
  // Writing its row drops the verdict that the list keeps of a closed study.
  if (!before || study.state === "closed" || !equal(body, withoutTrays(before.study))) {
    rows.studies.push([
      study.id,
      study.name,
      study.method,
      study.state,
      expectedAnswers(study),
      study.samples.map(({ label }) => label).join("\n"),
      study.createdAt,
      JSON.stringify(body),
    ]);
  }
  if (!equal(study.trays, before?.study.trays))
    rows.trays.push([study.id, JSON.stringify(study.trays)]);
  for (const session of changed(sessions, before?.sessions))
    rows.sessions.push([study.id, session.id, JSON.stringify(session)]);

  // Responses are read back in the order of their insertion, so any that is out of place is inserted anew.
  const inPlace: typeof responses = [];
  for (const response of before?.responses ?? []) {
    if (response.id === responses.at(inPlace.length)?.id) inPlace.push(response);
    else rows.removals.push([study.id, response.id]);
  }
  for (const response of changed(responses, inPlace)) {
    const { id, sessionId, personId, submittedAt, excluded } = response;
    rows.responses.push([
      study.id,
      id,
      sessionId,
      personId,
      submittedAt,
      Number(excluded),
      Number(backedUp),
      JSON.stringify(response),
    ]);
  }
  return rows;
}

export async function putRows(sql: SqlConnection, rows: Rows) {
  for (const [kind, statement] of Object.entries(STATEMENTS)) {
    const all = rows[kind as keyof Rows];
    for (let start = 0; start < all.length; start += ROWS_PER_STATEMENT) {
      const some = all.slice(start, start + ROWS_PER_STATEMENT);
      const values = some.map((row) => `(${row.map(() => "?").join()})`).join();
      await sql.runAsync(statement(values), some.flat());
    }
  }
}
