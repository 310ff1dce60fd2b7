import { createTestStorage } from '../../../tests/support/createTestStorage';
import {
  createDream,
  createInterpretation,
  createNote,
  createQuranIstikhara,
  createSession,
} from '../../../tests/support/entryInputs';

async function listIds(journal, query = {}) {
  const entries = await journal.listEntries({ isAscending: true, limit: 100, ...query });
  return entries.map((entry) => entry.id);
}

describe('findEntry', () => {
  test.each([
    ['saveDream', createDream({ mood: 'calm' })],
    ['saveNote', createNote({ title: "'); DROP TABLE entries; -- 🌙" })],
    ['saveQuranIstikhara', createQuranIstikhara()],
    ['startSession', createSession({ completedSteps: ['ablution'] })],
  ])('returns what %s stored', async (methodName, input) => {
    const { journal } = await createTestStorage();
    await journal[methodName](input);
    expect(await journal.findEntry(input.id)).toMatchObject(input);
  });

  test('returns null for a missing id', async () => {
    const { journal } = await createTestStorage();
    expect(await journal.findEntry('missing')).toBeNull();
  });
});

describe('listEntries', () => {
  test('orders by entry date before creation time', async () => {
    const { journal, clock } = await createTestStorage();
    await journal.saveNote(createNote({ id: 'today' }));
    clock.setNow('2027-01-12T00:00:00Z');
    await journal.saveNote(createNote({ id: 'backdated', entryDate: '2027-01-01' }));
    await journal.saveNote(createNote({ id: 'today-later' }));
    expect(await listIds(journal)).toEqual(['backdated', 'today', 'today-later']);
  });

  test.each([
    [true, 'b', ['c', 'd']],
    [false, 'c', ['b', 'a']],
  ])(
    'with isAscending %s continues after entry %s when all timestamps are equal',
    async (isAscending, afterEntryId, expectedIds) => {
      const { journal } = await createTestStorage();
      for (const id of ['a', 'b', 'c', 'd']) await journal.saveNote(createNote({ id }));
      expect(await listIds(journal, { isAscending, afterEntryId })).toEqual(expectedIds);
    },
  );

  test('the istikhara type covers both kinds', async () => {
    const { journal } = await createTestStorage();
    await journal.saveNote(createNote());
    await journal.saveQuranIstikhara(createQuranIstikhara());
    await journal.startSession(createSession());
    expect(await listIds(journal, { type: 'istikhara' })).toEqual(['quran-1', 'session-1']);
  });

  test('filters by symbol', async () => {
    const { journal } = await createTestStorage();
    await journal.saveDream(createDream());
    await journal.saveDream(createDream({ id: 'dream-2', interpretation: createInterpretation(['key']) }));
    expect(await listIds(journal, { symbolId: 'key' })).toEqual(['dream-2']);
  });
});

describe('search', () => {
  const BODIES = [
    'bir inek gördüm',
    'kara yılan',
    'قابلت أَحْمَد',
    'it was 100% real',
    '1000 stars',
    'snake_case',
    "Kâbe'yi gördüm",
    'صفحة ٦٠٤',
  ];

  test.each([
    ['İNEK', ['bir inek gördüm']],
    ['YILAN', ['kara yılan']],
    ['yilan', ['kara yılan']],
    ['yılan   kara', ['kara yılan']],
    ['احمد', ['قابلت أَحْمَد']],
    ['100%', ['it was 100% real']],
    ['_', ['snake_case']],
    ['kabe’yi', ["Kâbe'yi gördüm"]],
    ['604', ['صفحة ٦٠٤']],
    ["' OR 1=1 --", []],
  ])('%s finds %j', async (searchText, expectedIds) => {
    const { journal } = await createTestStorage();
    for (const body of BODIES) await journal.saveNote(createNote({ id: body, body }));
    expect(await listIds(journal, { searchText })).toEqual(expectedIds);
  });

  test('covers dreams, note titles, matters and outcomes', async () => {
    const { journal } = await createTestStorage();
    await journal.saveDream(createDream({ text: 'I walked through Baku' }));
    await journal.saveNote(createNote({ title: 'Baku' }));
    await journal.saveQuranIstikhara(createQuranIstikhara({ matter: 'The post in Baku' }));
    await journal.startSession(createSession());
    await journal.saveIstikharaNotes('session-1', { matter: 'Moving', outcome: 'Stayed in Baku' });
    expect(await listIds(journal, { searchText: 'baku' })).toHaveLength(4);
  });

  test('no longer finds the text that an edit removed', async () => {
    const { journal } = await createTestStorage();
    await journal.saveNote(createNote({ body: 'first version' }));
    await journal.saveNote(createNote({ body: 'second version' }));
    expect(await listIds(journal, { searchText: 'first' })).toEqual([]);
  });

  test('accepts a pasted page of 2,000 different words', async () => {
    const { journal } = await createTestStorage();
    const searchText = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    expect(await listIds(journal, { searchText })).toEqual([]);
  });
});

test('countSymbols counts the dreams since a date, most frequent first', async () => {
  const { journal } = await createTestStorage();
  await journal.saveDream(
    createDream({ id: 'old', entryDate: '2026-01-01', interpretation: createInterpretation(['snake']) }),
  );
  await journal.saveDream(createDream({ id: 'first', interpretation: createInterpretation(['snake', 'water']) }));
  await journal.saveDream(createDream({ id: 'second', interpretation: createInterpretation(['water']) }));
  expect(await journal.countSymbols({ since: '2027-01-01', limit: 10 })).toEqual([
    { symbolId: 'water', dreamCount: 2 },
    { symbolId: 'snake', dreamCount: 1 },
  ]);
});
