export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, field: 20, xl: 24, xxl: 32 } as const;

export const radii = { photo: 8, field: 14, card: 16, sheet: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  header: 52,
  field: 52,
  button: 54,
  tabBar: 58,
  outcomeDisc: 88,
} as const;

export const DISABLED_OPACITY = 0.45;
