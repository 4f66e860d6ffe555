import {
  methodIdShape,
  responseShapeOf,
  studyShapeOf,
  type MethodId,
  type PanelResponse,
  type Study,
} from "@/lib/methods/table";
import { sessionShape, type Session } from "@/lib/study/shapes";
import type { Database, SqlConnection } from "./database";
import type { Repositories, StudySummary } from "./repositories";
import { parseStored, UnreadableData } from "./stored-json";

// A row's JSON body is the truth. The other columns repeat what the list and the keys need.

function putStudy(sql: SqlConnection, study: Study) {
  return sql.runAsync(
    `INSERT INTO studies (id, name, method, state, target_panelists, created_at, body) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, method = excluded.method, state = excluded.state,
       target_panelists = excluded.target_panelists, body = excluded.body`,
    [
      study.id,
      study.name,
      study.method,
      study.state,
      study.targetPanelists,
      study.createdAt,
      JSON.stringify(study),
    ],
  );
}

function putSession(sql: SqlConnection, session: Session) {
  return sql.runAsync(
    `INSERT INTO sessions (study_id, id, body) VALUES (?, ?, ?)
     ON CONFLICT (study_id, id) DO UPDATE SET body = excluded.body`,
    [session.studyId, session.id, JSON.stringify(session)],
  );
}

const ROWS_PER_INSERT = 100;

async function putResponses(sql: SqlConnection, responses: readonly PanelResponse[]) {
  for (let start = 0; start < responses.length; start += ROWS_PER_INSERT) {
    const rows = responses.slice(start, start + ROWS_PER_INSERT);
    await sql.runAsync(
      `INSERT INTO responses (study_id, id, session_id, excluded, body) VALUES ${rows.map(() => "(?, ?, ?, ?, ?)").join()}
       ON CONFLICT (study_id, id) DO UPDATE SET excluded = excluded.excluded, body = excluded.body`,
      rows.flatMap((row) => [
        row.studyId,
        row.id,
        row.sessionId,
        Number(row.excluded),
        JSON.stringify(row),
      ]),
    );
  }
}

async function bodiesOf(sql: SqlConnection, table: "sessions" | "responses", studyId: string) {
  const query = `SELECT body FROM ${table} WHERE study_id = ? ORDER BY rowid`;
  return (await sql.getAllAsync<{ body: string }>(query, [studyId])).map(({ body }) => body);
}

export function parseResponses(method: MethodId, bodies: readonly string[]): PanelResponse[] {
  const shape = responseShapeOf(method);
  return bodies.map((body) => parseStored(shape, body, "response"));
}

export function sqlStudies({ read, write }: Database): Pick<Repositories, "studies" | "responses"> {
  return {
    studies: {
      list: () =>
        read((sql) =>
          sql.getAllAsync<StudySummary>(
            `SELECT id, name, method, state, target_panelists AS targetPanelists,
               (SELECT count(*) FROM responses WHERE study_id = studies.id AND excluded = 0) AS counted
             FROM studies ORDER BY created_at DESC, rowid DESC`,
            [],
          ),
        ),
      load: (id) =>
        read(async (sql) => {
          const rows = await sql.getAllAsync<{ method: string; body: string }>(
            "SELECT method, body FROM studies WHERE id = ?",
            [id],
          );
          if (rows.length === 0) return null;
          const method = methodIdShape.safeParse(rows[0].method).data;
          if (!method) throw new UnreadableData("A stored study has an unknown method");
          return {
            study: parseStored(studyShapeOf(method), rows[0].body, "study"),
            sessions: (await bodiesOf(sql, "sessions", id)).map((body) =>
              parseStored(sessionShape, body, "session"),
            ),
            responses: parseResponses(method, await bodiesOf(sql, "responses", id)),
          };
        }),
      save: (study, session) =>
        write(async (sql) => {
          await putStudy(sql, study);
          if (session) await putSession(sql, session);
        }),
      addAll: (records, onProgress) =>
        write(async (sql) => {
          for (const [index, { study, sessions, responses }] of records.entries()) {
            await putStudy(sql, study);
            for (const session of sessions) await putSession(sql, session);
            await putResponses(sql, responses);
            onProgress(index + 1, records.length);
          }
        }),
      async remove(id) {
        await write((sql) => sql.runAsync("DELETE FROM studies WHERE id = ?", [id]));
      },
    },
    responses: {
      save: (response) => write((sql) => putResponses(sql, [response])),
      async remove(studyId, id) {
        await write((sql) =>
          sql.runAsync("DELETE FROM responses WHERE study_id = ? AND id = ?", [studyId, id]),
        );
      },
    },
  };
}
