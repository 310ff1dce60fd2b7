import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { spacing } from '@/theme/layout';
import { mushafColors } from '@/theme/mushafColors';

import { tokenizeLine } from '../../domain/mushafText';
import { MushafPaper } from './MushafPageView';
import { getQuranTextStyle, tokenColorStyles } from './tokenStyles';

const FONT_SIZE = 28;
const MAX_FONT_SCALE = 1.5;
/** Unlike padding, a no-break space widens the area in which a platform draws overhanging strokes. */
const SIDE_SPACE = '\u00A0';

/** One printed line at reading size, in as many rows as it needs. The first word is marked whole, to keep it joined. */
export function EnlargedLine({ text }: { text: string }): ReactElement {
  const tokens = tokenizeLine(text);
  const firstWord = tokens.find(({ kind }) => kind !== 'ornament');
  return (
    <MushafPaper>
      <View testID="enlarged-line" accessible accessibilityLanguage="ar" accessibilityLabel={text} style={styles.line}>
        {tokens.map((token, index) => (
          <Text
            key={index}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.token, tokenColorStyles[token.kind], token === firstWord && styles.firstWord]}
          >
            {SIDE_SPACE + token.displayText + SIDE_SPACE}
          </Text>
        ))}
      </View>
    </MushafPaper>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', paddingVertical: spacing.xs },
  // The boxes overlap, because they are much larger than the letters.
  token: { ...getQuranTextStyle(FONT_SIZE), marginVertical: -spacing.lg, marginHorizontal: -spacing.xs },
  firstWord: { color: mushafColors.target },
});
