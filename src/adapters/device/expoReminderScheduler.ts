import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from '@/core/services/ReminderScheduler';

/** Identifies the Android channel and the request. Scheduling under the same identifier replaces the request. */
const REMINDER_ID = 'morning-reminder';

// Without a handler, a reminder that is due while the app is in the foreground is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the channel or renames it. Android keeps the user's own choices for an existing channel. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_ID, { name, importance: AndroidImportance.HIGH });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(REMINDER_ID);
  return channel?.importance === AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  // On Android 13 and later, `granted` ignores whether notifications are enabled for the app; `status` does not.
  const { status } = await getPermissionsAsync();
  return status === PermissionStatus.GRANTED && !(await isChannelBlocked());
}

export const expoReminderScheduler: ReminderScheduler = {
  hasPermission,

  async requestPermission({ channelName }) {
    // Android 13 shows the permission prompt only after a channel exists.
    await saveChannel(channelName);
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return (await hasPermission()) ? 'granted' : 'denied';
  },

  async schedule(time, { title, body, channelName }) {
    await saveChannel(channelName);
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: REMINDER_ID,
      },
    });
  },

  async cancelAll() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },

  onOpen(handler) {
    function consumeResponse(): void {
      // The library keeps the last response, which would otherwise be handled again by the next subscriber.
      clearLastNotificationResponse();
      handler();
    }
    const subscription = addNotificationResponseReceivedListener(consumeResponse);
    if (getLastNotificationResponse()) consumeResponse();
    return () => subscription.remove();
  },
};
