import { defineCatalogue } from '../defineCatalogue';

export const about = defineCatalogue({ en: {}, tr: {}, az: {}, ar: {} });
