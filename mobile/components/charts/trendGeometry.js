const ROUND_STEPS = [1, 2, 5, 10];
const MAX_INTERVALS = 3;

/**
 * An axis with round ticks that holds every value.
 * `minSpan` keeps a tiny change from filling the chart and looking alarming.
 */
export function axisFor(values, { fromZero, minSpan }) {
	const least = fromZero ? 0 : Math.min(...values);
	const span = Math.max(Math.max(...values) - least, minSpan);
	const magnitude = 10 ** Math.floor(Math.log10(span / MAX_INTERVALS));
	const step = ROUND_STEPS.map((round) => round * magnitude).find((size) => size * MAX_INTERVALS >= span);
	const [first, last] = [Math.floor(least / step), Math.ceil((least + span) / step)];
	const ticks = Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
	return { ticks, min: ticks[0], max: ticks.at(-1) };
}

/** Where things go in a box of `count` equal columns, with `inset` free above and below. */
export function plotIn({ width, height, inset }, count, { min, max }) {
	const column = width / count;
	return {
		column,
		x: (index) => (index + 0.5) * column,
		y: (value) => height - inset - ((value - min) / (max - min)) * (height - 2 * inset),
		indexAt: (x) => Math.min(count - 1, Math.max(0, Math.floor(x / column))),
	};
}

/** The points of a series that have a value. */
export const pointsOf = (values, plot) =>
	values.flatMap((value, index) =>
		value == null ? [] : [{ index, value, x: plot.x(index), y: plot.y(value) }],
	);
