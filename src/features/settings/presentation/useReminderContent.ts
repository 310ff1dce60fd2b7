import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderContent } from '@/core/services/ReminderScheduler';

/** Returns the notification's text. The object changes only with the interface language. */
export function useReminderContent(): ReminderContent {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      title: t('settings.notification.title'),
      body: t('settings.notification.body'),
      channelName: t('settings.reminder.title'),
    }),
    [t],
  );
}
