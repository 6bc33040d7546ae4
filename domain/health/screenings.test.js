import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { screeningsFor } from './screenings.js';

const today = '2027-01-06';
const yearsOf = (birthDate, sex) =>
	Object.fromEntries(screeningsFor({ birthDate, sex }, today).map(({ id, year }) => [id, year]));

test('screenings follow age, sex and the parity of the birth year', () => {
	assert.deepEqual(yearsOf('1987-12-31', 'female'), {
		general: 2027,
		stomach: 2027,
		breast: 2027,
		cervix: 2027,
		colon: 2037,
	});
	assert.deepEqual(yearsOf('1988-01-01', 'male'), { general: 2028, stomach: 2028, colon: 2038 });
	assert.deepEqual(yearsOf('1958-05-05', 'male'), { general: 2028, stomach: 2028, colon: 2027 });
	assert.equal(yearsOf('2019-03-01', 'female').general, 2039);
});

test('a screening is due, done or later', () => {
	const screenings = screeningsFor({ birthDate: '1987-06-01', sex: 'male' }, today, ['general', 'colon']);
	assert.deepEqual(
		screenings.map(({ status }) => status),
		['done', 'due', 'later'],
	);
});

test('the year given is the first that the rule allows', () => {
	const person = fc.record({
		born: fc.integer({ min: 1920, max: 2026 }),
		sex: fc.constantFrom('female', 'male'),
	});
	fc.assert(
		fc.property(person, ({ born, sex }) => {
			for (const { year, fromAge, everyYears } of screeningsFor({ birthDate: `${born}-07-01`, sex }, today)) {
				let first = 2027;
				while (first - born < fromAge || (everyYears === 2 && first % 2 !== born % 2)) first += 1;
				assert.equal(year, first);
			}
		}),
		{ seed: 5 },
	);
});
