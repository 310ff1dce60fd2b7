import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { Screen } from '@/components/screen/Screen';
import { useListProps } from '@/components/screen/useListProps';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/core/hooks/useSettings';
import { routes } from '@/core/routes';
import { capitalizeText } from '@/core/text/letterCase';
import { spacing } from '@/theme/layout';

import { searchSymbols } from '../data/symbolSearch';
import { SYMBOL_CATEGORIES, type DreamSymbol, type SymbolCategory } from '../domain/dreamSymbol';
import { SymbolHeading } from './SymbolHeading';

function SymbolRow({ symbol }: { symbol: DreamSymbol }): ReactElement {
  const router = useRouter();
  const locale = useLocale();
  return (
    <Touchable
      role="link"
      accessibilityLabel={symbol.name[locale]}
      aria-valuetext={symbol.summaryText[locale]}
      onPress={() => router.navigate(routes.symbol(symbol.id))}
      style={styles.row}
    >
      <Card style={styles.rowCard}>
        <SymbolHeading symbol={symbol}>
          <Text variant="caption" color="textSecondary">
            {capitalizeText(symbol.summaryText[locale], locale)}
          </Text>
        </SymbolHeading>
      </Card>
    </Touchable>
  );
}

export function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();

  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<SymbolCategory>();
  const query = useDeferredValue(searchText);
  const symbols = useMemo(() => searchSymbols(query, locale, category), [query, locale, category]);
  const listProps = useListProps<DreamSymbol>(symbols);

  const categoryOptions = [
    { value: undefined, label: t('symbols.allCategories') },
    ...SYMBOL_CATEGORIES.map((value) => ({ value, label: t(`symbols.categories.${value}`) })),
  ];
  const clearCategoryButton = { label: t('symbols.searchAllCategories'), onPress: () => setCategory(undefined) };

  return (
    <Screen
      title={t('symbols.title')}
      subtitle={t('symbols.symbolCount', { count: symbols.length })}
      isScrollable={false}
    >
      <View style={styles.controls}>
        <SearchField label={t('symbols.search')} value={searchText} onChangeText={setSearchText} />
        <ChipGroup options={categoryOptions} selectedValue={category} onSelect={setCategory} />
      </View>
      <FlashList
        {...listProps}

        data={symbols}
        keyExtractor={(symbol) => symbol.id}
        renderItem={({ item }) => <SymbolRow symbol={item} />}
        ListEmptyComponent={
          <EmptyState
            artworkName="dream"
            title={t('symbols.noResults')}
            message={t('symbols.noResultsHint')}
            shortcuts={category ? [clearCategoryButton] : []}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  row: { marginBottom: spacing.sm },
  rowCard: { padding: spacing.md },
});
