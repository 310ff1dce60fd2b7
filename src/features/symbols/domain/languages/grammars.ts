import type { Localized } from '@/core/locale';

import type { Grammar } from '../matching/grammar';
import { arabicMorphology } from './arabic/morphology';
import { arabicSyntax } from './arabic/syntax';
import { englishMorphology } from './english/morphology';
import { englishSyntax } from './english/syntax';
import { createTurkicMorphology } from './turkic/morphology';
import { turkicSyntax } from './turkic/syntax';

export const GRAMMARS: Localized<Grammar> = {
  tr: { ...createTurkicMorphology('tr'), ...turkicSyntax },
  az: { ...createTurkicMorphology('az'), ...turkicSyntax },
  en: { ...englishMorphology, ...englishSyntax },
  ar: { ...arabicMorphology, ...arabicSyntax },
};
