export type SqlValue = string | number | null;

/** The driver interface: one SQLite connection. */
export interface SqlDatabase {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}
