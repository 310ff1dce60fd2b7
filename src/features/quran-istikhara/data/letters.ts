import type { LetterMeaning } from '../domain/letterMeaning';

export function getLetterMeanings(): LetterMeaning[] {
  return require('@assets/data/letters.json');
}

export function getLetterMeaning(letter: string): LetterMeaning {
  const meaning = getLetterMeanings().find((candidate) => candidate.letter === letter);
  if (!meaning) throw new RangeError(`letter must be one of the 28 Arabic letters, received "${letter}"`);
  return meaning;
}
