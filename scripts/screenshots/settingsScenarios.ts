import type { Driver } from './Driver';

async function captureSettings(driver: Driver): Promise<void> {
  const { t } = driver;
  await driver.openPath('/settings');
  await driver.captureFullLength('settings');
  await driver.configureServices(({ reminders }) => (reminders.permission = 'denied'));
  await driver.pressControl(t('settings.reminder.title'), 'switch');
  await driver.captureFullLength('settings-reminder-denied');
  await driver.configureServices(({ reminders }) => (reminders.permission = 'granted'));
  await driver.pressControl(t('settings.reminder.title'), 'switch');
  await driver.pressControl(t('settings.reminder.time'));
  await driver.captureWindow('settings-time-dialog');
  await driver.pressControl(t('common.cancel'));
  await driver.pressControl(t('settings.deleteAll.title'));
  await driver.captureWindow('settings-delete-all-dialog');
  await driver.openPath('/settings/sources');
  await driver.captureFullLength('about-sources');
}

async function captureFailures(driver: Driver): Promise<void> {
  const { t } = driver;
  await driver.openPath('/?unavailable');
  await driver.captureWindow('database-unavailable');
  await driver.openPath('/dreams/missing');
  await driver.captureWindow('not-found');

  await driver.openPath('/');
  await driver.configureServices(({ faults }) => (faults.failingPattern = /ORDER BY entries/));
  await driver.pressControl(t('home.journal'));
  await driver.captureWindow('journal-failed');
  await driver.pressControl(t('common.back'));
  await driver.configureServices(({ faults }) => (faults.stalledPattern = /ORDER BY entries/));
  await driver.pressControl(t('home.journal'));
  await driver.captureWindow('journal-loading');
}

export const settingsScenarios = [captureSettings, captureFailures];
