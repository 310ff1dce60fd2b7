import { appendValue } from '../../matching/multimap';
import type { Inflection } from '../../matching/token';
import { NON_FINAL_STATES, type Suffix, SUFFIXES_BY_STATE, type SuffixState, type TurkicLocale } from './suffixes';

/** What a suffix needs to know about the sounds before it. */
export interface Phonology {
  isFront: boolean;
  isRounded: boolean;
  ending: 'vowel' | 'voiced' | 'voiceless';
}

/** A suffix as it is spelled after a given phonology. */
interface Allomorph {
  folded: string;
  suffix: Suffix;
  phonology: Phonology;
}

/** Returns the inflection of every valid suffix chain that spells `word` from `position` to its end. */
export type SuffixParser = (word: string, position: number, state: SuffixState, phonology: Phonology) => Inflection[];

const VOWELS = 'aeəıioöuü';
const FRONT_VOWELS = 'eəiöü';
const ROUNDED_VOWELS = 'oöuü';
const VOICELESS_CONSONANTS = 'çfhkpsşt';
const TEMPLATE_PART_PATTERN = /\(.\)|./g;

export function isVowel(letter: string | undefined): boolean {
  return letter !== undefined && VOWELS.includes(letter);
}

function appendLetter(phonology: Phonology, letter: string): Phonology {
  if (!isVowel(letter)) return { ...phonology, ending: VOICELESS_CONSONANTS.includes(letter) ? 'voiceless' : 'voiced' };
  return { isFront: FRONT_VOWELS.includes(letter), isRounded: ROUNDED_VOWELS.includes(letter), ending: 'vowel' };
}

/** Returns the phonology at the end of `stem`, which is spelled with its special letters. */
export function getPhonology(stem: string): Phonology {
  let index = stem.length - 1;
  while (index > 0 && !isVowel(stem[index])) index -= 1;
  const phonology = appendLetter({ isFront: true, isRounded: false, ending: 'voiced' }, stem.charAt(index));
  return index === stem.length - 1 ? phonology : appendLetter(phonology, stem.charAt(stem.length - 1));
}

function spellTemplate(template: string, suffix: Suffix, initial: Phonology): Allomorph {
  let phonology = initial;
  let folded = '';
  for (const part of template.match(TEMPLATE_PART_PATTERN) ?? []) {
    const symbol = part.length === 1 ? part : part.charAt(1);
    const isHarmonic = symbol === 'A' || symbol === 'I';
    if (part.length > 1 && isHarmonic === (phonology.ending === 'vowel')) continue;

    if (symbol === 'I') {
      folded += phonology.isRounded ? 'u' : 'i';
      phonology = { ...phonology, ending: 'vowel' };
      continue;
    }
    let letter = symbol;
    if (symbol === 'A') letter = phonology.isFront ? 'e' : 'a';
    if (symbol === 'D') letter = phonology.ending === 'voiceless' ? 't' : 'd';
    folded += letter;
    phonology = appendLetter(phonology, letter);
  }
  return { folded, suffix, phonology };
}

function listAllomorphs(locale: TurkicLocale, state: SuffixState, phonology: Phonology): Map<string, Allomorph[]> {
  const allomorphsByInitial = new Map<string, Allomorph[]>();
  for (const suffix of SUFFIXES_BY_STATE[state]) {
    const templates = suffix.forms[locale].split(' ').filter(Boolean);
    // "Ağaçda" for "ağaçta" is a common misspelling.
    const variants = templates.flatMap((template) => [template, template.replace('D', 'd')]);
    const allomorphs = variants.map((template) => spellTemplate(template, suffix, phonology));
    for (const allomorph of new Map(allomorphs.map((item) => [item.folded, item])).values()) {
      const joinsTwoVowels = phonology.ending === 'vowel' && isVowel(allomorph.folded[0]);
      if (!joinsTwoVowels) appendValue(allomorphsByInitial, allomorph.folded.charAt(0), allomorph);
    }
  }
  return allomorphsByInitial;
}

export function createSuffixParser(locale: TurkicLocale): SuffixParser {
  const cache = new Map<string, Map<string, Allomorph[]>>();

  const parseSuffixes: SuffixParser = (word, position, state, phonology) => {
    if (position === word.length) return NON_FINAL_STATES.has(state) ? [] : [{}];
    const key = `${state} ${phonology.ending} ${phonology.isFront} ${phonology.isRounded}`;
    let allomorphsByInitial = cache.get(key);
    if (!allomorphsByInitial) {
      allomorphsByInitial = listAllomorphs(locale, state, phonology);
      cache.set(key, allomorphsByInitial);
    }

    const inflections: Inflection[] = [];
    for (const allomorph of allomorphsByInitial.get(word.charAt(position)) ?? []) {
      const { folded, suffix } = allomorph;
      if (!word.startsWith(folded, position)) continue;
      for (const rest of parseSuffixes(word, position + folded.length, suffix.next, allomorph.phonology)) {
        inflections.push({ ...suffix.inflection, ...rest });
      }
    }
    return inflections;
  };
  return parseSuffixes;
}
