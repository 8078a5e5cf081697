export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 14, card: 16, sheet: 24 } as const;

/** Larger than the platform minimum, because wet fingers miss. */
export const TOUCH_TARGET = 56;

export const ICON_SIZE = 24;

export const MAX_READING_WIDTH = 640;

export const PRESSED_STYLE = { opacity: 0.6 } as const;

export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.19)';
