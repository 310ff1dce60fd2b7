import { createTestServices } from './support/createTestServices';
import { createNote } from './support/entryInputs';
import { pressControl, renderApp, screen, setAppState } from './support/renderApp';

test.each([
  ['az', 'Yuxunu yaz'],
  ['ar', 'دوّن رؤياك'],
  ['de', 'Record a dream'],
  [null, 'Record a dream'],
])('the first run on a device in %s shows "%s"', async (deviceLanguageCode, expectedLabel) => {
  await renderApp('/', { ...(await createTestServices()), deviceLanguageCode });
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a database that cannot be opened offers a retry', async () => {
  const services = await createTestServices();
  services.faults.isUnavailable = true;
  await renderApp('/', services);
  services.faults.isUnavailable = false;
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: 'Record a dream' })).toBeOnTheScreen();
});

test('a database with a newer schema asks for an update', async () => {
  const services = await createTestServices();
  await services.database.execute('PRAGMA user_version = 999');
  await renderApp('/', services);
  expect(screen.getByText(/newer version of Manam/)).toBeOnTheScreen();
});

test('a render error shows the recovery screen in the chosen language', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createTestServices();
  await services.settings.updateSettings({ locale: 'tr' });
  services.clock.getNow = () => {
    throw new Error('The clock failed during render');
  };
  await renderApp('/', services);
  expect(screen.getByText('Bir sorun oluştu')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test.each(['/dreams/missing', '/dreams/note-1', '/notes/missing/edit', '/symbols/missing', '/no/such/route'])(
  '%s shows the not-found state',
  async (url) => {
    const services = await createTestServices();
    await services.journal.saveNote(createNote());
    await renderApp(url, services);
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);

test('the screen is covered only while the app is not in the foreground', async () => {
  await renderApp();
  await setAppState('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  await setAppState('active');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
});
