import { foldWord } from '../../matching/tokenize';

/** Returns the folded words of `rows`, each also with the conjunction و. */
export function createWordSet(...rows: string[]): Set<string> {
  const words = foldWord(rows.join(' ')).split(' ');
  return new Set([...words, ...words.map((word) => `و${word}`)]);
}
