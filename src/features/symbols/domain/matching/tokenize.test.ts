import { foldText } from '@/core/text/foldText';

import { foldWord } from './tokenize';

it.each(['köpeğin', 'IŞIK', 'çörəyi', 'café', "snake's", 'أسنانى', 'مرآة', 'بئر', 'لؤلؤ', 'ءابتغفوي', 'کلب'])(
  'folds a word as foldText does: %s',
  (word) => {
    expect(foldWord(word)).toBe(foldText(word));
  },
);
