import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import { sizes } from '@/theme/layout';

import { useDirection } from './DirectionView';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN = /-(back|forward)\b/;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: 'iconSmall' | 'icon' | 'iconLarge';
}

/** Decorative: the control around it carries the label. Back and forward icons mirror in a right-to-left layout. */
export function Icon({ name, color = 'gold', size = 'icon' }: IconProps): ReactElement {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons aria-hidden name={name} size={sizes[size]} color={colors[color]} style={isMirrored && styles.mirrored} />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
