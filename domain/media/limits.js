export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

/** Lets a 50-megapixel phone camera through. */
export const MAX_IMAGE_PIXELS = 52_000_000;

/** An A4 page at about 220 dpi: small print stays readable. */
export const DOCUMENT_LONG_EDGE = 2560;

/** The size at which neither side passes `longEdge`. Never enlarges. */
export function fitWithin({ width, height }, longEdge) {
	const scale = Math.min(1, longEdge / Math.max(width, height));
	return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
