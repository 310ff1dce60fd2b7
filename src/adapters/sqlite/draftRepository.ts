import type { DraftKey } from '@/core/drafts';
import type { DraftRepository } from '@/core/services/repositories';

import type { SqlDatabase } from './SqlDatabase';
import type { SqlStore } from './SqlStore';

export function deleteDraftRow(database: SqlDatabase, key: DraftKey): Promise<void> {
  return database.run('DELETE FROM drafts WHERE key = ?', [key]);
}

export function createDraftRepository(store: SqlStore): DraftRepository {
  return {
    async findDraft<Draft>(key: DraftKey) {
      const [row] = await store.read((database) =>
        database.query<{ value: string }>('SELECT value FROM drafts WHERE key = ?', [key]),
      );
      return row ? (JSON.parse(row.value) as Draft) : null;
    },
    saveDraft: (key, draft) =>
      store.writeWithoutNotification((database) =>
        database.run('INSERT OR REPLACE INTO drafts (key, value) VALUES (?, ?)', [key, JSON.stringify(draft)]),
      ),
    deleteDraft: (key) => store.writeWithoutNotification((database) => deleteDraftRow(database, key)),
  };
}
