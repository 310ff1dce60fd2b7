import { createContext, useContext } from 'react';

import { resolveLocale, type Locale } from '../locale';
import { useServices, type Services } from '../services/ServicesContext';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { useQuery, type QueryState } from './useQuery';

/** The root layout provides the stored settings. The defaults serve the screens shown when they cannot be read. */
export const SettingsContext = createContext<Settings>(DEFAULT_SETTINGS);

function loadSettings({ settings }: Services): Promise<Settings> {
  return settings.getSettings();
}

/** The query behind `SettingsContext`. Screens use `useSettings`. */
export function useStoredSettings(): QueryState<Settings> {
  return useQuery(loadSettings);
}

export function useSettings(): Settings {
  return useContext(SettingsContext);
}

export function useLocale(): Locale {
  const { deviceLanguageCode } = useServices();
  return useSettings().locale ?? resolveLocale(deviceLanguageCode);
}
