import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DateTimeDialog } from '@/components/forms/DateTimeDialog';
import { ListRow } from '@/components/ListRow';
import { FIRST_HIJRI_DATE, parseLocalDate, toLocalDate, type LocalDate } from '@/core/dates';
import { useLocale } from '@/core/hooks/useSettings';
import { formatDate, formatHijriDate } from '@/i18n/formatDate';

interface DreamDateFieldProps {
  value: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

export function DreamDateField({ value, today, onChange }: DreamDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title =
    value === today
      ? t('dreams.input.today', { date: formatDate(value, 'dayMonth', locale) })
      : formatDate(value, 'full', locale);

  return (
    <Card variant="list">
      <ListRow
        icon="calendar-outline"
        title={title}
        subtitle={formatHijriDate(value, locale)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          mode="date"
          title={t('dreams.input.date')}
          value={parseLocalDate(value)}
          minimumDate={parseLocalDate(FIRST_HIJRI_DATE)}
          maximumDate={parseLocalDate(today)}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(toLocalDate(date));
          }}
        />
      )}
    </Card>
  );
}
