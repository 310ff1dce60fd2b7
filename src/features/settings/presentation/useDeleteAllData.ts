import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/components/feedback/Toast';
import { resolveLocale } from '@/core/locale';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';
import { getI18n } from '@/i18n/i18n';

import { deleteDataAndReminder } from '../domain/reminder';
import { useReminderContent } from './useReminderContent';

function checkFulfilled(promise: Promise<void>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

/** Returns a function that resets the app to its first run, on Home, and reports the outcome in a toast. */
export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const content = useReminderContent();
  const showToast = useShowToast();

  return async () => {
    // The images go first: deleting the stored language can reload the app. Their failure must not keep the journal.
    const areImagesDeleted = await checkFulfilled(services.cardSharer.deleteImages());
    if (!(await checkFulfilled(deleteDataAndReminder(services, content)))) {
      showToast({
        tone: 'danger',
        message: t('settings.deleteAll.failed'),
        detail: t('settings.deleteAll.failedHint'),
      });
      return;
    }
    router.dismissTo(routes.home);
    const firstRunI18n = getI18n(resolveLocale(services.deviceLanguageCode));
    showToast(
      areImagesDeleted
        ? { tone: 'success', message: firstRunI18n.t('settings.deleteAll.done') }
        : { tone: 'danger', message: firstRunI18n.t('settings.deleteAll.imagesRemain') },
    );
  };
}
