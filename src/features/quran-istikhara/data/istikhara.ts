import type { QuranIstikharaResult } from '@/core/entry';

import { computeIstikhara } from '../domain/computeIstikhara';
import { getLetterMeaning } from './letters';
import { mushaf } from './mushaf';

export function getIstikharaResult(openedPage: number): QuranIstikharaResult {
  return computeIstikhara(openedPage, mushaf, (letter) => getLetterMeaning(letter).verdict);
}
