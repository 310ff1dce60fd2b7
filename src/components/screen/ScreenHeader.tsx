import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { IconButton, type IconButtonProps } from '../IconButton';
import { Text } from '../Text';
import { useGoBack } from './useGoBack';

const PROGRESS_BAR_HEIGHT = 3;
/** The header is pinned, so unlimited growth would leave no room for the content. */
const MAX_SUBTITLE_FONT_SCALE = 1.4;

interface Progress {
  completed: number;
  total: number;
}

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces going back in the stack. */
  onBack?(): void;
  /** At most two. */
  actions?: IconButtonProps[];
  progress?: Progress;
}

function ProgressBar({ completed, total }: Progress): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.progress', { completed, total })}
      style={styles.progress}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < completed && styles.completedSegment]} />
      ))}
    </View>
  );
}

export function ScreenHeader({ title, subtitle, onBack, actions = [], progress }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? goBack} />
        <View style={styles.titles}>
          {title ? (
            <Text role="heading" variant="title">
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_SUBTITLE_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </View>
      {progress && <ProgressBar {...progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  progress: { flexDirection: 'row', gap: spacing.sm },
  segment: { flex: 1, height: PROGRESS_BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.highest },
  completedSegment: { backgroundColor: colors.gold },
});
