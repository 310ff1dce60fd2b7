import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const GLOW_HEIGHT = 320;

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** False for a screen whose content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** The content scrolls back to the top when this changes, as it should between the steps of a flow. */
  contentKey?: string;
  children?: ReactNode;
}

/** The shell of every screen but Home: safe areas, header, content and footer. */
export function Screen({ footer, isScrollable = true, contentKey, children, ...header }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <LinearGradient colors={gradients.page} style={styles.glow} />
      <View style={styles.column}>
        <ScreenHeader {...header} />
        {isScrollable ? (
          <KeyboardAwareScrollView
            key={contentKey}
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
              style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: GLOW_HEIGHT },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
});
