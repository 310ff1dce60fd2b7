import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EntryDetailScreen } from '@/features/journal/presentation/EntryDetailScreen';
import { OutcomeCard } from '@/features/journal/presentation/OutcomeCard';

import { ResultView } from './ResultView';
import { TargetLineView } from './TargetLineView';

export function QuranIstikharaDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const [isPageShown, setIsPageShown] = useState(false);
  return (
    <EntryDetailScreen kind="quranIstikhara">
      {(istikhara) => (
        <>
          <ResultView result={istikhara.result} matter={istikhara.matter} />
          <OutcomeCard istikhara={istikhara} />
          <Button
            variant="secondary"
            icon="book-outline"
            label={t(isPageShown ? 'quran.hidePage' : 'quran.showPage')}
            onPress={() => setIsPageShown(!isPageShown)}
          />
          {isPageShown && <TargetLineView result={istikhara.result} />}
        </>
      )}
    </EntryDetailScreen>
  );
}
