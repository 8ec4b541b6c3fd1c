export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, chip: 14, card: 16, sheet: 20, pill: 24 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Limits the text of headers and banners, which do not scroll and would cover the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;

export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.22)';

/** Maximum widths of a screen's centered content column. */
export const COLUMN_WIDTH = { narrow: 480, regular: 640, wide: 1040 } as const;
