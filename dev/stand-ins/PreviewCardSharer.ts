import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_IMAGE_SIZE } from '@/core/services/CardSharer';

import { FakeCardSharer } from './FakeCardSharer';

const OVERLAY_STYLE =
  'position: fixed; inset: 0; width: 100%; height: 100%; object-fit: contain; background: #000d; cursor: pointer';

/** Captures the card in the browser and, in place of a share sheet, shows the PNG until it is clicked. */
export class PreviewCardSharer extends FakeCardSharer {
  override async captureCard(view: View): Promise<string> {
    await super.captureCard(view);
    return captureRef(view, { format: 'png', result: 'data-uri', ...CARD_IMAGE_SIZE });
  }

  override async shareImage(uri: string): Promise<void> {
    const image = Object.assign(document.createElement('img'), { src: uri, alt: 'Shared card', style: OVERLAY_STYLE });
    image.addEventListener('click', () => image.remove());
    document.body.append(image);
  }
}
