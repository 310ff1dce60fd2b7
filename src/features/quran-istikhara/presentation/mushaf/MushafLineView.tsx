import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { mushafColors } from '@/theme/mushafColors';

import type { Token } from '../../domain/mushafText';
import { getLineScale, getNaturalWidth, TOKEN_GAP_EM } from '../../domain/pageLayout';
import { getQuranTextStyle, INK_HEIGHT_EM, tokenColorStyles } from './tokenStyles';

/** Spare width on each side of a token's text, so that it cannot wrap and an overhanging stroke is not clipped. */
const OVERHANG_EM = 1;
/** Amiri Quran's baseline lies low in its line box; this lifts the letters to the middle of the row. */
const BASELINE_SHIFT_EM = 0.28;
const HIGHLIGHT_HEIGHT_EM = 1.62;
const HIGHLIGHT_PADDING_EM = 0.12;
const HIGHLIGHT_RADIUS_EM = 0.4;

interface MeasuredToken extends Token {
  widthEm: number;
}

function TokenView({ token, fontSize }: { token: MeasuredToken; fontSize: number }): ReactElement {
  const { kind, displayText, widthEm } = token;
  return (
    <View style={{ width: widthEm * fontSize, height: HIGHLIGHT_HEIGHT_EM * fontSize }}>
      {kind === 'divineName' && (
        <View
          testID="divine-name-highlight"
          style={[
            styles.highlight,
            {
              left: -HIGHLIGHT_PADDING_EM * fontSize,
              right: -HIGHLIGHT_PADDING_EM * fontSize,
              borderRadius: HIGHLIGHT_RADIUS_EM * fontSize,
            },
          ]}
        />
      )}
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          getQuranTextStyle(fontSize),
          tokenColorStyles[kind],
          {
            top: ((HIGHLIGHT_HEIGHT_EM - INK_HEIGHT_EM) / 2 - BASELINE_SHIFT_EM) * fontSize,
            left: -OVERHANG_EM * fontSize,
            width: (widthEm + 2 * OVERHANG_EM) * fontSize,
            height: INK_HEIGHT_EM * fontSize,
          },
        ]}
      >
        {displayText}
      </Text>
    </View>
  );
}

interface MushafLineViewProps {
  tokens: MeasuredToken[];
  fontSize: number;
  lineWidth: number;
  isJustified: boolean;
}

/** One `Text` for each token justifies the line on both platforms and leaves the joining of letters intact. */
export function MushafLineView({ tokens, fontSize, lineWidth, isJustified }: MushafLineViewProps): ReactElement {
  const naturalWidth = getNaturalWidth(tokens.map(({ widthEm }) => widthEm)) * fontSize;
  const scaleX = getLineScale(naturalWidth, lineWidth, isJustified);
  return (
    <View
      testID="mushaf-line-text"
      style={[
        styles.line,
        isJustified ? styles.justified : { gap: TOKEN_GAP_EM * fontSize },
        { width: lineWidth / scaleX, transform: [{ scaleX }] },
      ]}
    >
      {tokens.map((token, index) => (
        <TokenView key={index} token={token} fontSize={fontSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center' },
  justified: { justifyContent: 'space-between' },
  highlight: { position: 'absolute', top: 0, bottom: 0, backgroundColor: mushafColors.divineNameHighlight },
  text: { position: 'absolute', textAlign: 'center' },
});
