import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { opacities } from '@/theme/layout';
import { PRESSED_SCALE, timings } from '@/theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a required label and press feedback. */
export function Touchable({ role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? opacities.disabled : interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, timings.press))}
      onPressOut={() => pressProgress.set(withTiming(0, timings.press))}
      style={[style, feedbackStyle]}
    />
  );
}
