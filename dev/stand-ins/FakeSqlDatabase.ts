import initSqlJs, { type Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/adapters/sqlite/SqlDatabase';

/** Real SQLite, in memory. */
export class FakeSqlDatabase implements SqlDatabase {
  private constructor(private readonly database: Database) {}

  static async create(bytes?: Uint8Array): Promise<FakeSqlDatabase> {
    const { Database: SqlJsDatabase } = await initSqlJs();
    return new FakeSqlDatabase(new SqlJsDatabase(bytes));
  }

  async execute(sql: string): Promise<void> {
    this.database.exec(sql);
  }

  async run(sql: string, parameters: SqlValue[]): Promise<void> {
    this.database.run(sql, parameters);
  }

  async query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const rows: Row[] = [];
    const statement = this.database.prepare(sql, parameters);
    try {
      while (statement.step()) rows.push(statement.getAsObject() as Row);
    } finally {
      statement.free();
    }
    return rows;
  }

  /** Makes SQLite itself report SQLITE_FULL for any write that needs a new page. */
  async fillDisk(): Promise<void> {
    await this.execute('VACUUM; PRAGMA max_page_count = 1');
  }

  /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
  exportBytes(): Uint8Array {
    return this.database.export();
  }
}
