import phrases from '@assets/data/supplication.json';

import type { Locale } from '@/core/locale';

type LatinScriptText = Record<Exclude<Locale, 'ar'>, string>;

interface SupplicationPhrase {
  arabic: string;
  transliteration: LatinScriptText;
  translation: LatinScriptText;
  isFollowedByMatter: boolean;
}

/** The wording of Sahih al-Bukhari 1166. */
export const SUPPLICATION_PHRASES: SupplicationPhrase[] = phrases;
