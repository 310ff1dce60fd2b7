import { TEXT_LIMITS } from '@/core/text/textLength';

import { SAMPLE_TEXTS } from '../../dev/sampleJournal';
import { createLongText } from './createLongText';
import type { Driver } from './Driver';

async function openMushafPage(driver: Driver, pageNumber: number): Promise<void> {
  await driver.enterText(driver.t('quran.open.pageLabel'), String(pageNumber));
  await driver.pressControl(driver.t('quran.open.next'));
}

async function captureQuranIstikhara(driver: Driver): Promise<void> {
  const { t, locale } = driver;
  await driver.openPath('/quran-istikhara');
  await driver.enterText(t('quran.intention.matter'), SAMPLE_TEXTS[locale].quranMatter);
  await driver.captureFullLength('quran-intention');
  await driver.pressControl(t('quran.intention.next'));
  await driver.captureWindow('quran-open');
  await driver.enterText(t('quran.open.pageLabel'), '605');
  await driver.captureWindow('quran-open-invalid');

  // The opening page, one with no divine name, the widest line, and the last page.
  for (const pageNumber of [1, 6, 597, 604]) {
    await openMushafPage(driver, pageNumber);
    await driver.captureFullLength(`quran-page-${pageNumber}`);
    await driver.pressControl(t('common.back'));
  }
  await openMushafPage(driver, 42);
  await driver.captureWindow('quran-page-42');
  await driver.pressControl(t('quran.count.next'));
  await driver.captureFullLength('quran-line');
  await driver.pressControl(t('quran.line.next'));
  await driver.captureFullLength('quran-result');
  await driver.pressControl(t('common.done'));
  await driver.captureWindow('quran-discard-dialog');
  await driver.pressControl(t('common.cancel'));
  await driver.pressControl(t('quran.result.save'));

  await driver.pressControl(t('common.edit'));
  await driver.enterText(t('journal.istikhara.matter'), createLongText(locale, TEXT_LIMITS.matter.max));
  await driver.enterText(t('journal.istikhara.outcome'), createLongText(locale, TEXT_LIMITS.outcome.max));
  await driver.captureWindow('istikhara-edit-longest');
  await driver.pressControl(t('common.save'));
  await driver.captureFullLength('quran-detail-longest');
}

async function captureNightIstikhara(driver: Driver): Promise<void> {
  const { t, locale } = driver;
  await driver.openPath('/night-istikhara');
  await driver.captureFullLength('night-guide');
  await driver.enterText(t('journal.istikhara.matter'), SAMPLE_TEXTS[locale].nightMatter);
  for (const step of ['ablution', 'prayer'] as const) {
    await driver.pressControl(t('night.markDone', { step: t(`night.steps.${step}.title`) }), 'checkbox');
  }
  await driver.captureFullLength('night-supplication');
  await driver.pressControl(t('night.start'));
  await driver.findControl(t('night.wakeUp')).waitFor();
  await driver.captureWindow('night-open');
  await driver.pressControl(t('night.wakeUp'));
  await driver.captureWindow('dream-input-linked');

  await driver.openPath('/');
  await driver.captureWindow('home-open-session');
  await driver.openPath('/?now=2027-01-14T06:30');
  await driver.captureWindow('home-overdue-session');
  await driver.pressControl(t('night.close'));
  await driver.captureWindow('night-no-dream-dialog');
}

export const istikharaScenarios = [captureQuranIstikhara, captureNightIstikhara];
