import { noteError } from "@/lib/error-log";
import { idsOf, type Roster } from "@/lib/records/roster";
import { personShape, type Person } from "@/lib/study/shapes";
import type { Database } from "./database";
import type { Attendance, Repositories, StudyAttended } from "./repositories";
import type { SqlConnection } from "./sql-connection";
import { parseStored } from "./stored-json";

/** A damaged entry is passed over: its responses still carry its id and name. */
async function getRoster(sql: SqlConnection): Promise<Roster> {
  const rows = await sql.getAllAsync<{ body: string }>(
    "SELECT body FROM people ORDER BY rowid",
    [],
  );
  return rows.flatMap(({ body }) => {
    try {
      return parseStored(personShape, body, "person");
    } catch (error) {
      noteError("roster", error);
      return [];
    }
  });
}

/** Stores entries, and gives their id and name to every response that has any of their ids, in any study. */
export async function putPeople(sql: SqlConnection, people: readonly Person[]) {
  if (people.length === 0) return;
  const formerIds = [JSON.stringify(people.flatMap((person) => person.formerIds))];
  await sql.runAsync("DELETE FROM people WHERE id IN (SELECT value FROM json_each(?))", formerIds);
  await sql.runAsync(
    `INSERT INTO people SELECT value ->> 'id', value ->> 'standing' = 'typed', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET typed = excluded.typed, body = excluded.body`,
    [JSON.stringify(people)],
  );
  // Two people who become one can change a verdict.
  await sql.runAsync(
    `UPDATE studies SET verdict = NULL
     WHERE id IN (SELECT study_id FROM responses WHERE person_id IN (SELECT value FROM json_each(?)))`,
    formerIds,
  );
  await sql.runAsync(
    `UPDATE responses
     SET person_id = named.value ->> 1,
       body = json_set(body, '$.personId', named.value ->> 1, '$.panelistLabel', named.value ->> 2)
     FROM json_each(?) AS named
     WHERE person_id = named.value ->> 0 AND json_valid(body)
       AND (person_id <> named.value ->> 1 OR body ->> 'panelistLabel' <> named.value ->> 2)`,
    [
      JSON.stringify(
        people.flatMap((person) => idsOf(person).map((id) => [id, person.id, person.name])),
      ),
    ],
  );
}

/** Removes the names that were only typed for answers which are gone, and gives the roster as it then is. */
export async function prunedRoster(sql: SqlConnection): Promise<Roster> {
  await sql.runAsync(
    "DELETE FROM people WHERE typed AND NOT EXISTS (SELECT 1 FROM responses WHERE person_id = people.id)",
    [],
  );
  return getRoster(sql);
}

export function sqlRoster({ read, write }: Database): Repositories["roster"] {
  return {
    load: () => read(getRoster),
    save: (people) =>
      write(async (sql) => {
        await putPeople(sql, people);
        return prunedRoster(sql);
      }),
    attendance: () =>
      read((sql) =>
        sql.getAllAsync<Attendance>(
          `SELECT person_id AS personId, count(DISTINCT study_id) AS studies, max(submitted_at) AS lastAt
           FROM responses WHERE person_id IN (SELECT id FROM people) GROUP BY person_id`,
          [],
        ),
      ),
    studiesOf: (personId) =>
      read((sql) =>
        sql.getAllAsync<StudyAttended>(
          `SELECT studies.id, name, method, max(submitted_at) AS lastAt
           FROM responses JOIN studies ON studies.id = study_id
           WHERE person_id = ? GROUP BY study_id ORDER BY lastAt DESC`,
          [personId],
        ),
      ),
  };
}
