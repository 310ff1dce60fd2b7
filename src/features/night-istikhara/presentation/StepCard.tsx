import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StarBadge } from '@/components/StarBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { NightStep } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { formatNumber } from '@/i18n/formatNumber';
import { sizes, spacing } from '@/theme/layout';
import { transitions } from '@/theme/motion';

interface StepCardProps {
  step: NightStep;
  stepNumber: number;
  isCompleted: boolean;
  isExpanded: boolean;
  onToggleCompleted(): void;
  onToggleExpanded(): void;
  children?: ReactNode;
}

export function StepCard({
  step,
  stepNumber,
  isCompleted,
  isExpanded,
  onToggleCompleted,
  onToggleExpanded,
  children,
}: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = t(`night.steps.${step}.title`);

  return (
    <Card variant={isExpanded ? 'feature' : 'plain'}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={title}
          aria-expanded={isExpanded}
          onPress={onToggleExpanded}
          style={[styles.row, styles.flexible]}
        >
          <StarBadge>
            <Text variant="subheading" color="goldLight" allowFontScaling={false}>
              {formatNumber(stepNumber, locale)}
            </Text>
          </StarBadge>
          <View style={styles.flexible}>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="textMuted">
              {t(`night.steps.${step}.subtitle`)}
            </Text>
          </View>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-checked={isCompleted}
          accessibilityLabel={t('night.markDone', { step: title })}
          onPress={onToggleCompleted}
          style={styles.checkbox}
        >
          <Icon
            name={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
            color={isCompleted ? 'success' : 'textMuted'}
            size="iconLarge"
          />
        </Touchable>
      </View>
      {isExpanded && (
        <Animated.View entering={transitions.fadeIn} style={styles.body}>
          <Text color="textSecondary">{t(`night.steps.${step}.body`)}</Text>
          {children}
          <Text variant="caption" color="gold">
            {t(`night.steps.${step}.reference`)}
          </Text>
          {!isCompleted && (
            <Button variant="secondary" icon="checkmark" label={t('common.done')} onPress={onToggleCompleted} />
          )}
        </Animated.View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  flexible: { flex: 1 },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { gap: spacing.md },
});
