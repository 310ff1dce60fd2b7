import type { ReactElement } from 'react';

import { useLocale } from '@/core/hooks/useSettings';
import { toUpperCase } from '@/core/text/letterCase';

import { Text, type TextProps } from './Text';

/** A section label. `textTransform` is not used, because it turns Turkish i into I. */
export function Overline({ children, ...props }: Omit<TextProps, 'children'> & { children: string }): ReactElement {
  const locale = useLocale();
  return (
    <Text variant="overline" color="gold" {...props}>
      {toUpperCase(children, locale)}
    </Text>
  );
}
