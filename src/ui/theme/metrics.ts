export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 14, card: 16, sheet: 24 } as const;

/** Larger than the platform minimum, for use with wet fingers on a moving boat. */
export const TOUCH_TARGET = 56;

export const ICON_SIZE = 24;

export const MAX_READING_WIDTH = 640;

/** A centred column of `MAX_READING_WIDTH`, plus a tablet's margins. */
export const READING_COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_READING_WIDTH + 2 * SPACING.xl,
  alignSelf: 'center',
} as const;

/** Content side by side, at least one touch target high. */
export const ROW_STYLE = {
  minHeight: TOUCH_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
} as const;

export const PRESSED_STYLE = { opacity: 0.6 } as const;

export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.19)';
