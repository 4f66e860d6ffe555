type Parameter = string | number;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameter[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: Parameter[]): Promise<Row[]>;
}

const ROWS_PER_STATEMENT = 100;

/** Inserts many rows to a statement, since each statement is a round trip. `values` is its list of placeholders. */
export async function insertRows(
  sql: SqlConnection,
  rows: readonly Parameter[][],
  statement: (values: string) => string,
) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const some = rows.slice(start, start + ROWS_PER_STATEMENT);
    const values = some.map((row) => `(${row.map(() => "?").join()})`).join();
    await sql.runAsync(statement(values), some.flat());
  }
}

/** The JSON of a study's rows in one table, oldest first. */
export async function bodiesOf(
  sql: SqlConnection,
  table: "trays" | "sessions" | "responses",
  studyId: string,
) {
  const query = `SELECT body FROM ${table} WHERE study_id = ? ORDER BY rowid`;
  return (await sql.getAllAsync<{ body: string }>(query, [studyId])).map(({ body }) => body);
}
