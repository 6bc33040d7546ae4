import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
	ageOn,
	daysBetween,
	isCalendarDate,
	seoulDate,
	seoulInstant,
	shiftDays,
	shiftMonths,
} from './dates.js';

const dates = fc.integer({ min: -20_000, max: 40_000 }).map((days) => shiftDays('1970-01-01', days));

test("Korea's day turns at 15:00 UTC", () => {
	assert.equal(seoulDate('2027-01-05T14:59:59Z'), '2027-01-05');
	assert.equal(seoulDate('2027-01-05T15:00:00Z'), '2027-01-06');
});

test('a shorter month takes its last day, and a leap-day birthday falls on 1 March', () => {
	assert.equal(shiftMonths('2027-01-31', 1), '2027-02-28');
	assert.equal(shiftMonths('2027-01-31', -2), '2026-11-30');
	assert.deepEqual([ageOn('2008-02-29', '2027-02-28'), ageOn('2008-02-29', '2027-03-01')], [18, 19]);
});

test('shifts give real dates, and undo', () => {
	const property = fc.property(dates, fc.integer({ min: -500, max: 500 }), (date, steps) => {
		assert.equal(daysBetween(date, shiftDays(date, steps)), steps);
		assert.ok(isCalendarDate(shiftMonths(date, steps)));
		assert.equal(seoulDate(seoulInstant(date, '23:59')), date);
	});
	fc.assert(property, { seed: 1 });
});
