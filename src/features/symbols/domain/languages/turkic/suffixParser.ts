import { appendValue } from '../../matching/multimap';
import type { Inflection } from '../../matching/token';
import { appendLetter, getPhonology, isVowel, type Phonology } from './phonology';
import { NON_FINAL_STATES, type Suffix, SUFFIXES_BY_STATE, type SuffixState, type TurkicLocale } from './suffixes';

/** A suffix as it is spelled after a given phonology. */
interface Allomorph {
  folded: string;
  suffix: Suffix;
  phonology: Phonology;
}

/** Returns the inflection of every valid suffix chain that spells `word` from `position` to its end. */
type SuffixParser = (word: string, position: number, state: SuffixState, phonology: Phonology) => Inflection[];

const TEMPLATE_PART_PATTERN = /\(.\)|./g;

function spellTemplate(template: string, suffix: Suffix, initial: Phonology): Allomorph {
  let phonology = initial;
  let folded = '';
  for (const part of template.match(TEMPLATE_PART_PATTERN) ?? []) {
    const symbol = part.length === 1 ? part : part.charAt(1);
    const isHarmonic = symbol === 'A' || symbol === 'I';
    if (part.length > 1 && isHarmonic === (phonology.ending === 'vowel')) continue;

    if (symbol === 'I') {
      folded += phonology.isRounded ? 'u' : 'i';
      phonology = getPhonology(phonology.isFront, phonology.isRounded, 'vowel');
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
  const cache: Partial<Record<SuffixState, Map<Phonology, Map<string, Allomorph[]>>>> = {};

  const getAllomorphs = (state: SuffixState, phonology: Phonology, initial: string): Allomorph[] | undefined => {
    const allomorphsByPhonology = (cache[state] ??= new Map());
    let allomorphsByInitial = allomorphsByPhonology.get(phonology);
    if (!allomorphsByInitial) {
      allomorphsByInitial = listAllomorphs(locale, state, phonology);
      allomorphsByPhonology.set(phonology, allomorphsByInitial);
    }
    return allomorphsByInitial.get(initial);
  };

  return (word, stemLength, stemState, stemPhonology) => {
    const inflections: Inflection[] = [];
    const chain: Inflection[] = [];
    const extendChain = (position: number, state: SuffixState, phonology: Phonology): void => {
      if (position === word.length) {
        if (!NON_FINAL_STATES.has(state)) inflections.push(Object.assign({}, ...chain));
        return;
      }
      getAllomorphs(state, phonology, word.charAt(position))?.forEach((allomorph) => {
        if (!word.startsWith(allomorph.folded, position)) return;
        chain.push(allomorph.suffix.inflection);
        extendChain(position + allomorph.folded.length, allomorph.suffix.next, allomorph.phonology);
        chain.pop();
      });
    };
    extendChain(stemLength, stemState, stemPhonology);
    return inflections;
  };
}
