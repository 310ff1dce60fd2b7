import { createTestServices } from '../../../../tests/support/createTestServices';
import { createQuranIstikhara } from '../../../../tests/support/entryInputs';
import { enterText, pressControl, renderApp, screen } from '../../../../tests/support/renderApp';

const result = { openedPage: 6, page: 8, allahCount: 1, lineNumber: 1, letter: 'و', verdict: 'favourable' as const };

async function openSavedEntry() {
  const services = await createTestServices();
  await services.journal.saveQuranIstikhara(createQuranIstikhara({ result }));
  return renderApp('/quran-istikhara/quran-1', services);
}

test('shows the matter, the letter and both pages', async () => {
  await openSavedEntry();
  expect(screen.getByText('Accepting the post')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'The letter Waw' })).toBeOnTheScreen();
  expect(screen.getByText(/^You opened page 6, .* counted on page 8,/)).toBeOnTheScreen();
});

test('shows the page with its marked line on request', async () => {
  await openSavedEntry();
  expect(screen.queryByTestId('mushaf-lines')).toBeNull();
  await pressControl('Show the page');
  expect(screen.getAllByTestId('mushaf-line')[0]).toBeSelected();
});

test('an edit changes the matter and the outcome, and not the result', async () => {
  const { journal } = await openSavedEntry();
  await pressControl('Edit');
  await enterText('Your matter', 'The post in Baku');
  await enterText('What you decided', 'I accepted');
  await pressControl('Save');

  expect(screen.getByText('The post in Baku')).toBeOnTheScreen();
  expect(screen.getByText('I accepted')).toBeOnTheScreen();
  expect(await journal.findEntry('quran-1')).toMatchObject({ result });
});

test('a confirmed delete removes the entry', async () => {
  const { journal } = await openSavedEntry();
  await pressControl('Delete');
  await pressControl('Delete entry');
  expect(await journal.findEntry('quran-1')).toBeNull();
});
