/** Renders the visible rows and one screen's height on either side; the default is ten on either side. */
export const LIST_WINDOW_SIZE = 3;
