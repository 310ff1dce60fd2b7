import type { SettingsRepository } from '@/core/services/repositories';
import { DEFAULT_SETTINGS } from '@/core/settings';

import type { SqlStore } from './SqlStore';

export function createSettingsRepository(store: SqlStore): SettingsRepository {
  return {
    async getSettings() {
      const rows = await store.read((database) =>
        database.query<{ key: string; value: string }>('SELECT key, value FROM settings', []),
      );
      return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])) };
    },
    updateSettings: (changes) =>
      store.write(async (database) => {
        for (const [key, value] of Object.entries(changes)) {
          await database.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]);
        }
      }),
  };
}
