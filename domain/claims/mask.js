// A mask is { x, y, width, height } in fractions of the upright photo, so it holds at any size.

/** Roughly where a resident card that fills the frame has the number's back digits. */
export const FIRST_MASK = { x: 0.25, y: 0.38, width: 0.32, height: 0.14 };

const SMALLEST = 0.04;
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

function resize(mask, width, height) {
	const size = { width: clamp(width, SMALLEST, 1), height: clamp(height, SMALLEST, 1) };
	return centreMask(size, ...centreOf(mask));
}

export const scaleMask = (mask, factor) => resize(mask, mask.width * factor, mask.height * factor);

/** A quarter turn, for a card that lies on its side in the photo. */
export const turnMask = (mask, { width, height }) =>
	resize(mask, (mask.height * height) / width, (mask.width * width) / height);

/** The pixels to overwrite, rounded outwards. `right` and `bottom` are exclusive. */
export const maskPixels = (mask, { width, height }) => ({
	left: Math.floor(mask.x * width),
	top: Math.floor(mask.y * height),
	right: Math.min(Math.ceil((mask.x + mask.width) * width), width),
	bottom: Math.min(Math.ceil((mask.y + mask.height) * height), height),
});
