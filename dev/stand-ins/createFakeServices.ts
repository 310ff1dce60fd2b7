import type { Services } from '@/core/services/ServicesContext';

import type { FakeStorage } from './createFakeStorage';
import { FakeCardSharer } from './FakeCardSharer';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { FakeLayoutDirection } from './FakeLayoutDirection';
import { FakeReminderScheduler } from './FakeReminderScheduler';

export interface FakeServices extends Omit<Services, keyof FakeStorage>, FakeStorage {
  layoutDirection: FakeLayoutDirection;
  reminders: FakeReminderScheduler;
  cardSharer: FakeCardSharer;
}

/** Adds a stand-in for every service that `storage` does not provide. */
export function createFakeServices(storage: FakeStorage): FakeServices {
  return {
    ...storage,
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    layoutDirection: new FakeLayoutDirection(),
    dateTimePicker: fakeDateTimePicker,
    reminders: new FakeReminderScheduler(),
    cardSharer: new FakeCardSharer(),
    openSystemSettings: () => Promise.resolve(),
    deviceLanguageCode: 'en',
  };
}
