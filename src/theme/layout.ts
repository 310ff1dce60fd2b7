export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { small: 12, control: 18, card: 22, sheet: 28, full: 999 } as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  button: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 26,
  badge: 44,
  /** Wider windows, such as tablets, centre the content. */
  maxContentWidth: 560,
} as const;

export const opacities = { pressed: 0.85, disabled: 0.45 } as const;
