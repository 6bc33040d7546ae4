/**
 * Lays out a step line. Each point's value holds until the next point, and the last until `end`.
 * @param {{ at: number, value: number }[]} points In order of `at`.
 * @returns The SVG paths, and each step's `{ x, y, room }`, where `room` is its width.
 */
export function layOutSteps(points, end, { width, top, bottom }) {
	const start = points[0].at;
	const highest = Math.max(...points.map(({ value }) => value)) || 1;
	const xOf = (at) => ((at - start) / (end - start)) * width;
	const steps = points.map((point, index) => ({
		...point,
		x: xOf(point.at),
		y: bottom - (point.value / highest) * (bottom - top),
		room: xOf(points[index + 1]?.at ?? end) - xOf(point.at),
	}));
	const line = `M0 ${steps[0].y}${steps.map(({ x, y, room }) => `V${y}H${x + room}`).join('')}`;
	return { steps, line, area: `${line}V${bottom}H0Z` };
}

/** The steps whose ticks keep `gap` from each other and from both ends. */
export function spacedTicks(steps, width, gap) {
	let last = 0;
	return steps.filter(({ x }) => {
		if (x - last < gap || width - x < gap) return false;
		last = x;
		return true;
	});
}
