import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { nativeLayoutDirection } from './nativeLayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['rtl', true],
  ['ltr', false],
] as const)('the direction %s', (direction, isRtl) => {
  test(`is reported while I18nManager.isRTL is ${isRtl}`, () => {
    jest.replaceProperty(I18nManager, 'isRTL', isRtl);
    expect(nativeLayoutDirection.getDirection()).toBe(direction);
  });

  test(`sets allowRTL and forceRTL to ${isRtl}`, () => {
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    nativeLayoutDirection.setDirection(direction);
    expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
    expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
  });
});

test('reloadApp reloads the bundle', async () => {
  await nativeLayoutDirection.reloadApp();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
