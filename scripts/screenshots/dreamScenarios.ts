import { TEXT_LIMITS } from '@/core/text/textLength';
import { CARD_THEME_NAMES } from '@/theme/cardThemes';

import { SAMPLE_TEXTS } from '../../dev/sampleJournal';
import { createLongText } from './createLongText';
import type { Driver } from './Driver';

async function interpretText(driver: Driver, text: string): Promise<void> {
  await driver.enterText(driver.t('dreams.input.title'), text);
  await driver.pressControl(driver.t('dreams.input.interpret'));
  await driver.findControl(driver.t('common.save')).waitFor();
}

async function captureDreamFlow(driver: Driver): Promise<void> {
  const { t, locale } = driver;
  const text = SAMPLE_TEXTS[locale].dreams.at(-1) ?? '';
  await driver.openPath('/');
  await driver.captureFullLength('home');
  await driver.pressControl(t('home.recordDream'));
  await driver.captureWindow('dream-input-empty');
  await driver.enterText(t('dreams.input.title'), text.slice(0, 5));
  await driver.captureWindow('dream-input-invalid');
  await driver.enterText(t('dreams.input.title'), text);
  await driver.pressControl(t('common.moods.calm'), 'radio');
  await driver.captureWindow('dream-input-filled');
  await driver.page.getByRole('button', { name: t('dreams.input.today', { date: '' }) }).click();
  await driver.captureWindow('dream-input-date-dialog');
  await driver.pressControl(t('common.cancel'));

  await interpretText(driver, text);
  await driver.captureWindow('dream-result');
  await driver.captureFullLength('dream-result-full');
  await driver.configureServices(({ faults }) => faults.failNextWrite());
  await driver.pressControl(t('common.save'));
  await driver.captureWindow('dream-result-save-failed');
  await driver.pressControl(t('common.save'));
  await driver.captureWindow('dream-detail-saved');

  await driver.pressControl(t('dreams.createCard'));
  for (const themeName of CARD_THEME_NAMES) {
    await driver.pressControl(t(`cards.themes.${themeName}`), 'radio');
    await driver.captureWindow(`card-${themeName}`);
  }
  await driver.pressControl(t('cards.showText'), 'switch');
  await driver.captureWindow('card-without-text');
  await driver.pressControl(t('cards.share'));
  await driver.page.getByAltText('Shared card').waitFor();
  await driver.captureWindow('card-shared');
  await driver.page.getByAltText('Shared card').click();
  await driver.configureServices(({ cardSharer }) => (cardSharer.shouldFailCapture = true));
  await driver.pressControl(t('cards.share'));
  await driver.captureWindow('card-failed');
}

async function captureUnusualDreams(driver: Driver): Promise<void> {
  const { t, locale } = driver;
  await driver.openPath('/dreams/new');
  await interpretText(driver, '??? … !!! 12345');
  await driver.captureFullLength('dream-result-no-match');
  await driver.pressControl(t('dreams.createCard'));
  await driver.captureWindow('card-no-symbols');
  await driver.pressControl(t('common.back'));
  await driver.pressControl(t('common.back'));

  await driver.pressControl(t('common.moods.anxious'), 'radio');
  await interpretText(driver, SAMPLE_TEXTS[locale === 'ar' ? 'en' : 'ar'].dreams[0] ?? '');
  await driver.captureFullLength('dream-result-anxious-other-language');
  await driver.pressControl(t('common.back'));

  await driver.enterText(t('dreams.input.title'), createLongText(locale, TEXT_LIMITS.dream.max + 1));
  await driver.captureWindow('dream-input-too-long');
  await driver.pressControl(t('common.moods.anxious'), 'radio');
  await interpretText(driver, createLongText(locale, TEXT_LIMITS.dream.max));
  await driver.captureFullLength('dream-result-longest');
  await driver.pressControl(t('dreams.createCard'));
  await driver.captureWindow('card-longest');

  await driver.openPath('/dreams/new');
  await driver.captureWindow('dream-input-restored');
  await driver.pressControl(t('dreams.restored.startNew'));
  await driver.captureWindow('dream-input-start-new-dialog');
}

async function captureDictionary(driver: Driver): Promise<void> {
  const { t } = driver;
  await driver.openSampleJournal();
  await driver.openPath('/symbols');
  await driver.captureWindow('dictionary');
  await driver.pressControl(t('symbols.categories.worship'), 'radio');
  await driver.captureWindow('dictionary-category');
  await driver.enterText(t('symbols.search'), 'zzzz');
  await driver.captureWindow('dictionary-no-results');
  for (const symbolId of ['snake', 'car', 'prophet-muhammad']) {
    await driver.openPath(`/symbols/${symbolId}`);
    await driver.captureFullLength(`symbol-${symbolId}`);
  }
}

export const dreamScenarios = [captureDreamFlow, captureUnusualDreams, captureDictionary];
