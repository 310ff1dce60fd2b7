import { createTestServices } from '../../../../tests/support/createTestServices';
import { createDream } from '../../../../tests/support/entryInputs';
import { enterText, pressControl, renderApp, screen } from '../../../../tests/support/renderApp';
import { findSymbol } from '../data/dictionary';

test('a search from Home leads to the page of a symbol', async () => {
  await renderApp();
  await pressControl('Symbol dictionary');
  await enterText('Search for a symbol', 'SERPENTS');
  await pressControl('Snake', 'link');
  expect(screen).toHavePathname('/symbols/snake');
});

test('a search that misses in one category can be widened to all', async () => {
  await renderApp('/symbols');
  await pressControl('Colours', 'radio');
  await enterText('Search for a symbol', 'snake');
  await pressControl('Search all categories');
  expect(screen.getByRole('link', { name: 'Snake' })).toBeOnTheScreen();
});

test('the page of a symbol cites every one of its meanings', async () => {
  await renderApp('/symbols/snake');
  const { meanings, conditionalMeanings } = findSymbol('snake');
  expect(screen.getAllByText(/p\. \d+$/)).toHaveLength(meanings.length + conditionalMeanings.length);
});

test("the page of a symbol leads to the user's own dreams", async () => {
  const services = await createTestServices();
  await services.journal.saveDream(createDream());
  await renderApp('/symbols/snake', services);
  await pressControl('11 January 2027');
  expect(screen).toHavePathname('/dreams/dream-1');
});

test('a reading that two cues share is listed once', async () => {
  await renderApp('/symbols/car');
  expect(screen.getAllByText('Getting off a mount')).toHaveLength(1);
});
