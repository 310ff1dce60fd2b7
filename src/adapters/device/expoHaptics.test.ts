import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { expoHaptics } from './expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('playSelection plays the selection feedback', () => {
  expoHaptics.playSelection();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('playSuccess plays a light impact', () => {
  expoHaptics.playSuccess();
  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});
