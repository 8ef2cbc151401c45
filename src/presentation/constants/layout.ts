export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { field: 12, button: 14, card: 16, sheet: 24, full: 999 };
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const VIDEO_ASPECT_RATIO = 16 / 9;
export const TRANSITION_DURATION_MS = 200;

/** Renders the visible rows and one screen's height on either side; the default is ten on either side. */
export const LIST_WINDOW_SIZE = 3;
