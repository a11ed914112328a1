// Dimensions and shadows that are the same in both themes, in points.
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, button: 16, card: 18, overlay: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  addButton: 56,
  tabBar: 64,
  maxOverlayWidth: 480,
  maxContentWidth: 600,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  raised: '0 3px 8px rgba(0, 0, 0, 0.16)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.18)',
} as const;

/** Centres a column and limits its line length on tablets. */
export const readableWidth = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
