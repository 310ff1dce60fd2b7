import { getContrastRatio } from '../../tests/support/getContrastRatio';
import { colors } from './colors';

const SURFACES = ['page', 'pageGlow', 'card', 'raised', 'highest', 'featureStart', 'featureEnd', 'goldTint'];
const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', 'gold', 'goldLight', 'success', 'danger'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...['goldLight', 'gold', 'goldDeep'].map((surface) => ['textOnGold', surface]),
  ['gold', 'goldHighlight'],
  ['success', 'successTint'],
  ['danger', 'dangerTint'],
];

test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (text, surface) => {
  expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
});

test('the border of an input reaches 3:1', () => {
  expect(getContrastRatio(colors.borderInput, colors.card)).toBeGreaterThanOrEqual(3);
});
