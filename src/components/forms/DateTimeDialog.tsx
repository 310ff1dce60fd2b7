import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/core/hooks/useSettings';
import type { DateTimePickerProps } from '@/core/services/deviceServices';
import { useServices } from '@/core/services/ServicesContext';

import { Dialog } from '../feedback/Dialog';

interface DateTimeDialogProps extends Omit<DateTimePickerProps, 'locale' | 'onChange'> {
  title: string;
  onConfirm(value: Date): void;
}

/** Asks for a date or a time with the platform's picker. It is open while it is mounted. */
export function DateTimeDialog({ title, onConfirm, ...pickerProps }: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { Picker, hasOwnDialog } = useServices().dateTimePicker;
  const [selectedValue, setSelectedValue] = useState(pickerProps.value);

  if (hasOwnDialog) return <Picker {...pickerProps} locale={locale} onChange={onConfirm} />;
  return (
    <Dialog
      title={title}
      confirmButton={{ label: t('common.done'), onPress: () => onConfirm(selectedValue) }}
      cancelLabel={t('common.cancel')}
      onCancel={pickerProps.onDismiss}
    >
      <Picker {...pickerProps} locale={locale} value={selectedValue} onChange={setSelectedValue} />
    </Dialog>
  );
}
