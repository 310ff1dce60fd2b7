import * as fc from 'fast-check';

import { splitTextAtMatches } from './textSegments';

function createMatch(spans, cueSpans = []) {
  return { symbolId: 'snake', spans, cueIds: [], cueSpans };
}

test('symbols and cues are highlighted in text order', () => {
  expect(splitTextAtMatches('I killed a snake.', [createMatch([[11, 16]], [[2, 8]])])).toEqual([
    { text: 'I ', isHighlighted: false },
    { text: 'killed', isHighlighted: true },
    { text: ' a ', isHighlighted: false },
    { text: 'snake', isHighlighted: true },
    { text: '.', isHighlighted: false },
  ]);
});

test('the segments join back to the text, even when spans overlap', () => {
  const span = fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 10 })).map(([start, length]) => [start, start + length]);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 50 }), fc.array(span), (text, spans) => {
      const segments = splitTextAtMatches(text, [createMatch(spans)]);
      return segments.map((segment) => segment.text).join('') === text;
    }),
    { seed: 1448, numRuns: 200 },
  );
});
