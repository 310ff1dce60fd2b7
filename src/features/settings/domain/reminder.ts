import type { ReminderContent, ReminderScheduler } from '@/core/services/ReminderScheduler';
import type { Repositories } from '@/core/services/repositories';
import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';

type ReminderSettings = Pick<Settings, 'reminderEnabled' | 'reminderTime'>;

interface ReminderServices extends Pick<Repositories, 'settings' | 'dataStore'> {
  reminders: ReminderScheduler;
}

const queueByScheduler = new WeakMap<ReminderScheduler, Promise<void>>();

/**
 * Calls `operation` with the stored settings, after every earlier operation. Closing the permission prompt brings the
 * app to the foreground, so a synchronization would otherwise interleave with the change that showed the prompt.
 */
function enqueueOperation(
  { reminders, settings }: ReminderServices,
  operation: (storedSettings: ReminderSettings) => Promise<void>,
): Promise<void> {
  const queue = queueByScheduler.get(reminders) ?? Promise.resolve();
  const result = queue.then(async () => operation(await settings.getSettings()));
  queueByScheduler.set(
    reminders,
    result.catch(() => undefined),
  );
  return result;
}

function applySettings(
  { reminders }: ReminderServices,
  { reminderEnabled, reminderTime }: ReminderSettings,
  content: ReminderContent,
): Promise<void> {
  return reminderEnabled ? reminders.schedule(reminderTime, content) : reminders.cancelAll();
}

/** Applies `changes` to the scheduler, then runs `write`. If either rejects, the stored settings are applied again. */
function commitChanges(
  services: ReminderServices,
  changes: Partial<ReminderSettings>,
  content: ReminderContent,
  write: () => Promise<void>,
): Promise<void> {
  return enqueueOperation(services, async (storedSettings) => {
    try {
      await applySettings(services, { ...storedSettings, ...changes }, content);
      await write();
    } catch (error) {
      // The first error is the one to report. The next synchronization repeats a rollback that fails.
      await applySettings(services, storedSettings, content).catch(() => undefined);
      throw error;
    }
  });
}

/** Changes both the scheduled reminder and the stored settings, or rejects and changes neither. */
export function updateReminder(
  services: ReminderServices,
  changes: Partial<ReminderSettings>,
  content: ReminderContent,
): Promise<void> {
  return commitChanges(services, changes, content, () => services.settings.updateSettings(changes));
}

/** Cancels the reminder and deletes every table, or rejects and does neither. */
export function deleteDataAndReminder(services: ReminderServices, content: ReminderContent): Promise<void> {
  return commitChanges(services, DEFAULT_SETTINGS, content, () => services.dataStore.deleteAllData());
}

/** Schedules what the stored settings specify, with `content`. A reminder whose permission was revoked is disabled. */
export function synchronizeReminder(services: ReminderServices, content: ReminderContent): Promise<void> {
  return enqueueOperation(services, async (storedSettings) => {
    if (!storedSettings.reminderEnabled || (await services.reminders.hasPermission())) {
      return applySettings(services, storedSettings, content);
    }
    await services.settings.updateSettings({ reminderEnabled: false });
    await services.reminders.cancelAll();
  });
}
