import equal from "fast-deep-equal";
import {
  methodIdShape,
  responseShapeOf,
  studyShapeOf,
  type MethodId,
  type PanelResponse,
  type Study,
  type StudyRecord,
} from "@/lib/methods/table";
import { sessionShape } from "@/lib/study/shapes";
import { expectedAnswers } from "@/lib/study/trays";
import type { Database } from "./database";
import type { Repositories, StudySummary } from "./repositories";
import { bodiesOf, insertRows, type SqlConnection } from "./sql-connection";
import { parseStored, readStored, UnreadableData } from "./stored-json";

// A row's JSON body is the truth. The other columns repeat what the list and the keys need.

const withoutTrays = ({ trays: _, ...rest }: Study) => rest;

function putStudy(sql: SqlConnection, study: Study) {
  return sql.runAsync(
    `INSERT INTO studies (id, name, method, state, planned_trays, sample_labels, created_at, body)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, method = excluded.method, state = excluded.state,
       planned_trays = excluded.planned_trays, sample_labels = excluded.sample_labels, body = excluded.body`,
    [
      study.id,
      study.name,
      study.method,
      study.state,
      expectedAnswers(study),
      study.samples.map(({ label }) => label).join("\n"),
      study.createdAt,
      JSON.stringify(withoutTrays(study)),
    ],
  );
}

function changedRows<Row extends { id: string }>(rows: Row[], earlier: Row[] = []): Row[] {
  const stored = new Map(earlier.map((row) => [row.id, row]));
  return rows.filter((row) => !equal(row, stored.get(row.id)));
}

async function putResponses(
  sql: SqlConnection,
  studyId: string,
  responses: PanelResponse[],
  earlier: PanelResponse[] = [],
) {
  // Rows are read back in the order of their insertion, so any that is out of place is inserted anew.
  const [inPlace, gone]: PanelResponse[][] = [[], []];
  for (const row of earlier)
    (row.id === responses.at(inPlace.length)?.id ? inPlace : gone).push(row);
  if (gone.length > 0) {
    await sql.runAsync(
      "DELETE FROM responses WHERE study_id = ? AND id IN (SELECT value FROM json_each(?))",
      [studyId, JSON.stringify(gone.map(({ id }) => id))],
    );
  }
  await insertRows(
    sql,
    changedRows(responses, inPlace).map((row) => [
      studyId,
      row.id,
      row.sessionId,
      Number(row.excluded),
      JSON.stringify(row),
    ]),
    (values) =>
      `INSERT INTO responses (study_id, id, session_id, excluded, body) VALUES ${values}
       ON CONFLICT (study_id, id) DO UPDATE SET excluded = excluded.excluded, body = excluded.body`,
  );
}

/** Writes only the rows that differ from `before`. Sessions are never removed. */
async function putRecord(sql: SqlConnection, record: StudyRecord, before?: StudyRecord) {
  const { study } = record;
  if (!before || !equal(withoutTrays(study), withoutTrays(before.study)))
    await putStudy(sql, study);
  if (!equal(study.trays, before?.study.trays)) {
    await sql.runAsync("INSERT OR REPLACE INTO trays (study_id, body) VALUES (?, ?)", [
      study.id,
      JSON.stringify(study.trays),
    ]);
  }
  await insertRows(
    sql,
    changedRows(record.sessions, before?.sessions).map((session) => [
      study.id,
      session.id,
      JSON.stringify(session),
    ]),
    (values) =>
      `INSERT INTO sessions (study_id, id, body) VALUES ${values}
       ON CONFLICT (study_id, id) DO UPDATE SET body = excluded.body`,
  );
  await putResponses(sql, study.id, record.responses, before?.responses);
}

export function parseResponses(method: MethodId, bodies: readonly string[]): PanelResponse[] {
  const shape = responseShapeOf(method);
  return bodies.map((body) => parseStored(shape, body, "response"));
}

async function getRecord(sql: SqlConnection, id: string): Promise<StudyRecord | null> {
  const rows = await sql.getAllAsync<{ method: string; body: string; trays: string | null }>(
    `SELECT method, studies.body, trays.body AS trays
     FROM studies LEFT JOIN trays ON study_id = id WHERE id = ?`,
    [id],
  );
  if (rows.length === 0) return null;
  const { body, trays } = rows[0];
  const method = methodIdShape.safeParse(rows[0].method).data;
  if (!method) throw new UnreadableData("A stored study has an unknown method");
  return {
    study: readStored("study", () =>
      studyShapeOf(method).parse({
        ...JSON.parse(body),
        trays: JSON.parse(trays ?? "") as unknown,
      }),
    ),
    sessions: (await bodiesOf(sql, "sessions", id)).map((text) =>
      parseStored(sessionShape, text, "session"),
    ),
    responses: parseResponses(method, await bodiesOf(sql, "responses", id)),
  };
}

export function sqlStudies({ read, write }: Database): Repositories["studies"] {
  return {
    list: () =>
      read((sql) =>
        sql.getAllAsync<StudySummary>(
          `SELECT id, name, method, state, planned_trays AS planned, sample_labels AS sampleLabels,
             created_at AS createdAt,
             (SELECT count(*) FROM responses WHERE study_id = studies.id AND excluded = 0) AS counted
           FROM studies ORDER BY created_at DESC, rowid DESC`,
          [],
        ),
      ),
    load: (id) => read((sql) => getRecord(sql, id)),
    save: (record, before) => write((sql) => putRecord(sql, record, before)),
    addAll: (records, onProgress) =>
      write(async (sql) => {
        for (const [index, record] of records.entries()) {
          await putRecord(sql, record);
          onProgress(index + 1, records.length);
        }
      }),
    async remove(id) {
      await write((sql) => sql.runAsync("DELETE FROM studies WHERE id = ?", [id]));
    },
  };
}
