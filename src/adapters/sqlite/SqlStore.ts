import type { DataStore } from '@/core/services/repositories';
import { StorageError } from '@/core/StorageError';

import { migrateSchema, recreateSchema } from './migrations';
import type { SqlDatabase } from './SqlDatabase';

type Operation<Result> = (database: SqlDatabase) => Promise<Result>;

const TRUNCATE_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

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

/** A clean-up that fails, as VACUUM does on a full disk, does not undo the commit before it, so it is not an error. */
function runCleanUp(database: SqlDatabase, statement: string): Promise<void> {
  return database.execute(statement).catch(() => undefined);
}

/** Owns the connection: opens and migrates it, runs one operation at a time, and announces commits. */
export class SqlStore implements DataStore {
  private readonly listeners = new Set<() => void>();
  private queue: Promise<unknown> = Promise.resolve();
  private database: SqlDatabase | undefined;
  private isMigrated = false;

  constructor(private readonly openDatabase: () => Promise<SqlDatabase>) {}

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  read<Result>(operation: Operation<Result>): Promise<Result> {
    return this.enqueueOperation(operation);
  }

  writeWithoutNotification(operation: Operation<void>): Promise<void> {
    return this.enqueueOperation((database) => runTransaction(database, operation));
  }

  async write(operation: Operation<void>): Promise<void> {
    await this.writeWithoutNotification(operation);
    this.notifyListeners();
  }

  /** Like `write`, for a deletion whose text must leave the database file and its log before anything else runs. */
  async erase(operation: Operation<void>): Promise<void> {
    await this.enqueueOperation(async (database) => {
      await runTransaction(database, operation);
      // `secure_delete` can miss stale copies that b-tree rebalancing leaves in a page; VACUUM rewrites every page.
      await runCleanUp(database, 'VACUUM');
      await runCleanUp(database, TRUNCATE_LOG);
    });
    this.notifyListeners();
  }

  deleteAllData(): Promise<void> {
    return this.erase(recreateSchema);
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  /** Operations are queued, so that none runs inside another's transaction. */
  private enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const result = this.queue
      .then(async () => operation(await this.getDatabase()))
      .catch((error: unknown) => Promise.reject(toStorageError(error)));
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** After a failure the next operation tries again, on the same handle: Android shares one between opens of a file. */
  private async getDatabase(): Promise<SqlDatabase> {
    this.database ??= await this.openDatabase();
    if (!this.isMigrated) {
      await this.database.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL');
      await runTransaction(this.database, migrateSchema);
      // The log can hold the text of discarded drafts, or of a deletion that the last run did not finish cleaning up.
      await runCleanUp(this.database, TRUNCATE_LOG);
      this.isMigrated = true;
    }
    return this.database;
  }
}
