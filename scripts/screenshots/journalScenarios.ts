import { TEXT_LIMITS } from '@/core/text/textLength';

import { createLongText } from './createLongText';
import type { Driver } from './Driver';

async function captureEmptyJournal(driver: Driver): Promise<void> {
  const { t, locale } = driver;
  await driver.openPath('/journal');
  await driver.captureWindow('journal-empty');
  await driver.pressControl(t('journal.filters.istikhara'), 'radio');
  await driver.captureWindow('journal-empty-filter');
  await driver.pressControl(t('journal.statistics.title'));
  await driver.captureWindow('statistics-empty');
  await driver.pressControl(t('common.back'));

  await driver.pressControl(t('journal.kinds.note'));
  await driver.captureWindow('note-editor-empty');
  await driver.enterText(t('notes.title'), createLongText(locale, TEXT_LIMITS.noteTitle.max));
  await driver.enterText(t('notes.body'), createLongText(locale, TEXT_LIMITS.noteBody.max + 1));
  await driver.captureWindow('note-editor-too-long');
  await driver.enterText(t('notes.body'), createLongText(locale, TEXT_LIMITS.noteBody.max));
  await driver.pressControl(t('common.save'));
  await driver.pressControl(t('journal.filters.all'), 'radio');
  await driver.page.getByTestId('journal-entry').click();
  await driver.captureWindow('note-detail-longest');
}

async function captureFilledJournal(driver: Driver): Promise<void> {
  const { t } = driver;
  await driver.openSampleJournal();
  await driver.captureWindow('journal');
  await driver.captureFullLength('journal-full');
  await driver.enterText(t('journal.search'), 'zzzz');
  await driver.captureWindow('journal-no-results');
  await driver.pressControl(t('journal.statistics.title'));
  await driver.captureWindow('statistics');

  await driver.openPath('/journal/symbols/water');
  await driver.captureWindow('symbol-dreams');
  await driver.openPath('/night-istikhara/sample-night');
  await driver.captureWindow('night-detail');
  await driver.openPath('/dreams/sample-dream-3');
  await driver.captureWindow('dream-detail');
  await driver.pressControl(t('common.delete'));
  await driver.captureWindow('delete-dialog');

  await driver.openPath('/notes/sample-note');
  await driver.captureWindow('note-detail');
  await driver.pressControl(t('common.edit'));
  await driver.enterText(t('notes.title'), '');
  await driver.pressControl(t('common.back'));
  await driver.captureWindow('discard-dialog');
}

export const journalScenarios = [captureEmptyJournal, captureFilledJournal];
