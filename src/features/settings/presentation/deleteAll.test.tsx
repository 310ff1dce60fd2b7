import { getNewDraftKey } from '@/core/drafts';
import { DEFAULT_SETTINGS } from '@/core/settings';

import { FAKE_CARD_URI } from '../../../../dev/stand-ins/FakeCardSharer';
import { createTestServices } from '../../../../tests/support/createTestServices';
import { createDream, createNote } from '../../../../tests/support/entryInputs';
import { enterText, pressControl, renderApp, screen } from '../../../../tests/support/renderApp';

const PRIVATE_TEXT = 'A private dream about a lighthouse';
const INPUT_LABEL = 'Type “DELETE” to confirm';

async function renderSettingsWithData() {
  const services = await createTestServices();
  await services.journal.saveDream(createDream({ text: PRIVATE_TEXT }));
  await services.journal.saveNote(createNote({ body: PRIVATE_TEXT }));
  await services.drafts.saveDraft(getNewDraftKey('note'), { body: PRIVATE_TEXT });
  await services.settings.updateSettings({ reminderEnabled: true, reminderTime: '05:00', cardTheme: 2 });
  services.cardSharer.imageUris.push(FAKE_CARD_URI);
  await renderApp('/', services);
  await pressControl('Settings');
  return services;
}

async function confirmDeletion() {
  await pressControl('Delete all data');
  await enterText(INPUT_LABEL, 'delete');
  await pressControl('Delete everything');
}

test('Settings says that uninstalling or losing the phone loses the journal', async () => {
  await renderApp('/settings');
  expect(screen.getByText(/uninstall the app or lose this phone, your journal is lost/)).toBeOnTheScreen();
});

test('the button is disabled until the confirm word is complete', async () => {
  await renderSettingsWithData();
  await pressControl('Delete all data');
  await enterText(INPUT_LABEL, 'delet');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('cancelling deletes nothing and forgets the confirm word', async () => {
  const { journal } = await renderSettingsWithData();
  await pressControl('Delete all data');
  await enterText(INPUT_LABEL, 'delete');
  await pressControl('Cancel');
  expect(await journal.countEntries()).toBe(2);
  await pressControl('Delete all data');
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('');
});

test('no entry or draft text remains in the bytes of the database', async () => {
  const { database } = await renderSettingsWithData();
  expect(Buffer.from(database.exportBytes()).includes(PRIVATE_TEXT)).toBe(true);
  await confirmDeletion();
  expect(Buffer.from(database.exportBytes()).includes(PRIVATE_TEXT)).toBe(false);
});

test('the settings, the reminder and the card images are removed', async () => {
  const { settings, reminders, cardSharer } = await renderSettingsWithData();
  expect(reminders.scheduledReminders).toHaveLength(1);
  await confirmDeletion();
  expect(await settings.getSettings()).toEqual(DEFAULT_SETTINGS);
  expect(reminders.scheduledReminders).toEqual([]);
  expect(cardSharer.imageUris).toEqual([]);
});

test('the app is on Home, with an empty journal that accepts a dream', async () => {
  const { journal } = await renderSettingsWithData();
  await confirmDeletion();
  expect(screen).toHavePathname('/');
  expect(screen.queryByText('2 entries')).not.toBeOnTheScreen();
  await pressControl('Record a dream');
  await enterText('Your dream', 'I saw a snake near water');
  await pressControl('Interpret');
  await pressControl('Save');
  expect(await journal.countEntries()).toBe(1);
});

test('deleting in Arabic returns to the language and the direction of the device', async () => {
  const { layoutDirection } = await renderSettingsWithData();
  await pressControl('العربية', 'radio');
  await pressControl('حذف جميع البيانات');
  await enterText('اكتب «حذف» للتأكيد', 'حذف');
  await pressControl('احذف كل شيء');
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(layoutDirection.getDirection()).toBe('ltr');
});

test('a failed deletion is reported, and keeps the journal and the reminder', async () => {
  const { faults, journal, reminders } = await renderSettingsWithData();
  faults.failNextWrite();
  await confirmDeletion();
  expect(screen.getByText('Could not delete your data')).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings');
  expect(await journal.countEntries()).toBe(2);
  expect(reminders.scheduledReminders).toMatchObject([{ time: '05:00' }]);
});

test('card images that cannot be deleted are reported, and the journal is still deleted', async () => {
  const { cardSharer, journal } = await renderSettingsWithData();
  cardSharer.deleteImages = () => Promise.reject(new Error('The cache directory is not writable'));
  await confirmDeletion();
  expect(screen.getByText(/some card images remain/)).toBeOnTheScreen();
  expect(await journal.countEntries()).toBe(0);
});
