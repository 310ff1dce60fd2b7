import { useRouter } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import type { ExternalLink } from '../data/credits';
import { BadgeHeading } from './BadgeHeading';

export interface SourceTopic {
  title: string;
  text: string;
  details?: ReactNode;
  links?: ExternalLink[];
}

function LinkChip({ label, url }: ExternalLink): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable
      role="link"
      accessibilityLabel={label}
      accessibilityHint={t('about.opensBrowser')}
      onPress={() => router.navigate(url)}
      style={styles.link}
    >
      <View style={styles.linkLabel}>
        <UserText text={label} variant="captionStrong" color="goldLight" />
      </View>
      <Icon name="open-outline" size="iconSmall" />
    </Touchable>
  );
}

interface SourceSectionProps {
  icon: IconName;
  title: string;
  topics: SourceTopic[];
}

export function SourceSection({ icon, title, topics }: SourceSectionProps): ReactElement {
  return (
    <Card>
      <BadgeHeading icon={icon} title={title} />
      {topics.map((topic) => (
        <Fragment key={topic.title}>
          <Divider />
          <View style={styles.topic}>
            <Text role="heading" variant="bodyStrong" color="goldLight">
              {topic.title}
            </Text>
            <Text color="textSecondary">{topic.text}</Text>
          </View>
          {topic.details}
          {topic.links && (
            <View style={styles.links}>
              {topic.links.map((link) => (
                <LinkChip key={link.url} {...link} />
              ))}
            </View>
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: { gap: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: sizes.border,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  linkLabel: { flexShrink: 1 },
});
