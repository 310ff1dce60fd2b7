import * as fc from 'fast-check';

import { getLineScale, getPageFontSize } from './pageLayout';

const naturalWidths = fc.array(fc.double({ min: 2, max: 30, noNaN: true }), { minLength: 1, maxLength: 15 });

test('every line fits its width without being condensed below 86%', () => {
  fc.assert(
    fc.property(naturalWidths, fc.integer({ min: 200, max: 560 }), fc.boolean(), (widthsEm, lineWidth, isJustified) => {
      const fontSize = getPageFontSize(widthsEm, lineWidth);
      for (const widthEm of widthsEm) {
        const scale = getLineScale(widthEm * fontSize, lineWidth, isJustified);
        expect(widthEm * fontSize * scale).toBeLessThan(lineWidth + 1e-6);
        expect(scale).toBeGreaterThan(0.859);
      }
    }),
  );
});

test('a page of short lines has the same font size as an ordinary page', () => {
  expect(getPageFontSize([6, 9], 360)).toBe(getPageFontSize([17, 18], 360));
});

test('only a justified line is extended', () => {
  expect(getLineScale(100, 300, false)).toBe(1);
  expect(getLineScale(100, 300, true)).toBeGreaterThan(1);
});
