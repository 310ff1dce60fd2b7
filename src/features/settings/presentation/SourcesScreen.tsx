import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DirectionView } from '@/components/DirectionView';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import type { about } from '@/i18n/catalogues/about';

import { FONT_AND_ICON_CREDITS, LINKS } from '../data/credits';
import { SourceSection, type SourceTopic } from './SourceSection';

function FontAndIconCredits(): ReactElement[] {
  return FONT_AND_ICON_CREDITS.map(({ name, copyright }) => (
    <DirectionView key={name} direction="ltr">
      <Text variant="captionStrong">{name}</Text>
      <Text variant="caption" color="textMuted">
        {copyright}
      </Text>
    </DirectionView>
  ));
}

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();

  function getTopic(topicId: keyof typeof about.en.topics): SourceTopic {
    return { title: t(`about.topics.${topicId}.title`), text: t(`about.topics.${topicId}.text`) };
  }

  return (
    <Screen title={t('about.title')} subtitle={t('about.subtitle')}>
      <Card variant="feature">
        <Text>{t('about.introduction')}</Text>
      </Card>
      <SourceSection
        icon="compass-outline"
        title={t('home.quranIstikhara')}
        topics={[getTopic('method'), getTopic('letterTable'), getTopic('scholars')]}
      />
      <SourceSection
        icon="book-outline"
        title={t('about.sections.mushaf')}
        topics={[
          getTopic('edition'),
          { ...getTopic('quranText'), links: LINKS.tanzil },
          { ...getTopic('layout'), links: LINKS.layout },
          getTopic('changes'),
        ]}
      />
      <SourceSection
        icon="library-outline"
        title={t('about.sections.dreamBooks')}
        topics={[
          getTopic('nabulsi'),
          getTopic('ibnSirin'),
          getTopic('meanings'),
          { ...getTopic('corpus'), links: LINKS.corpus },
        ]}
      />
      <SourceSection
        icon="moon-outline"
        title={t('about.sections.sunnah')}
        topics={[getTopic('prayer'), getTopic('sleep'), getTopic('etiquette')]}
      />
      <SourceSection
        icon="text-outline"
        title={t('about.sections.fontsAndIcons')}
        topics={[{ ...getTopic('licences'), details: <FontAndIconCredits />, links: LINKS.fontsAndIcons }]}
      />
      <Notice text={t('common.disclaimer')} />
    </Screen>
  );
}
