export const PAGE_COUNT = 604;
export const LINES_PER_PAGE = 15;

/** `centred` is verse text that does not fill its line. `empty` pads pages 1 and 2, which print 8 lines. */
export const LINE_KINDS = ['justified', 'centred', 'header', 'basmala', 'empty'] as const;

export type LineKind = (typeof LINE_KINDS)[number];

export interface MushafLine {
  kind: LineKind;
  /** Space-separated tokens in Tanzil's code points, with ASCII verse numbers. It must not be Unicode-normalized. */
  text: string;
  surah: number;
  /** The verse of the first word; `null` for a line with no verse text. */
  verse: number | null;
}

export interface MushafPage {
  page: number;
  lines: MushafLine[];
}

export interface Mushaf {
  pageCount: number;
  getPage(pageNumber: number): MushafPage;
}

/** Throws a `RangeError` when `page` has no line `lineNumber`, which counts from 1. */
export function getLine({ page, lines }: MushafPage, lineNumber: number): MushafLine {
  const line = lines[lineNumber - 1];
  if (!line) throw new RangeError(`Page ${page} has no line ${lineNumber}`);
  return line;
}
