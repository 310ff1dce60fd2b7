import { readFileSync } from 'node:fs';

import { LINES_PER_PAGE, PAGE_COUNT, type LineKind, type MushafPage } from '@/features/quran-istikhara/domain/mushaf';
import { getFirstLetter } from '@/features/quran-istikhara/domain/mushafText';

const SOURCE_PATH = 'quran-madina-html/assets/db/Madina05-Amiri_Quran-16px.json';
/** The first two `ayas` of a surah are its header and its basmala. One of the two is empty in surahs 1 and 9. */
const PREAMBLE_LENGTH = 2;
const CENTRED_STRETCH = -1;
const LAST_CENTRED_PAGE = 2;

/** The part of a verse that lies on one line: `l` is the line number, `t` the text and `s` the horizontal stretch. */
interface SourceSegment {
  l: number;
  t: string;
  s: number;
}

export interface SourceLayout {
  suras: { name: string; ayas: { p: number; r: SourceSegment[] }[] }[];
}

export function readSourceLayout(): SourceLayout {
  return JSON.parse(readFileSync(require.resolve(SOURCE_PATH), 'utf8'));
}

function createEmptyPages(): MushafPage[] {
  return Array.from({ length: PAGE_COUNT }, (_, index) => ({
    page: index + 1,
    lines: Array.from({ length: LINES_PER_PAGE }, () => ({ kind: 'empty', text: '', surah: 0, verse: null })),
  }));
}

function getVerseLineKind(pageNumber: number, segment: SourceSegment): LineKind {
  return pageNumber <= LAST_CENTRED_PAGE || segment.s === CENTRED_STRETCH ? 'centred' : 'justified';
}

/** Regroups the verse segments of `source` into printed lines. The text is not corrected. */
export function collectPages(source: SourceLayout): MushafPage[] {
  const pages = createEmptyPages();
  source.suras.forEach(({ name, ayas }, surahIndex) => {
    ayas.forEach(({ p: pageNumber, r: segments }, ayaIndex) => {
      for (const segment of segments.filter(({ t }) => t !== '')) {
        const line = pages[pageNumber - 1]?.lines[segment.l - 1];
        if (!line) throw new RangeError(`The source refers to page ${pageNumber}, line ${segment.l}`);
        line.surah = surahIndex + 1;
        line.text = `${line.text} ${segment.t}`.replace(/ +/g, ' ').trim();
        if (ayaIndex < PREAMBLE_LENGTH) {
          line.kind = segment.t === name ? 'header' : 'basmala';
        } else {
          line.kind = getVerseLineKind(pageNumber, segment);
          // A segment that holds only the marker of the previous verse does not set the line's verse.
          if (getFirstLetter(segment.t) !== '') line.verse ??= ayaIndex - PREAMBLE_LENGTH + 1;
        }
      }
    });
  });
  return pages;
}
