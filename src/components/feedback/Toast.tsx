import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { transitions } from '@/theme/motion';

import { Icon } from '../Icon';
import { Text } from '../Text';

const DURATION_MS_BY_TONE = { success: 2500, danger: 5000 };
const FOOTER_CLEARANCE = sizes.button + spacing.xxl;

interface Toast {
  tone: 'success' | 'danger';
  message: string;
  detail?: string;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useShowToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Shows one toast at a time, above the screen's footer and the keyboard. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].filter(Boolean).join('. '));
    const timeoutId = setTimeout(() => setToast(undefined), DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.anchor, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
        >
          <Animated.View
            role="alert"
            entering={transitions.fadeIn}
            exiting={transitions.fadeOut}
            style={[styles.toast, { borderColor: colors[toast.tone] }]}
          >
            <Icon name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={toast.tone} />
            <View style={styles.labels}>
              <Text variant="bodyStrong">{toast.message}</Text>
              {toast.detail ? (
                <Text variant="caption" color="textSecondary">
                  {toast.detail}
                </Text>
              ) : null}
            </View>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    backgroundColor: colors.page,
    boxShadow: `0 4px 24px 8px ${colors.scrim}`,
  },
  labels: { flexShrink: 1 },
});
