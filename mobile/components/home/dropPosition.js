/** Where the row at `from` belongs after a drag of `offset`: past each row that it covers more than half of. */
export function dropPosition(heights, from, offset) {
	const step = Math.sign(offset);
	let position = from;
	let left = Math.abs(offset);
	while (left > heights[position + step] / 2) {
		position += step;
		left -= heights[position];
	}
	return position;
}

/** -1 or 1 for a row that makes way upwards or downwards while another moves `from` `to`, else 0. */
export function wayMade(index, { from, to }) {
	if (from < index && index <= to) return -1;
	return to <= index && index < from ? 1 : 0;
}
