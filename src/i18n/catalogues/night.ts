import { defineCatalogue } from '../defineCatalogue';

export const night = defineCatalogue({ en: {}, tr: {}, az: {}, ar: {} });
