import { LINE_KINDS, type LineKind, type MushafLine, type MushafPage } from './mushaf';

/** The code of `alphabet[0]`. It follows the double quote, which JSON would escape. */
const FIRST_CHARACTER_CODE = 0x23;

interface EncodedPage {
  page: number;
  lines: string[];
  /** One digit for each line: its index in `LINE_KINDS`. */
  kinds: string;
  /** `surah:verse` for each line, separated by spaces. Verse 0 stands for `null`. */
  references: string;
}

/**
 * The shape of assets/data/mushaf.json. A line holds one ASCII character for each code point, because Hermes stores any
 * other string at two bytes a character and the minifier escapes it at six.
 */
export interface MushafAsset {
  /** The distinct characters of the text. */
  alphabet: string;
  pages: EncodedPage[];
}

export function encodeMushaf(pages: MushafPage[]): MushafAsset {
  const characters = new Set(pages.flatMap(({ lines }) => lines.flatMap(({ text }) => [...text])));
  const alphabet = [...characters].sort().join('');
  const encodeText = (text: string): string =>
    String.fromCharCode(...[...text].map((character) => FIRST_CHARACTER_CODE + alphabet.indexOf(character)));

  return {
    alphabet,
    pages: pages.map(({ page, lines }) => ({
      page,
      lines: lines.map(({ text }) => encodeText(text)),
      kinds: lines.map(({ kind }) => LINE_KINDS.indexOf(kind)).join(''),
      references: lines.map(({ surah, verse }) => `${surah}:${verse ?? 0}`).join(' '),
    })),
  };
}

function decodeText(encodedText: string, alphabet: string): string {
  const codes: number[] = [];
  for (let index = 0; index < encodedText.length; index += 1) {
    codes.push(alphabet.charCodeAt(encodedText.charCodeAt(index) - FIRST_CHARACTER_CODE));
  }
  return String.fromCharCode(...codes);
}

/** Throws a `RangeError` when the asset has no page `pageNumber`. */
export function decodePage({ alphabet, pages }: MushafAsset, pageNumber: number): MushafPage {
  const encodedPage = pages[pageNumber - 1];
  if (!encodedPage) throw new RangeError(`pageNumber must be from 1 to ${pages.length}, received ${pageNumber}`);
  const lines = encodedPage.references.split(' ').map((reference, index): MushafLine => {
    const [surah, verse] = reference.split(':');
    return {
      kind: LINE_KINDS[Number(encodedPage.kinds[index])] as LineKind,
      text: decodeText(encodedPage.lines[index] as string, alphabet),
      surah: Number(surah),
      verse: Number(verse) || null,
    };
  });
  return { page: encodedPage.page, lines };
}
