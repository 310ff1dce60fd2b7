import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/layout';

type ListProps<Item> = Partial<FlashListProps<Item>> & { ref: Ref<FlashListRef<Item>> };

/**
 * Returns the props of a FlashList that fills a screen. The list returns to its top when `filterKey` changes.
 * `bottomClearance` keeps its end clear of a floating button.
 */
export function useListProps<Item>(filterKey: unknown, bottomClearance = 0): ListProps<Item> {
  const insets = useSafeAreaInsets();
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return {
    ref,
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: insets.bottom + spacing.lg + bottomClearance,
    },
    indicatorStyle: 'white',
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    // On by default, it would follow the first visible row when the order or the filter changes.
    maintainVisibleContentPosition: { disabled: true },
  };
}
