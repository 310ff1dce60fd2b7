import { useRouter } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Overline } from '@/components/Overline';
import { Text } from '@/components/Text';
import { UserText } from '@/components/UserText';
import type { Mood } from '@/core/entry';
import type { Interpretation } from '@/core/interpretation';
import type { Locale } from '@/core/locale';
import { routes } from '@/core/routes';
import { detectLanguage } from '@/features/symbols/domain/detectLanguage';
import { MatchedSymbolCard } from '@/features/symbols/presentation/MatchedSymbolCard';

import { BadDreamSunnah } from './BadDreamSunnah';
import { DreamText } from './DreamText';

interface InterpretationViewProps {
  text: string;
  mood: Mood | null;
  interpretation: Interpretation;
  onSelectKeywordLocale(locale: Locale): void;
  /** Offered in the no-match state. */
  onEditText(): void;
  /** Shown under the dream's text. */
  children?: ReactNode;
}

/** A dream and what the books say of it, on the result screen and in the journal. */
export function InterpretationView({
  text,
  mood,
  interpretation,
  onSelectKeywordLocale,
  onEditText,
  children,
}: InterpretationViewProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { matches, summary, keywordLocale } = interpretation;
  const textLocale = useMemo(() => detectLanguage(text), [text]);
  const otherLocale = textLocale === keywordLocale ? undefined : textLocale;
  const hasMatches = matches.length > 0;

  function openDictionary(): void {
    router.navigate(routes.dictionary);
  }

  return (
    <>
      {mood === 'anxious' && <BadDreamSunnah />}
      <DreamText text={text} matches={matches} />
      {children}
      {otherLocale && (
        <Card variant="emphasis">
          {!hasMatches && (
            <Text role="heading" variant="heading">
              {t('dreams.result.noMatch')}
            </Text>
          )}
          <Text>{t(`dreams.otherLanguage.notice.${otherLocale}`)}</Text>
          <Button
            variant={hasMatches ? 'secondary' : 'primary'}
            icon="language"
            label={t(`dreams.otherLanguage.action.${otherLocale}`)}
            onPress={() => onSelectKeywordLocale(otherLocale)}
          />
        </Card>
      )}
      {!hasMatches && !otherLocale && (
        <EmptyState
          artworkName="dream"
          title={t('dreams.result.noMatch')}
          message={t('dreams.result.noMatchHint')}
          shortcuts={[
            { variant: 'secondary', icon: 'pencil', label: t('dreams.result.editText'), onPress: onEditText },
            { icon: 'library-outline', label: t('dreams.result.browseDictionary'), onPress: openDictionary },
          ]}
        />
      )}
      {hasMatches && (
        <>
          <Card variant="feature">
            <Overline role="heading">{t('dreams.result.summary')}</Overline>
            <UserText text={summary} variant="prose" />
          </Card>
          {matches.map((match) => (
            <MatchedSymbolCard key={match.symbolId} match={match} />
          ))}
          <Card variant="list">
            <ListRow icon="library-outline" title={t('dreams.result.browseDictionary')} onPress={openDictionary} />
          </Card>
        </>
      )}
      <Notice text={t('common.disclaimer')} />
    </>
  );
}
