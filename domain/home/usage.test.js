import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../dates.js';
import { afterUse, fadedScore, menusToSuggest } from './usage.js';

const day = (days) => new Date(Date.UTC(2027, 0, 1) + days * DAY_MS);
const usedOn = (menu, ...days) => ({ menu, ...days.map(day).reduce(afterUse, undefined) });

test('a visit is worth half after two weeks, and a clock set back adds nothing', () => {
	assert.equal(fadedScore(usedOn('loan', 0), day(14)), 0.5);
	assert.equal(fadedScore(usedOn('loan', 0), day(-14)), 1);
});

test('one visit suggests nothing, however often the customer goes back and forth in it', () => {
	assert.deepEqual(menusToSuggest([usedOn('loan', 0, 0.001, 0.002)], [], day(0.002)), []);
});

test('two visits suggest a menu until they fade', () => {
	assert.deepEqual(menusToSuggest([usedOn('loan', 0, 1)], [], day(2)), ['loan']);
	assert.deepEqual(menusToSuggest([usedOn('loan', 0, 1)], [], day(10)), []);
});

test('recent use beats heavier use long ago, and a pinned menu is never suggested', () => {
	const usages = [usedOn('loan', 0, 1, 2, 3, 4, 5), usedOn('chat', 21, 22, 23), usedOn('claims', 22, 23)];
	assert.deepEqual(menusToSuggest(usages, ['claims'], day(23)), ['chat', 'loan']);
});
