import { useState } from 'react';

import { useWrite } from '@/components/feedback/useWrite';
import { useAppStateChange } from '@/core/hooks/useAppStateChange';
import { useServices } from '@/core/services/ServicesContext';

import { updateReminder } from '../domain/reminder';
import { useReminderContent } from './useReminderContent';

interface ReminderControls {
  /** True from a denied request until the permission is granted. */
  isPermissionDenied: boolean;
  setEnabled(isEnabled: boolean): void;
  setTime(time: string): void;
}

export function useReminderControls(): ReminderControls {
  const services = useServices();
  const content = useReminderContent();
  const runWrite = useWrite();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  useAppStateChange((isForeground) => {
    if (!isForeground || !isPermissionDenied) return;
    services.reminders.hasPermission().then(
      (isGranted) => setIsPermissionDenied(!isGranted),
      // The message stays, and the switch can still request the permission.
      () => undefined,
    );
  });

  async function enableReminder(): Promise<void> {
    const permission = await services.reminders.requestPermission(content);
    setIsPermissionDenied(permission === 'denied');
    if (permission === 'granted') await updateReminder(services, { reminderEnabled: true }, content);
  }

  function disableReminder(): Promise<void> {
    return updateReminder(services, { reminderEnabled: false }, content);
  }

  return {
    isPermissionDenied,
    setEnabled: (isEnabled) => void runWrite(isEnabled ? enableReminder : disableReminder),
    setTime: (reminderTime) => void runWrite(() => updateReminder(services, { reminderTime }, content)),
  };
}
