import { colors } from './colors';

interface CardPalette {
  /** From top to bottom. The text sits on the last two stops. */
  background: readonly [string, string, string];
  text: string;
  secondaryText: string;
  accent: string;
  tag: string;
  /** The second color of the artwork. */
  ornament: string;
}

export const cardPalettes = {
  night: {
    background: ['#55246A', '#120B22', colors.page],
    text: colors.text,
    secondaryText: colors.textSecondary,
    accent: colors.gold,
    tag: colors.highest,
    ornament: colors.goldLight,
  },
  emerald: {
    background: ['#17694F', '#0C3A2E', '#061F19'],
    text: colors.text,
    secondaryText: '#C9DDD3',
    accent: colors.goldLight,
    tag: '#12503F',
    ornament: '#07281F',
  },
  parchment: {
    background: ['#FBF3DE', '#F6E9C8', '#EBD6A6'],
    text: '#231708',
    secondaryText: '#4F3B1E',
    accent: '#744A0E',
    tag: '#FFF9EA',
    ornament: '#1F4E79',
  },
} satisfies Record<string, CardPalette>;

export type CardThemeName = keyof typeof cardPalettes;

/** The position of a name is the stored `cardTheme` setting. */
export const CARD_THEME_NAMES = ['night', 'emerald', 'parchment'] as const satisfies CardThemeName[];
