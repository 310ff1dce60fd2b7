import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { viewShotCardSharer } from './viewShotCardSharer';

const mockStoredItems = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: {
    getItemAsync: async (key) => mockStoredItems.get(key) ?? null,
    setItemAsync: async (key, value) => mockStoredItems.set(key, value),
    removeItemAsync: async (key) => mockStoredItems.delete(key),
  },
}));

const view = {};

beforeEach(() => {
  jest.clearAllMocks();
  mockStoredItems.clear();
});

test('captureCard asks for a PNG of 1080 × 1350 pixels in the units of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await viewShotCardSharer.captureCard(view);
  const expectedSize = Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile', ...expectedSize });
});

test.each(['/tmp/card.png', 'file:///tmp/card.png'])('shareImage passes %s as a file URL', async (uri) => {
  await viewShotCardSharer.shareImage(uri, 'Share');
  expect(shareAsync).toHaveBeenCalledWith('file:///tmp/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Share',
  });
});

test('deleteImages releases every captured image, once', async () => {
  captureRef.mockResolvedValueOnce('/tmp/first.png').mockResolvedValueOnce('/tmp/second.png');
  await viewShotCardSharer.captureCard(view);
  await viewShotCardSharer.captureCard(view);
  await viewShotCardSharer.deleteImages();
  await viewShotCardSharer.deleteImages();
  expect(releaseCapture.mock.calls).toEqual([['/tmp/first.png'], ['/tmp/second.png']]);
});
