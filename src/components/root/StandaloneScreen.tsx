import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '@/theme/layout';

import { LanguageProvider } from './LanguageProvider';

/** The shell of a screen that is shown in place of the navigator. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <LanguageProvider>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </SafeAreaView>
    </LanguageProvider>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
