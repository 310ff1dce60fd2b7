import { createRepositories } from '@/adapters/sqlite/createRepositories';
import type { SqlDatabase } from '@/adapters/sqlite/SqlDatabase';
import type { Repositories } from '@/core/services/repositories';

import { FakeClock } from './FakeClock';
import { FakeRandomSource } from './FakeRandomSource';
import { FaultInjector } from './FaultInjector';

export interface FakeStorage extends Repositories {
  clock: FakeClock;
  random: FakeRandomSource;
  faults: FaultInjector;
}

/** The app's own repositories over `openDatabase`. It needs no React Native, so plain Node can use it. */
export function createFakeStorage(openDatabase: () => Promise<SqlDatabase>): FakeStorage {
  const clock = new FakeClock();
  const random = new FakeRandomSource();
  const faults = new FaultInjector();
  const repositories = createRepositories(async () => faults.wrapDatabase(await openDatabase()), clock, random);
  return { ...repositories, clock, random, faults };
}
