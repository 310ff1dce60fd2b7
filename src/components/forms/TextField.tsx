import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { detectDirection } from '@/core/text/textDirection';
import { countCharacters } from '@/core/text/textLength';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { typography } from '@/theme/typography';

import { DirectionView, useDirection } from '../DirectionView';
import { Icon } from '../Icon';
import { Overline } from '../Overline';
import { Text } from '../Text';

/** The taller boxes stop growing and scroll inside, so the box and its caret fit above the keyboard. */
const HEIGHTS = {
  line: { minHeight: sizes.button },
  paragraph: { minHeight: 56, maxHeight: 189 },
  page: { minHeight: 243, maxHeight: 243 },
};

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'multiline' | 'maxLength'> {
  label: string;
  /** Keeps the label for screen readers only, where the screen's title already names the field. */
  isLabelHidden?: boolean;
  value: string;
  size?: keyof typeof HEIGHTS;
  error?: string;
  hint?: string;
  /** Shows a counter, which a single line has only beside an error. Longer text is never cut. */
  maxCharacterCount?: number;
}

/** The styling that every text input shares: the dark keyboard, the gold caret and the direction of its text. */
export function BaseTextInput({ value, style, ...props }: TextInputProps & { value: string }): ReactElement {
  const interfaceDirection = useDirection();
  const direction = detectDirection(value) ?? interfaceDirection;
  // Unlike text, an input is not mirrored by its view's direction.
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  const { lineHeight, ...font } = typography[direction].bodyLarge;
  return (
    <DirectionView direction={direction} style={styles.inputContainer}>
      <TextInput
        keyboardAppearance="dark"
        selectionColor={colors.gold}
        placeholderTextColor={colors.textMuted}
        autoComplete="off"
        {...props}
        value={value}
        // On iOS a line height pushes the text of a single-line input off centre.
        style={[
          styles.input,
          font,
          props.multiline && { lineHeight },
          { writingDirection: direction, textAlign },
          style,
        ]}
      />
    </DirectionView>
  );
}

function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" color="danger" size="iconSmall" />
      <Text variant="caption" color="danger" style={styles.flexibleText}>
        {message}
      </Text>
    </View>
  );
}

export function TextField({
  label,
  isLabelHidden,
  size = 'line',
  error,
  hint,
  maxCharacterCount,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = size !== 'line';

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Overline>{label}</Overline>}
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        <BaseTextInput
          {...inputProps}
          accessibilityLabel={label}
          multiline={isMultiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.boxInput, isMultiline && styles.multilineInput, HEIGHTS[size]]}
        />
        {maxCharacterCount !== undefined && (isMultiline || error !== undefined) && (
          <View style={styles.boxFooter}>
            <Text variant="caption" color="textMuted" style={styles.hint}>
              {inputProps.value !== '' && hint}
            </Text>
            <Text variant="caption" color={error ? 'danger' : 'textMuted'}>
              {t('common.characterCount', { length: countCharacters(inputProps.value), max: maxCharacterCount })}
            </Text>
          </View>
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.gold },
  invalidBox: { borderColor: colors.danger },
  inputContainer: { flexGrow: 1, flexShrink: 1 },
  // The box shows focus, so the input needs no outline of its own.
  input: { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  boxInput: { paddingHorizontal: spacing.lg },
  multilineInput: {
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingTop: 0,
    paddingBottom: 0,
    textAlignVertical: 'top',
  },
  boxFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  hint: { flexGrow: 1, flexShrink: 1 },
  flexibleText: { flex: 1 },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
