import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as InlineText } from 'react-native';

import { Button } from '@/components/Button';
import { UserText } from '@/components/UserText';
import type { SymbolMatch } from '@/core/interpretation';
import { detectDirection } from '@/core/text/textDirection';
import { colors } from '@/theme/colors';

import { splitTextAtMatches } from '../domain/textSegments';

/** A longer dream would push its interpretation off the first screen. */
const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

/** The dream with its matched words highlighted. */
export function DreamText({ text, matches }: { text: string; matches: SymbolMatch[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = text.length > MAX_UNCOLLAPSED_LENGTH && !isExpanded;
  // Arabic lines are tall, so backgrounds would merge into blocks.
  const highlightStyle = [styles.highlight, detectDirection(text) !== 'rtl' && styles.highlightBackground];

  return (
    <>
      <UserText
        text={text}
        color="textSecondary"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {splitTextAtMatches(text, matches).map((segment, index) =>
          segment.isHighlighted ? (
            <InlineText key={index} testID="matched-words" style={highlightStyle}>
              {segment.text}
            </InlineText>
          ) : (
            segment.text
          ),
        )}
      </UserText>
      {isCollapsed && (
        <Button
          variant="plain"
          icon="chevron-down"
          iconPosition="end"
          label={t('dreams.result.showWholeText')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: { color: colors.gold },
  highlightBackground: { backgroundColor: colors.goldHighlight },
});
