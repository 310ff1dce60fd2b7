import { buildMushafAsset } from './buildMushafAsset';
import { readSourceLayout } from './sourceLayout';

test('builds the asset that the app bundles', () => {
  expect(buildMushafAsset(readSourceLayout())).toEqual(require('@assets/data/mushaf.json'));
});

test('throws when one vowel of the source is changed', () => {
  const source = readSourceLayout();
  const segment = source.suras[1].ayas[100].r[0];
  segment.t = segment.t.replace('\u064E', '\u064F');
  expect(() => buildMushafAsset(source)).toThrow('checksum mismatch');
});

test('throws when a segment of the source is on another line', () => {
  const source = readSourceLayout();
  source.suras[0].ayas[5].r[0].l += 1;
  expect(() => buildMushafAsset(source)).toThrow('checksum mismatch');
});
