import { getRandomValues, randomUUID } from 'expo-crypto';

import { expoRandomSource } from './expoRandomSource';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn(), randomUUID: jest.fn() }));

test('createUuid returns the UUID of the native generator', () => {
  jest.mocked(randomUUID).mockReturnValue('0b9e3c52-6f1d-4a7e-9c33-5d2f8e41a7b6');
  expect(expoRandomSource.createUuid()).toBe('0b9e3c52-6f1d-4a7e-9c33-5d2f8e41a7b6');
});

test.each([
  [[0x00, 0x00, 0x00, 0x00], 0],
  [[0x01, 0x02, 0x03, 0x04], 0x01020304],
  [[0xff, 0xff, 0xff, 0xff], 0xffffffff],
])('getUint32 reads the random bytes %j as %i', (bytes, expectedValue) => {
  jest.mocked(getRandomValues).mockImplementation((array) => {
    array.set(bytes);
    return array;
  });
  expect(expoRandomSource.getUint32()).toBe(expectedValue);
});
