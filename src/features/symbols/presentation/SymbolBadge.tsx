import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { StarBadge } from '@/components/StarBadge';

import type { DreamSymbol, SymbolCategory } from '../domain/dreamSymbol';

const CATEGORY_ICONS: Record<SymbolCategory, IconName> = {
  animals: 'paw-outline',
  nature: 'leaf-outline',
  body: 'body-outline',
  people: 'people-outline',
  worship: 'moon-outline',
  food: 'restaurant-outline',
  clothing: 'shirt-outline',
  home: 'home-outline',
  objects: 'cube-outline',
  places: 'business-outline',
  travel: 'compass-outline',
  wealth: 'diamond-outline',
  actions: 'walk-outline',
  events: 'calendar-outline',
  feelings: 'heart-outline',
  colors: 'color-palette-outline',
};

/** The common symbols that the icon set depicts. Any other takes the icon of its category. */
const ICONS_BY_SYMBOL_ID: Partial<Record<string, IconName>> = {
  water: 'water-outline',
  rain: 'rainy-outline',
  snow: 'snow-outline',
  fire: 'flame-outline',
  sun: 'sunny-outline',
  moon: 'moon-outline',
  star: 'star-outline',
  cloud: 'cloud-outline',
  storm: 'thunderstorm-outline',
  lightning: 'flash-outline',
  planet: 'planet-outline',
  sea: 'water-outline',
  river: 'water-outline',
  well: 'water-outline',
  flood: 'water-outline',
  mountain: 'triangle-outline',
  soil: 'earth-outline',
  light: 'bulb-outline',
  rose: 'rose-outline',
  flower: 'flower-outline',
  key: 'key-outline',
  lock: 'lock-closed-outline',
  bed: 'bed-outline',
  scissors: 'cut-outline',
  clock: 'time-outline',
  bag: 'bag-handle-outline',
  umbrella: 'umbrella-outline',
  fish: 'fish-outline',
  insect: 'bug-outline',
  spider: 'bug-outline',
  egg: 'egg-outline',
  apple: 'nutrition-outline',
  tea: 'cafe-outline',
  coffee: 'cafe-outline',
  eye: 'eye-outline',
  ear: 'ear-outline',
  hand: 'hand-left-outline',
  heart: 'heart-outline',
  foot: 'footsteps-outline',
  hospital: 'medkit-outline',
  medicine: 'medkit-outline',
  wound: 'bandage-outline',
  school: 'school-outline',
  exam: 'school-outline',
  book: 'book-outline',
  quran: 'book-outline',
  pen: 'pencil-outline',
  letter: 'mail-outline',
  telephone: 'call-outline',
  flag: 'flag-outline',
  shop: 'storefront-outline',
  car: 'car-outline',
  airplane: 'airplane-outline',
  train: 'train-outline',
  bus: 'bus-outline',
  ship: 'boat-outline',
  boat: 'boat-outline',
  bicycle: 'bicycle-outline',
  money: 'cash-outline',
  wallet: 'wallet-outline',
  gift: 'gift-outline',
  music: 'musical-notes-outline',
};

export function SymbolBadge({ symbol }: { symbol: DreamSymbol }): ReactElement {
  return (
    <StarBadge>
      <Icon name={ICONS_BY_SYMBOL_ID[symbol.id] ?? CATEGORY_ICONS[symbol.category]} size="iconSmall" />
    </StarBadge>
  );
}
