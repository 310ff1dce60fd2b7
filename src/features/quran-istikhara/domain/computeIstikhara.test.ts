import { computeIstikhara, getTargetLineNumber } from './computeIstikhara';
import { PAGE_COUNT, type Mushaf } from './mushaf';

const getVerdict = () => 'neutral' as const;

/** Returns a Mushaf whose lines are one word each, except for the pages in `linesByPage`. */
function createMushaf(linesByPage: Record<number, string[]>): Mushaf {
  return {
    pageCount: PAGE_COUNT,
    getPage: jest.fn((page) => ({
      page,
      lines: (linesByPage[page] ?? ['قل']).map((text) => ({ kind: 'justified', text, surah: 1, verse: 1 })),
    })),
  };
}

test.each([
  [1, 1],
  [15, 15],
  [16, 1],
  [30, 15],
  [31, 1],
])('a count of %i leads to line %i', (allahCount, expectedLineNumber) => {
  expect(getTargetLineNumber(allahCount)).toBe(expectedLineNumber);
});

test('takes the first letter of the line that the count leads to', () => {
  expect(computeIstikhara(3, createMushaf({ 3: ['ٱلله', 'من لله', 'قل'] }), getVerdict)).toEqual({
    openedPage: 3,
    page: 3,
    allahCount: 2,
    lineNumber: 2,
    letter: 'م',
    verdict: 'neutral',
  });
});

test.each([
  ['advances over pages with no occurrence', 6, 8],
  ['wraps from page 604 to page 1', 604, 1],
  ['reaches the page before the opened one', 300, 299],
])('%s', (_, openedPage, page) => {
  expect(computeIstikhara(openedPage, createMushaf({ [page]: ['ٱلله'] }), getVerdict)).toMatchObject({
    openedPage,
    page,
  });
});

test('throws after 604 pages when the Mushaf has no occurrence', () => {
  const mushaf = createMushaf({});
  expect(() => computeIstikhara(42, mushaf, getVerdict)).toThrow('none of the 604 pages');
  expect(mushaf.getPage).toHaveBeenCalledTimes(604);
});
