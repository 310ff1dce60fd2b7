// Prints the result for each opened page as JSON Lines.
import { getIstikharaResult } from '@/features/quran-istikhara/data/istikhara';
import { PAGE_COUNT } from '@/features/quran-istikhara/domain/mushaf';

for (let openedPage = 1; openedPage <= PAGE_COUNT; openedPage += 1) {
  console.log(JSON.stringify(getIstikharaResult(openedPage)));
}
