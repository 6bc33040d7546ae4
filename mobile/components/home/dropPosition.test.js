import { dropPosition, wayMade } from './dropPosition';

const HEIGHTS = [50, 100, 50, 50];

test.each([
	[0, 50, 0],
	[0, 51, 1],
	[0, 126, 2],
	[3, -26, 2],
	[3, -101, 1],
	[1, 0, 1],
	[1, 9999, 3],
	[1, -9999, 0],
])('row %i dragged by %i lands at %i', (from, offset, position) => {
	expect(dropPosition(HEIGHTS, from, offset)).toBe(position);
});

test('only the rows that were passed make way', () => {
	expect([0, 1, 2, 3].map((index) => wayMade(index, { from: 0, to: 2 }))).toEqual([0, -1, -1, 0]);
	expect([0, 1, 2, 3].map((index) => wayMade(index, { from: 3, to: 1 }))).toEqual([0, 1, 1, 0]);
});
