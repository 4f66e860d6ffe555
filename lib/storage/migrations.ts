import type { SqlConnection } from "./sql-connection";
import { toVersion2, type RawRecord } from "./upgrades";

// A migration spells out its own SQL, because today's reading and writing will change after it.

export type Migration = (sql: SqlConnection) => Promise<void>;

const VERSION_1 = `CREATE TABLE preferences (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   );
   CREATE TABLE studies (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     method TEXT NOT NULL,
     state TEXT NOT NULL,
     target_panelists INTEGER NOT NULL,
     created_at TEXT NOT NULL,
     body TEXT NOT NULL
   );
   CREATE TABLE sessions (
     study_id TEXT NOT NULL REFERENCES studies (id) ON DELETE CASCADE,
     id TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (study_id, id)
   );
   CREATE TABLE responses (
     study_id TEXT NOT NULL REFERENCES studies (id) ON DELETE CASCADE,
     id TEXT NOT NULL,
     session_id TEXT NOT NULL,
     excluded INTEGER NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (study_id, id),
     FOREIGN KEY (study_id, session_id) REFERENCES sessions (study_id, id) ON DELETE CASCADE
   );
   CREATE INDEX responses_counted ON responses (study_id, excluded)`;

const VERSION_2 = `CREATE TABLE trays (
     study_id TEXT PRIMARY KEY REFERENCES studies (id) ON DELETE CASCADE,
     body TEXT NOT NULL
   );
   ALTER TABLE studies RENAME COLUMN target_panelists TO planned_trays;
   ALTER TABLE studies ADD COLUMN sample_labels TEXT NOT NULL DEFAULT '';
   CREATE INDEX studies_newest ON studies (created_at);
   ALTER TABLE responses ADD COLUMN backed_up INTEGER NOT NULL DEFAULT 0;
   CREATE INDEX responses_in_no_backup ON responses (study_id) WHERE backed_up = 0`;

const parse = (body: string) => JSON.parse(body) as RawRecord["study"];

/** Null for a study too damaged to upgrade, whose rows are then left as they are. */
function version2Bodies(study: string, sessions: string[], responses: string[]) {
  try {
    const record = toVersion2({
      study: parse(study),
      sessions: sessions.map(parse),
      responses: responses.map(parse),
    });
    const { trays, ...rest } = record.study;
    const texts = (rows: unknown[]) => rows.map((row) => JSON.stringify(row));
    return {
      study: JSON.stringify(rest),
      sampleLabels: (rest.samples as { label: string }[]).map(({ label }) => label).join("\n"),
      trays: JSON.stringify(trays ?? null),
      sessions: texts(record.sessions),
      responses: texts(record.responses),
    };
  } catch {
    return null;
  }
}

/** The JSON of a study's rows in one table, oldest first. */
async function bodiesOf(sql: SqlConnection, table: "sessions" | "responses", studyId: string) {
  const query = `SELECT body FROM ${table} WHERE study_id = ? ORDER BY rowid`;
  return (await sql.getAllAsync<{ body: string }>(query, [studyId])).map(({ body }) => body);
}

/** Gives a study's rows new bodies, in the order that `bodiesOf` read them, in one statement. */
function replaceBodies(sql: SqlConnection, table: string, studyId: string, bodies: string[]) {
  return sql.runAsync(
    `UPDATE ${table} SET body = replacement.value
     FROM (SELECT rowid AS target, row_number() OVER (ORDER BY rowid) - 1 AS place
           FROM ${table} WHERE study_id = ?) AS own
     JOIN json_each(?) AS replacement ON replacement.key = own.place
     WHERE ${table}.rowid = own.target`,
    [studyId, JSON.stringify(bodies)],
  );
}

async function migrateToVersion2(sql: SqlConnection) {
  await sql.execAsync(VERSION_2);
  const studies = await sql.getAllAsync<{ id: string; body: string }>(
    "SELECT id, body FROM studies",
    [],
  );
  for (const { id, body } of studies) {
    const bodies = version2Bodies(
      body,
      await bodiesOf(sql, "sessions", id),
      await bodiesOf(sql, "responses", id),
    );
    if (!bodies) continue;
    await sql.runAsync("UPDATE studies SET body = ?, sample_labels = ? WHERE id = ?", [
      bodies.study,
      bodies.sampleLabels,
      id,
    ]);
    await sql.runAsync("INSERT INTO trays (study_id, body) VALUES (?, ?)", [id, bodies.trays]);
    await replaceBodies(sql, "sessions", id, bodies.sessions);
    await replaceBodies(sql, "responses", id, bodies.responses);
  }
}

/** Entry i takes `user_version` from i to i + 1. Append only: users' databases have run the others. */
export const MIGRATIONS: readonly Migration[] = [
  (sql) => sql.execAsync(VERSION_1),
  migrateToVersion2,
];
