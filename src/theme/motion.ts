import { Easing, FadeIn, FadeInDown, FadeOut } from 'react-native-reanimated';

// Reanimated skips each of these animations when the system asks for reduced motion.

const easing = Easing.bezier(0.22, 1, 0.36, 1);

export const timings = {
  press: { duration: 150, easing },
  stateChange: { duration: 250, easing },
  surface: { duration: 450, easing },
} as const;

export const PRESSED_SCALE = 0.975;

export const transitions = {
  fadeIn: FadeIn.duration(timings.stateChange.duration).easing(easing),
  fadeOut: FadeOut.duration(timings.press.duration).easing(easing),
  riseIn: FadeInDown.duration(timings.surface.duration).easing(easing),
} as const;
