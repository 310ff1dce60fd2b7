import { defineCatalogue } from '../defineCatalogue';
import { ar } from './about-sources/ar';
import { az } from './about-sources/az';
import { en } from './about-sources/en';
import { tr } from './about-sources/tr';

export const about = defineCatalogue({ en, tr, az, ar });
