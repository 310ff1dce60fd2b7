export const colors = {
  page: '#080713',
  pageGlow: '#170D29',
  card: '#171026',
  raised: '#211331',
  highest: '#2A183C',
  featureStart: '#3A1C55',
  featureEnd: '#1B102D',
  glow: 'rgba(90, 43, 115, 0.3)',
  scrim: 'rgba(4, 3, 10, 0.78)',
  pageTransparent: 'rgba(8, 7, 19, 0)',

  border: 'rgba(126, 78, 151, 0.35)',
  borderStrong: '#4C2C62',
  borderInput: '#7E6A94',
  borderGold: 'rgba(227, 181, 90, 0.35)',

  text: '#F8F4EE',
  textSecondary: '#D3CBDC',
  textMuted: '#B0A5BD',
  textOnGold: '#1B1026',

  gold: '#E3B55A',
  goldLight: '#F3D18A',
  goldDeep: '#C8943A',
  goldTint: '#2B202B',
  goldHighlight: '#2F232C',
  success: '#62C58B',
  successTint: '#1D2A30',
  danger: '#E96B72',
  dangerTint: '#2C1728',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  page: [colors.pageGlow, colors.page],
  feature: [colors.featureStart, colors.featureEnd],
  gold: [colors.goldLight, colors.gold, colors.goldDeep],
  /** Blends a picture into the page below it. */
  fadeToPage: [colors.pageTransparent, colors.page],
} as const;
