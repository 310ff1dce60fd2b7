import { createTestServices, type TestServices } from '../../../../tests/support/createTestServices';
import { enterText, pressControl, renderApp, restartApp, screen } from '../../../../tests/support/renderApp';

/** Selects the language, then mounts the app again on the same native state, as a reload does. */
async function selectLanguageAndRemount(services: TestServices, nativeName: string) {
  await pressControl(nativeName, 'radio');
  screen.unmount();
  await renderApp('/settings', services);
}

test('the chosen language is selected after a restart', async () => {
  const services = await renderApp('/settings');
  await pressControl('Azərbaycanca', 'radio');
  await restartApp(services, '/settings');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Azərbaycanca');
  expect(screen.getByRole('switch', { name: 'Səhər xatırlatması' })).toBeOnTheScreen();
});

test('a failed write keeps the language', async () => {
  const { faults, layoutDirection } = await renderApp('/settings');
  faults.failNextWrite();
  await pressControl('العربية', 'radio');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('English');
  expect(layoutDirection.reloadCount).toBe(0);
});

test('English to Arabic to Turkish reloads once for each change of direction', async () => {
  const services = await renderApp('/settings');
  for (const [nativeName, expectedDirection, expectedReloadCount] of [
    ['العربية', 'rtl', 1],
    ['Türkçe', 'ltr', 2],
    ['English', 'ltr', 2],
  ] as const) {
    await selectLanguageAndRemount(services, nativeName);
    expect(screen.getByTestId('layout-root')).toHaveStyle({ direction: expectedDirection });
    expect(services.layoutDirection.getDirection()).toBe(expectedDirection);
    expect(services.layoutDirection.reloadCount).toBe(expectedReloadCount);
  }
});

test('a platform that ignores the direction is reloaded once, and the layout is still right-to-left', async () => {
  const services = await createTestServices();
  services.layoutDirection.isStuck = true;
  await renderApp('/settings', services);
  await selectLanguageAndRemount(services, 'العربية');
  expect(services.layoutDirection.reloadCount).toBe(1);
  expect(screen.getByTestId('layout-root')).toHaveStyle({ direction: 'rtl' });
});

test('a draft survives English to Arabic to Turkish', async () => {
  const services = await renderApp();
  await pressControl('Record a dream');
  await enterText('Your dream', 'I saw a snake!');
  await pressControl('Back');
  await pressControl('Settings');
  await selectLanguageAndRemount(services, 'العربية');
  await pressControl('Türkçe', 'radio');
  await restartApp(services, '/dreams/new');
  expect(screen.getByLabelText('Rüyanız')).toHaveDisplayValue('I saw a snake!');
});
