import { readFileSync } from 'node:fs';

import { FakeSqlDatabase } from '../../../dev/stand-ins/FakeSqlDatabase';
import { createTestStorage } from '../../../tests/support/createTestStorage';
import { createNote } from '../../../tests/support/entryInputs';

async function openFixture(fileName) {
  const database = await FakeSqlDatabase.create();
  await database.execute(readFileSync(`tests/fixtures/${fileName}`, 'utf8'));
  return createTestStorage(database);
}

describe('a journal of schema version 1', () => {
  test('opens with every entry whole', async () => {
    const { journal } = await openFixture('journal-v1.sql');
    const expectedEntries = JSON.parse(readFileSync('tests/fixtures/journal-v1.entries.json', 'utf8'));
    expect(await journal.listEntries({ isAscending: true, limit: 100 })).toMatchObject(expectedEntries);
  });

  test('keeps its settings', async () => {
    const { settings } = await openFixture('journal-v1.sql');
    expect(await settings.getSettings()).toMatchObject({
      locale: 'az',
      reminderEnabled: true,
      reminderTime: '06:30',
      journalSortAsc: false,
      cardTheme: 2,
    });
  });

  test('keeps its draft', async () => {
    const { drafts } = await openFixture('journal-v1.sql');
    expect(await drafts.findDraft('new:note')).toEqual({ title: '', body: 'Unfinished' });
  });

  test('stays searchable', async () => {
    const { journal } = await openFixture('journal-v1.sql');
    expect(await journal.listEntries({ isAscending: true, limit: 100, searchText: 'YILAN' })).toMatchObject([
      { id: 'dream-1' },
    ]);
  });
});

test('a journal with a newer schema is refused and left untouched', async () => {
  const { journal, database } = await createTestStorage();
  await journal.saveNote(createNote());
  await database.execute('PRAGMA user_version = 999');

  const olderApp = await createTestStorage(database);
  await expect(olderApp.journal.countEntries()).rejects.toMatchObject({ code: 'newerSchema' });
  expect(await database.query('SELECT id FROM entries', [])).toEqual([{ id: 'note-1' }]);
});

test('a migration that fails is rolled back, and runs again on the next operation', async () => {
  const { journal, faults } = await createTestStorage();
  faults.failingPattern = /PRAGMA user_version =/;
  await expect(journal.countEntries()).rejects.toMatchObject({ name: 'StorageError' });

  faults.failingPattern = undefined;
  expect(await journal.countEntries()).toBe(0);
});
