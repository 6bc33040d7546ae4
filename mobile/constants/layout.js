/** The width of the centred column on a wide window. */
export const COLUMN_WIDTH = 560;
export const GUTTER = 16;
