// A made-up identity card for the screen and browser tests. Its number's front digits are blue strokes
// and its back digits red ones, so counting colours shows what an upload still holds.
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 400];

/** The middle of the back digits, in fractions of the upright card. */
export const BACK_DIGITS = { x: 0.7, y: 0.75 };

function colourAt(x, y) {
	const isStroke = y >= 284 && y < 316 && x % 24 < 16;
	if (isStroke && x >= 168 && x < 312) return [0, 0, 220];
	if (isStroke && x >= 360 && x < 528) return [220, 0, 0];
	return [236, 232, 214];
}

/** Where a stored pixel lands on the upright card, for each EXIF orientation. */
const UPRIGHT = {
	1: (x, y) => [x, y],
	2: (x, y) => [WIDTH - 1 - x, y],
	3: (x, y) => [WIDTH - 1 - x, HEIGHT - 1 - y],
	4: (x, y) => [x, HEIGHT - 1 - y],
	5: (x, y) => [y, x],
	6: (x, y) => [WIDTH - 1 - y, x],
	7: (x, y) => [WIDTH - 1 - y, HEIGHT - 1 - x],
	8: (x, y) => [y, HEIGHT - 1 - x],
};

export const ORIENTATIONS = Object.keys(UPRIGHT).map(Number);

/** The JPEG that a camera held this way would save. */
export function idCardPhoto(orientation = 1) {
	const [width, height] = orientation > 4 ? [HEIGHT, WIDTH] : [WIDTH, HEIGHT];
	const pixels = Buffer.alloc(width * height * 3);
	for (let at = 0; at < width * height; at += 1) {
		pixels.set(colourAt(...UPRIGHT[orientation](at % width, Math.floor(at / width))), at * 3);
	}
	return sharp(pixels, { raw: { width, height, channels: 3 } })
		.withMetadata({ orientation })
		.jpeg({ quality: 95 })
		.toBuffer();
}

/** Decodes an image, and says whether any of the front and the back digits can be seen in it. */
export async function visibleDigits(bytes) {
	const pixels = await sharp(bytes).removeAlpha().raw().toBuffer();
	const seen = { front: false, back: false };
	for (let at = 0; at < pixels.length; at += 3) {
		const redOverBlue = pixels[at] - pixels[at + 2];
		seen.back ||= redOverBlue > 70;
		seen.front ||= redOverBlue < -70;
	}
	return seen;
}
