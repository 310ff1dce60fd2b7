import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../sqlite/SqlDatabase';

export async function openExpoSqliteDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('manam.db');
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
