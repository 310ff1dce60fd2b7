import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Overline } from '@/components/Overline';
import { useOpenEntry } from '@/components/screen/useOpenEntry';
import { Text } from '@/components/Text';
import { UserText } from '@/components/UserText';
import type { NightIstikhara, NightStep } from '@/core/entry';
import { useLocale } from '@/core/hooks/useSettings';
import { EntryDetailScreen } from '@/features/journal/presentation/EntryDetailScreen';
import { OutcomeCard } from '@/features/journal/presentation/OutcomeCard';
import { formatDateWithHijri } from '@/i18n/formatDate';
import { artwork } from '@/theme/artwork';
import { radii, spacing } from '@/theme/layout';

import { NIGHT_STEPS } from '../domain/session';
import { CloseSessionButton, SessionCard, WakeUpButton } from './SessionCard';

const IMAGE_SIZE = 72;

function CompletedSteps({ completedSteps }: { completedSteps: NightStep[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Overline role="heading">
        {t('night.progress', { completed: completedSteps.length, total: NIGHT_STEPS.length })}
      </Overline>
      {NIGHT_STEPS.map((step) => (
        <View
          key={step}
          accessible
          role="checkbox"
          aria-disabled
          aria-checked={completedSteps.includes(step)}
          accessibilityLabel={t(`night.steps.${step}.title`)}
          style={styles.row}
        >
          {completedSteps.includes(step) ? (
            <Icon name="checkmark-circle" color="success" />
          ) : (
            <Icon name="ellipse-outline" color="textMuted" />
          )}
          <Text style={styles.flexible}>{t(`night.steps.${step}.title`)}</Text>
        </View>
      ))}
    </Card>
  );
}

function SessionDetail({ session }: { session: NightIstikhara }): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const locale = useLocale();
  const { state, matter, linkedDream, completedSteps } = session;
  return (
    <>
      {state === 'open' ? (
        <SessionCard session={session} hasWakeUpButton={false} />
      ) : (
        <Card variant="feature" style={styles.row}>
          <Image aria-hidden source={artwork.nightIstikhara} style={styles.image} />
          <View style={styles.flexible}>
            <Overline>{t(`night.states.${state}`)}</Overline>
            {matter !== '' && <UserText text={matter} variant="heading" selectable />}
          </View>
        </Card>
      )}
      {linkedDream && (
        <Card variant="list">
          <ListRow
            icon="moon-outline"
            title={t('night.linkedDream')}
            subtitle={formatDateWithHijri(linkedDream.entryDate, 'dayMonth', locale)}
            onPress={() => openEntry('dream', linkedDream.id)}
          />
        </Card>
      )}
      <OutcomeCard istikhara={session} />
      {completedSteps.length > 0 && <CompletedSteps completedSteps={completedSteps} />}
      <Notice text={t('night.noDreamMessage')} />
    </>
  );
}

function renderFooter(session: NightIstikhara): ReactElement | null {
  if (session.state === 'closed') return null;
  return session.state === 'open' ? <WakeUpButton /> : <CloseSessionButton session={session} />;
}

export function SessionDetailScreen(): ReactElement {
  return (
    <EntryDetailScreen kind="nightIstikhara" renderFooter={renderFooter}>
      {(session) => <SessionDetail session={session} />}
    </EntryDetailScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1, gap: spacing.xs },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.control },
});
