import type { IstikharaNotes, JournalEntry, Mood, NightStep, QuranIstikharaResult, SessionState } from '@/core/entry';
import type { SymbolMatch } from '@/core/interpretation';
import type { Locale } from '@/core/locale';

/** Selects a whole entry as one `EntryRow`. A WHERE clause may follow. */
export const SELECT_ENTRY_ROWS = `
  SELECT
    entries.id, entries.type, entries.title, entries.entry_date AS entryDate,
    entries.created_at AS createdAt, entries.updated_at AS updatedAt,
    notes.body,
    dreams.text, dreams.mood, dreams.session_id AS sessionId,
    interpretations.summary, interpretations.locale, interpretations.keyword_locale AS keywordLocale,
    interpretations.dictionary_version AS dictionaryVersion,
    (SELECT json_group_array(json_object(
        'symbolId', symbol_id, 'spans', json(spans), 'cueIds', json(cue_ids), 'cueSpans', json(cue_spans)
      ) ORDER BY rank) FROM matched_symbols WHERE interpretation_id = interpretations.id) AS matches,
    istikharas.kind, istikharas.state, istikharas.matter, istikharas.outcome,
    istikharas.completed_steps AS completedSteps, istikharas.opened_page AS openedPage, istikharas.page,
    istikharas.allah_count AS allahCount, istikharas.line_number AS lineNumber, istikharas.letter, istikharas.verdict,
    linked_entries.id AS linkedDreamId, linked_entries.entry_date AS linkedDreamDate
  FROM entries
  LEFT JOIN notes ON notes.entry_id = entries.id
  LEFT JOIN dreams ON dreams.entry_id = entries.id
  LEFT JOIN interpretations ON interpretations.dream_entry_id = entries.id
  LEFT JOIN istikharas ON istikharas.entry_id = entries.id
  LEFT JOIN dreams AS linked_dreams ON linked_dreams.session_id = entries.id
  LEFT JOIN entries AS linked_entries ON linked_entries.id = linked_dreams.entry_id`;

interface NoteColumns {
  type: 'note';
  title: string | null;
  body: string;
}

interface DreamColumns {
  type: 'dream';
  text: string;
  mood: Mood | null;
  sessionId: string | null;
  summary: string;
  locale: Locale;
  keywordLocale: Locale;
  dictionaryVersion: number;
  /** JSON. */
  matches: string;
}

interface QuranIstikharaColumns extends IstikharaNotes, QuranIstikharaResult {
  type: 'istikhara';
  kind: 'quran';
}

interface NightIstikharaColumns extends IstikharaNotes {
  type: 'istikhara';
  kind: 'night';
  state: SessionState;
  /** JSON. */
  completedSteps: string;
  linkedDreamId: string | null;
  linkedDreamDate: string;
}

export type EntryRow = { id: string; entryDate: string; createdAt: string; updatedAt: string } & (
  NoteColumns | DreamColumns | QuranIstikharaColumns | NightIstikharaColumns
);

export function parseEntryRow(row: EntryRow): JournalEntry {
  const base = { id: row.id, entryDate: row.entryDate, createdAt: row.createdAt, updatedAt: row.updatedAt };

  if (row.type === 'note') return { ...base, kind: 'note', title: row.title ?? '', body: row.body };

  if (row.type === 'dream') {
    const { text, mood, sessionId, summary, locale, keywordLocale, dictionaryVersion } = row;
    const matches = JSON.parse(row.matches) as SymbolMatch[];
    const interpretation = { matches, summary, locale, keywordLocale, dictionaryVersion };
    return { ...base, kind: 'dream', text, mood, sessionId, interpretation };
  }

  const notes = { matter: row.matter, outcome: row.outcome };
  if (row.kind === 'quran') {
    const { openedPage, page, allahCount, lineNumber, letter, verdict } = row;
    const result = { openedPage, page, allahCount, lineNumber, letter, verdict };
    return { ...base, ...notes, kind: 'quranIstikhara', result };
  }

  return {
    ...base,
    ...notes,
    kind: 'nightIstikhara',
    state: row.state,
    completedSteps: JSON.parse(row.completedSteps) as NightStep[],
    linkedDream: row.linkedDreamId === null ? null : { id: row.linkedDreamId, entryDate: row.linkedDreamDate },
  };
}
