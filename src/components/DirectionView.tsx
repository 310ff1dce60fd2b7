import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Direction } from '@/core/locale';

const DirectionContext = createContext<Direction>('ltr');

export function useDirection(): Direction {
  return useContext(DirectionContext);
}

/**
 * Lays out its children in `direction`, whatever the interface's, and gives their text the typefaces of that script.
 * Android ignores `writingDirection` on text, so the direction has to be set on a view.
 */
export function DirectionView({ direction, style, ...props }: ViewProps & { direction: Direction }): ReactElement {
  return (
    <DirectionContext value={direction}>
      <View {...props} style={[style, { direction }]} />
    </DirectionContext>
  );
}
