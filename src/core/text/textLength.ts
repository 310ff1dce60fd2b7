export interface LengthLimits {
  min: number;
  max: number;
}

export const TEXT_LIMITS = {
  dream: { min: 10, max: 2000 },
  noteTitle: { min: 0, max: 100 },
  noteBody: { min: 1, max: 5000 },
  matter: { min: 0, max: 200 },
  outcome: { min: 0, max: 1000 },
} satisfies Record<string, LengthLimits>;

/** Counts the code points of `text` after trimming. A CRLF line end counts as one. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().replaceAll('\r\n', '\n')).length;
}

export function findLengthError(text: string, limits: LengthLimits): 'tooShort' | 'tooLong' | undefined {
  const characterCount = countCharacters(text);
  if (characterCount < limits.min) return 'tooShort';
  return characterCount > limits.max ? 'tooLong' : undefined;
}
