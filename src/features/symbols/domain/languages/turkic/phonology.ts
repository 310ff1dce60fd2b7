/** What a suffix needs to know about the sounds before it. There is one object for each combination. */
export interface Phonology {
  isFront: boolean;
  isRounded: boolean;
  ending: (typeof ENDINGS)[number];
}

const ENDINGS = ['vowel', 'voiced', 'voiceless'] as const;
const VOWELS = new Set('aeəıioöuü');
const FRONT_VOWELS = 'eəiöü';
const ROUNDED_VOWELS = 'oöuü';
const VOICELESS_CONSONANTS = 'çfhkpsşt';
const phonologies: Phonology[] = [];

export function isVowel(letter: string | undefined): boolean {
  return VOWELS.has(letter ?? '');
}

export function getPhonology(isFront: boolean, isRounded: boolean, ending: Phonology['ending']): Phonology {
  const index = ENDINGS.indexOf(ending) * 4 + Number(isFront) * 2 + Number(isRounded);
  return (phonologies[index] ??= { isFront, isRounded, ending });
}

export function appendLetter({ isFront, isRounded }: Phonology, letter: string): Phonology {
  if (isVowel(letter)) return getPhonology(FRONT_VOWELS.includes(letter), ROUNDED_VOWELS.includes(letter), 'vowel');
  return getPhonology(isFront, isRounded, VOICELESS_CONSONANTS.includes(letter) ? 'voiceless' : 'voiced');
}

/** Returns the phonology at the end of `stem`, which is spelled with its special letters. */
export function getStemPhonology(stem: string, hasFrontHarmony: boolean): Phonology {
  const { isFront, isRounded, ending } = [...stem].reduce(appendLetter, getPhonology(true, false, 'voiced'));
  return getPhonology(isFront || hasFrontHarmony, isRounded, ending);
}
