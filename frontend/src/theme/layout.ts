export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  iconBadge: 40,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;
