import type { DataStore } from '@/core/services/repositories';
import { StorageError } from '@/core/StorageError';

import { migrateSchema, recreateSchema } from './migrations';
import type { SqlDatabase } from './SqlDatabase';

type Operation<Result> = (database: SqlDatabase) => Promise<Result>;

/** Android garbles SQLite's numeric error code, so the message is matched. */
function toStorageError(cause: unknown): StorageError {
  if (cause instanceof StorageError) return cause;
  const message = String(cause);
  if (message.includes('disk is full')) return new StorageError('full', { cause });
  return new StorageError(message.includes('constraint failed') ? 'constraint' : 'unknown', { cause });
}

/** expo-sqlite's own helpers either lose `foreign_keys` or mask SQLITE_FULL, so the transaction is explicit. */
async function runTransaction(database: SqlDatabase, operation: Operation<void>): Promise<void> {
  try {
    await database.execute('BEGIN');
    await operation(database);
    await database.execute('COMMIT');
  } catch (error) {
    // SQLite rolls back by itself on SQLITE_FULL, and ROLLBACK then fails with a less useful error.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Owns the connection: opens and migrates it, runs one operation at a time, and announces commits. */
export class SqlStore implements DataStore {
  private readonly listeners = new Set<() => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private database: SqlDatabase | undefined;

  constructor(private readonly openDatabase: () => Promise<SqlDatabase>) {}

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Operations are queued, so that none runs inside another's transaction. */
  read<Result>(operation: Operation<Result>): Promise<Result> {
    const result = this.queue
      .then(async () => operation(await this.getDatabase()))
      .catch((error: unknown) => Promise.reject(toStorageError(error)));
    this.queue = result.catch(() => undefined);
    return result;
  }

  writeWithoutNotification(operation: Operation<void>): Promise<void> {
    return this.read((database) => runTransaction(database, operation));
  }

  async write(operation: Operation<void>): Promise<void> {
    await this.writeWithoutNotification(operation);
    this.listeners.forEach((listener) => listener());
  }

  /** Like `write`, for a deletion whose text must leave the database file and its log. */
  async erase(operation: Operation<void>): Promise<void> {
    await this.write(operation);
    // `secure_delete` misses the stale copies that b-tree rebalancing leaves in a page; VACUUM rewrites every page.
    // The deletion is already committed, so a clean-up that fails, as VACUUM does on a full disk, is not its failure.
    for (const statement of ['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)']) {
      await this.read((database) => database.execute(statement)).catch(() => undefined);
    }
  }

  deleteAllData(): Promise<void> {
    return this.erase(recreateSchema);
  }

  /** A failed open is not cached, so the next operation tries again. */
  private async getDatabase(): Promise<SqlDatabase> {
    if (this.database) return this.database;
    const database = await this.openDatabase();
    await database.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL');
    await runTransaction(database, migrateSchema);
    this.database = database;
    return database;
  }
}
