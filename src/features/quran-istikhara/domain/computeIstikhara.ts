import type { QuranIstikharaResult, Verdict } from '@/core/entry';

import { getLine, LINES_PER_PAGE, type Mushaf } from './mushaf';
import { countDivineNames, getFirstLetter } from './mushafText';

export function getTargetLineNumber(allahCount: number): number {
  return ((allahCount - 1) % LINES_PER_PAGE) + 1;
}

/**
 * Counts on the first page from `openedPage` on that has the divine name, wrapping from the last page to the first.
 * Throws when no page of `mushaf` has it.
 */
export function computeIstikhara(
  openedPage: number,
  mushaf: Mushaf,
  getVerdict: (letter: string) => Verdict,
): QuranIstikharaResult {
  let pageNumber = openedPage;
  for (let visitedPageCount = 0; visitedPageCount < mushaf.pageCount; visitedPageCount += 1) {
    const page = mushaf.getPage(pageNumber);
    const allahCount = page.lines.reduce((sum, { text }) => sum + countDivineNames(text), 0);
    if (allahCount > 0) {
      const lineNumber = getTargetLineNumber(allahCount);
      const letter = getFirstLetter(getLine(page, lineNumber).text);
      return { openedPage, page: pageNumber, allahCount, lineNumber, letter, verdict: getVerdict(letter) };
    }
    pageNumber = (pageNumber % mushaf.pageCount) + 1;
  }
  throw new Error(`The divine name occurs on none of the ${mushaf.pageCount} pages`);
}
