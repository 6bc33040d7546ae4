import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_WON, lineField, optional, wonField } from './fields.js';
import { briefWon, exactWon } from './money.js';
import { readDate, readMobile, readWon } from './typed-input.js';

const readsAs = (read, expected, spellings) => {
	for (const text of spellings) assert.equal(read(text), expected, text);
};

test('a mobile number reads the same however it is typed', () => {
	readsAs(readMobile, '01012345678', [
		'010-1234-5678',
		'+82 10 1234 5678',
		'+82 (0)10-1234-5678',
		'０１０ １２３４ ５６７８',
	]);
	readsAs(readMobile, null, ['', '02-123-4567', '010-1234-567', '+1 010 1234 5678']);
});

test('a date reads the same however it is typed, and an ambiguous one is refused', () => {
	readsAs(readDate, '1988-07-01', [
		'19880701',
		'1988.7.1',
		'1988. 7. 1.',
		'1988년 7월 1일',
		' １９８８/07/01 ',
	]);
	readsAs(readDate, null, ['880701', '01/07/1988', '1988-02-30', '1988-13-01', '198871']);
});

test('an amount reads the same however it is typed, and an ambiguous one is refused', () => {
	readsAs(readWon, 500_000, ['500,000원', '₩500000', '50만', '50만 원', '５０만', '500K', '0.5M', '5십만']);
	readsAs(readWon, 150_000_000, ['1억 5천만', '1억5,000만원', '1.5억']);
	readsAs(readWon, null, ['', '원', '-5', '1.5', '50,00', '50.000', '1억 5천', '5만억', '1e6', 'k']);
});

test('every amount that the app writes reads back exactly', () => {
	const amounts = fc.tuple(fc.nat(999_999), fc.nat(6)).map(([digits, zeros]) => digits * 10 ** zeros);
	const property = fc.property(amounts, fc.constantFrom('ko', 'en'), (won, language) => {
		assert.equal(readWon(exactWon(won, language)), won);
		assert.equal(readWon(briefWon(won, language)), won);
	});
	fc.assert(property, { seed: 1, numRuns: 2000 });
	assert.deepEqual([briefWon(150_000_000, 'ko'), briefWon(150_000_000, 'en')], ['1억 5,000만 원', '₩150M']);
});

test('fields compose Hangul, take a blank as nothing, and name what is wrong', () => {
	assert.equal(lineField(3).parse(` ${'김하늘'.normalize('NFD')}\0 `), '김하늘');
	assert.equal(optional(wonField).parse('  '), null);
	const cause = (value) => wonField.safeParse(value).error.issues[0].message;
	assert.deepEqual([undefined, 'lots', -1, 0.5, MAX_WON + 1].map(cause), [
		'required',
		'invalid_amount',
		'invalid_amount',
		'invalid_amount',
		'amount_too_large',
	]);
});
