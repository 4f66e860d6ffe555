import initSqlJs from "sql.js/dist/sql-wasm.js";

let engine;

/** Real SQLite behind the calls that the app makes on expo-sqlite. `beforeStatement` may throw to fail one. */
export async function openSqlJs(bytes = undefined) {
  const { Database } = await (engine ??= initSqlJs());
  const database = new Database(bytes);
  const connection = {
    beforeStatement: (_sql) => undefined,
    async execAsync(sql) {
      connection.beforeStatement(sql);
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      connection.beforeStatement(sql);
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters = []) {
      connection.beforeStatement(sql);
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
    },
    /** sql.js reopens the database to export it, so the connection's pragmas are lost. */
    fileBytes: () => Buffer.from(database.export()),
  };
  return connection;
}
