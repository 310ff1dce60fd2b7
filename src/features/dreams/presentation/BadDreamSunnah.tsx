import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Overline } from '@/components/Overline';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/layout';

const STEPS = ['seekRefuge', 'blow', 'turnOver', 'keepPrivate'] as const;

export function BadDreamSunnah(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="emphasis">
      <Overline role="heading">{t('dreams.sunnah.title')}</Overline>
      <Text variant="subheading">{t('dreams.sunnah.reassurance')}</Text>
      {STEPS.map((step) => (
        <View key={step} style={styles.step}>
          <Icon name="checkmark" size="iconSmall" />
          <Text color="textSecondary" style={styles.stepText}>
            {t(`dreams.sunnah.${step}`)}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {t('dreams.sunnah.reference')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepText: { flex: 1 },
});
