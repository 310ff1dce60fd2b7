import { PAGE_COUNT, type Mushaf } from '../domain/mushaf';
import { decodePage } from '../domain/mushafAsset';

/** The Madinah Mushaf, 1405 AH print. The asset is evaluated by the first `getPage`, not on import. */
export const mushaf: Mushaf = {
  pageCount: PAGE_COUNT,
  getPage: (pageNumber) => decodePage(require('@assets/data/mushaf.json'), pageNumber),
};
