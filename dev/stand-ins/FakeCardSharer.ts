import type { View } from 'react-native';

import type { CardSharer } from '@/core/services/CardSharer';

export const FAKE_CARD_URI = 'file:///cache/card.png';

export class FakeCardSharer implements CardSharer {
  shouldFailCapture = false;
  imageUris: string[] = [];
  readonly sharedUris: string[] = [];

  async captureCard(_view: View): Promise<string> {
    if (this.shouldFailCapture) throw new Error('captureCard failed because shouldFailCapture is true');
    this.imageUris.push(FAKE_CARD_URI);
    return FAKE_CARD_URI;
  }

  async shareImage(uri: string): Promise<void> {
    this.sharedUris.push(uri);
  }

  async deleteImages(): Promise<void> {
    this.imageUris = [];
  }
}
