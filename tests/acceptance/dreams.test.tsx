import { within } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestServices';
import { createDream } from '../support/entryInputs';
import { enterText, pressControl, renderApp, screen } from '../support/renderApp';

test('check 2: a dream lists its symbols with their sources', async () => {
  await renderApp();
  await pressControl('Record a dream');
  await enterText('Your dream', 'I saw a snake near water');
  await pressControl('Interpret');

  for (const symbolId of ['snake', 'water']) {
    const card = within(screen.getByTestId(`symbol-${symbolId}`));
    expect(card.getByText('Ibn Sirin')).toBeOnTheScreen();
    expect(card.getByText('Nabulsi')).toBeOnTheScreen();
  }
});

test('check 3: five characters keep Interpret disabled and show an inline error', async () => {
  await renderApp('/dreams/new');
  await enterText('Your dream', 'snake');

  expect(screen.getByRole('button', { name: 'Interpret' })).toBeDisabled();
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
});

test('check 4: a dream with no known symbol says so and can still be saved', async () => {
  const { journal } = await renderApp('/dreams/new');
  await enterText('Your dream', 'Something vague and indescribable');
  await pressControl('Interpret');
  expect(screen.getByText('No known symbols found')).toBeOnTheScreen();

  await pressControl('Save');
  expect(await journal.listEntries({ isAscending: true, limit: 10 })).toMatchObject([
    { text: 'Something vague and indescribable' },
  ]);
});

test('check 9: a confirmed delete removes the dream from the journal, with its interpretation', async () => {
  const services = await createTestServices();
  await services.journal.saveDream(createDream());
  await renderApp('/journal', services);

  await pressControl(/I saw a snake near water/);
  await pressControl('Delete');
  await pressControl('Delete entry');

  expect(screen.getByText('Your journey starts here')).toBeOnTheScreen();
  expect(await services.database.query('SELECT id FROM interpretations', [])).toEqual([]);
});
