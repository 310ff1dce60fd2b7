import { createTestStorage } from '../../../tests/support/createTestStorage';
import { createDream, createInterpretation, createNote, createSession } from '../../../tests/support/entryInputs';

async function createLinkedDream() {
  const services = await createTestStorage();
  await services.journal.startSession(createSession());
  await services.journal.saveDream(createDream({ sessionId: 'session-1' }));
  return services;
}

describe('saveDream', () => {
  test('a second save updates the same entry', async () => {
    const { journal } = await createTestStorage();
    await journal.saveDream(createDream());
    await journal.saveDream(createDream({ text: 'I found a key at home' }));
    expect(await journal.listEntries({ isAscending: true, limit: 10 })).toMatchObject([
      { text: 'I found a key at home' },
    ]);
  });

  test('an edit replaces the matched symbols', async () => {
    const { journal, database } = await createTestStorage();
    await journal.saveDream(createDream());
    await journal.saveDream(createDream({ interpretation: createInterpretation(['key']) }));
    expect(await database.query('SELECT symbol_id FROM matched_symbols', [])).toEqual([{ symbol_id: 'key' }]);
  });

  test('an edit keeps the creation time', async () => {
    const { journal, clock } = await createTestStorage();
    clock.setNow('2027-01-11T05:00:00Z');
    await journal.saveDream(createDream());
    clock.setNow('2027-01-12T05:00:00Z');
    await journal.saveDream(createDream());
    expect(await journal.findEntry('dream-1')).toMatchObject({
      createdAt: '2027-01-11T05:00:00.000Z',
      updatedAt: '2027-01-12T05:00:00.000Z',
    });
  });

  test('a new dream clears its draft', async () => {
    const { journal, drafts } = await createTestStorage();
    await drafts.saveDraft('new:dream', { text: 'unsaved' });
    await journal.saveDream(createDream());
    expect(await drafts.findDraft('new:dream')).toBeNull();
  });

  test('an edit keeps the draft of another, new dream', async () => {
    const { journal, drafts } = await createTestStorage();
    await journal.saveDream(createDream());
    await drafts.saveDraft('new:dream', { text: 'unsaved' });
    await journal.saveDream(createDream());
    expect(await drafts.findDraft('new:dream')).toEqual({ text: 'unsaved' });
  });
});

describe('night session', () => {
  test('the database refuses a second open session', async () => {
    const { journal } = await createTestStorage();
    await journal.startSession(createSession());
    await expect(journal.startSession(createSession({ id: 'session-2' }))).rejects.toMatchObject({
      name: 'StorageError',
      code: 'constraint',
    });
  });

  test('a linked dream moves it from open to dreamRecorded', async () => {
    const { journal } = await createLinkedDream();
    expect(await journal.findEntry('session-1')).toMatchObject({
      state: 'dreamRecorded',
      linkedDream: { id: 'dream-1' },
    });
  });

  test('an unlinked dream leaves it open', async () => {
    const { journal } = await createTestStorage();
    await journal.startSession(createSession());
    await journal.saveDream(createDream());
    expect(await journal.findOpenSession()).toMatchObject({ id: 'session-1' });
  });

  test('a new session can start once the dream is recorded', async () => {
    const { journal } = await createLinkedDream();
    await journal.startSession(createSession({ id: 'session-2' }));
    expect(await journal.findOpenSession()).toMatchObject({ id: 'session-2' });
  });

  test('it closes from open', async () => {
    const { journal } = await createTestStorage();
    await journal.startSession(createSession());
    await journal.closeSession('session-1');
    expect(await journal.findEntry('session-1')).toMatchObject({ state: 'closed' });
  });

  test('it closes from dreamRecorded and keeps its dream', async () => {
    const { journal } = await createLinkedDream();
    await journal.closeSession('session-1');
    expect(await journal.findEntry('session-1')).toMatchObject({ state: 'closed', linkedDream: { id: 'dream-1' } });
  });

  test.each(['closeSession', 'deleteEntry'])('a dream drafted before %s is saved unlinked', async (methodName) => {
    const { journal } = await createTestStorage();
    await journal.startSession(createSession());
    await journal[methodName]('session-1');
    await journal.saveDream(createDream({ sessionId: 'session-1' }));
    expect(await journal.findEntry('dream-1')).toMatchObject({ sessionId: null });
  });

  test('editing its dream keeps the link', async () => {
    const { journal } = await createLinkedDream();
    await journal.saveDream(createDream({ sessionId: null }));
    expect(await journal.findEntry('dream-1')).toMatchObject({ sessionId: 'session-1' });
  });

  test('deleting it keeps its dream, unlinked', async () => {
    const { journal } = await createLinkedDream();
    await journal.deleteEntry('session-1');
    expect(await journal.findEntry('dream-1')).toMatchObject({ sessionId: null });
  });

  test('deleting its dream closes it', async () => {
    const { journal } = await createLinkedDream();
    await journal.deleteEntry('dream-1');
    expect(await journal.findEntry('session-1')).toMatchObject({ state: 'closed', linkedDream: null });
  });
});

test('deleting an entry deletes the draft of its unfinished edit', async () => {
  const { journal, drafts } = await createTestStorage();
  await journal.saveNote(createNote());
  await drafts.saveDraft('edit:note-1', { body: 'unsaved' });
  await journal.deleteEntry('note-1');
  expect(await drafts.findDraft('edit:note-1')).toBeNull();
});

test('the schema refuses a date that does not exist', async () => {
  const { journal } = await createTestStorage();
  await expect(journal.saveNote(createNote({ entryDate: '2027-13-01' }))).rejects.toMatchObject({ code: 'constraint' });
});
