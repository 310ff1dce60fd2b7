// Writes assets/data/mushaf.json from the quran-madina-html package. Writes nothing on a checksum mismatch.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildMushafAsset } from './mushaf/buildMushafAsset';
import { readSourceLayout } from './mushaf/sourceLayout';

const OUTPUT_PATH = path.join(__dirname, '../assets/data/mushaf.json');

writeFileSync(OUTPUT_PATH, JSON.stringify(buildMushafAsset(readSourceLayout())));
