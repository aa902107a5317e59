export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { marker: 8, control: 12, card: 16, hero: 20, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, tabBar: 64, tabBarMargin: 14 } as const;

export const shadows = { floating: '0 8px 24px rgba(13, 17, 43, 0.22)' } as const;
