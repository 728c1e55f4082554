export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export type Space = keyof typeof space;

export const radius = { small: 12, tile: 16, card: 20, full: 999 };

/** Android's least touch target, which also covers the 44 of iOS. */
export const TOUCH = 48;

/** Pills are drawn this high, inside a full touch target. */
export const PILL_HEIGHT = 36;

export const TAB_BAR_HEIGHT = 68;

/** Content is no wider than this on a tablet. */
export const COLUMN_WIDTH = 680;

export const opacity = { pressed: 0.6, disabled: 0.45 };
