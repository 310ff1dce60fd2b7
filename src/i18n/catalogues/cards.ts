import { defineCatalogue } from '../defineCatalogue';

export const cards = defineCatalogue({ en: {}, tr: {}, az: {}, ar: {} });
