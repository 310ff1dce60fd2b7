import { defineCatalogue } from '../defineCatalogue';

export const settings = defineCatalogue({ en: {}, tr: {}, az: {}, ar: {} });
