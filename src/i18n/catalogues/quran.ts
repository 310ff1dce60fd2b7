import { defineCatalogue } from '../defineCatalogue';

export const quran = defineCatalogue({ en: {}, tr: {}, az: {}, ar: {} });
