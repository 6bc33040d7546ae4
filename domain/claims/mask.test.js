import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { centreMask, FIRST_MASK, maskPixels, moveMask, scaleMask, turnMask } from './mask.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const gesture = fc.oneof(
	fc.tuple(between(-1, 2), between(-1, 2)).map((point) => (mask) => centreMask(mask, ...point)),
	fc.tuple(between(-1, 1), between(-1, 1)).map((shift) => (mask) => moveMask(mask, ...shift)),
	fc.constant((mask) => turnMask(mask, { width: 400, height: 300 })),
	between(0.1, 5).map((factor) => (mask) => scaleMask(mask, factor)),
);
const size = fc.record({
	width: fc.integer({ min: 1, max: 4000 }),
	height: fc.integer({ min: 1, max: 4000 }),
});

test('after any gestures the mask is inside the photo, and its pixels cover all that was shown', () => {
	fc.assert(
		fc.property(fc.array(gesture), size, (gestures, photo) => {
			const mask = gestures.reduce((current, apply) => apply(current), FIRST_MASK);
			const { left, top, right, bottom } = maskPixels(mask, photo);
			assert.ok(left >= 0 && top >= 0 && right <= photo.width && bottom <= photo.height);
			assert.ok(left <= mask.x * photo.width && top <= mask.y * photo.height);
			assert.ok(right - left >= mask.width * photo.width - 1e-6);
			assert.ok(bottom - top >= mask.height * photo.height - 1e-6);
		}),
		{ seed: 7, numRuns: 300 },
	);
});
