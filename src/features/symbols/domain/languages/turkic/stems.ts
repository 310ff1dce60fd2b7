import type { Lemma } from '../../matching/token';
import { isVowel, type Phonology } from './phonology';
import type { SuffixState, TurkicLocale } from './suffixes';

/** A form in which a lemma can start a word. */
export interface Stem {
  lemma: Lemma;
  text: string;
  state: SuffixState;
  /** True if the stem occurs only before a vowel (köpeğ-, burn-), false if it never does (uşax), else undefined. */
  precedesVowel?: boolean;
  /** Computed on first use. */
  phonology?: Phonology;
}

const SOFTENED_CONSONANTS: Record<TurkicLocale, Record<string, string>> = {
  tr: { k: 'ğ', p: 'b', ç: 'c', t: 'd' },
  az: { k: 'y', q: 'ğ' },
};
/** Azerbaijani final q and k as they are pronounced, and often typed: uşağ, uşax, çörəy, çörəh. */
const SPOKEN_FINAL_CONSONANTS: Record<string, string[]> = { q: ['ğ', 'x'], k: ['y', 'h'] };
const POLYSYLLABIC_PATTERN = /[aeəıioöuü][^aeəıioöuü]*[aeəıioöuü]/;
/** A compound that ends in a possessive suffix takes its cases with n: gökkuşağını, kazasında. */
const POSSESSED_COMPOUND_PATTERN = /.{3}[ıiuü]$/;
const INFINITIVE_SUFFIX_LENGTH = 3;
/** Without its suffix "biri" (someone) is the indefinite article, and "ölü biri" would match "ölü bir kuş". */
const INDEFINITE_PRONOUNS = new Set(['biri', 'birisi']);
/** The monosyllabic Turkish verbs whose aorist suffix is -Ir. The others take -Ar. */
const HIGH_VOWEL_AORIST_STEMS = new Set('al bil bul dur gel gör kal ol öl san var ver vur'.split(' '));

/** Whether the -Ir after the Turkish verb `stem` in `foldedWord` is a causative, not an aorist: "içirdim", "düşürdü". */
export function isCausativeForm({ lemma, text }: Stem, foldedWord: string): boolean {
  if (!lemma.isVerb || foldedWord[text.length + 1] !== 'r') return false;
  const vowel = foldedWord[text.length];
  return (vowel === 'i' || vowel === 'u') && !POLYSYLLABIC_PATTERN.test(text) && !HIGH_VOWEL_AORIST_STEMS.has(text);
}

export function listNounStems(lemma: Lemma, locale: TurkicLocale, irregularStems: string[] | undefined): Stem[] {
  const { text } = lemma;
  const stems: Stem[] = [{ lemma, text, state: 'noun' }];
  const finalLetter = text.charAt(text.length - 1);
  const softened = SOFTENED_CONSONANTS[locale][finalLetter];
  if (irregularStems) {
    stems.push(...irregularStems.map((stem): Stem => ({ lemma, text: stem, state: 'noun', precedesVowel: true })));
  } else if (softened && POLYSYLLABIC_PATTERN.test(text)) {
    const consonant = text.endsWith('nk') ? 'g' : softened;
    stems.push({ lemma, text: text.slice(0, -1) + consonant, state: 'noun', precedesVowel: true });
    for (const spoken of (locale === 'az' && SPOKEN_FINAL_CONSONANTS[finalLetter]) || []) {
      stems.push({ lemma, text: text.slice(0, -1) + spoken, state: 'noun', precedesVowel: false });
    }
  } else if (POSSESSED_COMPOUND_PATTERN.test(text)) {
    stems.push({ lemma, text, state: 'possessedByThirdPerson' });
  }
  return stems;
}

export function listVerbStems(lemma: Lemma, locale: TurkicLocale): Stem[] {
  const text = lemma.text.slice(0, -INFINITIVE_SUFFIX_LENGTH);
  const stems: Stem[] = [{ lemma, text, state: 'verb' }];
  const isSoftened =
    /(?:et|^git|^tat)$/.test(text) || (locale === 'az' && text.endsWith('t') && POLYSYLLABIC_PATTERN.test(text));
  if (isSoftened) stems.push({ lemma, text: `${text.slice(0, -1)}d`, state: 'verb', precedesVowel: true });
  if (text === 'ye' || text === 'de') {
    stems.push({ lemma, text: `${text.charAt(0)}iy`, state: 'voicedVerb', precedesVowel: true });
    if (locale === 'tr')
      stems.push({ lemma, text: text.charAt(0), state: 'verbWithoutFinalVowel', precedesVowel: true });
  } else if (isVowel(text[text.length - 1])) {
    stems.push({ lemma, text: text.slice(0, -1), state: 'verbWithoutFinalVowel', precedesVowel: true });
  }
  return stems;
}

/** Returns the head of a compound without its possessive suffix: "kazası" gives "kaza", and "balığı" gives "balık". */
export function removePossessiveSuffix(word: string, locale: TurkicLocale): string | undefined {
  if (INDEFINITE_PRONOUNS.has(word)) return undefined;
  if (/[aeəıioöuü][sy][ıiuü]$/.test(word) && (word.at(-2) === 's' || word === 'suyu')) return word.slice(0, -2);
  if (!/.[^aeəıioöuü][ıiuü]$/.test(word)) return undefined;
  const stem = word.slice(0, -1);
  const hardened = Object.entries(SOFTENED_CONSONANTS[locale]).find(([, softened]) => stem.endsWith(softened))?.[0];
  return hardened && POLYSYLLABIC_PATTERN.test(stem) ? stem.slice(0, -1) + hardened : stem;
}
