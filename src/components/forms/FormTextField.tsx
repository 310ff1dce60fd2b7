import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findLengthError, type LengthLimits } from '@/core/text/textLength';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  limits: LengthLimits;
}

/** A react-hook-form text field with length validation. The form must use `mode: 'onChange'`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limits,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text: string) => findLengthError(text, limits) ?? true },
  });

  // A restored draft shows its error at once; an untouched empty field shows none.
  const lengthError = field.value !== '' || fieldState.invalid ? findLengthError(field.value, limits) : undefined;
  const errorMessages = {
    tooShort: limits.min === 1 ? t('common.required') : t('common.tooShort', { min: limits.min }),
    tooLong: t('common.tooLong', { max: limits.max }),
  };

  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      maxCharacterCount={limits.max}
      error={lengthError && errorMessages[lengthError]}
    />
  );
}
