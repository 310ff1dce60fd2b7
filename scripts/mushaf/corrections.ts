import type { MushafLine, MushafPage } from '@/features/quran-istikhara/domain/mushaf';
import { VERSE_MARKER } from '@/features/quran-istikhara/domain/mushafText';

/** A tatweel belongs to the text only as the carrier of a hamza, a dagger alif or a small waw, ya or nun. */
const JUSTIFICATION_TATWEEL_PATTERN = /\u0640(?![\u0654\u0670\u06E5\u06E7\u06E8])/g;

const MA = '\u0645\u064E\u0627';
const WAQ = '\u0648\u064E\u0627\u0642\u064D';
const BA = '\u0628';
const SHADDA = '\u0651';

/** Edits of single lines, each applied to the first match of `pattern`. */
const LINE_CORRECTIONS = [
  // 13:37: the source sets the last word of line 6 on line 7, and omits the verse marker.
  { page: 254, lineNumber: 6, pattern: /$/, replacement: ` ${MA}` },
  { page: 254, lineNumber: 7, pattern: `${MA} `, replacement: '' },
  { page: 254, lineNumber: 7, pattern: WAQ, replacement: `${WAQ} ${VERSE_MARKER}37` },
  // The basmalas of surahs 95 and 97 have a shadda on their first letter.
  { page: 597, lineNumber: 2, pattern: BA, replacement: BA + SHADDA },
  { page: 598, lineNumber: 2, pattern: BA, replacement: BA + SHADDA },
];

function correctLine(line: MushafLine, pageNumber: number, lineNumber: number): MushafLine {
  const text = LINE_CORRECTIONS.filter(
    (correction) => correction.page === pageNumber && correction.lineNumber === lineNumber,
  ).reduce(
    (correctedText, { pattern, replacement }) => correctedText.replace(pattern, replacement),
    line.text.replace(JUSTIFICATION_TATWEEL_PATTERN, ''),
  );
  return { ...line, text };
}

export function correctPages(pages: MushafPage[]): MushafPage[] {
  return pages.map(({ page, lines }) => ({
    page,
    lines: lines.map((line, index) => correctLine(line, page, index + 1)),
  }));
}
