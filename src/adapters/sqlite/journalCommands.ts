import type { LocalDate } from '@/core/dates';
import { getEditDraftKey, getNewDraftKey } from '@/core/drafts';
import { ENTRY_TYPE_BY_KIND, type EntryKind, type IstikharaNotes, type NightStep } from '@/core/entry';
import type { Interpretation } from '@/core/interpretation';
import type { DreamInput, NoteInput, QuranIstikharaInput, SessionInput } from '@/core/services/repositories';
import { toSearchText } from '@/core/text/searchText';

import type { SqlDatabase } from './SqlDatabase';
import { deleteDraftRow } from './draftRepository';

/** An open transaction, with the time of the write and a source of row ids. */
export interface WriteContext {
  database: SqlDatabase;
  timestamp: string;
  createUuid(): string;
}

interface EntryFields {
  id: string;
  kind: EntryKind;
  entryDate: LocalDate;
  title?: string;
  searchableText: string;
}

/** Inserts or updates the `entries` row and clears the draft that produced it. Returns whether the row is new. */
async function upsertEntry({ database, timestamp }: WriteContext, entry: EntryFields): Promise<boolean> {
  const existingRows = await database.query('SELECT 1 FROM entries WHERE id = ?', [entry.id]);
  const isNew = existingRows.length === 0;
  await database.run(
    `INSERT INTO entries (id, type, title, entry_date, created_at, updated_at, search_text) VALUES (?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET title = excluded.title, entry_date = excluded.entry_date,
        updated_at = excluded.updated_at, search_text = excluded.search_text`,
    [
      entry.id,
      ENTRY_TYPE_BY_KIND[entry.kind],
      entry.title || null,
      entry.entryDate,
      timestamp,
      timestamp,
      toSearchText(entry.searchableText),
    ],
  );
  await deleteDraftRow(database, isNew ? getNewDraftKey(entry.kind) : getEditDraftKey(entry.id));
  return isNew;
}

function setUpdatedAt({ database, timestamp }: WriteContext, entryId: string): Promise<void> {
  return database.run('UPDATE entries SET updated_at = ? WHERE id = ?', [timestamp, entryId]);
}

export async function replaceInterpretation(
  { database, timestamp, createUuid }: WriteContext,
  dreamId: string,
  { matches, summary, locale, keywordLocale, dictionaryVersion }: Interpretation,
): Promise<void> {
  const interpretationId = createUuid();
  await database.run('DELETE FROM interpretations WHERE dream_entry_id = ?', [dreamId]);
  await database.run(
    `INSERT INTO interpretations (id, dream_entry_id, summary, locale, keyword_locale, dictionary_version, created_at)
      VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [interpretationId, dreamId, summary, locale, keywordLocale, dictionaryVersion, timestamp],
  );
  await database.run(
    `INSERT INTO matched_symbols (interpretation_id, rank, symbol_id, spans, cue_ids, cue_spans)
      SELECT ?, key, value ->> 'symbolId', value -> 'spans', value -> 'cueIds', value -> 'cueSpans' FROM json_each(?)`,
    [interpretationId, JSON.stringify(matches)],
  );
}

async function linkDreamToSession(context: WriteContext, dreamId: string, sessionId: string): Promise<void> {
  const openSessions = await context.database.query(
    "UPDATE istikharas SET state = 'dreamRecorded' WHERE entry_id = ? AND state = 'open' RETURNING entry_id",
    [sessionId],
  );
  if (openSessions.length === 0) return;
  await context.database.run('UPDATE dreams SET session_id = ? WHERE entry_id = ?', [sessionId, dreamId]);
  await setUpdatedAt(context, sessionId);
}

export async function saveDream(context: WriteContext, dream: DreamInput): Promise<void> {
  const { id, entryDate, text, mood, sessionId } = dream;
  const isNew = await upsertEntry(context, { id, kind: 'dream', entryDate, searchableText: text });
  await context.database.run(
    `INSERT INTO dreams (entry_id, text, mood) VALUES (?, ?, ?)
      ON CONFLICT (entry_id) DO UPDATE SET text = excluded.text, mood = excluded.mood`,
    [id, text, mood],
  );
  await replaceInterpretation(context, id, dream.interpretation);
  if (isNew && sessionId !== null) await linkDreamToSession(context, id, sessionId);
}

export async function saveNote(context: WriteContext, { id, entryDate, title, body }: NoteInput): Promise<void> {
  await upsertEntry(context, { id, kind: 'note', entryDate, title, searchableText: `${title} ${body}` });
  await context.database.run(
    'INSERT INTO notes (entry_id, body) VALUES (?, ?) ON CONFLICT (entry_id) DO UPDATE SET body = excluded.body',
    [id, body],
  );
}

export async function saveQuranIstikhara(context: WriteContext, istikhara: QuranIstikharaInput): Promise<void> {
  const { id, entryDate, matter, result } = istikhara;
  await upsertEntry(context, { id, kind: 'quranIstikhara', entryDate, searchableText: matter });
  await context.database.run(
    `INSERT INTO istikharas (entry_id, kind, state, matter, opened_page, page, allah_count, line_number, letter, verdict)
      VALUES (?, 'quran', 'closed', ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT (entry_id) DO UPDATE SET matter = excluded.matter`,
    [id, matter, result.openedPage, result.page, result.allahCount, result.lineNumber, result.letter, result.verdict],
  );
}

export async function saveIstikharaNotes(
  { database, timestamp }: WriteContext,
  entryId: string,
  { matter, outcome }: IstikharaNotes,
): Promise<void> {
  await database.run('UPDATE istikharas SET matter = ?, outcome = ? WHERE entry_id = ?', [matter, outcome, entryId]);
  await database.run('UPDATE entries SET updated_at = ?, search_text = ? WHERE id = ?', [
    timestamp,
    toSearchText(`${matter} ${outcome}`),
    entryId,
  ]);
  await deleteDraftRow(database, getEditDraftKey(entryId));
}

export async function startSession(context: WriteContext, session: SessionInput): Promise<void> {
  const { id, entryDate, matter, completedSteps } = session;
  await upsertEntry(context, { id, kind: 'nightIstikhara', entryDate, searchableText: matter });
  await context.database.run(
    "INSERT INTO istikharas (entry_id, kind, state, matter, completed_steps) VALUES (?, 'night', 'open', ?, ?)",
    [id, matter, JSON.stringify(completedSteps)],
  );
}

export async function setCompletedSteps(context: WriteContext, sessionId: string, steps: NightStep[]): Promise<void> {
  await context.database.run('UPDATE istikharas SET completed_steps = ? WHERE entry_id = ?', [
    JSON.stringify(steps),
    sessionId,
  ]);
  await setUpdatedAt(context, sessionId);
}

export async function closeSession(context: WriteContext, sessionId: string): Promise<void> {
  await context.database.run("UPDATE istikharas SET state = 'closed' WHERE entry_id = ?", [sessionId]);
  await setUpdatedAt(context, sessionId);
}

export async function deleteEntry(context: WriteContext, entryId: string): Promise<void> {
  const { database } = context;
  const [dream] = await database.query<{ sessionId: string | null }>(
    'SELECT session_id AS sessionId FROM dreams WHERE entry_id = ?',
    [entryId],
  );
  if (dream?.sessionId) await closeSession(context, dream.sessionId);
  await database.run('DELETE FROM entries WHERE id = ?', [entryId]);
  await deleteDraftRow(database, getEditDraftKey(entryId));
}
