import type { Locale } from '@/core/locale';

import type { DreamSymbol } from '../domain/dreamSymbol';
import { loadSymbolFiles } from './symbolFiles';

/** Incremented by any release that changes the symbols or the matching. */
export const DICTIONARY_VERSION = 1;

let symbols: DreamSymbol[] | undefined;

export function getSymbols(): DreamSymbol[] {
  return (symbols ??= loadSymbolFiles().flat());
}

export function findSymbol(id: string): DreamSymbol | undefined {
  return getSymbols().find((symbol) => symbol.id === id);
}

export function getCueName(cueId: string, _locale: Locale): string {
  return cueId;
}
