import * as fc from 'fast-check';

import { createExcerpt, createSentenceExcerpt } from './excerpt';

const FAMILY = '👨‍👩‍👧';

test.each([
  ['keeps a text that fits', 'a snake', 7, 'a snake'],
  ['joins lines', ' a\r\n\nsnake ', 7, 'a snake'],
  ['ends on a word', 'a snake near water', 10, 'a snake…'],
  ['keeps a word that ends at the limit', 'a snake near water', 13, 'a snake near…'],
  ['drops the punctuation before the ellipsis', 'رأيت ثعبانا، ثم هربت', 14, 'رأيت ثعبانا…'],
  ['cuts one endless word', 'aaaaaaaaaa', 5, 'aaaa…'],
  ['keeps a joined emoji whole', FAMILY.repeat(3), 9, `${FAMILY}…`],
  ['keeps a flag whole', '🇦🇿🇹🇷🇦🇿', 4, '🇦🇿…'],
  ['keeps a skin tone with its emoji', '🤲🏽🤲🏽🤲🏽', 4, '🤲🏽…'],
])('%s', (_name, text, maxLength, expectedExcerpt) => {
  expect(createExcerpt(text, maxLength)).toBe(expectedExcerpt);
});

test('an excerpt never exceeds its limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), fc.integer({ min: 1, max: 40 }), (text, maxLength) => {
      return Array.from(createExcerpt(text, maxLength)).length <= maxLength;
    }),
    { seed: 1448, numRuns: 200 },
  );
});

test.each([
  ['keeps every sentence that fits', 'A snake. A key. Some water.', 15, 'A snake. A key.'],
  ['ends on a vowelled Arabic word', 'رجلًا تقيًا. وفي الماء خير.', 16, 'رجلًا تقيًا.'],
  ['does not end on an abbreviation', 'A snake. Hz. Musa came here.', 20, 'A snake.'],
  ['cuts a first sentence that is too long', 'A snake near water. A key.', 10, 'A snake…'],
])('createSentenceExcerpt %s', (_name, text, maxLength, expectedExcerpt) => {
  expect(createSentenceExcerpt(text, maxLength)).toBe(expectedExcerpt);
});
