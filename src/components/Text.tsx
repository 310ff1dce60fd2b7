import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import { fontFamilies } from '@/theme/fonts';
import { MAX_FONT_SCALE_BY_VARIANT, typography, type TextVariant } from '@/theme/typography';

import { useDirection } from './DirectionView';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** iOS mirrors an explicit "left" in a right-to-left view. Elsewhere the default already follows the direction. */
const START_ALIGNMENT = Platform.select({ ios: 'left' as const });

const HONORIFIC = 'ﷺ';

/** Sets the Prophet's honorific in Amiri, because the Latin typefaces lack the ligature. */
function styleHonorifics(children: ReactNode): ReactNode {
  if (typeof children !== 'string' || !children.includes(HONORIFIC)) return children;
  return children.split(HONORIFIC).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <NativeText style={{ fontFamily: fontFamilies.arabicSerif }}>{HONORIFIC}</NativeText>}
      {part}
    </Fragment>
  ));
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const direction = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      {...props}
      style={[
        typography[direction][variant],
        { color: colors[color], writingDirection: direction, textAlign: START_ALIGNMENT },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {styleHonorifics(children)}
    </NativeText>
  );
}
