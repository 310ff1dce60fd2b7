import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { Button, type ButtonProps } from '../Button';
import { DirectionView, useDirection } from '../DirectionView';
import { Text } from '../Text';

const MAX_DIALOG_WIDTH = 380;

interface DialogProps {
  title: string;
  message?: string;
  /** Set above `confirmButton`, for a question with two answers. */
  alternativeButton?: ButtonProps;
  confirmButton: ButtonProps;
  cancelLabel: string;
  /** Also called by the Android back button. */
  onCancel(): void;
  children?: ReactNode;
}

/** A modal question. It is open while it is mounted, and covers toasts: close it before showing one. */
export function Dialog({
  title,
  message,
  alternativeButton,
  confirmButton,
  cancelLabel,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const direction = useDirection();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <DirectionView direction={direction} aria-modal onAccessibilityEscape={onCancel} style={styles.dialog}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
            <View style={styles.buttons}>
              {alternativeButton && <Button {...alternativeButton} />}
              <Button {...confirmButton} />
              <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
            </View>
          </DirectionView>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    marginVertical: spacing.lg,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.borderGold,
    backgroundColor: colors.card,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
