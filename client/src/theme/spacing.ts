/** Equals the `p-4` class. For style props that cannot take a class name. */
export const SCREEN_MARGIN = 16;

/** Excludes the status bar. */
export const HEADER_HEIGHT = 56;
