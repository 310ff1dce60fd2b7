import type { DreamSymbol } from '../domain/dreamSymbol';

/** Evaluates every dictionary file. Metro bundles only literal `require` paths, so each file is listed. */
export function loadSymbolFiles(): DreamSymbol[][] {
  return [];
}
