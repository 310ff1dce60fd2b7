import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/feedback/Toast';
import { PrivacyCover } from '@/components/root/PrivacyCover';
import { StartupGate } from '@/components/root/StartupGate';
import { useReminderLifecycle } from '@/features/settings/presentation/useReminderLifecycle';
import { useInterpreterWarmUp } from '@/features/symbols/presentation/useInterpreterWarmUp';
import { colors } from '@/theme/colors';

export { RecoveryScreen as ErrorBoundary } from '@/components/root/RecoveryScreen';

/** Home stays at the bottom of the stack when a link opens another screen. */
export const unstable_settings = { anchor: 'index' };

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.page } };

void preventAutoHideAsync();

function Navigator(): ReactElement {
  useInterpreterWarmUp();
  useReminderLifecycle();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StartupGate>
            <ToastProvider>
              <Navigator />
            </ToastProvider>
            <PrivacyCover />
          </StartupGate>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
