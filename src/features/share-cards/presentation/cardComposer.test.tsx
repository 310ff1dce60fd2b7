import { fireEvent, within } from 'expo-router/testing-library';

import { createTestServices } from '../../../../tests/support/createTestServices';
import { createDream, createInterpretation } from '../../../../tests/support/entryInputs';
import { pressControl, renderApp, restartApp, screen } from '../../../../tests/support/renderApp';

async function openComposer(fields = {}) {
  const services = await createTestServices();
  await services.journal.saveDream(createDream(fields));
  await renderApp('/dreams/dream-1', services);
  await pressControl('Create card');
  fireEvent(screen.getByTestId('card-preview'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  return { ...services, preview: within(screen.getByTestId('card-preview')) };
}

test('the card has the excerpt, the summary, the date, the name of the app and a disclaimer', async () => {
  const { preview } = await openComposer();
  for (const text of [
    'I saw a snake near water',
    'A stored summary.',
    /11\sJanuary\s2027/,
    'MANAM',
    /Not a religious ruling/,
  ]) {
    expect(preview.getByText(text)).toBeOnTheScreen();
  }
});

test('the card names only the top three symbols', async () => {
  const { preview } = await openComposer({ interpretation: createInterpretation(['snake', 'water', 'key', 'dog']) });
  expect(['Snake', 'Water', 'Key', 'Dog'].filter((name) => preview.queryByText(name))).toEqual([
    'Snake',
    'Water',
    'Key',
  ]);
});

test("switching the dream's text off removes it from the captured copy too", async () => {
  await openComposer();
  await pressControl('Show the dream’s text', 'switch');
  const capturedCard = within(screen.getByTestId('capture-layer', { includeHiddenElements: true }));
  expect(capturedCard.queryByText('I saw a snake near water', { includeHiddenElements: true })).toBeNull();
});

test('a card with no symbols and no text carries a blessing', async () => {
  const { preview } = await openComposer({ interpretation: createInterpretation([], { summary: '' }) });
  await pressControl('Show the dream’s text', 'switch');
  expect(preview.getByText('May Allah make it good.')).toBeOnTheScreen();
});

test('the theme survives a restart', async () => {
  const services = await openComposer();
  await pressControl('Emerald', 'radio');
  await restartApp(services, '/card?entryId=dream-1');
  expect(screen.getByRole('radio', { name: 'Emerald' })).toBeChecked();
});

test('closing the share sheet leaves the composer as it was', async () => {
  await openComposer();
  await pressControl('Share');
  expect(screen.queryByText('Could not create the image')).toBeNull();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a failed render shows a toast and shares nothing', async () => {
  const { cardSharer } = await openComposer();
  cardSharer.shouldFailCapture = true;
  await pressControl('Share');
  expect(screen.getByText('Could not create the image')).toBeOnTheScreen();
  expect(cardSharer.sharedUris).toEqual([]);
});
