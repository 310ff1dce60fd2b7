import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/forms/TextField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { artwork } from '@/theme/artwork';
import { colors, gradients } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { PAGE_COUNT } from '../domain/mushaf';
import { parsePageNumber } from '../domain/pageNumber';

const PAGE_RANGE = { first: 1, last: PAGE_COUNT };

interface OpenPageStepProps {
  pageText: string;
  onChangePageText(text: string): void;
  onSubmitPage(): void;
  onOpenRandomPage(): void;
}

export function OpenPageStep({
  pageText,
  onChangePageText,
  onSubmitPage,
  onOpenRandomPage,
}: OpenPageStepProps): ReactElement {
  const { t } = useTranslation();
  const isInvalid = pageText.trim() !== '' && parsePageNumber(pageText) === undefined;
  return (
    <>
      <Card variant="list" style={styles.card}>
        <View style={styles.imageFrame}>
          <Image aria-hidden source={artwork.quranIstikhara} style={styles.image} />
          <LinearGradient colors={gradients.fadeToPage} locations={[0.7, 1]} style={StyleSheet.absoluteFill} />
        </View>
        <View style={styles.cardContent}>
          <Text color="textSecondary" isCentered>
            {t('quran.open.guidance')}
          </Text>
          <Button icon="book" label={t('quran.open.random')} onPress={onOpenRandomPage} />
        </View>
      </Card>
      <TextField
        label={t('quran.open.pageLabel')}
        placeholder={t('quran.open.pagePlaceholder', PAGE_RANGE)}
        value={pageText}
        error={isInvalid ? t('quran.open.invalidPage', PAGE_RANGE) : undefined}
        inputMode="numeric"
        onChangeText={onChangePageText}
        onSubmitEditing={onSubmitPage}
      />
      <Notice text={t('quran.open.editionNotice')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, borderColor: colors.borderGold, backgroundColor: colors.page },
  imageFrame: { width: '100%', aspectRatio: 1.6, overflow: 'hidden' },
  image: { width: '100%', height: '150%', top: '-10%' },
  cardContent: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
