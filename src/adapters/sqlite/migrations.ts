import { StorageError } from '@/core/StorageError';

import type { SqlDatabase } from './SqlDatabase';

const INITIAL_SCHEMA = `
  CREATE TABLE entries (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('dream', 'istikhara', 'note')),
    title TEXT,
    entry_date TEXT NOT NULL CHECK (entry_date IS date(entry_date)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX entries_by_date ON entries (entry_date, created_at);
  CREATE INDEX entries_by_type_and_date ON entries (type, entry_date, created_at);

  CREATE TABLE notes (
    entry_id TEXT PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
    body TEXT NOT NULL CHECK (body <> '')
  ) STRICT;

  CREATE TABLE istikharas (
    entry_id TEXT PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('quran', 'night')),
    state TEXT NOT NULL CHECK (state IN ('open', 'dreamRecorded', 'closed')),
    matter TEXT NOT NULL,
    outcome TEXT NOT NULL DEFAULT '',
    completed_steps TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(completed_steps)),
    opened_page INTEGER CHECK (opened_page BETWEEN 1 AND 604),
    page INTEGER CHECK (page BETWEEN 1 AND 604),
    allah_count INTEGER CHECK (allah_count > 0),
    line_number INTEGER CHECK (line_number BETWEEN 1 AND 15),
    letter TEXT CHECK (length(letter) = 1),
    verdict TEXT CHECK (verdict IN ('favourable', 'neutral', 'unfavourable')),
    CHECK (kind = 'night' OR (
      state = 'closed' AND opened_page IS NOT NULL AND page IS NOT NULL AND allah_count IS NOT NULL
      AND line_number IS NOT NULL AND letter IS NOT NULL AND verdict IS NOT NULL
    ))
  ) STRICT;
  CREATE UNIQUE INDEX one_open_session ON istikharas (state) WHERE state = 'open';

  CREATE TABLE dreams (
    entry_id TEXT PRIMARY KEY REFERENCES entries (id) ON DELETE CASCADE,
    text TEXT NOT NULL CHECK (text <> ''),
    mood TEXT CHECK (mood IN ('calm', 'anxious', 'joyful', 'neutral')),
    session_id TEXT UNIQUE REFERENCES istikharas (entry_id) ON DELETE SET NULL
  ) STRICT;

  CREATE TABLE interpretations (
    id TEXT PRIMARY KEY,
    dream_entry_id TEXT NOT NULL UNIQUE REFERENCES dreams (entry_id) ON DELETE CASCADE,
    summary TEXT NOT NULL,
    locale TEXT NOT NULL CHECK (locale IN ('tr', 'az', 'en', 'ar')),
    keyword_locale TEXT NOT NULL CHECK (keyword_locale IN ('tr', 'az', 'en', 'ar')),
    dictionary_version INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE matched_symbols (
    interpretation_id TEXT NOT NULL REFERENCES interpretations (id) ON DELETE CASCADE,
    rank INTEGER NOT NULL,
    symbol_id TEXT NOT NULL,
    spans TEXT NOT NULL CHECK (json_valid(spans)),
    cue_ids TEXT NOT NULL CHECK (json_valid(cue_ids)),
    cue_spans TEXT NOT NULL CHECK (json_valid(cue_spans)),
    PRIMARY KEY (interpretation_id, rank)
  ) STRICT, WITHOUT ROWID;
  CREATE UNIQUE INDEX matched_symbols_by_symbol ON matched_symbols (symbol_id, interpretation_id);

  CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT;

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT;
`;

/** The script at index N upgrades schema version N to N + 1. A released script is never edited: append a new one. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Upgrades the schema to the latest version. The caller supplies the transaction. */
export async function migrateSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new StorageError('newerSchema');
  if (version === MIGRATIONS.length) return;

  for (const script of MIGRATIONS.slice(version)) await database.execute(script);
  await database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Drops every table and creates the latest schema. The caller supplies the transaction. */
export async function recreateSchema(database: SqlDatabase): Promise<void> {
  // Newest first, so that a table is dropped before the tables that it references.
  const tables = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid DESC",
    [],
  );
  for (const { name } of tables) await database.execute(`DROP TABLE "${name}"`);
  await database.execute('PRAGMA user_version = 0');
  await migrateSchema(database);
}
