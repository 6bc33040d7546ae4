import { layOutSteps, spacedTicks } from './stepGeometry';

const frame = { width: 100, top: 0, bottom: 60 };
const pointsOf = (...pairs) => pairs.map(([at, value]) => ({ at, value }));

test('each value holds until the next point, scaled to the highest', () => {
	expect(layOutSteps(pointsOf([40, 150], [60, 100]), 90, frame).line).toBe('M0 0V0H40V20H100');
	expect(layOutSteps(pointsOf([40, 0]), 90, frame).line).toBe('M0 60V60H100');
});

test('ticks that would collide with each other or with an end are left out', () => {
	const { steps } = layOutSteps(pointsOf([0, 5], [5, 4], [50, 3], [55, 2], [95, 1]), 100, frame);
	expect(spacedTicks(steps, 100, 20).map(({ at }) => at)).toEqual([50]);
});
