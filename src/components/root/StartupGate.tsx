import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { SettingsContext, useStoredSettings } from '@/core/hooks/useSettings';
import { fontSources } from '@/theme/fonts';

import { QueryFallback } from '../feedback/QueryFallback';
import { LanguageProvider } from './LanguageProvider';
import { StandaloneScreen } from './StandaloneScreen';
import { useNativeDirection } from './useNativeDirection';

function StartedApp({ children }: { children: ReactNode }): ReactElement {
  useNativeDirection();
  useEffect(() => hideSplashScreen(), []);
  return <LanguageProvider>{children}</LanguageProvider>;
}

/** Holds the splash screen until the fonts and the settings are loaded, and offers a retry when the database fails. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...Ionicons.font });
  const query = useStoredSettings();

  // The journal stays readable in the system font, so a font error does not stop the app.
  if (query.status === 'loading' || !(areFontsLoaded || fontError)) return null;
  if (query.status === 'error') {
    return (
      <StandaloneScreen>
        <QueryFallback query={query} />
      </StandaloneScreen>
    );
  }
  return (
    <SettingsContext value={query.data}>
      <StartedApp>{children}</StartedApp>
    </SettingsContext>
  );
}
