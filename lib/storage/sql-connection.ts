export type Parameter = string | number;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: Parameter[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: Parameter[]): Promise<Row[]>;
}
