const LARGE_TEXT = 1.3;
const MAX_SCALE = 2;

/** Large text multiplies the system's font scale. Nothing is drawn below its designed size. */
export const textScaleFor = ({ largeText, systemScale }) =>
	Math.min(MAX_SCALE, Math.max(1, systemScale) * (largeText ? LARGE_TEXT : 1));

/** From this scale on, layouts stack in one column. */
export const isLargeScale = (textScale) => textScale >= LARGE_TEXT;
