import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { colors } from '@/theme/colors';
import { radii, sizes } from '@/theme/layout';

const VERTEX_COUNT = 16;
/** The inner radius of the star that two squares form at 45°, as a share of its outer radius. */
const INNER_RADIUS_RATIO = 0.765;

/** Returns the SVG points of an eight-pointed star centred at the origin. */
export function createStarPoints(radius: number): string {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    return `${(distance * Math.sin(angle)).toFixed(2)},${(distance * Math.cos(angle)).toFixed(2)}`;
  }).join(' ');
}

interface StarBadgeProps {
  size?: number;
  /** Adds an inner outline and a glow. */
  isProminent?: boolean;
  children: ReactNode;
}

/** The eight-pointed star that holds a number, a letter or an icon. */
export function StarBadge({ size = sizes.badge, isProminent = false, children }: StarBadgeProps): ReactElement {
  const radius = size / 2;
  return (
    <View style={[styles.badge, isProminent && styles.glow, { width: size, height: size }]}>
      <Svg viewBox={`${-radius} ${-radius} ${size} ${size}`} width={size} height={size} style={StyleSheet.absoluteFill}>
        <Polygon points={createStarPoints(radius - 1)} fill={colors.highest} stroke={colors.gold} strokeWidth={1.2} />
        {isProminent && <Polygon points={createStarPoints(radius * 0.88)} fill="none" stroke={colors.borderGold} />}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  glow: { borderRadius: radii.full, backgroundColor: colors.glow, boxShadow: `0 0 48px 20px ${colors.glow}` },
});
