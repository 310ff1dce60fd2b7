import type { Locale } from '@/core/locale';
import { foldText } from '@/core/text/foldText';

type LatinLocale = Exclude<Locale, 'ar'>;

const MAX_SAMPLE_LENGTH = 600;
const MIN_SCORE = 2;
/** The winning language must have this many times the evidence of any other. */
const MIN_SCORE_RATIO = 2;
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const ARABIC_WORD_PATTERN = /^[\u0621-\u06d3]/;
const SCHWA_PATTERN = /ə/i;

function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

/** Folded words that are common in one language and not words of the other two. */
const MARKER_WORDS: Record<LatinLocale, Set<string>> = {
  en: createWordSet(`the and was were my of to with that this there had have she they we saw dream dreamt dreamed
    from but then when into out very could would not his for you a i in is are`),
  tr: createWordSet(`ben beni bana benim benimle bende cok degil degildi yok yoktu icin gibi kadar ama fakat cunku hic
    simdi nasil neden kendimi kendi annem annemi annemin esim buyuk kucuk siyah beyaz kirmizi tane sey seyler baska
    herkes birisi sanki bile yine geldim gitti gittim dun kopek yilan cocuk kiz kadin`),
  az: createWordSet(`meni mene menim menimle mende cox deyil deyildi yox yoxdu yoxdur ucun qeder amma lakin cunki
    hec indi nece niye ozumu ozum hami boyuk balaca dene idi idim imis getdi getdim dunen hemin bele hansi ilan usaq
    ushaq gorurem gorurdum chox hech uchun nese kimse chorek corek pul pisik heyetde teze yeke dalinca dalimca`),
};

/**
 * Stems and endings of folded words. Turkish has no q or x, and only Turkish has the present tense in -yor. A q is no
 * evidence in the Arabic names that English spells with it.
 */
const MARKER_PATTERNS: Record<LatinLocale, RegExp> = {
  en: /..(?:ing|tion|ght)$|^(?:th|wh)/,
  tr: /^ruya|[iu]yo(?:r|dum|du$)|m[iu]st[iu]m?$/,
  az: /^yuxu|^(?!quran|qatar|qibla|iraq).*q(?!u[aeio])|^x[aeiou]|[aiou]x[dmlai][aiu]|[iu]r[ae]m$|[aeiou].+[iu]b$|m[iu]s[ae]m$|m[iu]sd[iu]m?$/,
};

/** The words for "dream" settle a text on their own. */
const DECISIVE_PATTERN = /^(?:ruya(?:m|da)|yuxu(?:m|da)|dream)/;
const LATIN_LOCALES: LatinLocale[] = ['en', 'tr', 'az'];

function scoreWord(word: string, folded: string, locale: LatinLocale): number {
  if (SCHWA_PATTERN.test(word)) return locale === 'az' ? MIN_SCORE : 0;
  if (!MARKER_WORDS[locale].has(folded) && !MARKER_PATTERNS[locale].test(folded)) return 0;
  // One letter can also be a Turkic suffix after an apostrophe.
  if (folded.length === 1) return 0.5;
  return DECISIVE_PATTERN.test(folded) ? MIN_SCORE : 1;
}

/** Returns the language of `text` when its script or its common words plainly show it. */
export function detectLanguage(text: string): Locale | undefined {
  const words = text.slice(0, MAX_SAMPLE_LENGTH).match(WORD_PATTERN) ?? [];
  const arabicWordCount = words.filter((word) => ARABIC_WORD_PATTERN.test(word)).length;
  if (arabicWordCount > words.length / 2) return 'ar';

  const foldedWords = words.map(foldText);
  const [best, runnerUp] = LATIN_LOCALES.map((locale) => ({
    locale,
    score: words.reduce((sum, word, index) => sum + scoreWord(word, foldedWords[index] ?? '', locale), 0),
  })).sort((left, right) => right.score - left.score);
  const isPlain = best && runnerUp && best.score >= MIN_SCORE && best.score >= MIN_SCORE_RATIO * runnerUp.score;
  return isPlain ? best.locale : undefined;
}
