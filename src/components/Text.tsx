import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE_BY_VARIANT, typography, type TextVariant } from '@/theme/typography';

import { useDirection } from './DirectionView';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactElement {
  const direction = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      {...props}
      style={[
        typography[direction][variant],
        { color: colors[color], writingDirection: direction },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
