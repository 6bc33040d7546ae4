import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysBetween, shiftDays } from '../dates.js';
import { readingSchema } from './reading-schemas.js';
import { FIRST_GOALS, MEASURE_NAMES, readMeasure, streakOn } from './readings.js';
import { spansOf, TREND_RANGES, trendOf, weeklySummary } from './trends.js';

const seeded = { seed: 5, numRuns: 200 };
const today = '2027-01-06';

test('measures are read as people type them', () => {
	const cases = {
		steps: {
			'7,000보': 7000,
			'７０００': 7000,
			'7.000': 7000,
			'1.2만 보': 12000,
			'8천': 8000,
			7.5: null,
			many: null,
		},
		weightKg: { '68.5 kg': 68.5, '68,5': 68.5, '68.': 68, '6,850': null },
		systolic: { '120 mmHg': 120, '120/80': null },
		sleepHours: { '7:30': 7.5, '7시간 30분': 7.5, '7h 15m': 7.25, '8시간': 8, 6.5: 6.5, '7:75': null },
	};
	for (const [name, typed] of Object.entries(cases)) {
		for (const [text, value] of Object.entries(typed)) assert.equal(readMeasure(name, text), value, text);
	}
});

test('any text is a finite number or null', () => {
	const text = fc.string({ unit: fc.constantFrom(...'0179.,:-만천보kgh ') });
	const readable = (name, typed) => [readMeasure(name, typed)].every((v) => v === null || Number.isFinite(v));
	fc.assert(fc.property(fc.constantFrom(...MEASURE_NAMES), text, readable), seeded);
});

test('an impossible reading is refused with the allowed range', () => {
	const [issue] = readingSchema.safeParse({ weightKg: '685' }).error.issues;
	assert.deepEqual(
		[issue.path, issue.message, issue.params],
		[['weightKg'], 'out_of_range', { min: 20, max: 300 }],
	);
});

test('a reading needs one measure, and a blood pressure both of its numbers in order', () => {
	const problem = (reading) => readingSchema.safeParse(reading).error?.issues[0].message;
	assert.equal(problem({ steps: '', weightKg: null }), 'reading_empty');
	assert.equal(problem({ systolic: 120 }), 'pressure_needs_both');
	assert.equal(problem({ systolic: 80, diastolic: 120 }), 'pressure_reversed');
	assert.deepEqual(readingSchema.parse({ steps: 0, weightKg: '', sleepHours: '7:20' }), {
		steps: 0,
		weightKg: null,
		systolic: null,
		diastolic: null,
		sleepHours: 7.33,
	});
});

test('a streak survives until a whole day is missed', () => {
	assert.equal(streakOn({ runFrom: '2026-12-30', runTo: today }, today), 8);
	assert.equal(streakOn({ runFrom: '2026-12-30', runTo: '2027-01-05' }, today), 7);
	assert.equal(streakOn({ runFrom: '2026-12-30', runTo: '2027-01-04' }, today), 0);
	assert.equal(streakOn({ runFrom: null, runTo: null }, today), 0);
});

test('periods hold today and tile the past without gaps or overlaps', () => {
	const day = fc.nat(3000).map((days) => shiftDays('2024-01-01', days));
	fc.assert(
		fc.property(fc.constantFrom(...TREND_RANGES), day, fc.nat(9), (range, date, back) => {
			const spans = [...spansOf(range, date, back + 1), ...spansOf(range, date, back)];
			spans.slice(1).forEach((span, index) => assert.equal(daysBetween(spans[index].to, span.from), 1));
			const latest = spansOf(range, date).at(-1);
			assert.ok(latest.from <= date && date <= latest.to);
		}),
		seeded,
	);
});

test('a missing day is unknown in an average, while zero counts', () => {
	const readings = [
		{ date: '2026-12-01', steps: 9000, weightKg: 70 },
		{ date: '2026-12-02', steps: 0 },
		{ date: '2026-12-31', weightKg: 69.5 },
	];
	const { points, days } = trendOf(readings, spansOf('year', today));
	assert.deepEqual([days, points[10].steps, points[10].weightKg, points[11].steps], [3, 4500, 69.8, null]);
});

test('the weekly summary compares seven days with the seven before', () => {
	const readings = [
		{ date: '2026-12-30', steps: 4000 },
		{ date: '2026-12-31', steps: 7000, sleepHours: 6 },
		{ date: today, steps: 5000 },
	];
	const summary = weeklySummary(readings, FIRST_GOALS, today);
	assert.deepEqual(summary.daysAtGoal, { steps: 1, sleepHours: 0 });
	assert.deepEqual([summary.days, summary.changes.steps, summary.changes.sleepHours], [2, 2000, null]);
});
