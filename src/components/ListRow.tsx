import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/core/services/ServicesContext';
import { createExcerpt, PREVIEW_LENGTH } from '@/core/text/excerpt';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { timings } from '@/theme/motion';

import { useDirection } from './DirectionView';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { UserText } from './UserText';

const ICON_CONTAINER_SIZE = 38;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface ListRowProps extends RowContent, Pick<PressableProps, 'role' | 'aria-checked'> {
  onPress(): void;
  /** Text that the user wrote, shown under the title in its own direction. */
  userText?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A pressable row of a `list` card. */
export function ListRow({
  title,
  subtitle,
  userText,
  icon,
  isDestructive,
  accessory,
  ...props
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const userExcerpt = userText && createExcerpt(userText, PREVIEW_LENGTH);
  return (
    <Touchable {...props} accessibilityLabel={title} aria-valuetext={subtitle ?? userExcerpt} style={styles.row}>
      {icon && !isLargeText && (
        <View style={[styles.iconContainer, isDestructive && styles.destructiveIconContainer]}>
          <Icon name={icon} color={isDestructive ? 'danger' : 'gold'} />
        </View>
      )}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {userExcerpt ? <UserText text={userExcerpt} variant="caption" color="textMuted" numberOfLines={2} /> : null}
      </View>
      {accessory ?? <Icon name="chevron-forward" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent, Pick<ListRowProps, 'userText'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so it is one large target and one element for a screen reader. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { haptics } = useServices();
  const travel = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, timings.stateChange) }],
  }));

  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
      accessory={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconContainer: {
    width: ICON_CONTAINER_SIZE,
    height: ICON_CONTAINER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.goldTint,
  },
  destructiveIconContainer: { backgroundColor: colors.dangerTint },
  labels: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.borderInput,
  },
  activeTrack: { backgroundColor: colors.gold },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.text },
});
