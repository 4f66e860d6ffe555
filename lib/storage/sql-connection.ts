export type Parameter = string | number;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameter[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: Parameter[]): Promise<Row[]>;
}

/** The JSON of a study's rows in one table, oldest first. */
export async function bodiesOf(
  sql: SqlConnection,
  table: "sessions" | "responses",
  studyId: string,
) {
  const query = `SELECT body FROM ${table} WHERE study_id = ? ORDER BY rowid`;
  return (await sql.getAllAsync<{ body: string }>(query, [studyId])).map(({ body }) => body);
}
