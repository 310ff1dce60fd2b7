import type { Locale } from '@/core/locale';
import { toUpperCase } from '@/core/text/letterCase';

/** Compares `input` with the upper-case `confirmWord`, ignoring surrounding spaces and case by the rules of `locale`. */
export function matchesConfirmWord(input: string, confirmWord: string, locale: Locale): boolean {
  return toUpperCase(input.trim().normalize('NFC'), locale) === confirmWord;
}
