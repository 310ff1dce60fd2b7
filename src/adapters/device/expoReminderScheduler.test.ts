import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoReminderScheduler } from './expoReminderScheduler';

// The enumerations are the library's own; its index would load the native modules.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo-modules-core').PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const [foregroundHandler] = notifications.setNotificationHandler.mock.lastCall;
const content = { title: 'Title', body: 'Body', channelName: 'Channel' };
const responseListeners = new Set<() => void>();
let lastResponse: object | null;

/** Like the native emitter, stores the response and then notifies the listeners. */
function tapNotification() {
  lastResponse = { actionIdentifier: 'default' };
  responseListeners.forEach((listener) => listener());
}

beforeEach(() => {
  jest.resetAllMocks();
  lastResponse = null;
  responseListeners.clear();
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
});

test('a reminder that is due in the foreground is shown', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('requestPermission asks for alerts and sound, and no badge', async () => {
  await expoReminderScheduler.requestPermission(content);
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } });
});

test.each([
  [{ status: 'granted', granted: true }, 'granted'],
  [{ status: 'denied', granted: false }, 'denied'],
  [{ status: 'denied', granted: true }, 'denied'],
  [{ status: 'undetermined', granted: false }, 'denied'],
])('the native permission %j is reported as %s', async (permission, expectedResult) => {
  notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await expoReminderScheduler.requestPermission(content)).toBe(expectedResult);
  expect(await expoReminderScheduler.hasPermission()).toBe(expectedResult === 'granted');
});

test('hasPermission shows no prompt', async () => {
  await expoReminderScheduler.hasPermission();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['07:00', 7, 0],
  ['00:09', 0, 9],
  ['23:59', 23, 59],
])('schedule(%s) registers a daily trigger under the fixed identifier', async (time, hour, minute) => {
  await expoReminderScheduler.schedule(time, content);
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'morning-reminder',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'daily', hour, minute, channelId: 'morning-reminder' },
  });
});

test('cancelAll removes the scheduled and the delivered notifications', async () => {
  await expoReminderScheduler.cancelAll();
  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('onOpen reports each tap until it is unsubscribed', () => {
  const handler = jest.fn();
  const unsubscribe = expoReminderScheduler.onOpen(handler);
  tapNotification();
  tapNotification();
  unsubscribe();
  tapNotification();
  expect(handler).toHaveBeenCalledTimes(2);
});

test('onOpen reports the tap that started the app, to the first subscriber only', () => {
  const handler = jest.fn();
  tapNotification();
  expoReminderScheduler.onOpen(handler);
  expoReminderScheduler.onOpen(handler);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a tap that was handled is not replayed to a later subscriber', () => {
  const laterHandler = jest.fn();
  expoReminderScheduler.onOpen(jest.fn());
  tapNotification();
  expoReminderScheduler.onOpen(laterHandler);
  expect(laterHandler).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the channel is created before the permission prompt', async () => {
    await expoReminderScheduler.requestPermission(content);
    const [channelCallOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
  });

  test('schedule names the channel in the language of the content', async () => {
    await expoReminderScheduler.schedule('07:00', content);
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('morning-reminder', {
      name: 'Channel',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  test('a blocked channel counts as no permission', async () => {
    notifications.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });
    expect(await expoReminderScheduler.hasPermission()).toBe(false);
  });
} else {
  test('no channel function is called', async () => {
    await expoReminderScheduler.requestPermission(content);
    await expoReminderScheduler.schedule('07:00', content);
    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
    expect(notifications.getNotificationChannelAsync).not.toHaveBeenCalled();
  });
}
