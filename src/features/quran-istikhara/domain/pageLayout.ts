/** The narrowest space between two tokens, in em. */
export const TOKEN_GAP_EM = 0.28;

/** A calligrapher condenses a crowded line and extends a sparse one; these bound the horizontal scale that does so. */
const MIN_LINE_SCALE = 0.86;
const MAX_LINE_SCALE = 1.08;
/** The line width in em at the largest font size. A larger font would push pause marks into the line above. */
const MIN_LINE_WIDTH_EM = 18;

/** Returns the width in em of a line of tokens at the narrowest spacing. */
export function getNaturalWidth(tokenWidthsEm: number[]): number {
  return tokenWidthsEm.reduce((sum, width) => sum + width, 0) + TOKEN_GAP_EM * Math.max(tokenWidthsEm.length - 1, 0);
}

/** Returns the largest font size at which each of `naturalWidthsEm` can be condensed to `lineWidth` dp. */
export function getPageFontSize(naturalWidthsEm: number[], lineWidth: number): number {
  return lineWidth / Math.max(MIN_LINE_WIDTH_EM, Math.max(...naturalWidthsEm) * MIN_LINE_SCALE);
}

/** Returns the horizontal scale that brings `naturalWidth` towards `lineWidth`. Only a justified line is extended. */
export function getLineScale(naturalWidth: number, lineWidth: number, isJustified: boolean): number {
  return Math.min(lineWidth / naturalWidth, isJustified ? MAX_LINE_SCALE : 1);
}
