import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';

import type { Clock } from '@/core/services/deviceServices';
import type { Services } from '@/core/services/ServicesContext';

import { expoHaptics } from './device/expoHaptics';
import { expoRandomSource } from './device/expoRandomSource';
import { expoReminderScheduler } from './device/expoReminderScheduler';
import { openExpoSqliteDatabase } from './device/expoSqliteDatabase';
import { nativeDateTimePicker } from './device/nativeDateTimePicker';
import { nativeLayoutDirection } from './device/nativeLayoutDirection';
import { viewShotCardSharer } from './device/viewShotCardSharer';
import { createRepositories } from './sqlite/createRepositories';

const systemClock: Clock = { getNow: () => new Date() };

export const phoneServices: Services = {
  ...createRepositories(openExpoSqliteDatabase, systemClock, expoRandomSource),
  clock: systemClock,
  random: expoRandomSource,
  haptics: expoHaptics,
  layoutDirection: nativeLayoutDirection,
  dateTimePicker: nativeDateTimePicker,
  reminders: expoReminderScheduler,
  cardSharer: viewShotCardSharer,
  openSystemSettings: openSettings,
  deviceLanguageCode: getLocales()[0].languageCode,
};
