export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { field: 12, button: 16, card: 20, hero: 24, sheet: 28, pill: 999 } as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  raised: '0 1px 4px rgba(15, 23, 42, 0.16)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.14)',
  brand: '0 6px 16px rgba(16, 185, 129, 0.3)',
} as const;

/** The horizontal margin of every screen. */
export const GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
/** The horizontal padding of a card that holds rows. */
export const LIST_PADDING = 14;
export const HEADER_HEIGHT = 64;
export const TAB_BAR_HEIGHT = 66;
/** How far beyond the screen a list renders rows. */
export const LIST_DRAW_DISTANCE = 200;
