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
import { plannedTrays } from "@/lib/study/trays";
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
      plannedTrays(study),
      study.samples.map(({ label }) => label).join("\n"),
      study.createdAt,
      JSON.stringify(withoutTrays(study)),
    ],
  );
}

function differences<Row extends { id: string }>(rows: Row[], earlier: Row[] = []) {
  const unmatched = new Map(earlier.map((row) => [row.id, row]));
  const changed = rows.filter((row) => !equal(row, unmatched.get(row.id)));
  for (const { id } of rows) unmatched.delete(id);
  return { changed, removed: [...unmatched.keys()] };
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
    differences(record.sessions, before?.sessions).changed.map((session) => [
      study.id,
      session.id,
      JSON.stringify(session),
    ]),
    (values) =>
      `INSERT INTO sessions (study_id, id, body) VALUES ${values}
       ON CONFLICT (study_id, id) DO UPDATE SET body = excluded.body`,
  );
  const { changed, removed } = differences(record.responses, before?.responses);
  await insertRows(
    sql,
    changed.map((row) => [
      study.id,
      row.id,
      row.sessionId,
      Number(row.excluded),
      JSON.stringify(row),
    ]),
    (values) =>
      `INSERT INTO responses (study_id, id, session_id, excluded, body) VALUES ${values}
       ON CONFLICT (study_id, id) DO UPDATE SET excluded = excluded.excluded, body = excluded.body`,
  );
  for (const id of removed)
    await sql.runAsync("DELETE FROM responses WHERE study_id = ? AND id = ?", [study.id, id]);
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
