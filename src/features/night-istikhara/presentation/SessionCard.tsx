import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/feedback/Dialog';
import { useWrite } from '@/components/feedback/useWrite';
import { Overline } from '@/components/Overline';
import { Text } from '@/components/Text';
import { UserText } from '@/components/UserText';
import type { NightIstikhara } from '@/core/entry';
import { useNow } from '@/core/hooks/useNow';
import { routes } from '@/core/routes';
import { useServices } from '@/core/services/ServicesContext';

import { isSessionOverdue } from '../domain/session';

export function WakeUpButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return <Button icon="sunny" label={t('night.wakeUp')} onPress={() => router.navigate(routes.newLinkedDream)} />;
}

/** Closes an open session after a word that no dream is needed, or one whose dream is recorded. */
export function CloseSessionButton({ session, label }: { session: NightIstikhara; label?: string }): ReactElement {
  const { t } = useTranslation();
  const { journal } = useServices();
  const runWrite = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSession(): void {
    setIsConfirming(false);
    void runWrite(() => journal.closeSession(session.id), { successMessage: t('night.closed') });
  }

  if (session.state !== 'open') {
    return <Button variant="secondary" icon="checkmark" label={t('night.close')} onPress={closeSession} />;
  }
  return (
    <>
      <Button variant="secondary" label={label ?? t('night.noDream')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={t('night.noDreamTitle')}
          message={t('night.noDreamMessage')}
          confirmButton={{ label: t('night.close'), onPress: closeSession }}
          cancelLabel={t('night.keepOpen')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface SessionCardProps {
  session: NightIstikhara;
  /** False on a screen whose footer holds the button. */
  hasWakeUpButton: boolean;
}

/** The open session, with the "close or record" prompt once it is overdue. */
export function SessionCard({ session, hasWakeUpButton }: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const isOverdue = isSessionOverdue(session, useNow());
  return (
    <Card variant="feature">
      <Overline role="heading">{t('night.openSession')}</Overline>
      {session.matter !== '' && <UserText text={session.matter} variant="heading" />}
      <Text color={isOverdue ? 'goldLight' : 'textSecondary'}>{t(isOverdue ? 'night.overdue' : 'night.rest')}</Text>
      {hasWakeUpButton && <WakeUpButton />}
      <CloseSessionButton session={session} label={isOverdue ? t('night.close') : undefined} />
    </Card>
  );
}
