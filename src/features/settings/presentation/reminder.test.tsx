import { act } from 'expo-router/testing-library';

import { createTestServices } from '../../../../tests/support/createTestServices';
import { createSession } from '../../../../tests/support/entryInputs';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  screen,
  setAppState,
} from '../../../../tests/support/renderApp';

const SWITCH_NAME = 'Morning reminder';

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_NAME });
}

async function renderEnabledReminder() {
  const services = await renderApp('/settings');
  await pressControl(SWITCH_NAME, 'switch');
  return services;
}

async function renderDeniedReminder() {
  const services = { ...(await createTestServices()), openSystemSettings: jest.fn(async () => undefined) };
  services.reminders.permission = 'denied';
  await renderApp('/settings', services);
  await pressControl(SWITCH_NAME, 'switch');
  return services;
}

async function enterTime(time: string, buttonName = 'Done') {
  await pressControl('Reminder time');
  await enterText('HH:mm', time);
  await pressControl(buttonName);
}

async function tapReminder({ reminders }) {
  act(() => reminders.fireOpen());
  await advanceTime();
}

test('enabling schedules the reminder at 07:00', async () => {
  const { reminders } = await renderEnabledReminder();
  expect(getSwitch()).toBeChecked();
  expect(reminders.scheduledReminders).toMatchObject([{ time: '07:00', content: { title: 'Did you have a dream?' } }]);
});

test('disabling cancels the reminder', async () => {
  const { reminders } = await renderEnabledReminder();
  await pressControl(SWITCH_NAME, 'switch');
  expect(getSwitch()).not.toBeChecked();
  expect(reminders.scheduledReminders).toEqual([]);
});

test('a new time reschedules the reminder', async () => {
  const { reminders } = await renderEnabledReminder();
  await enterTime('05:45');
  expect(screen.getByText('Every day at 05:45')).toBeOnTheScreen();
  expect(reminders.scheduledReminders).toMatchObject([{ time: '05:45' }]);
});

test('a cancelled picker keeps the time', async () => {
  await renderEnabledReminder();
  await enterTime('05:45', 'Cancel');
  expect(screen.getByText('Every day at 07:00')).toBeOnTheScreen();
});

test('a new time schedules nothing while the reminder is off', async () => {
  const { reminders } = await renderApp('/settings');
  await enterTime('05:45');
  expect(reminders.scheduledReminders).toEqual([]);
});

test('a failed write is reported, and leaves the switch off with nothing scheduled', async () => {
  const { faults, reminders } = await renderApp('/settings');
  faults.failNextWrite();
  await pressControl(SWITCH_NAME, 'switch');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getSwitch()).not.toBeChecked();
  expect(reminders.scheduledReminders).toEqual([]);
});

test('a denied permission leaves the switch off and links to the system settings', async () => {
  const { reminders, openSystemSettings } = await renderDeniedReminder();
  expect(getSwitch()).not.toBeChecked();
  expect(reminders.scheduledReminders).toEqual([]);
  await pressControl('Open phone settings');
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['granted', 0],
  ['denied', 1],
] as const)('a return with the permission %s shows %i denial messages', async (permission, expectedCount) => {
  const { reminders } = await renderDeniedReminder();
  reminders.permission = permission;
  await setAppState('active');
  expect(screen.queryAllByText(/Notifications are off/)).toHaveLength(expectedCount);
});

test('a revoked permission turns the switch off on the return to the foreground', async () => {
  const { reminders } = await renderEnabledReminder();
  await setAppState('background');
  reminders.permission = 'denied';
  await setAppState('active');
  expect(getSwitch()).not.toBeChecked();
  expect(reminders.scheduledReminders).toEqual([]);
});

test('a permission revoked while the app was closed turns the switch off at start-up', async () => {
  const services = await createTestServices();
  await services.settings.updateSettings({ reminderEnabled: true });
  services.reminders.permission = 'denied';
  await renderApp('/settings', services);
  expect(getSwitch()).not.toBeChecked();
});

test('a language change reschedules the reminder in that language', async () => {
  const { reminders } = await renderEnabledReminder();
  await pressControl('Türkçe', 'radio');
  expect(reminders.scheduledReminders).toMatchObject([{ time: '07:00', content: { title: 'Rüya gördünüz mü?' } }]);
});

test('a tap while the app is closed opens Dream Input, with Home behind it', async () => {
  const services = await createTestServices();
  services.reminders.fireOpen();
  await renderApp('/', services);
  expect(screen).toHavePathname('/dreams/new');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test('the launch after a tap opens Home', async () => {
  const services = await createTestServices();
  services.reminders.fireOpen();
  await renderApp('/', services);
  screen.unmount();
  await renderApp('/', services);
  expect(screen).toHavePathname('/');
});

test('a tap links the dream to the open night istikhara', async () => {
  const services = await createTestServices();
  await services.journal.startSession(createSession());
  await renderApp('/', services);
  await tapReminder(services);
  expect(screen.getByRole('switch', { name: 'Link to my istikhara' })).toBeChecked();
});

test('a tap on an unsaved result returns to the existing Dream Input and its text', async () => {
  const services = await renderApp();
  await pressControl('Record a dream');
  await enterText('Your dream', 'I saw a snake near water');
  await pressControl('Interpret');
  await tapReminder(services);
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('I saw a snake near water');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test('a tap during Dream Input keeps the text and opens no second form', async () => {
  const services = await renderApp();
  await pressControl('Record a dream');
  await enterText('Your dream', 'I saw a snake');
  await tapReminder(services);
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue('I saw a snake');
  await pressControl('Back');
  expect(screen).toHavePathname('/');
});

test('a tap keeps the current screen behind Dream Input', async () => {
  const services = await renderApp('/notes/new');
  await tapReminder(services);
  await pressControl('Back');
  expect(screen).toHavePathname('/notes/new');
});
