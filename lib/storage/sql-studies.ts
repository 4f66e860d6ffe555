import { validate } from "zod/mini";
import {
  compiledRecordShapeOf,
  methodIdShape,
  recordShapeOf,
  type StudyRecord,
} from "@/lib/methods/table";
import type { Database } from "./database";
import type { BackupStatus, Repositories, StudySummary } from "./repositories";
import type { SqlConnection } from "./sql-connection";
import { prunedRoster, putPeople } from "./sql-roster";
import { addRows, noRows, putRows } from "./sql-rows";
import { readStored, UnreadableData } from "./stored-json";

const NO_LIMIT = -1;
const STUDIES_PER_BATCH = 50;
const RESPONSES_PER_BATCH = 1000;

/** Sessions and responses are joined by commas, and null where there are none. */
type RecordRow = Record<"id" | "method" | "body" | "trays", string> &
  Record<"sessions" | "responses", string | null>;

/** One statement for any number of studies, since each costs a browser five messages to SQLite's worker. */
const recordRows = (sql: SqlConnection, ids: readonly string[]) =>
  sql.getAllAsync<RecordRow>(
    `SELECT id, method, body, (SELECT body FROM trays WHERE study_id = studies.id) AS trays,
       (SELECT group_concat(body ORDER BY rowid) FROM sessions WHERE study_id = studies.id) AS sessions,
       (SELECT group_concat(body ORDER BY rowid) FROM responses WHERE study_id = studies.id) AS responses
     FROM studies WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );

export const parseBodies = (joined: string | null) => JSON.parse(`[${joined ?? ""}]`) as unknown;

/** The app stored it in today's shape, so it is checked and not copied. */
function parseRecord(row: RecordRow, shapeOf = recordShapeOf): StudyRecord {
  const method = methodIdShape.safeParse(row.method).data;
  if (!method) throw new UnreadableData("A stored study has an unknown method");
  return readStored("study", () => {
    const study = { ...JSON.parse(row.body), trays: JSON.parse(row.trays) as unknown } as unknown;
    const record = {
      study,
      sessions: parseBodies(row.sessions),
      responses: parseBodies(row.responses),
    };
    if (!validate(shapeOf(method), record)) throw new TypeError("Not of its shape");
    return record as StudyRecord;
  });
}

export function sqlStudies({ read, write, writeOnce }: Database): Repositories["studies"] {
  return {
    list: (limit = NO_LIMIT) =>
      read((sql) =>
        sql.getAllAsync<StudySummary>(
          `SELECT id, name, method, state, planned_trays AS planned, sample_labels AS sampleLabels,
             created_at AS createdAt, verdict,
             (SELECT count(*) FROM responses WHERE study_id = studies.id AND excluded = 0) AS counted
           FROM studies ORDER BY created_at DESC, rowid DESC LIMIT ?`,
          [limit],
        ),
      ),
    load: async (id) =>
      (await read((sql) => recordRows(sql, [id]))).map((row) => parseRecord(row)).at(0) ?? null,
    loadMany: async (ids) =>
      (await read((sql) => recordRows(sql, ids))).map((row) => ({
        id: row.id,
        parse: () => parseRecord(row, compiledRecordShapeOf),
      })),
    async save(record, before, people = []) {
      const rows = addRows(noRows(), record, { before, backedUp: false });
      const answering = new Set(record.responses.map(({ personId }) => personId));
      if (people.length > 0 || before?.responses.some(({ personId }) => !answering.has(personId))) {
        return write(async (sql) => {
          await putPeople(sql, people);
          await putRows(sql, rows);
          return prunedRoster(sql);
        });
      }
      const isOneRow = Object.values(rows).flat().length <= 1;
      await (isOneRow ? writeOnce : write)((sql) => putRows(sql, rows));
    },
    addAll: (records, onAdded, people = []) =>
      write(async (sql) => {
        await putPeople(sql, people);
        let [rows, added] = [noRows(), 0];
        for (const record of records) {
          addRows(rows, record, { backedUp: true });
          added++;
          if (
            rows.studies.length < STUDIES_PER_BATCH &&
            rows.responses.length < RESPONSES_PER_BATCH
          )
            continue;
          await putRows(sql, rows);
          rows = noRows();
          onAdded(added);
        }
        await putRows(sql, rows);
        return prunedRoster(sql);
      }),
    async keepVerdict(id, verdict) {
      await writeOnce((sql) =>
        sql.runAsync("UPDATE studies SET verdict = ? WHERE id = ?", [verdict, id]),
      );
    },
    backupStatus: (id = "") =>
      read(async (sql) => {
        const [status] = await sql.getAllAsync<BackupStatus>(
          `SELECT (SELECT count(*) FROM responses WHERE backed_up = 0 AND ? IN ('', study_id)) AS answersLeftOut,
             (SELECT value FROM preferences WHERE key = 'backedUpAt') AS writtenAt`,
          [id],
        );
        return status;
      }),
    markBackedUp: (ids, time) =>
      write(async (sql) => {
        await sql.runAsync(
          "UPDATE responses SET backed_up = 1 WHERE backed_up = 0 AND study_id IN (SELECT value FROM json_each(?))",
          [JSON.stringify(ids)],
        );
        await sql.runAsync(
          "INSERT OR REPLACE INTO preferences (key, value) VALUES ('backedUpAt', ?)",
          [time],
        );
      }),
    remove: (id) =>
      write(async (sql) => {
        await sql.runAsync("DELETE FROM studies WHERE id = ?", [id]);
        return prunedRoster(sql);
      }),
  };
}
