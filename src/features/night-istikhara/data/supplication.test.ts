import { createHash } from 'node:crypto';

import { SUPPLICATION_PHRASES } from './supplication';

test('the Arabic text has the checksum of the wording of Sahih al-Bukhari 1166', () => {
  const text = SUPPLICATION_PHRASES.map((phrase) => phrase.arabic).join(' ');
  expect(createHash('sha256').update(text).digest('hex')).toBe(
    'fc6c21bae2ab1f3d7aa2b398d7d0db80e7d6a8fcba4d77f90b5c527446d40d55',
  );
});
