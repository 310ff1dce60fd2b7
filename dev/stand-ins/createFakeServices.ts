import { createRepositories } from '@/adapters/sqlite/createRepositories';
import type { SqlDatabase } from '@/adapters/sqlite/SqlDatabase';
import type { Services } from '@/core/services/ServicesContext';

import { FakeCardSharer } from './FakeCardSharer';
import { FakeClock } from './FakeClock';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { FakeLayoutDirection } from './FakeLayoutDirection';
import { FakeRandomSource } from './FakeRandomSource';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FaultInjector } from './FaultInjector';

export interface FakeServices extends Services {
  clock: FakeClock;
  random: FakeRandomSource;
  layoutDirection: FakeLayoutDirection;
  reminders: FakeReminderScheduler;
  cardSharer: FakeCardSharer;
  faults: FaultInjector;
}

/** The app's own repositories over `openDatabase`, with a stand-in for every other service. */
export function createFakeServices(openDatabase: () => Promise<SqlDatabase>): FakeServices {
  const clock = new FakeClock();
  const random = new FakeRandomSource();
  const faults = new FaultInjector();
  return {
    ...createRepositories(async () => faults.wrapDatabase(await openDatabase()), clock, random),
    clock,
    random,
    faults,
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    layoutDirection: new FakeLayoutDirection(),
    dateTimePicker: fakeDateTimePicker,
    reminders: new FakeReminderScheduler(),
    cardSharer: new FakeCardSharer(),
    openSystemSettings: () => Promise.resolve(),
    deviceLanguageCode: 'en',
  };
}
