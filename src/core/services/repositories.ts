import type { LocalDate } from '../dates';
import type { DraftKey } from '../drafts';
import type {
  Dream,
  EntryType,
  IstikharaNotes,
  JournalEntry,
  NightIstikhara,
  NightStep,
  Note,
  QuranIstikhara,
} from '../entry';
import type { Interpretation } from '../interpretation';
import type { Settings } from '../settings';

export interface EntryQuery {
  isAscending: boolean;
  limit: number;
  type?: EntryType;
  /** Every word must occur in the entry. Case, diacritics and hamza forms are ignored. */
  searchText?: string;
  symbolId?: string;
  /** The last entry of the previous page. */
  afterEntryId?: string;
}

export interface SymbolCount {
  symbolId: string;
  dreamCount: number;
}

export type DreamInput = Pick<Dream, 'id' | 'entryDate' | 'text' | 'mood' | 'sessionId' | 'interpretation'>;
export type NoteInput = Pick<Note, 'id' | 'entryDate' | 'title' | 'body'>;
export type QuranIstikharaInput = Pick<QuranIstikhara, 'id' | 'entryDate' | 'matter' | 'result'>;
export type SessionInput = Pick<NightIstikhara, 'id' | 'entryDate' | 'matter' | 'completedSteps'>;

/**
 * Each write is one transaction and rejects with a `StorageError`. A `save` inserts or updates by id, and clears the
 * draft of the form that it came from.
 */
export interface JournalRepository {
  findEntry(entryId: string): Promise<JournalEntry | null>;
  /** Orders by `entryDate`, then `createdAt`. */
  listEntries(query: EntryQuery): Promise<JournalEntry[]>;
  countEntries(): Promise<number>;
  /** Returns the most frequent symbols first, over the dreams dated `since` or later. */
  countSymbols(options: { since?: LocalDate; limit: number }): Promise<SymbolCount[]>;
  findOpenSession(): Promise<NightIstikhara | null>;

  /** A new dream is linked to `sessionId` only while that session is open; a saved dream keeps its link. */
  saveDream(dream: DreamInput): Promise<void>;
  replaceInterpretation(dreamId: string, interpretation: Interpretation): Promise<void>;
  saveNote(note: NoteInput): Promise<void>;
  saveQuranIstikhara(istikhara: QuranIstikharaInput): Promise<void>;
  saveIstikharaNotes(entryId: string, notes: IstikharaNotes): Promise<void>;
  /** Rejects with the code `constraint` while another session is open. */
  startSession(session: SessionInput): Promise<void>;
  setCompletedSteps(sessionId: string, completedSteps: NightStep[]): Promise<void>;
  closeSession(sessionId: string): Promise<void>;
  /** Deleting a linked dream closes its session; deleting a session unlinks its dream. */
  deleteEntry(entryId: string): Promise<void>;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

/** Draft writes do not notify subscribers: only the form that owns a draft changes it. */
export interface DraftRepository {
  findDraft<Draft>(key: DraftKey): Promise<Draft | null>;
  saveDraft(key: DraftKey, draft: object): Promise<void>;
  deleteDraft(key: DraftKey): Promise<void>;
}

export interface DataStore {
  /** Calls `listener` after each commit of the journal or the settings. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  /** Drops every table and recreates the schema. */
  deleteAllData(): Promise<void>;
}

export interface Repositories {
  journal: JournalRepository;
  settings: SettingsRepository;
  drafts: DraftRepository;
  dataStore: DataStore;
}
