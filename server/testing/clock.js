/** A Wednesday morning in Korea, inside service hours. */
export const TEST_START = '2027-01-06T10:00:00+09:00';

/**
 * A clock that a test sets. It moves one millisecond per reading, so that a slow machine changes no result
 * and no two rows share a time. With `running`, it follows real time instead, as a browser's clock does.
 */
export function createClock(start, { running = false } = {}) {
	let ticks = 0;
	const elapsed = () => (running ? Date.now() : ticks++);
	let offset = new Date(start).getTime() - elapsed();
	return {
		now: () => new Date(offset + elapsed()),
		set(instant) {
			offset = new Date(instant).getTime() - elapsed();
		},
		advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
			offset += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
		},
	};
}
