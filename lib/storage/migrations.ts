import { withArrivals } from "@/lib/tablets/arrivals";
import { peopleById } from "@/lib/records/roster";
import type { Person } from "@/lib/study/shapes";
import type { SqlConnection } from "./sql-connection";
import { toVersion2, toVersion3, type RawRecord } from "./upgrades";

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

const VERSION_3 = `CREATE TABLE people (
     id TEXT PRIMARY KEY,
     typed INTEGER NOT NULL,
     body TEXT NOT NULL
   );
   ALTER TABLE studies ADD COLUMN verdict TEXT;
   ALTER TABLE responses ADD COLUMN person_id TEXT NOT NULL DEFAULT '';
   ALTER TABLE responses ADD COLUMN submitted_at TEXT NOT NULL DEFAULT ''`;

const parse = (body: string) => JSON.parse(body) as RawRecord["study"];

/** The JSON of a study's rows in one table, oldest first. */
async function bodiesOf(sql: SqlConnection, table: "sessions" | "responses", studyId: string) {
  const query = `SELECT body FROM ${table} WHERE study_id = ? ORDER BY rowid`;
  return (await sql.getAllAsync<{ body: string }>(query, [studyId])).map(({ body }) => body);
}

/** Gives a study's rows new bodies, in the order that `bodiesOf` read them, in one statement. */
function replaceBodies(sql: SqlConnection, table: string, studyId: string, rows: unknown[]) {
  return sql.runAsync(
    `UPDATE ${table} SET body = replacement.value
     FROM (SELECT rowid AS target, row_number() OVER (ORDER BY rowid) - 1 AS place
           FROM ${table} WHERE study_id = ?) AS own
     JOIN json_each(?) AS replacement ON replacement.key = own.place
     WHERE ${table}.rowid = own.target`,
    [studyId, JSON.stringify(rows.map((row) => JSON.stringify(row)))],
  );
}

/** Takes each study through a step, oldest first. One too damaged for it keeps its rows as they are. */
async function upgradeStudies<Upgraded extends RawRecord>(
  sql: SqlConnection,
  step: (record: RawRecord) => Upgraded,
  afterwards: (id: string, record: Upgraded) => unknown,
) {
  const query = "SELECT id, body FROM studies ORDER BY created_at, rowid";
  for (const { id, body } of await sql.getAllAsync<{ id: string; body: string }>(query, [])) {
    const sessions = await bodiesOf(sql, "sessions", id);
    const responses = await bodiesOf(sql, "responses", id);
    let record;
    try {
      record = step({
        study: parse(body),
        sessions: sessions.map(parse),
        responses: responses.map(parse),
      });
    } catch {
      continue;
    }
    await sql.runAsync("UPDATE studies SET body = ? WHERE id = ?", [
      JSON.stringify(record.study),
      id,
    ]);
    await replaceBodies(sql, "sessions", id, record.sessions);
    await replaceBodies(sql, "responses", id, record.responses);
    await afterwards(id, record);
  }
}

async function migrateToVersion2(sql: SqlConnection) {
  await sql.execAsync(VERSION_2);
  function withTraysApart(old: RawRecord) {
    const record = toVersion2(old);
    const { trays = null, ...study } = record.study;
    const labels = (study.samples as { label: string }[]).map(({ label }) => label).join("\n");
    return { ...record, study, trays, labels };
  }
  await upgradeStudies(sql, withTraysApart, async (id, { trays, labels }) => {
    await sql.runAsync("UPDATE studies SET sample_labels = ? WHERE id = ?", [labels, id]);
    await sql.runAsync("INSERT INTO trays (study_id, body) VALUES (?, ?)", [
      id,
      JSON.stringify(trays),
    ]);
  });
}

async function migrateToVersion3(sql: SqlConnection) {
  await sql.execAsync(VERSION_3);
  const found: Person[] = [];
  await upgradeStudies(sql, toVersion3, (_, { roster }) => found.push(...(roster as Person[])));
  await sql.execAsync(
    `UPDATE responses
     SET person_id = coalesce(body ->> 'personId', ''), submitted_at = coalesce(body ->> 'submittedAt', '')
     WHERE json_valid(body);
     CREATE INDEX responses_by_person ON responses (person_id, study_id, submitted_at)`,
  );

  // The same name in several studies is one person.
  const roster = withArrivals([], found);
  await sql.runAsync("INSERT INTO people SELECT value ->> 'id', 1, value FROM json_each(?)", [
    JSON.stringify(roster),
  ]);
  await sql.runAsync(
    `UPDATE responses
     SET person_id = named.value ->> 1,
       body = json_set(body, '$.personId', named.value ->> 1, '$.panelistLabel', named.value ->> 2)
     FROM json_each(?) AS named WHERE person_id = named.value ->> 0`,
    [JSON.stringify([...peopleById(roster)].map(([known, { id, name }]) => [known, id, name]))],
  );
}

/** Entry i takes `user_version` from i to i + 1. Append only: users' databases have run the others. */
export const MIGRATIONS: readonly Migration[] = [
  (sql) => sql.execAsync(VERSION_1),
  migrateToVersion2,
  migrateToVersion3,
];
