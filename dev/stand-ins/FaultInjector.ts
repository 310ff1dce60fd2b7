import type { SqlDatabase } from '@/adapters/sqlite/SqlDatabase';

/** Wraps a driver so that chosen statements fail, or never finish. */
export class FaultInjector {
  /** While true, opening the database fails. */
  isUnavailable = false;
  /** While set, each statement that matches fails. */
  failingPattern: RegExp | undefined;
  /** While set, a statement that matches never finishes, which keeps a screen in its loading state. */
  stalledPattern: RegExp | undefined;
  private statementsUntilFailure: number | undefined;
  private isInTransaction = false;

  /** Fails the statement at `statementIndex` of the next transaction, where BEGIN has index 0. */
  failNextWrite(statementIndex = 1): void {
    this.statementsUntilFailure = statementIndex;
    this.isInTransaction = false;
  }

  wrapDatabase(database: SqlDatabase): SqlDatabase {
    if (this.isUnavailable) throw new Error('unable to open database file');
    return {
      execute: (sql) => this.runStatement(sql, () => database.execute(sql)),
      run: (sql, parameters) => this.runStatement(sql, () => database.run(sql, parameters)),
      query: (sql, parameters) => this.runStatement(sql, () => database.query(sql, parameters)),
    };
  }

  private async runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    if (this.stalledPattern?.test(sql)) return new Promise(() => undefined);
    if (this.failingPattern?.test(sql) || this.isScheduledFailure(sql)) throw new Error('disk I/O error');
    return run();
  }

  private isScheduledFailure(sql: string): boolean {
    if (sql === 'BEGIN') this.isInTransaction = true;
    if (!this.isInTransaction || this.statementsUntilFailure === undefined) return false;
    const isFailure = this.statementsUntilFailure === 0;
    this.statementsUntilFailure = isFailure || sql === 'COMMIT' ? undefined : this.statementsUntilFailure - 1;
    return isFailure;
  }
}
