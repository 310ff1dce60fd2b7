import type { Clock, RandomSource } from '@/core/services/deviceServices';
import type { Repositories } from '@/core/services/repositories';

import { createDraftRepository } from './draftRepository';
import { createJournalRepository } from './journalRepository';
import { createSettingsRepository } from './settingsRepository';
import type { SqlDatabase } from './SqlDatabase';
import { SqlStore } from './SqlStore';

export function createRepositories(
  openDatabase: () => Promise<SqlDatabase>,
  clock: Clock,
  random: RandomSource,
): Repositories {
  const store = new SqlStore(openDatabase);
  return {
    journal: createJournalRepository(store, clock, random),
    settings: createSettingsRepository(store),
    drafts: createDraftRepository(store),
    dataStore: store,
  };
}
