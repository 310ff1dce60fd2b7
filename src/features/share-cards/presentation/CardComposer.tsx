import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useShowToast } from '@/components/feedback/Toast';
import { useWrite } from '@/components/feedback/useWrite';
import { SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/Text';
import { useSettings } from '@/core/hooks/useSettings';
import { CARD_IMAGE_SIZE } from '@/core/services/CardSharer';
import { useServices } from '@/core/services/ServicesContext';
import type { CardThemeIndex } from '@/core/settings';
import { CARD_THEME_NAMES } from '@/theme/cardThemes';
import { radii } from '@/theme/layout';

import { CANVAS } from './CardArtwork';
import { DreamCard, type CardDream } from './DreamCard';
import { ThemePicker } from './ThemePicker';

export function CardComposer({ dream }: { dream: CardDream }): ReactElement {
  const { t } = useTranslation();
  const { cardSharer, settings, haptics } = useServices();
  const { cardTheme } = useSettings();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const captureView = useRef<View>(null);
  const [previewWidth, setPreviewWidth] = useState(0);
  const [isTextShown, setIsTextShown] = useState(true);
  const [isSharing, setIsSharing] = useState(false);
  const cardProps = { dream, isTextShown, themeName: CARD_THEME_NAMES[cardTheme] };

  function selectTheme(index: CardThemeIndex): void {
    haptics.playSelection();
    void runWrite(() => settings.updateSettings({ cardTheme: index }));
  }

  async function shareCard(): Promise<void> {
    if (!captureView.current) return;
    setIsSharing(true);
    await cardSharer
      .captureCard(captureView.current)
      .then((uri) => cardSharer.shareImage(uri, t('cards.share')))
      .catch(() => showToast({ tone: 'danger', message: t('cards.failed') }));
    setIsSharing(false);
  }

  return (
    <View style={styles.stack}>
      {/* A copy at the image's own pixel size, hidden behind the screen: scaling the preview up would blur it. */}
      <View aria-hidden testID="capture-layer" style={styles.captureLayer}>
        <DreamCard {...cardProps} ref={captureView} width={CARD_IMAGE_SIZE.width / PixelRatio.get()} />
      </View>
      <Screen
        title={t('cards.title')}
        subtitle={t('cards.subtitle')}
        footer={<Button icon="share-outline" label={t('cards.share')} disabled={isSharing} onPress={shareCard} />}
      >
        <View
          testID="card-preview"
          onLayout={(event) => setPreviewWidth(event.nativeEvent.layout.width)}
          style={styles.preview}
        >
          {previewWidth > 0 && <DreamCard {...cardProps} width={previewWidth} />}
        </View>
        <ThemePicker selectedIndex={cardTheme} onSelect={selectTheme} />
        <Card variant="list">
          <SwitchRow title={t('cards.showText')} isOn={isTextShown} onChange={setIsTextShown} />
        </Card>
        <Text variant="caption" color="textMuted" isCentered>
          {t('cards.etiquette')}
        </Text>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
  captureLayer: { position: 'absolute', top: 0, start: 0, pointerEvents: 'none' },
  preview: { width: '100%', aspectRatio: CANVAS.width / CANVAS.height, borderRadius: radii.card, overflow: 'hidden' },
});
