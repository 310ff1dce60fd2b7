import type { FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/layout';

type ListProps = Pick<
  FlashListProps<unknown>,
  | 'contentContainerStyle'
  | 'indicatorStyle'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'maintainVisibleContentPosition'
>;

/** Returns the props of a FlashList that fills a screen. `bottomClearance` keeps its end clear of a floating button. */
export function useListProps(bottomClearance = 0): ListProps {
  const insets = useSafeAreaInsets();
  return {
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
