import { createContext, useContext } from 'react';

import type { CardSharer } from './CardSharer';
import type { Clock, DateTimePickerService, Haptics, LayoutDirectionService, RandomSource } from './deviceServices';
import type { ReminderScheduler } from './ReminderScheduler';
import type { Repositories } from './repositories';

/** Everything that touches the device. An entry point supplies the implementations. */
export interface Services extends Repositories {
  clock: Clock;
  random: RandomSource;
  haptics: Haptics;
  layoutDirection: LayoutDirectionService;
  dateTimePicker: DateTimePickerService;
  reminders: ReminderScheduler;
  cardSharer: CardSharer;
  openSystemSettings(): Promise<void>;
  deviceLanguageCode: string | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
