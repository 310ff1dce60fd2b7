import type { ReactElement } from 'react';

import { detectDirection } from '@/core/text/textDirection';

import { DirectionView, useDirection } from './DirectionView';
import { Text, type TextProps } from './Text';

/** Shows `text` in its own direction and script. `children`, when given, is `text` with inline styling. */
export function UserText({ text, children = text, ...props }: TextProps & { text: string }): ReactElement {
  const interfaceDirection = useDirection();
  return (
    <DirectionView direction={detectDirection(text) ?? interfaceDirection}>
      <Text {...props}>{children}</Text>
    </DirectionView>
  );
}
