import type { ImageSourcePropType } from 'react-native';

/** Rendered from assets/artwork by `npm run artwork`. */
export const artwork = {
  hero: require('@assets/images/home-hero.jpg'),
  dream: require('@assets/images/dream.jpg'),
  journal: require('@assets/images/journal.jpg'),
  nightIstikhara: require('@assets/images/night-istikhara.jpg'),
  quranIstikhara: require('@assets/images/quran-istikhara.jpg'),
} satisfies Record<string, ImageSourcePropType>;

export type ArtworkName = keyof typeof artwork;

export const HERO_ASPECT_RATIO = 390 / 380;
