import { getContrastRatio } from '../../tests/support/getContrastRatio';
import { cardPalettes } from './cardThemes';

describe.each(Object.entries(cardPalettes))('the %s card', (_name, palette) => {
  test.each(['text', 'secondaryText', 'accent'])('%s reaches 4.5:1 on each surface under it', (colorName) => {
    const surfaces = [...palette.background.slice(1), palette.tag];
    expect(
      Math.min(...surfaces.map((surface) => getContrastRatio(palette[colorName], surface))),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
