import type { Locale } from '@/core/locale';

import type { Cue } from '../domain/cue';
import type { DreamSymbol } from '../domain/dreamSymbol';
import { loadSymbolFiles } from './symbolFiles';

/** Incremented by any release that changes the symbols or the matching. */
export const DICTIONARY_VERSION = 1;

let symbols: DreamSymbol[] | undefined;
let symbolsById: Map<string, DreamSymbol> | undefined;
let cues: Cue[] | undefined;

export function getSymbols(): DreamSymbol[] {
  return (symbols ??= loadSymbolFiles().flat());
}

export function findSymbol(id: string): DreamSymbol | undefined {
  symbolsById ??= new Map(getSymbols().map((symbol) => [symbol.id, symbol]));
  return symbolsById.get(id);
}

export function getCues(): Cue[] {
  return (cues ??= [
    ...require('@assets/data/cues/actions.json'),
    ...require('@assets/data/cues/events.json'),
    ...require('@assets/data/cues/states.json'),
  ]);
}

/** Returns `cueId` itself for a cue that a later dictionary no longer has. */
export function getCueName(cueId: string, locale: Locale): string {
  return getCues().find((cue) => cue.id === cueId)?.name[locale] ?? cueId;
}
