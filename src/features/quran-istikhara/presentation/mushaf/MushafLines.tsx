import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/layout';
import { mushafColors } from '@/theme/mushafColors';

import { LINES_PER_PAGE, type MushafLine } from '../../domain/mushaf';
import { tokenizeLine } from '../../domain/mushafText';
import { getNaturalWidth, getPageFontSize } from '../../domain/pageLayout';
import { MushafLineView } from './MushafLineView';
import { HeaderFrame, Tailpiece } from './ornaments';
import { TokenMeasurer, type TokenWidths } from './TokenMeasurer';

const ROW_ASPECT_RATIO = 340 / 39;
/** A surah's name has a fixed size, to fit its frame: the line is this many em wide. */
const HEADER_LINE_WIDTH_EM = 21;

interface MushafLinesProps {
  lines: MushafLine[];
  targetLineNumber?: number;
}

/**
 * The rows take their height from their width, so nothing moves when the text is fitted. The text stays invisible until
 * its tokens are measured, which happens once: give the component a new `key` for other `lines`.
 */
export function MushafLines({ lines, targetLineNumber }: MushafLinesProps): ReactElement {
  const { t } = useTranslation();
  const [lineWidth, setLineWidth] = useState<number>();
  const [tokenWidths, setTokenWidths] = useState<TokenWidths>();

  const printedLines = lines
    .filter(({ kind }) => kind !== 'empty')
    .map(({ kind, text }) => ({
      kind,
      text,
      tokens: tokenizeLine(text).map((token) => ({ ...token, widthEm: tokenWidths?.get(token.displayText) ?? 0 })),
    }));
  const naturalWidths = printedLines.map(({ tokens }) => getNaturalWidth(tokens.map(({ widthEm }) => widthEm)));

  return (
    <View testID="mushaf-lines" onLayout={(event) => setLineWidth(event.nativeEvent.layout.width)}>
      {printedLines.map(({ kind, text, tokens }, index) => {
        const isTarget = index + 1 === targetLineNumber;
        return (
          <View
            key={index}
            testID="mushaf-line"
            accessible
            accessibilityLanguage="ar"
            accessibilityLabel={text}
            accessibilityHint={isTarget ? t('quran.line.number', { lineNumber: targetLineNumber }) : undefined}
            aria-selected={isTarget}
            style={styles.row}
          >
            {kind === 'header' && <HeaderFrame />}
            {isTarget && <View style={styles.targetMark} />}
            {tokenWidths && lineWidth ? (
              <MushafLineView
                tokens={tokens}
                fontSize={
                  kind === 'header' ? lineWidth / HEADER_LINE_WIDTH_EM : getPageFontSize(naturalWidths, lineWidth)
                }
                lineWidth={lineWidth}
                isJustified={kind === 'justified'}
              />
            ) : null}
          </View>
        );
      })}
      {printedLines.length < LINES_PER_PAGE && (
        <View style={styles.row}>
          <Tailpiece />
        </View>
      )}
      {!tokenWidths && (
        <TokenMeasurer
          texts={printedLines.flatMap(({ tokens }) => tokens.map(({ displayText }) => displayText))}
          onMeasure={setTokenWidths}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', aspectRatio: ROW_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  targetMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.xs,
    right: -spacing.xs,
    borderRadius: radii.small / 2,
    borderWidth: sizes.border,
    borderColor: mushafColors.target,
    backgroundColor: mushafColors.targetTint,
  },
});
