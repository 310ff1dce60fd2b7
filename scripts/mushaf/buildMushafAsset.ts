import { createHash } from 'node:crypto';

import { decodePage, encodeMushaf, type MushafAsset } from '@/features/quran-istikhara/domain/mushafAsset';

import { correctPages } from './corrections';
import { collectPages, type SourceLayout } from './sourceLayout';

const EXPECTED_CHECKSUM = '3f3376347a08602a9624d1e7fe3af1ad83a33bd725f9bb5087f47d8b7b950858';

/** Returns the SHA-256 of the printed lines as the app decodes them, without spaces and joined by line feeds. */
function computeChecksum(asset: MushafAsset): string {
  const printedLines = asset.pages
    .flatMap(({ page }) => decodePage(asset, page).lines)
    .filter(({ kind }) => kind !== 'empty')
    .map(({ text }) => text.replaceAll(' ', ''));
  return createHash('sha256').update(printedLines.join('\n')).digest('hex');
}

/** Throws when the corrected text of `source` differs from the verified text by any code point or line break. */
export function buildMushafAsset(source: SourceLayout): MushafAsset {
  const asset = encodeMushaf(correctPages(collectPages(source)));
  const checksum = computeChecksum(asset);
  if (checksum !== EXPECTED_CHECKSUM) {
    throw new Error(`Mushaf checksum mismatch: expected ${EXPECTED_CHECKSUM}, received ${checksum}`);
  }
  return asset;
}
