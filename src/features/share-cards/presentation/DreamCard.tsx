import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { DirectionView, useDirection } from '@/components/DirectionView';
import { Text, type TextProps } from '@/components/Text';
import type { LocalDate } from '@/core/dates';
import { useLocale } from '@/core/hooks/useSettings';
import type { Interpretation } from '@/core/interpretation';
import { createExcerpt, createSentenceExcerpt } from '@/core/text/excerpt';
import { toUpperCase } from '@/core/text/letterCase';
import { detectDirection } from '@/core/text/textDirection';
import { findSymbol } from '@/features/symbols/data/dictionary';
import { formatDateWithHijri } from '@/i18n/formatDate';
import { cardPalettes, type CardThemeName } from '@/theme/cardThemes';
import { radii } from '@/theme/layout';

import { CANVAS, CardArtwork } from './CardArtwork';

const MAX_EXCERPT_LENGTH = 140;
const MAX_SUMMARY_LENGTH_BESIDE_TEXT = 140;
const MAX_SUMMARY_LENGTH_ALONE = 200;
const MAX_SYMBOL_COUNT = 3;
/** Arabic needs taller lines, so its headlines are set smaller to take the same room. */
const SCRIPT_METRICS = {
  ltr: { sizeRatio: 1, lineHeightRatio: 1.25 },
  rtl: { sizeRatio: 0.88, lineHeightRatio: 1.42 },
};

export interface CardDream {
  text: string;
  entryDate: LocalDate;
  interpretation: Interpretation;
}

interface DreamCardProps {
  dream: CardDream;
  themeName: CardThemeName;
  isTextShown: boolean;
  width: number;
  ref?: Ref<View>;
}

interface CardTextProps extends Pick<TextProps, 'variant' | 'numberOfLines'> {
  text: string;
  fontSize: number;
  color: string;
}

/** Centred text in its own direction. A card is a picture, so it ignores the system text size. */
function CardText({ text, fontSize, color, ...props }: CardTextProps): ReactElement {
  const interfaceDirection = useDirection();
  const direction = detectDirection(text) ?? interfaceDirection;
  const { sizeRatio, lineHeightRatio } = SCRIPT_METRICS[direction];
  const style: TextStyle = {
    color,
    fontSize: props.variant ? fontSize * sizeRatio : fontSize,
    lineHeight: fontSize * lineHeightRatio,
  };
  return (
    <DirectionView direction={direction} style={styles.text}>
      <Text {...props} isCentered allowFontScaling={false} style={style}>
        {text}
      </Text>
    </DirectionView>
  );
}

export function DreamCard({ dream, themeName, isTextShown, width, ref }: DreamCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const palette = cardPalettes[themeName];
  const unit = width / CANVAS.width;
  const { matches, summary } = dream.interpretation;
  const symbols = matches.slice(0, MAX_SYMBOL_COUNT).flatMap(({ symbolId }) => findSymbol(symbolId) ?? []);
  const headline = isTextShown
    ? createExcerpt(dream.text, MAX_EXCERPT_LENGTH)
    : createSentenceExcerpt(summary, MAX_SUMMARY_LENGTH_ALONE) || t('cards.untoldDream');

  return (
    // Android drops a view that only lays out children, and then cannot capture it.
    <View ref={ref} collapsable={false} style={[styles.card, { width, height: CANVAS.height * unit }]}>
      <CardArtwork themeName={themeName} />
      <View style={[styles.body, { gap: 11 * unit, paddingTop: 168 * unit, paddingHorizontal: 26 * unit }]}>
        <CardText
          text={headline}
          variant="prose"
          fontSize={18.5 * unit}
          color={palette.text}
          numberOfLines={isTextShown ? 4 : 6}
        />
        <View style={[styles.tags, { gap: 5 * unit }]}>
          {symbols.map((symbol) => (
            <View
              key={symbol.id}
              style={[
                styles.tag,
                { paddingHorizontal: 10 * unit, paddingVertical: 3 * unit, backgroundColor: palette.tag },
              ]}
            >
              <CardText text={symbol.name[locale]} fontSize={12 * unit} color={palette.accent} numberOfLines={1} />
            </View>
          ))}
        </View>
        {isTextShown && summary !== '' && (
          <CardText
            text={createSentenceExcerpt(summary, MAX_SUMMARY_LENGTH_BESIDE_TEXT)}
            fontSize={12 * unit}
            color={palette.secondaryText}
            numberOfLines={3}
          />
        )}
      </View>
      <View style={{ paddingHorizontal: 24 * unit, paddingBottom: 17 * unit }}>
        <View style={styles.signature}>
          <CardText
            text={toUpperCase(t('common.appName'), locale)}
            variant="heading"
            fontSize={16 * unit}
            color={palette.accent}
          />
          <CardText
            text={formatDateWithHijri(dream.entryDate, 'full', locale)}
            fontSize={10.5 * unit}
            color={palette.secondaryText}
          />
        </View>
        <CardText text={t('cards.disclaimer')} fontSize={10 * unit} color={palette.secondaryText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  body: { flex: 1, justifyContent: 'center' },
  text: { flexShrink: 0, maxWidth: '100%' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  tag: { maxWidth: '100%', borderRadius: radii.full },
  signature: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
