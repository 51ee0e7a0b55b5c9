export const RADIUS = { small: 8, medium: 12, large: 16, extraLarge: 28, full: 999 } as const;

/** The margin between a screen's edge and its content. */
export const GUTTER = 16;

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;

/** In a wider window the app is a centred column. */
export const MAX_APP_WIDTH = 640;
