import { shareAsync } from 'expo-sharing';
import { Storage } from 'expo-sqlite/kv-store';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { CARD_IMAGE_SIZE, type CardSharer } from '@/core/services/CardSharer';

/** An image outlives the share sheet, as the receiving app may read it later. Its URI is kept to delete it with all data. */
const IMAGE_URIS_KEY = 'cardImageUris';

async function getImageUris(): Promise<string[]> {
  return JSON.parse((await Storage.getItemAsync(IMAGE_URIS_KEY)) ?? '[]') as string[];
}

export const viewShotCardSharer: CardSharer = {
  async captureCard(view) {
    // The size options are points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: CARD_IMAGE_SIZE.width / pixelsPerUnit,
      height: CARD_IMAGE_SIZE.height / pixelsPerUnit,
    });
    await Storage.setItemAsync(IMAGE_URIS_KEY, JSON.stringify([...(await getImageUris()), uri]));
    return uri;
  },

  shareImage(uri, dialogTitle) {
    // view-shot returns a bare path on iOS, and expo-sharing takes a file URL.
    const fileUrl = uri.startsWith('/') ? `file://${uri}` : uri;
    return shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png', dialogTitle });
  },

  async deleteImages() {
    for (const uri of await getImageUris()) releaseCapture(uri);
    await Storage.removeItemAsync(IMAGE_URIS_KEY);
  },
};
