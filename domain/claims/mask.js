// A mask is { x, y, width, height } in fractions of the upright photo, so it holds at any size.

/** Roughly where a resident card that fills the frame has the number's back digits. */
export const FIRST_MASK = { x: 0.25, y: 0.38, width: 0.32, height: 0.14 };

const SMALLEST = { width: 0.1, height: 0.04 };
const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** Centres the mask on a point, as far as the photo's edges allow. */
export const centreMask = (mask, x, y) => ({
	...mask,
	x: clamp(x - mask.width / 2, 0, 1 - mask.width),
	y: clamp(y - mask.height / 2, 0, 1 - mask.height),
});

const centreOf = (mask) => [mask.x + mask.width / 2, mask.y + mask.height / 2];

export function moveMask(mask, right, down) {
	const [x, y] = centreOf(mask);
	return centreMask(mask, x + right, y + down);
}

/** Grows or shrinks about the centre. */
export function scaleMask(mask, factor) {
	const width = clamp(mask.width * factor, SMALLEST.width, 1);
	const height = clamp(mask.height * factor, SMALLEST.height, 1);
	return centreMask({ width, height }, ...centreOf(mask));
}

/** The pixels to overwrite, rounded outwards. `right` and `bottom` are exclusive. */
export const maskPixels = (mask, { width, height }) => ({
	left: Math.floor(mask.x * width),
	top: Math.floor(mask.y * height),
	right: Math.min(Math.ceil((mask.x + mask.width) * width), width),
	bottom: Math.min(Math.ceil((mask.y + mask.height) * height), height),
});
