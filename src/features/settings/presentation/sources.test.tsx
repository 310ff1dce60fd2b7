import { Linking } from 'react-native';

import { LOCALES } from '@/core/locale';
import { about } from '@/i18n/catalogues/about';

import { createTestServices } from '../../../../tests/support/createTestServices';
import { pressControl, renderApp, screen } from '../../../../tests/support/renderApp';

test('Settings leads to About sources, which states the standing and the licence of each source', async () => {
  await renderApp('/settings');
  await pressControl('About sources');
  for (const expectedStatement of [
    /written by an AI language model.*No scholar or native speaker has reviewed them/,
    /not part of the Quran, and no authentic hadith/,
    /Many Shia scholars allow.*Many Sunni scholars discourage or forbid/,
    /Madinah Mushaf, 1405 AH/,
    /Tanzil Project, under the Creative Commons Attribution 3.0/,
    /Waqf General Public License 2.0/,
    /page 254.*surahs 95 and 97/,
    /compiled after him/,
    /The meanings are a selection/,
    /OpenITI corpus.*NonCommercial-ShareAlike 4.0/,
    /SIL Open Font License 1.1.*MIT License/,
  ]) {
    expect(screen.getByText(expectedStatement)).toBeOnTheScreen();
  }
});

test.each(LOCALES)('every topic is shown in %s', async (locale) => {
  await renderApp('/settings/sources', { ...(await createTestServices()), deviceLanguageCode: locale });
  for (const { text } of Object.values(about[locale].topics)) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the Tanzil link opens in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/settings/sources');
  await pressControl('tanzil.net', 'link');
  expect(openUrl).toHaveBeenCalledWith('https://tanzil.net');
});
