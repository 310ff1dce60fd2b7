/** More than two lines of a list row can show. Laying out a whole 5,000-character note would slow scrolling. */
export const PREVIEW_LENGTH = 200;

const ELLIPSIS = '…';

/** A flag, or a character with its marks, skin tone, tags and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/** Returns the longest run of whole graphemes at the start of `text` that has at most `maxLength` code points. */
function takeGraphemes(text: string, maxLength: number): string {
  let prefix = '';
  let length = 0;
  for (const [grapheme] of text.matchAll(GRAPHEME_PATTERN)) {
    length += Array.from(grapheme).length;
    if (length > maxLength) break;
    prefix += grapheme;
  }
  return prefix;
}

/**
 * Returns `text` on one line, in at most `maxLength` code points including the ellipsis. It ends on a word, or, when
 * the first word is itself too long, on a whole grapheme.
 */
export function createExcerpt(text: string, maxLength: number): string {
  const line = text.trim().replace(/\s+/g, ' ');
  if (Array.from(line).length <= maxLength) return line;

  const prefix = takeGraphemes(line, maxLength - ELLIPSIS.length);
  const lastSpaceIndex = line.lastIndexOf(' ', prefix.length);
  const words = lastSpaceIndex > 0 ? line.slice(0, lastSpaceIndex) : prefix;
  return words.replace(/[ .,;:،؛]+$/, '') + ELLIPSIS;
}

/** Returns the whole sentences of `text` that fit in `maxLength` code points, or an excerpt when not even one does. */
export function createSentenceExcerpt(text: string, maxLength: number): string {
  const excerpt = createExcerpt(text, maxLength);
  if (!excerpt.endsWith(ELLIPSIS)) return excerpt;
  // A full stop counts only after a word of three letters, which leaves out abbreviations such as "Hz.".
  return /^.*(?:\p{L}\p{M}*){3}\)?\.(?= )/u.exec(takeGraphemes(text, maxLength + 1))?.[0] ?? excerpt;
}
