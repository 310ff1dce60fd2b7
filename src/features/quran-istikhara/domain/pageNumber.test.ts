import { drawPageNumber, parsePageNumber } from './pageNumber';

test.each([
  ['1', 1],
  ['042', 42],
  ['6٠۴', 604],
])('parses "%s" as page %i', (text, expectedPage) => {
  expect(parsePageNumber(text)).toBe(expectedPage);
});

test.each(['', ' ', '-1', '+1', '1e2', '0x10', '4 2', '1,5', '٦٠٥'])('rejects "%s"', (text) => {
  expect(parsePageNumber(text)).toBeUndefined();
});

test('604 consecutive random values give each page once', () => {
  const pages = Array.from({ length: 604 }, (_, value) => drawPageNumber(() => value));
  expect(pages).toEqual(Array.from({ length: 604 }, (_, index) => index + 1));
});

test('draws again for a value beyond the last whole multiple of 604', () => {
  const firstBiasedValue = Math.floor(2 ** 32 / 604) * 604;
  const values = [firstBiasedValue, 2 ** 32 - 1, firstBiasedValue - 1];
  expect(drawPageNumber(() => values.shift()!)).toBe(604);
});
