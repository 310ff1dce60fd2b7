import { DEFAULT_SETTINGS } from '@/core/settings';

import { createTestStorage } from '../../../tests/support/createTestStorage';
import {
  createDream,
  createInterpretation,
  createNote,
  createQuranIstikhara,
  createSession,
} from '../../../tests/support/entryInputs';

async function dumpTables(database) {
  const tables = await database.query("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  return Promise.all(tables.map(async ({ name }) => [name, await database.query(`SELECT * FROM ${name}`, [])]));
}

async function createFilledServices() {
  const services = await createTestStorage();
  await services.journal.startSession(createSession({ id: 'linked-session' }));
  await services.journal.saveDream(createDream({ sessionId: 'linked-session' }));
  await services.journal.saveNote(createNote());
  await services.settings.updateSettings({ locale: 'tr' });
  for (const key of ['new:dream', 'new:note', 'edit:dream-1'] as const)
    await services.drafts.saveDraft(key, { text: 'unsaved' });
  return services;
}

function containsText(database, text) {
  return Buffer.from(database.exportBytes()).includes(text);
}

describe('a failure at any statement leaves the database as it was', () => {
  const startSession = ({ journal }) => journal.startSession(createSession());

  test.each([
    [
      'a new linked dream',
      ({ journal }) => journal.saveDream(createDream({ id: 'dream-2', sessionId: 'session-1' })),
      startSession,
    ],
    ['an edited dream', ({ journal }) => journal.saveDream(createDream({ text: 'Another text entirely' })), undefined],
    [
      'a new interpretation',
      ({ journal }) => journal.replaceInterpretation('dream-1', createInterpretation(['key'])),
      undefined,
    ],
    ['a new note', ({ journal }) => journal.saveNote(createNote({ id: 'note-2' })), undefined],
    ['a Quran istikhara', ({ journal }) => journal.saveQuranIstikhara(createQuranIstikhara()), undefined],
    [
      'istikhara notes',
      ({ journal }) => journal.saveIstikharaNotes('linked-session', { matter: 'a', outcome: 'b' }),
      undefined,
    ],
    ['a new session', startSession, undefined],
    ['completed steps', ({ journal }) => journal.setCompletedSteps('session-1', ['prayer']), startSession],
    ['closing a session', ({ journal }) => journal.closeSession('linked-session'), undefined],
    ['deleting a linked dream', ({ journal }) => journal.deleteEntry('dream-1'), undefined],
    ['settings', ({ settings }) => settings.updateSettings({ locale: 'ar', cardTheme: 2 }), undefined],
    ['a draft', ({ drafts }) => drafts.saveDraft('new:note', { body: 'changed' }), undefined],
    ['deleting all data', ({ dataStore }) => dataStore.deleteAllData(), undefined],
  ])('%s', async (_name, write, prepare) => {
    const services = await createFilledServices();
    await prepare?.(services);
    const expectedTables = await dumpTables(services.database);

    let statementIndex = 0;
    for (; ; statementIndex += 1) {
      services.faults.failNextWrite(statementIndex);
      const error = await write(services).catch((caughtError) => caughtError);
      if (!error) break;
      expect(error.name).toBe('StorageError');
      expect(await dumpTables(services.database)).toEqual(expectedTables);
    }
    // BEGIN, at least one statement and COMMIT each failed once before the write succeeded.
    expect(statementIndex).toBeGreaterThanOrEqual(3);
  });
});

describe('a full disk', () => {
  test('rejects with the code "full" and leaves no partial row', async () => {
    const { journal, database } = await createFilledServices();
    await database.fillDisk();
    const expectedTables = await dumpTables(database);

    await expect(journal.saveNote(createNote({ id: 'note-2', body: 'x'.repeat(5000) }))).rejects.toMatchObject({
      code: 'full',
    });
    expect(await dumpTables(database)).toEqual(expectedTables);
  });

  test('still allows deleting an entry', async () => {
    const { journal, database } = await createFilledServices();
    await database.fillDisk();
    await journal.deleteEntry('note-1');
    expect(await journal.findEntry('note-1')).toBeNull();
  });
});

test('a failing write does not roll back a concurrent one', async () => {
  const { journal } = await createTestStorage();
  await Promise.allSettled([journal.saveNote(createNote({ id: 'invalid', body: '' })), journal.saveNote(createNote())]);
  expect(await journal.listEntries({ isAscending: true, limit: 10 })).toMatchObject([{ id: 'note-1' }]);
});

test('subscribers hear of a commit but not of a failed write', async () => {
  const { journal, dataStore } = await createTestStorage();
  const listener = jest.fn();
  dataStore.subscribe(listener);
  await Promise.allSettled([journal.saveNote(createNote({ body: '' })), journal.saveNote(createNote())]);
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('erasure', () => {
  test('secure_delete is on', async () => {
    const { database } = await createFilledServices();
    expect(await database.query('PRAGMA secure_delete', [])).toEqual([{ secure_delete: 1 }]);
  });

  test('a delete ends by truncating the write-ahead log', async () => {
    const { journal, database } = await createFilledServices();
    const execute = jest.spyOn(database, 'execute');
    await journal.deleteEntry('note-1');
    expect(execute).toHaveBeenLastCalledWith('PRAGMA wal_checkpoint(TRUNCATE)');
  });

  test('deleted entries leave no text in the file, among many that stay', async () => {
    const { journal, database } = await createTestStorage();
    const indexes = Array.from({ length: 150 }, (_, index) => index);
    for (const index of indexes) {
      const word = index % 3 === 0 ? 'confidential ' : 'retained ';
      await journal.saveNote(createNote({ id: `note-${index}`, body: word.repeat(1 + ((index * 37) % 90)) }));
    }
    for (const index of indexes.filter((value) => value % 3 === 0)) await journal.deleteEntry(`note-${index}`);

    expect([containsText(database, 'confidential'), containsText(database, 'retained')]).toEqual([false, true]);
  });

  test('Delete all leaves no entry or draft text in the file', async () => {
    const { dataStore, database } = await createFilledServices();
    await dataStore.deleteAllData();
    expect(['snake', 'quiet start', 'Moving house', 'unsaved'].filter((text) => containsText(database, text))).toEqual(
      [],
    );
  });

  test('Delete all restores the default settings', async () => {
    const { dataStore, settings } = await createFilledServices();
    await dataStore.deleteAllData();
    expect(await settings.getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('the journal accepts entries after Delete all, twice over', async () => {
    const { dataStore, journal } = await createFilledServices();
    await dataStore.deleteAllData();
    await journal.saveDream(createDream());
    await dataStore.deleteAllData();
    await journal.saveNote(createNote());
    expect(await journal.countEntries()).toBe(1);
  });
});
