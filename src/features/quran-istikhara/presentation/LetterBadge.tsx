import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { StarBadge } from '@/components/StarBadge';
import { colors } from '@/theme/colors';
import { fontFamilies } from '@/theme/fonts';

const SIZES = { small: 56, large: 168 };
const FONT_SIZE_RATIO = 0.5;
/** Letters that hang below the baseline with no dot above. They are lifted to the centre of the star. */
const DESCENDING_LETTERS = 'جحرسصعموي';
const DESCENDER_LIFT_EM = 0.24;

/** Decorative: the letter's name is written beside it. */
export function LetterBadge({ letter, size }: { letter: string; size: keyof typeof SIZES }): ReactElement {
  const diameter = SIZES[size];
  const fontSize = diameter * FONT_SIZE_RATIO;
  const top = DESCENDING_LETTERS.includes(letter) ? -DESCENDER_LIFT_EM * fontSize : 0;
  return (
    <StarBadge size={diameter} isProminent={size === 'large'}>
      <Text aria-hidden allowFontScaling={false} style={[styles.letter, { fontSize, lineHeight: diameter, top }]}>
        {letter}
      </Text>
    </StarBadge>
  );
}

const styles = StyleSheet.create({
  letter: { width: '100%', fontFamily: fontFamilies.arabicSerif, color: colors.goldLight, textAlign: 'center' },
});
