import type { Direction, Locale } from './locale';

export type CardThemeIndex = 0 | 1 | 2;

export interface Settings {
  /** `null` until the user chooses a language; the device's language applies until then. */
  locale: Locale | null;
  reminderEnabled: boolean;
  /** HH:mm. */
  reminderTime: string;
  journalSortAsc: boolean;
  cardTheme: CardThemeIndex;
  /** The direction for which the app last reloaded. It prevents a second reload for the same direction. */
  reloadedDirection: Direction | null;
}

export const DEFAULT_SETTINGS: Settings = {
  locale: null,
  reminderEnabled: false,
  reminderTime: '07:00',
  journalSortAsc: true,
  cardTheme: 0,
  reloadedDirection: null,
};
