import type { View } from 'react-native';

export const CARD_IMAGE_SIZE = { width: 1080, height: 1350 } as const;

export interface CardSharer {
  /** Renders `view` to a PNG of `CARD_IMAGE_SIZE` pixels and resolves to its URI. */
  captureCard(view: View): Promise<string>;
  /** Opens the system share sheet. It also resolves when the user cancels. */
  shareImage(uri: string, dialogTitle: string): Promise<void>;
  /** Deletes the temporary images of `captureCard`. */
  deleteImages(): Promise<void>;
}
