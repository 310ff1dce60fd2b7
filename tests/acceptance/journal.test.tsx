import { createTestServices } from '../support/createTestServices';
import { createDream, createNote, createQuranIstikhara } from '../support/entryInputs';
import { pressControl, renderApp, screen } from '../support/renderApp';

test('check 1: a fresh journal shows the empty state with shortcuts', async () => {
  await renderApp();
  await pressControl('Journal');

  expect(screen.getByText('Your journey starts here')).toBeOnTheScreen();
  await pressControl('Record a dream');
  expect(screen).toHavePathname('/dreams/new');
});

test('check 8: the note is first with oldest first, and the istikhara after toggling', async () => {
  const services = await createTestServices();
  await services.journal.saveNote(createNote());
  await services.journal.saveDream(createDream());
  await services.journal.saveQuranIstikhara(createQuranIstikhara());
  await renderApp('/journal', services);

  expect(screen.getAllByTestId('journal-entry')[0]).toHaveAccessibleName(/^Note/);
  await pressControl('Show newest first');
  expect(screen.getAllByTestId('journal-entry')[0]).toHaveAccessibleName(/^Quran istikhara/);
});
