import type { LocalDate } from '@/core/dates';
import type { JournalEntry, NightIstikhara } from '@/core/entry';
import type { EntryQuery, SymbolCount } from '@/core/services/repositories';
import { toSearchText } from '@/core/text/searchText';

import { parseEntryRow, SELECT_ENTRY_ROWS, type EntryRow } from './entryRows';
import type { SqlDatabase, SqlValue } from './SqlDatabase';

type Condition = [sql: string, parameter: SqlValue];

/** Keeps a pasted page under SQLite's limit on expression depth. */
const MAX_SEARCH_WORD_COUNT = 100;

async function selectEntries(database: SqlDatabase, clauses: string, parameters: SqlValue[]): Promise<JournalEntry[]> {
  const rows = await database.query<EntryRow>(`${SELECT_ENTRY_ROWS} ${clauses}`, parameters);
  return rows.map(parseEntryRow);
}

function createConditions({ type, searchText = '', symbolId, afterEntryId, isAscending }: EntryQuery): Condition[] {
  const conditions: Condition[] = [];
  if (type) conditions.push(['entries.type = ?', type]);
  if (symbolId) {
    conditions.push([
      `entries.id IN (SELECT dream_entry_id FROM matched_symbols
        JOIN interpretations ON interpretations.id = interpretation_id WHERE symbol_id = ?)`,
      symbolId,
    ]);
  }
  if (afterEntryId) {
    conditions.push([
      `(entries.entry_date, entries.created_at, entries.sequence) ${isAscending ? '>' : '<'}
        (SELECT entry_date, created_at, sequence FROM entries WHERE id = ?)`,
      afterEntryId,
    ]);
  }
  // `instr` has no wildcards, unlike LIKE, so % and _ are plain text.
  const searchWords = new Set(toSearchText(searchText).split(' ').filter(Boolean));
  for (const word of [...searchWords].slice(0, MAX_SEARCH_WORD_COUNT)) {
    conditions.push(['instr(entries.search_text, ?) > 0', word]);
  }
  return conditions;
}

export function listEntries(database: SqlDatabase, query: EntryQuery): Promise<JournalEntry[]> {
  const conditions = createConditions(query);
  const order = query.isAscending ? 'ASC' : 'DESC';
  return selectEntries(
    database,
    `WHERE ${['TRUE', ...conditions.map(([sql]) => sql)].join(' AND ')}
      ORDER BY entries.entry_date ${order}, entries.created_at ${order}, entries.sequence ${order} LIMIT ?`,
    [...conditions.map(([, parameter]) => parameter), query.limit],
  );
}

export async function findEntry(database: SqlDatabase, entryId: string): Promise<JournalEntry | null> {
  const [entry] = await selectEntries(database, 'WHERE entries.id = ?', [entryId]);
  return entry ?? null;
}

export async function findOpenSession(database: SqlDatabase): Promise<NightIstikhara | null> {
  const [entry] = await selectEntries(database, "WHERE istikharas.state = 'open'", []);
  return entry?.kind === 'nightIstikhara' ? entry : null;
}

export async function countEntries(database: SqlDatabase): Promise<number> {
  const [row] = await database.query<{ entryCount: number }>('SELECT count(*) AS entryCount FROM entries', []);
  return row?.entryCount ?? 0;
}

export function countSymbols(
  database: SqlDatabase,
  since: LocalDate | undefined,
  limit: number,
): Promise<SymbolCount[]> {
  // Without a date the count needs no join, and reads only an index.
  const periodClause = `WHERE interpretation_id IN (
    SELECT interpretations.id FROM entries JOIN interpretations ON dream_entry_id = entries.id WHERE entry_date >= ?)`;
  return database.query<SymbolCount>(
    `SELECT symbol_id AS symbolId, count(*) AS dreamCount FROM matched_symbols ${since ? periodClause : ''}
      GROUP BY symbol_id ORDER BY dreamCount DESC, min(rank), symbol_id LIMIT ?`,
    since ? [since, limit] : [limit],
  );
}
