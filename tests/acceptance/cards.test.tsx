import { within } from 'expo-router/testing-library';

import { FAKE_CARD_URI } from '../../dev/stand-ins/FakeCardSharer';
import { enterText, pressControl, renderApp, screen } from '../support/renderApp';

test('check 12: Share opens the share sheet with an image of the excerpt and the symbols', async () => {
  const { cardSharer } = await renderApp('/dreams/new');
  await enterText('Your dream', 'I saw a snake near water');
  await pressControl('Interpret');
  await pressControl('Create card');
  await pressControl('Share');

  expect(cardSharer.sharedUris).toEqual([FAKE_CARD_URI]);
  const card = within(screen.getByTestId('capture-layer', { includeHiddenElements: true }));
  for (const text of ['I saw a snake near water', 'Snake', 'Water']) {
    expect(card.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen();
  }
});
