import { FakeReminderScheduler } from '../../../../dev/stand-ins/FakeReminderScheduler';
import { createTestStorage } from '../../../../tests/support/createTestStorage';
import { deleteDataAndReminder, synchronizeReminder, updateReminder } from './reminder';

const content = { title: 'Title', body: 'Body', channelName: 'Channel' };

async function createServices(reminderEnabled: boolean) {
  const services = { ...(await createTestStorage()), reminders: new FakeReminderScheduler() };
  await updateReminder(services, { reminderEnabled, reminderTime: '06:30' }, content);
  return services;
}

async function getReminderState({ settings, reminders }) {
  const { reminderEnabled, reminderTime } = await settings.getSettings();
  return { reminderEnabled, reminderTime, scheduledTimes: reminders.scheduledReminders.map(({ time }) => time) };
}

describe.each([
  ['enabling', false, (services) => updateReminder(services, { reminderEnabled: true }, content)],
  ['disabling', true, (services) => updateReminder(services, { reminderEnabled: false }, content)],
  ['changing the time', true, (services) => updateReminder(services, { reminderTime: '08:00' }, content)],
  ['deleting all data', true, (services) => deleteDataAndReminder(services, content)],
])('%s', (_description, isInitiallyEnabled, runOperation) => {
  test.each([
    ['BEGIN', ({ faults }) => faults.failNextWrite(0)],
    ['the first statement', ({ faults }) => faults.failNextWrite(1)],
    ['COMMIT', ({ faults }) => (faults.failingPattern = /^COMMIT$/)],
    ['the scheduler', ({ reminders }) => (reminders.shouldFail = true)],
  ])('changes neither the settings nor the schedule when %s fails', async (_stepName, injectFailure) => {
    const services = await createServices(isInitiallyEnabled);
    const initialState = await getReminderState(services);
    injectFailure(services);
    await expect(runOperation(services)).rejects.toThrow();
    expect(await getReminderState(services)).toEqual(initialState);
  });
});

test('a synchronization that starts during an update does not undo it', async () => {
  const services = await createServices(false);
  await Promise.all([
    updateReminder(services, { reminderEnabled: true }, content),
    synchronizeReminder(services, content),
  ]);
  expect(await getReminderState(services)).toMatchObject({ reminderEnabled: true, scheduledTimes: ['06:30'] });
});

test.each([
  [true, ['06:30']],
  [false, []],
])('synchronization replaces a stale schedule when reminderEnabled is %s', async (isEnabled, expectedTimes) => {
  const services = await createServices(isEnabled);
  await services.reminders.schedule('12:00', content);
  await synchronizeReminder(services, content);
  expect((await getReminderState(services)).scheduledTimes).toEqual(expectedTimes);
});

test('a revoked permission keeps the schedule while the setting cannot be written', async () => {
  const services = await createServices(true);
  services.reminders.permission = 'denied';
  services.faults.failNextWrite();
  await expect(synchronizeReminder(services, content)).rejects.toThrow();
  expect(await getReminderState(services)).toMatchObject({ reminderEnabled: true, scheduledTimes: ['06:30'] });
});
