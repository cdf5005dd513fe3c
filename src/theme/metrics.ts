export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 12, key: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  field: 52,
  sellerChip: 54,
  button: 56,
  row: 62,
  tile: 76,
  maxContentWidth: 640,
};

export const shadows = {
  card: '0px 1px 2px rgba(17, 24, 39, 0.06)',
  panel: '0px -2px 10px rgba(17, 24, 39, 0.08)',
  floating: '0px 6px 16px rgba(17, 24, 39, 0.3)',
};

export const MOTION_DURATION_MS = 180;

/** Centers content at a readable width on a tablet. */
export const centeredContent = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;

/** Makes a flex item shrink to its minimum before its siblings shrink. */
export const shrinkFirst = { flexShrink: 1000 };
