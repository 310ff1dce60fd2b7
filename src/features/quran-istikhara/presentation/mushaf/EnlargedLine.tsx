import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { spacing } from '@/theme/layout';
import { mushafColors } from '@/theme/mushafColors';

import { tokenizeLine } from '../../domain/mushafText';
import { MushafPaper } from './MushafPageView';
import { getQuranTextStyle, tokenColorStyles } from './tokenStyles';

const FONT_SIZE = 28;
const MAX_FONT_SCALE = 1.5;
const MAX_SINGLE_ROW_TOKEN_COUNT = 4;

/** One printed line at reading size, in two balanced rows. The first word is marked whole, which keeps it joined. */
export function EnlargedLine({ text }: { text: string }): ReactElement {
  const tokens = tokenizeLine(text);
  const firstWord = tokens.find(({ kind }) => kind !== 'ornament');
  const splitIndex = Math.ceil(tokens.length / 2);
  const rows =
    tokens.length > MAX_SINGLE_ROW_TOKEN_COUNT ? [tokens.slice(0, splitIndex), tokens.slice(splitIndex)] : [tokens];

  return (
    <MushafPaper>
      <View testID="enlarged-line" accessible accessibilityLanguage="ar" accessibilityLabel={text} style={styles.rows}>
        {rows.map((row, rowIndex) => (
          <Text key={rowIndex} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.row}>
            {row.map((token, index) => (
              <Fragment key={index}>
                {index > 0 && ' '}
                <Text style={[tokenColorStyles[token.kind], token === firstWord && styles.firstWord]}>
                  {token.displayText}
                </Text>
              </Fragment>
            ))}
          </Text>
        ))}
      </View>
    </MushafPaper>
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: spacing.xs },
  // The line boxes overlap, because they are much taller than the letters.
  row: { ...getQuranTextStyle(FONT_SIZE), marginVertical: -spacing.lg, textAlign: 'center' },
  firstWord: { color: mushafColors.target },
});
