import { createTestServices } from '../../../../tests/support/createTestServices';
import { createNote } from '../../../../tests/support/entryInputs';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  screen,
} from '../../../../tests/support/renderApp';

async function openEditor() {
  const services = await createTestServices();
  await services.journal.saveNote(createNote());
  await renderApp('/notes/note-1', services);
  await pressControl('Edit');
  return services;
}

test('a saved note appears in the journal', async () => {
  await renderApp('/journal');
  await pressControl('Note');
  await enterText('Title', 'Gratitude');
  await enterText('Your note', 'For a calm morning');
  await pressControl('Save');
  expect(screen.getByRole('button', { name: /Gratitude, For a calm morning/ })).toBeOnTheScreen();
});

test.each([
  ['Your note', ' \n ', 'Write something first.'],
  ['Your note', 'a'.repeat(5001), 'Shorten this to 5,000 characters or fewer.'],
  ['Title', 'a'.repeat(101), 'Shorten this to 100 characters or fewer.'],
])('invalid text in "%s" disables Save and names the cause (%#)', async (label, text, expectedError) => {
  await renderApp('/notes/new');
  await enterText('Your note', 'A valid body');
  await enterText(label, text);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('300 typed characters return after the app is killed', async () => {
  const services = await renderApp('/notes/new');
  await enterText('Your note', 'notes '.repeat(50));
  await advanceTime(500);
  await restartApp(services, '/notes/new');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('notes '.repeat(50));
});

test('saving straight after typing leaves no draft', async () => {
  const { drafts } = await renderApp('/notes/new');
  await enterText('Your note', 'For a calm morning');
  await pressControl('Save');
  await advanceTime(1000);
  expect(await drafts.findDraft('new:note')).toBeNull();
});

test('a failed save keeps the text on screen and as a draft', async () => {
  const { faults, drafts } = await renderApp('/notes/new');
  await enterText('Your note', 'For a calm morning');
  faults.failNextWrite();
  await pressControl('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('For a calm morning');
  expect(await drafts.findDraft('new:note')).toMatchObject({ body: 'For a calm morning' });
});

test('a saved edit returns to the note without asking', async () => {
  await openEditor();
  await enterText('Your note', 'A second thought ');
  await pressControl('Save');
  expect(screen).toHavePathname('/notes/note-1');
  expect(screen.getByText('A second thought')).toBeOnTheScreen();
});

test('leaving an edit with changes asks first', async () => {
  await openEditor();
  await enterText('Your note', 'A second thought');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a restored note keeps the date on which it was begun', async () => {
  const services = await renderApp('/notes/new');
  await enterText('Your note', 'For a calm morning');
  await advanceTime(500);
  services.clock.setNow('2027-01-13T09:00');
  const { journal } = await restartApp(services, '/notes/new');
  await pressControl('Save');
  expect(await journal.listEntries({ isAscending: true, limit: 1 })).toMatchObject([{ entryDate: '2027-01-11' }]);
});

test('clearing an old draft gives the new note the date of today', async () => {
  const services = await createTestServices();
  await services.drafts.saveDraft('new:note', { title: '', body: 'x', entryDate: '2026-12-01' });
  await renderApp('/notes/new', services);
  await enterText('Your note', '');
  await enterText('Your note', 'For a calm morning');
  await pressControl('Save');
  expect(await services.journal.listEntries({ isAscending: true, limit: 1 })).toMatchObject([
    { entryDate: '2027-01-11' },
  ]);
});

test('an emptied edit draft does not hide the saved note', async () => {
  const services = await openEditor();
  await enterText('Your note', '');
  await advanceTime(500);
  await restartApp(services, '/notes/note-1/edit');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('A quiet start');
});
