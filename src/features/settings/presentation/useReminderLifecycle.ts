import { useNavigationContainerRef, useRouter } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useAppStateChange } from '@/core/hooks/useAppStateChange';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';

import { synchronizeReminder } from '../domain/reminder';
import { useReminderContent } from './useReminderContent';

function useReminderTaps(): void {
  const { reminders } = useServices();
  const router = useRouter();
  const navigationRef = useNavigationContainerRef();

  const openDreamInput = useEffectEvent(() => {
    // The router's root state has one route, which holds the app's stack.
    const stack = navigationRef.current?.getRootState()?.routes[0]?.state?.routes ?? [];
    // A second Dream Input would share its draft with the first, and each would overwrite the other's text.
    if (stack.some(({ name }) => `/${name}` === routes.newDream)) router.dismissTo(routes.newLinkedDream);
    else router.navigate(routes.newLinkedDream);
  });

  useEffect(() => reminders.onOpen(() => openDreamInput()), [reminders]);
}

function useReminderSynchronization(): void {
  const services = useServices();
  const content = useReminderContent();

  const runSynchronization = useCallback(() => {
    // The user did not start this operation, so a failure is not shown. The next return to the foreground retries.
    synchronizeReminder(services, content).catch(() => undefined);
  }, [services, content]);

  useEffect(runSynchronization, [runSynchronization]);
  useAppStateChange((isForeground) => isForeground && runSynchronization());
}

/**
 * Opens Dream Input on a tap of the reminder. Reschedules the reminder at start-up, on a language change and on each
 * return to the foreground, when the permission or the time zone may have changed. Mount it once, beside the navigator.
 */
export function useReminderLifecycle(): void {
  useReminderTaps();
  useReminderSynchronization();
}
