/** Owner screens, in dp. Slides use canvas units instead. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { card: 8, button: 12, dialog: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** A tablet centres the screen in a column of this width. */
export const MAX_COLUMN_WIDTH = 640;
