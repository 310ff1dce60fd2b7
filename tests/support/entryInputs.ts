import type { Interpretation } from '@/core/interpretation';
import type { DreamInput, NoteInput, QuranIstikharaInput, SessionInput } from '@/core/services/repositories';
import { DICTIONARY_VERSION } from '@/features/symbols/data/dictionary';

const entryDate = '2027-01-11';

export function createInterpretation(symbolIds: string[], fields: Partial<Interpretation> = {}): Interpretation {
  return {
    matches: symbolIds.map((symbolId) => ({ symbolId, spans: [[0, 1]], cueIds: [], cueSpans: [] })),
    summary: 'A stored summary.',
    locale: 'en',
    keywordLocale: 'en',
    dictionaryVersion: DICTIONARY_VERSION,
    ...fields,
  };
}

export function createDream(fields: Partial<DreamInput> = {}): DreamInput {
  const interpretation = createInterpretation(['snake', 'water']);
  return {
    id: 'dream-1',
    entryDate,
    text: 'I saw a snake near water',
    mood: null,
    sessionId: null,
    interpretation,
    ...fields,
  };
}

export function createNote(fields: Partial<NoteInput> = {}): NoteInput {
  return { id: 'note-1', entryDate, title: '', body: 'A quiet start', ...fields };
}

export function createQuranIstikhara(fields: Partial<QuranIstikharaInput> = {}): QuranIstikharaInput {
  const result = { openedPage: 1, page: 1, allahCount: 2, lineNumber: 2, letter: 'ب', verdict: 'favourable' as const };
  return { id: 'quran-1', entryDate, matter: 'Accepting the post', result, ...fields };
}

export function createSession(fields: Partial<SessionInput> = {}): SessionInput {
  return { id: 'session-1', entryDate, matter: 'Moving house', completedSteps: [], ...fields };
}
