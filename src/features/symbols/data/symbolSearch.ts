import type { Locale } from '@/core/locale';
import { foldText } from '@/core/text/foldText';

import type { DreamSymbol, SymbolCategory } from '../domain/dreamSymbol';
import { getSymbols } from './dictionary';

export function searchSymbols(query: string, locale: Locale, category?: SymbolCategory): DreamSymbol[] {
  return getSymbols().filter(
    (symbol) => (!category || symbol.category === category) && foldText(symbol.name[locale]).includes(foldText(query)),
  );
}
